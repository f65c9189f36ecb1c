import { Amount, Id, nullable, shape } from './parts';

export const FieldFinanceSchema = shape({
  fieldId: Id,
  seasonId: Id,
  plannedRevenue: nullable(Amount),
  plannedCost: nullable(Amount),
  actualRevenue: nullable(Amount),
  yieldTHa: nullable(Amount),
});
