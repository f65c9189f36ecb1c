import equal from 'fast-deep-equal';
import type { TFunction } from 'i18next';
import { areaHaOf, cornersOf } from '../../../domain/geometry/boundary';
import { entities, type Entity, type Payload } from '../../../domain/records';
import { schemas } from '../../../domain/records/schemas';
import type { JobLine, JobStatus, Stage } from '../../../domain/records/job';
import type { Boundary, GeoPoint } from '../../../domain/records/parts';
import type { Format } from '../../i18n/format';
import type { FarmView } from '../../store/farm-view';
import { nameOf } from './queue';

export interface Difference {
  label: string;
  mine: string;
  theirs: string;
}

const UUID = /^[0-9a-f-]{36}$/;

/** What the server works out for itself, so that nobody chooses between two versions of it. */
const derived = new Set([
  'areaHa',
  'chainId',
  'createdOffline',
  'history',
  'overriddenBy',
  'sentToMachineAt',
  'transfer',
  'mimeType',
  'fileSize',
  'overLimit',
  'parentJobId',
  'replacedBy',
  'revisions',
]);

/** The values that differ between two versions of a record, in the user's words and units. */
export function differences(
  entity: Entity,
  mine: Payload,
  theirs: Payload,
  { t, format, view }: { t: TFunction; format: Format; view?: FarmView },
): Difference[] {
  const labelOf = (key: string) => t(`sync.properties.${key}`, { defaultValue: t('sync.otherDetails') });
  const named = (id: string) =>
    nameOf(entities.map((kind) => view?.table(kind).get(id)).find(Boolean)) || t('sync.removedRecord');
  const priced = ({ costPerUnit, costUnit }: Partial<JobLine>) =>
    costUnit && `${format.money(costPerUnit ?? 0)}/${format.unit(costUnit)}`;

  const special: Record<string, (value: never) => string> = {
    lines: (lines: JobLine[]) =>
      lines
        .map((line) =>
          [line.product?.name ?? named(line.productId), format.rate(line), priced(line), line.overrideReason]
            .filter(Boolean)
            .join(', '),
        )
        .join('\n'),
    boundary: (boundary: Boundary) =>
      t('sync.boundary', { area: format.area(areaHaOf(boundary)), count: cornersOf(boundary).length }),
    stage: (stage: Stage) => t(`common.stages.${stage}`),
    status: (status: JobStatus) => t(`common.statuses.${status}`),
    photoKeys: (keys: string[]) => t('sync.photos', { count: keys.length }),
    waterRateLha: (rate: number) => format.measure('waterRate', rate),
    tankSizeL: (size: number) => format.measure('volume', size),
    treatedAreaHa: format.area,
  };

  function show(key: string, value: unknown): string {
    if (value === null || value === undefined) return '';
    if (special[key]) return special[key](value as never);
    if (typeof value === 'boolean') return value ? t('common.yes') : t('common.no');
    if (typeof value === 'number') return /cost|revenue/i.test(key) ? format.money(value, 2) : format.number(value, 6);
    if (typeof value === 'string') {
      if (/^\d{4}-\d\d-\d\d(T.*Z)?$/.test(value) && /(Date|On|At)$/.test(key))
        return value.includes('T') ? format.dateTime(value) : format.date(value);
      if (UUID.test(value)) return key.endsWith('Key') ? t('sync.aFile') : named(value);
      return value;
    }
    if (Array.isArray(value)) return value.map((item) => show(key, item)).join('\n');
    if (typeof value === 'object' && 'coordinates' in value)
      return [...(value as GeoPoint).coordinates]
        .reverse()
        .map((degrees) => format.number(degrees, 5))
        .join('; ');
    const parts = Object.entries(value).map(([inner, part]) => [labelOf(inner), show(inner, part)]);
    return parts
      .filter(([, text]) => text)
      .map((part) => part.join(': '))
      .join('\n');
  }

  const shown = (record: Record<string, unknown>, key: string) =>
    key === 'costPerUnit' && record.costCurrency && record.costCurrency !== format.currency
      ? `${format.number(Number(record[key]), 6)} ${record.costCurrency}`
      : show(key, record[key]) || '–';

  const [left, right] = [mine, theirs] as [Record<string, unknown>, Record<string, unknown>];
  return Object.keys(schemas[entity].properties)
    .filter((key) => !derived.has(key) && !equal(left[key], right[key]))
    .map((key) => ({
      key,
      label: labelOf(key),
      mine: shown(left, key),
      theirs: shown(right, key),
    }))
    .filter((row) => row.key !== 'lines' || row.mine !== row.theirs);
}
