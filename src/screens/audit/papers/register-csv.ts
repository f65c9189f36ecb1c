import { pointInside } from '../../../../domain/geometry/boundary';
import { isLive } from '../../../../domain/jobs/chain';
import { cropTreated, isSeed, labelFactsOf } from '../../../../domain/labels/facts';
import type { Field, Job } from '../../../../domain/records';
import type { SprayRecord } from '../../../../domain/records/spray-record';
import { remembered } from '../../../../domain/remembered';
import type { CsvValue } from '../../../../domain/reports/csv';
import type { RegisterRow } from '../../../../domain/reports/register';
import { blankSprayRecord } from '../../../../domain/spray/record';
import { waitEnds, type WaitKind } from '../../../../domain/spray/restrictions';
import { recordedBy } from '../../../../domain/spray/revisions';
import { wallClock } from '../../../../domain/spray/times';
import type { Dimension } from '../../../../domain/units';
import type { Measure } from '../../../i18n/format';
import { thermometer } from '../wording';
import { rounded, type Desk } from './desk';
import { registerWords } from './register-words';

type Column = [title: string, value: (row: RegisterRow, spray: SprayRecord) => CsvValue];

/** Six digits, or more where a large amount needs them for its hundredths. */
const significant = (value: number) => Number(value < 10_000 ? value.toPrecision(6) : value.toFixed(2));

/** One flat table. Totals share a unit within their kind, and a voided row has no area or total, so columns add up. */
export function registerCsv(rows: RegisterRow[], desk: Desk): CsvValue[][] {
  const { t, format, farm, lookup } = desk;
  const words = registerWords(desk);
  const degrees = thermometer(format);
  const clock = wallClock(farm.timeZone);
  const time = (instant: string | number | null) => (instant === null ? null : clock(+new Date(instant)));
  const unknown = t('audit.unknown');
  const waitsOf = remembered((actual: Job) =>
    actual.lines
      .filter((line) => !isSeed(line))
      .map((line) => waitEnds(actual, labelFactsOf(line, actual, lookup), farm.timeZone)),
  );
  /** A wait is the whole mix's, so a row read on its own cannot mislead. */
  const waitEnd =
    (kind: WaitKind) =>
    ({ actual }: RegisterRow) => {
      if (!isLive(actual)) return null;
      const end = Math.max(...waitsOf(actual).map((ends) => ends[kind] ?? Infinity));
      return end === Infinity ? unknown : time(end);
    };
  const inUnit = (title: string, measure: Measure) => `${title} (${format.unitOf(measure)})`;
  const shown = (measure: Measure, metric: number | null) => metric && significant(format.shown(measure, metric));
  const measureOf = (dimension: Dimension) => (dimension === 'mass' ? 'mass' : 'volume');
  const compass = remembered((from: SprayRecord['windDirection']) => from && t(`audit.compass.${from}`));
  const placeOf = remembered((field: Field) => pointInside(field.boundary).map((angle) => rounded(angle, 6)));
  const [applied, voided] = [t('audit.register.applied'), t('audit.register.voided')];

  const columns: Column[] = [
    [t('audit.facts.appliedOn'), ({ actual }) => actual.appliedOn],
    [t('audit.facts.fieldIds'), ({ field }) => field?.name ?? t('audit.removed')],
    [t('audit.paper.product'), ({ facts }) => facts.name],
    [t('audit.paper.rate'), ({ line }) => line.rate],
    [t('audit.csv.rateUnit'), ({ line }) => line.unit],
    [
      inUnit(t('audit.facts.treatedAreaHa'), 'area'),
      ({ actual }) => (isLive(actual) ? shown('area', actual.treatedAreaHa) : null),
    ],
    [t('audit.facts.total'), ({ total }) => total && shown(measureOf(total.dimension), total.value)],
    [t('audit.csv.totalUnit'), ({ total }) => total && format.unitOf(measureOf(total.dimension))],
    [t('audit.paper.status'), ({ actual }) => (isLive(actual) ? applied : voided)],
    [t('audit.facts.startedAt'), (_, spray) => time(spray.startedAt)],
    [t('audit.facts.endedAt'), (_, spray) => time(spray.endedAt)],
    [t('audit.facts.crop'), ({ actual }) => cropTreated(actual, lookup)],
    [t('audit.facts.growthStage'), (_, spray) => spray.growthStage],
    [t('audit.facts.target'), (_, spray) => spray.target],
    [t('audit.facts.registrationNumber'), ({ facts }) => facts.registrationNumber],
    [t('audit.paper.activeIngredient'), ({ facts }) => facts.activeIngredient],
    [t('audit.label.modeOfAction'), ({ facts }) => facts.modeOfAction],
    [inUnit(t('audit.facts.waterRateLha'), 'waterRate'), ({ actual }) => shown('waterRate', actual.waterRateLha)],
    [t('audit.facts.applicator'), (_, spray) => spray.applicator],
    [t('audit.facts.licenceNumber'), (_, spray) => spray.licenceNumber],
    [t('audit.facts.equipment'), (_, spray) => spray.equipment],
    [inUnit(t('audit.facts.windSpeedKmh'), 'speed'), (_, spray) => rounded(shown('speed', spray.windSpeedKmh), 1)],
    [t('audit.facts.windDirection'), (_, spray) => compass(spray.windDirection)],
    [
      `${t('audit.facts.temperatureC')} (${degrees.unit})`,
      (_, { temperatureC }) => (temperatureC === null ? null : rounded(degrees.shown(temperatureC), 1)),
    ],
    [`${t('audit.label.reentryHours')} (${t('audit.label.hours')})`, ({ facts }) => facts.reentryHours],
    [t('audit.csv.enterFrom'), waitEnd('entry')],
    [`${t('audit.label.withholdingDays')} (${t('audit.label.days')})`, ({ facts }) => facts.withholdingDays],
    [t('audit.csv.harvestFrom'), waitEnd('harvest')],
    [t('audit.offLabel'), words.offLabel],
    [t('audit.facts.notes'), ({ actual }) => actual.notes],
    [t('audit.csv.missing'), ({ actual }) => words.missing(actual)],
    [t('audit.facts.cancelReason'), ({ actual }) => (isLive(actual) ? null : words.voidReason(actual))],
    [t('audit.csv.recordedBy'), ({ actual }) => recordedBy(actual).name],
    [t('audit.csv.corrections'), ({ actual }) => actual.revisions.length],
    [t('audit.paper.latitude'), ({ field }) => field && placeOf(field)[1]],
    [t('audit.paper.longitude'), ({ field }) => field && placeOf(field)[0]],
    [t('audit.csv.recordId'), ({ actual }) => actual.id],
  ];
  return [
    columns.map(([title]) => title),
    ...rows.map((row) => columns.map(([, value]) => value(row, row.actual.spray ?? blankSprayRecord))),
  ];
}
