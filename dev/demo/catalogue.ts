import { recordsOf } from '../../backend/src/sync/repository';
import { derivedId } from '../../domain/ids';
import type { Field } from '../../domain/records';
import { cropIn } from '../../domain/seasons';
import type { Demo } from './farm';

/** Invented: the budgeted t/ha, the price of a tonne, and the inputs for a hectare. */
const outlooks: Record<string, { yieldTHa: number; price: number; inputs: number }> = {
  Wheat: { yieldTHa: 3.8, price: 335, inputs: 310 },
  Barley: { yieldTHa: 4.1, price: 290, inputs: 270 },
  Canola: { yieldTHa: 2, price: 690, inputs: 380 },
  Corn: { yieldTHa: 10.5, price: 320, inputs: 920 },
};
const otherCrops = { yieldTHa: 1.7, price: 560, inputs: 190 };

const toHundreds = (amount: number) => Math.round(amount / 100) * 100;

/** `outcome` is the harvest as a share of the budget, for a season that is over. */
function financeOf(field: Field, seasonId: string, outcome?: number) {
  const { yieldTHa, price, inputs } = outlooks[cropIn(field, seasonId) ?? ''] ?? otherCrops;
  const revenue = yieldTHa * price * field.areaHa;
  return {
    id: derivedId(field.id, seasonId),
    fieldId: field.id,
    seasonId,
    plannedRevenue: toHundreds(revenue),
    plannedCost: toHundreds(inputs * field.areaHa),
    ...(outcome && { yieldTHa: Number((yieldTHa * outcome).toFixed(2)), actualRevenue: Math.round(revenue * outcome) }),
  };
}

export async function seedCatalogue({ add, pool, farm, productIds, seasonId, lastSeasonId }: Demo) {
  const line = (product: keyof typeof productIds, rate: number, unit: string) => ({
    productId: productIds[product],
    rate,
    unit,
  });
  await add('consultant', 'template', [
    {
      name: 'Summer fallow knockdown',
      sharedWithOrg: true,
      waterRateLha: 70,
      notes: 'Coarse spray. Stop if the wind passes 15 km/h.',
      lines: [line('knockdown', 1.5, 'L/ha'), line('broadleaf', 500, 'mL/ha'), line('wetter', 0.25, '% v/v')],
    },
    { name: 'Flag leaf fungicide', sharedWithOrg: true, waterRateLha: 80, lines: [line('fungicide', 400, 'mL/ha')] },
    {
      name: 'Nitrogen top-dress',
      stage: 'work_order',
      notes: 'Spread ahead of at least 5 mm of rain.',
      lines: [line('nitrogen', 100, 'kg/ha')],
    },
  ]);
  await add('manager', 'template', [
    {
      name: 'Corn planting',
      stage: 'work_order',
      sharedWithOrg: true,
      lines: [line('seed', 84_000, 'seeds/ha'), line('starter', 120, 'kg/ha')],
    },
  ]);

  const fields = await recordsOf(pool, farm.id, 'field');
  await add(
    'manager',
    'fieldFinance',
    fields.flatMap((field, index) => [
      financeOf(field, seasonId),
      financeOf(field, lastSeasonId, 0.78 + ((index * 7) % 11) * 0.04),
    ]),
  );
}
