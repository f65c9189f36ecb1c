import { beginImport, finishImport } from '../../backend/src/layers/service';
import type { LayerChoice } from '../../domain/layers/import';
import { cropIn } from '../../domain/seasons';
import type { Demo } from './farm';
import { groundAt, jitter, loggedYield, positionsOver } from './harvest';

const usualTHa: Record<string, number> = { Wheat: 4.1, Barley: 4.4, Canola: 2.2, Oats: 3.3, Lupins: 1.9, Corn: 11.5 };

function harvestRows(fields: Demo['fields'], seasonId: string) {
  const rows = fields.flatMap((field) => {
    const usual = usualTHa[cropIn(field, seasonId) ?? ''] ?? 3;
    return positionsOver(field.boundary, 14).map((at, index) => [...at, loggedYield(at, index, usual).toFixed(2)]);
  });
  return [['Longitude', 'Latitude', 'Dry yield (t/ha)'], ...rows];
}

function soilRows(fields: Demo['fields']) {
  const rows = fields
    .flatMap((field) => positionsOver(field.boundary, 150))
    .map((at, index) => {
      const around = (mean: number, spread: number, seed: number) =>
        (mean + spread * (groundAt(at, seed) + 0.2 * jitter(index + seed))).toFixed(mean > 10 ? 0 : 1);
      return [
        `WC-${index + 1}`,
        ...at,
        around(5.6, 0.8, 0),
        around(38, 16, 1),
        around(310, 90, 2),
        around(1.4, 0.4, 0),
      ];
    });
  const measures = ['pH (CaCl2)', 'Colwell P (mg/kg)', 'K (mg/kg)', 'Organic carbon (%)'];
  return [['Sample', 'Longitude', 'Latitude', ...measures], ...rows];
}

/** Last season's harvest, this season's so far and some soil samples, each put through the real import. */
export async function seedLayers(demo: Demo) {
  const { farm, people, fields, seasonId, lastSeasonId, today } = demo;
  const owner = { farmId: farm.id, userId: people.precision.id };
  const lastYear = Number(today.slice(0, 4)) - 1;

  async function bring(rows: (string | number)[][], choice: LayerChoice, capturedOn: string) {
    const { importId } = await beginImport(demo, owner, 'demo.csv', [Buffer.from(rows.join('\n'))]);
    const made = await finishImport(demo, { ...owner, importId }, choice);
    const payloads = made.map(({ layer }) => ({
      ...layer,
      name: layer.crop ? `${layer.crop} harvest ${capturedOn.slice(0, 4)}` : 'Topsoil 0–10 cm',
      seasonId: choice.seasonId,
      capturedOn,
    }));
    await demo.add('precision', 'layer', payloads);
  }

  const harvest = { kind: 'yield', column: 'Dry yield (t/ha)' } as const;
  await bring(harvestRows(fields, lastSeasonId), { ...harvest, seasonId: lastSeasonId }, `${lastYear}-12-04`);
  await bring(harvestRows(fields.slice(0, 8), seasonId), { ...harvest, seasonId }, today);
  await bring(
    soilRows(fields.slice(0, 4)),
    { kind: 'sampling', column: 'pH (CaCl2)', seasonId: lastSeasonId },
    `${lastYear}-03-12`,
  );
}
