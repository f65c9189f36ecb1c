import Type from 'typebox';
import { isConcentration, rateUnits } from '../units';
import { Amount, Id, Instant, listOf, LongText, Name, nullable, shape, ShortText, Signature } from './parts';

const MAX_RATE_COLUMNS = 50;

/** A machine meters an amount per area, never a concentration. */
export const machineUnits = rateUnits.filter((unit) => !isConcentration(unit));

/** One rate column of a file, and what it meters. */
const FileRate = shape({
  name: ShortText,
  unit: Type.Enum(machineUnits),
  productId: nullable(Id),
  /** Set in place of `productId` when the column meters the job's tank mix: the job's products at the time. */
  mixedProductIds: listOf(Id, 50),
  min: Amount,
  max: Amount,
  /** The average over the file's `areaHa`, so that the two multiply to its total. */
  mean: Amount,
});
export type FileRate = Type.Static<typeof FileRate>;

const Transfer = shape({
  status: Type.Enum(['sent', 'delivered', 'failed']),
  machineId: nullable(Type.String()),
  machineName: Type.String(),
  at: Instant,
  problem: nullable(shape({ code: Type.String(), message: Type.String() })),
});
export type Transfer = Type.Static<typeof Transfer>;

export const ControllerFileSchema = shape({
  jobId: Id,
  fieldId: Id,
  name: ShortText,
  format: Name,
  fileKey: Id,
  /** The name that an attached file came with. Blank for one made in the app. */
  fileName: ShortText,
  /** The file's rate map, with a column for each of `rates`. Null for a format that is only passed on. */
  mapKey: nullable(Id),
  rates: listOf(FileRate, MAX_RATE_COLUMNS),
  areaHa: nullable(Amount),
  /** The share of the field that the file's zones cover. */
  coverage: nullable(Type.Number({ minimum: 0, maximum: 1 })),
  layerId: nullable(Id),
  overrideReason: LongText,
  // Derived:
  overriddenBy: nullable(Signature),
  // Written by the server alone:
  sentToMachineAt: nullable(Instant),
  transfer: nullable(Transfer),
});
