import { cropTreated } from '../../../../domain/labels/facts';
import type { Job } from '../../../../domain/records';
import type { SprayRecord } from '../../../../domain/records/spray-record';
import { remembered } from '../../../../domain/remembered';
import type { Block, TableRow } from '../../../../domain/reports/paper';
import type { RegisterRow } from '../../../../domain/reports/register';
import { blankSprayRecord } from '../../../../domain/spray/record';
import { wallClock } from '../../../../domain/spray/times';
import { sprayFactText } from '../wording';
import { joined, NOTHING, type Desk } from './desk';
import { intervalWords } from './intervals';
import { registerWords } from './register-words';

function* applicationRows(rows: RegisterRow[], desk: Desk): Iterable<TableRow> {
  const { t, format, farm, lookup } = desk;
  const words = registerWords(desk);
  const { hours, days } = intervalWords(desk);
  const date = remembered(format.date);
  const area = remembered(format.area);
  const clock = wallClock(farm.timeZone);
  const time = (instant: string | null) => (instant ? clock(Date.parse(instant)).slice(-'HH:mm'.length) : '?');
  const factText = <Fact extends keyof SprayRecord>(fact: Fact) =>
    remembered((value: SprayRecord[Fact]) => sprayFactText({ ...blankSprayRecord, [fact]: value }, fact, desk));
  const windSpeed = factText('windSpeedKmh');
  const windDirection = factText('windDirection');
  const temperature = factText('temperatureC');
  const notRecorded = remembered((facts: string) => facts && t('audit.record.missingList', { facts }));
  const sharedBy = remembered((actual: Job) => {
    const spray = actual.spray ?? blankSprayRecord;
    const wind = joined([windSpeed(spray.windSpeedKmh), windDirection(spray.windDirection)], ' ');
    return {
      when: [
        date(actual.appliedOn ?? ''),
        spray.startedAt || spray.endedAt ? `${time(spray.startedAt)} – ${time(spray.endedAt)}` : '',
      ],
      crop: joined([cropTreated(actual, lookup), spray.growthStage]),
      crew: [spray.applicator || NOTHING, joined([spray.licenceNumber, spray.equipment])],
      weather: [wind || NOTHING, temperature(spray.temperatureC)],
    };
  });
  function remarks(actual: Job) {
    const last = actual.revisions.at(-1);
    const corrected = last && t('audit.register.corrected', { name: last.name, time: format.dateTime(last.at) });
    return [actual.notes, joined([notRecorded(words.missing(actual)), corrected], ' ')];
  }

  for (const [index, row] of rows.entries()) {
    const { actual, line, field, facts, total } = row;
    const { when, crop, crew, weather } = sharedBy(actual);
    yield {
      cells: [
        when,
        [field?.name ?? t('audit.removed'), crop],
        [facts.name, facts.registrationNumber],
        format.rate(line),
        actual.treatedAreaHa ? area(actual.treatedAreaHa) : NOTHING,
        total ? format.quantity(total) : t('audit.unknown'),
        actual.spray?.target || NOTHING,
        crew,
        weather,
        [hours(facts.reentryHours), days(facts.withholdingDays)],
      ],
      // What concerns the whole mix is said once, under its last product.
      note: joined([words.offLabel(row), ...(rows[index + 1]?.actual === actual ? [] : remarks(actual))], '\n'),
    };
  }
}

export function applicationsTable(rows: RegisterRow[], desk: Desk): Block {
  const { t } = desk;
  return {
    kind: 'table',
    columns: [
      { title: t('audit.register.when'), width: 82 },
      { title: t('audit.register.where'), width: 84 },
      { title: t('audit.register.what'), width: 90 },
      { title: t('audit.paper.rate'), width: 62, numeric: true },
      { title: t('audit.paper.area'), width: 56, numeric: true },
      { title: t('audit.paper.total'), width: 62, numeric: true },
      { title: t('audit.facts.target'), width: 68 },
      { title: t('audit.register.who'), width: 138 },
      { title: t('audit.register.weather'), width: 66 },
      { title: t('audit.register.waits'), width: 64 },
    ],
    rows: applicationRows(rows, desk),
  };
}
