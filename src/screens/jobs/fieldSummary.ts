import type { Field } from '../../../domain/records';
import { cropIn } from '../../../domain/seasons';
import type { Format } from '../../i18n/format';

/** "42.5 ha · Wheat" */
export const fieldSummary = (format: Format, field: Field, seasonId: string) =>
  [format.area(field.areaHa), cropIn(field, seasonId)].filter(Boolean).join(' · ');
