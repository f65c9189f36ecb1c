import { getDayOfYear } from 'date-fns/getDayOfYear';
import { subHours } from 'date-fns/subHours';
import { dateIn, daysAfter, fromCalendarDate } from '../../domain/dates';
import { cropIn } from '../../domain/seasons';
import type { Demo } from './farm';
import { storeLeafPhoto } from './job-photos';
import { programme, type Pass } from './job-programme';
import { jobWriter } from './job-writer';
import { HOMESTEAD } from './paddocks';
import { shifted } from './tools';

const spot = (east: number, north: number) => ({ type: 'Point', coordinates: shifted(HOMESTEAD, east, north) });

const fieldsFor = ({ fields }: Demo, { crops }: Pass, seasonId: string) =>
  fields.filter((field) => crops?.includes(cropIn(field, seasonId) ?? '') ?? true).map((field) => field.id);

/** All of last season, and this one up to its fungicide, squeezed into the part of the year that has passed. */
async function seedFinishedWork(demo: Demo) {
  const { plan, order, finish } = jobWriter(demo);
  const year = Number(demo.today.slice(0, 4));
  const pace = (getDayOfYear(fromCalendarDate(demo.today)) - 1) / programme.fungicide.day;
  async function carryOut(pass: Pass, seasonId: string, dueDate: string) {
    const fieldIds = fieldsFor(demo, pass, seasonId);
    if (fieldIds.length) await finish(await order(await plan(pass, { seasonId, fieldIds, dueDate })), dueDate);
  }
  const passes: Pass[] = Object.values(programme);
  for (const pass of passes) await carryOut(pass, demo.lastSeasonId, daysAfter(`${year - 1}-01-01`, pass.day));
  for (const pass of passes.filter(({ day }) => day < programme.fungicide.day))
    await carryOut(pass, demo.seasonId, daysAfter(`${year}-01-01`, Math.ceil(pass.day * pace) - 1));
}

/** An observation that led to a work order, which is under way: one field is done and wind stopped the next. */
async function seedRustChain(demo: Demo) {
  const { add, farm, seasonId, today } = demo;
  const { plan, order, actual } = jobWriter(demo);
  const fieldIds = fieldsFor(demo, programme.fungicide, seasonId);
  const photoKeys = [await storeLeafPhoto(demo, 0.6), await storeLeafPhoto(demo, -1.1)];
  const seen = await plan(
    { title: 'Stripe rust on Top Hill', notes: 'Hot spots along the northern fence, on about one plant in ten.' },
    { stage: 'observation', seasonId, fieldIds: fieldIds.slice(0, 1), location: spot(-760, 1480), photoKeys },
  );
  const dueDate = daysAfter(today, 2);
  const workOrder = await order(
    await plan(programme.fungicide, { seasonId, fieldIds, dueDate, photoKeys, parentJobId: seen.id }),
  );
  const endedHoursAgo = (index: number, hours: number) => {
    const end = subHours(new Date(), hours);
    return actual(workOrder, index, dateIn(farm.timeZone, end), {
      startedAt: subHours(end, 1).toJSON(),
      endedAt: end.toJSON(),
    });
  };
  await add('staff', 'job', [
    endedHoursAgo(0, 4),
    {
      ...endedHoursAgo(1, 2),
      treatedAreaHa: 22,
      moreToDo: true,
      notes: 'The wind got up. Stopped at the old fence line.',
    },
  ]);
}

async function seedOpenWork(demo: Demo) {
  const { fields, seasonId, today, operatorIds } = demo;
  const { plan } = jobWriter(demo);
  const on = (names: string[], dueIn?: number) => ({
    seasonId,
    fieldIds: fields.filter(({ name }) => names.includes(name)).map(({ id }) => id),
    dueDate: dueIn === undefined ? null : daysAfter(today, dueIn),
  });
  await plan(programme.aphids, on(['Windmill', 'Woolshed'], 5));
  await plan(
    {
      title: 'Large thistles',
      mix: [['broadleaf', 800, 'mL/ha', 'Permit DEMO-77 allows it on bolting thistles']],
      water: 100,
    },
    on(['House'], 12),
  );
  await plan(
    { title: 'Slash the firebreaks', notes: 'Two passes wide along the road.' },
    { ...on(['Roadside', 'South Gate'], -2), stage: 'work_order', assignments: [{ operatorId: operatorIds[0] }] },
  );
  await plan(
    { title: 'Waterlogging below the dam', notes: 'About 2 ha of lupins are yellowing. The overflow may be blocked.' },
    { ...on(['Long Dam']), stage: 'observation', location: spot(1120, 720) },
  );
  await plan(
    { title: 'Side-dress the corn', mix: [['nitrogen', 180, 'kg/ha']] },
    { ...on(['Pivot'], 18), status: 'draft' },
  );
}

export async function seedJobs(demo: Demo) {
  await seedFinishedWork(demo);
  await seedRustChain(demo);
  await seedOpenWork(demo);
  await demo.add('consultant', 'pin', [
    { point: spot(-820, -1080), note: 'A few rust pustules here too', photoKeys: [await storeLeafPhoto(demo, 2.2)] },
    { point: spot(1020, 1500), note: 'Ryegrass survived the knockdown. Test it for resistance.' },
  ]);
  await demo.add('staff', 'pin', [{ point: spot(-180, -720), note: 'Washout beside the track. Go round it.' }]);
}
