import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { PNG } from 'pngjs';
import proj4 from 'proj4';
import { readSettings } from '../../backend/src/settings';
import { startBackend } from '../../backend/src/start';
import { positionsOver } from '../../dev/demo/harvest';
import { shifted } from '../../dev/demo/tools';
import { decodeLayer } from '../../domain/layers/file';
import { valueAt } from '../../domain/layers/grid';
import { startTestBackend } from '../support/backend';
import { makeFarm, ORIGIN, square } from '../support/farm';
import { signIn } from '../support/http';
import { csvOf, evenHarvest, modusReport, pointShapefile, zipped } from '../support/layer-files';

const [north, south] = [square(0, 400), square(450, 300)];
const header = ['Longitude', 'Latitude', 'Yield (t/ha)'];
const at = (east: number, up: number) => shifted(ORIGIN, east, up);
const near = (actual: number, expected: number, within = 0.002) =>
  assert.ok(Math.abs(actual - expected) <= within, `${actual} is not within ${within} of ${expected}`);

let backend, farm, pat, route;
before(async () => {
  backend = await startTestBackend();
  farm = await makeFarm(backend);
  pat = await signIn(backend.url, farm.users.precision);
  route = `/farms/${farm.id}/imports/layer`;
});
after(() => backend.stop());

const preview = async (bytes, name = 'file') => (await pat.upload(route, name, bytes)).body;
const choiceFor = ({ suggested: { kind, column } }, rest = {}) => ({ kind, column, seasonId: farm.seasonId, ...rest });
const make = async (file, rest = {}) =>
  (await pat.send('POST', `${route}/${file.importId}/layers`, choiceFor(file, rest))).body;
const media = async (fileKey: string) => (await pat.send('GET', `/media/${fileKey}`)).body;
const meanOf = async (bytes, rest = {}) => (await make(await preview(bytes), rest)).layers[0].layer.summaryValue;

test('a file over two fields makes a clipped layer for each, and changes no record', async () => {
  const rows = [header, ...evenHarvest(north, 4), ...evenHarvest(south, 2), [...at(425, 100), 9], [0, 0, 9]];
  const file = await preview(csvOf(rows));
  assert.deepEqual([file.pointCount, file.outsideCount, file.unplacedCount], [rows.length - 2, 1, 1]);
  const layers = (await make(file)).layers.map(({ layer }) => layer);
  assert.deepEqual(
    layers.map(({ fieldId, summaryValue, coverage }) => [fieldId, summaryValue, coverage]),
    [
      [farm.fieldIds[0], 4, 1],
      [farm.fieldIds[1], 2, 1],
    ],
  );
  const { grid } = decodeLayer(await media(layers[0].fileKey));
  assert.deepEqual([valueAt(grid, at(200, 200)), valueAt(grid, at(425, 100))], [4, null]);
  assert.equal(PNG.sync.read(await media(layers[0].imageKey)).width % grid.columns, 0);
  assert.deepEqual(await farm.stored('layer'), []);
});

test('zeros and spikes go and are counted, while a patch that is really poor stays', async () => {
  const [poorEast, poorNorth] = at(100, 100);
  const rows = positionsOver(north, 5).map(([x, y]) => [x, y, x < poorEast && y < poorNorth ? 1 : 5]);
  for (const row of [100, 900, 2000]) rows[row][2] = 0;
  [rows[500][2], rows[1500][2]] = [40, 0.3];
  const [{ layer, removed }] = (await make(await preview(csvOf([header, ...rows])))).layers;
  assert.deepEqual(removed, { zeros: 3, spikes: 2 });
  near(layer.summaryValue, 4.75, 0.02);
  assert.equal(valueAt(decodeLayer(await media(layer.fileKey)).grid, at(40, 40)), 1);
});

test('the mean is weighted by area, not by the number of points', async () => {
  const [middle] = at(200, 0);
  const slow = positionsOver(north, 2.5).flatMap(([x, y]) => (x < middle ? [[x, y, 2, 2.5, 2.5]] : []));
  const fast = positionsOver(north, 5).flatMap(([x, y]) => (x < middle ? [] : [[x, y, 3, 5, 5]]));
  const rows = [[...header, 'Distance', 'Swath'], ...slow, ...fast];
  near(await meanOf(csvOf(rows)), 2.5, 0.03);
  near(await meanOf(csvOf(rows.map((row) => row.slice(0, 3)))), 2.5, 0.03);
});

test('bushels take the weight of the crop, and a guessed or impossible unit is never used', async () => {
  const file = await preview(
    zipped(pointShapefile([['x', 'y', 'WetMass', 'VRYIELDVOL'], ...evenHarvest(north, 6000, 100)])),
  );
  assert.equal(file.suggested.column, 'VRYIELDVOL');
  near((await make(file, { unit: 'bu/ac' })).layers[0].layer.summaryValue, 6.725);
  near((await make(file, { unit: 'bu/ac', crop: 'Milho' })).layers[0].layer.summaryValue, 6.277);
  assert.equal((await make(file)).error.code, 'layer_needs_unit');
  assert.equal((await make(file, { unit: 'bu/ac', crop: 'Lupins' })).error.code, 'layer_needs_crop');
  assert.equal((await make(file, { unit: 't/ha' })).error.code, 'layer_unbelievable');
});

test('Ag Leader flow becomes yield, shrunk to standard moisture but never swollen', async () => {
  const logged = (moisture) =>
    csvOf(evenHarvest(north, 20, 1700000000, 2, 120, 360, moisture, 1, 1, 99, 'F1:A', 'L1:', 'Corn'));
  const wet = ((20 * 2 * 0.45359237) / (120 * 360 * 0.0254 ** 2)) * 10;
  assert.deepEqual((await preview(logged(25))).suggested, {
    kind: 'yield',
    column: 'Wet yield (t/ha)',
    crop: 'Corn',
    capturedOn: '2023-11-14',
  });
  near(await meanOf(logged(25), { crop: 'Corn' }), (wet * 75) / 84.5);
  near(await meanOf(logged(12), { crop: 'Corn' }), wet);
});

test('a table reads the same with titles, a units row, semicolons and decimal commas', async () => {
  const rows = evenHarvest(north, '3.250').map(([x, y, value]) =>
    [y, x, value].map((cell) => String(cell).replace('.', ',')),
  );
  const table = [['Colheita'], [], ['LATITUDE', 'LONGITUDE', 'Produtividade'], ['', '', 't/ha'], ...rows];
  near(await meanOf(csvOf(table, ';')), 3.25);
});

test('a unit written in the cells becomes the unit of the column', async () => {
  const [column] = (await preview('lon,lat,P\n1,2,12 ppm\n1,3,<2\n1,4,17 ppm')).columns;
  assert.deepEqual([column.name, column.unit, column.count, column.mean], ['P (ppm)', 'ppm', 3, 10]);
});

test('a result below the detection limit counts as half of it, and one above the range as its top', async () => {
  const table = (...results) => [['lon', 'lat', 'Zn'], ...results.map((result, row) => [...at(row, 9), result])];
  const files = [
    csvOf(table('<0.1', 0.4, '> 3', '')),
    'lon;lat;Zn\n1,5;2,5;< 0,1\n1,5;2,6;0,4\n1,5;2,7;≥3',
    zipped(pointShapefile(table('<0.1', 0.4, '>3'))),
  ];
  for (const file of files) {
    const { count, min, max } = (await preview(file)).columns.at(-1);
    assert.deepEqual([count, min, max], [3, 0.05, 3]);
  }
});

test('wet yield is known by its heading in a file that is not UTF-8', async () => {
  const { columns } = await preview(Buffer.from('lon,lat,Rend. húmedo,Rend. úmido,Rend.\n1,2,3,3,3', 'latin1'));
  assert.deepEqual(
    columns.map(({ asYield }) => asYield.wet),
    [true, true, false],
  );
});

test('Modus names that differ in letter case are one measure, unless a sample has both', async () => {
  const report = JSON.parse(modusReport([at(50, 50), at(300, 300)]).toString());
  const results = [
    { Zn: '<0.2', Mo: 1, MO: 30 },
    { ZN: 0.3, Mo: 3, MO: 50 },
  ];
  report.Events[0].EventSamples.Soil.SoilSamples.forEach((sample, index) => {
    const NutrientResults = Object.entries(results[index]).map(([Element, Value]) => ({ Element, Value }));
    sample.Depths = [{ DepthID: 1, NutrientResults }];
  });
  const { columns } = await preview(JSON.stringify(report));
  assert.deepEqual(Object.fromEntries(columns.map(({ name, mean }) => [name, mean])), { Zn: 0.2, Mo: 2, MO: 40 });
});

test('coordinates with three decimals are not taken for thousands', async () => {
  for (const csv of ['lon,lat,pH\n146.511,-34.719,6.125', 'lon;lat;pH\n146,511;-34,719;6,125']) {
    const { bbox, columns } = await preview(csv);
    assert.deepEqual([bbox[0], bbox[1], columns[0].mean], [146.511, -34.719, 6.125]);
  }
});

test('several projected shapefiles in one zip are read as one harvest', async () => {
  const prj = '+proj=utm +zone=55 +south +datum=WGS84';
  const part = (name, boundary) => {
    const rows = evenHarvest(boundary).map((position) => [...proj4('WGS84', prj, position), 3]);
    return { ...pointShapefile([['x', 'y', 'Yld_t_ha'], ...rows], name), [`${name}.prj`]: Buffer.from(prj) };
  };
  const file = await preview(zipped({ ...part('a', north), ...part('b', south) }));
  assert.deepEqual([file.fields.length, file.outsideCount], [2, 0]);
});

test('a Modus report keeps every nutrient, with methods and depths apart', async () => {
  const [{ layer }] = (await make(await preview(modusReport([at(50, 50), at(300, 300)])))).layers;
  assert.deepEqual([layer.kind, layer.measure, layer.summaryValue], ['sampling', 'pH 0–10 cm', 6.5]);
  const { names, measures } = decodeLayer(await media(layer.fileKey)).samples;
  assert.deepEqual([names, measures.length], [['S1', 'S2'], 6]);
  assert.deepEqual(measures.at(-1), { name: 'P S-P-M3.04 10–20 cm', unit: 'ppm', values: [15, 30] });
});

const points = pointShapefile([header, ...evenHarvest(square(0, 40), 3)]);
const unusable = {
  layer_no_rows: '',
  layer_no_positions: 'Sample,pH\n1,6.5',
  layer_no_header: '146.5,-34.7,3',
  layer_no_values: 'lon,lat,note\n146.5,-34.7,wet',
  layer_not_degrees: 'Easting,Northing,Yield\n455000.5,6157000.5,3',
  layer_ragged_row: 'lon,lat,yield\n146.5,-34.7,3\n146.5,-34.7,3,5',
  layer_not_modus: '{"type":"FeatureCollection"}',
  layer_too_many_points: `lon,lat,yield\n${'1,1,1\n'.repeat(1_000_001)}`,
  layer_no_dbf: zipped({ 'a.shp': points['harvest.shp'] }),
  layer_zip_contents: zipped({ 'photo.jpg': Buffer.from('x') }),
  not_degrees: zipped(pointShapefile([header, [455000, 6157000, 3]])),
  shapefile_damaged: zipped({ ...points, 'harvest.shp': points['harvest.shp'].subarray(0, 150) }),
};
for (const [code, bytes] of Object.entries(unusable)) {
  test(`an unusable file is refused as ${code}`, async () => assert.equal((await preview(bytes)).error.code, code));
}

test('a file from elsewhere is previewed, but makes no layer', async () => {
  const file = await preview(csvOf([header, [-93.25, 39.29, 3]]));
  assert.match(file.problem.message, /not over any field of this farm.*39\.290/);
  assert.equal((await make(file)).error.code, 'layer_not_over_farm');
});

test('another backend finishes an import and reports progress, for its uploader alone', async (t) => {
  const file = await preview(csvOf([header, ...evenHarvest(north, 4)]));
  const second = await startBackend(readSettings(backend.env));
  t.after(() => second.stop());
  const url = `${route}/${file.importId}`;
  const as = (role) => signIn(second.url, farm.users[role]);
  assert.equal((await (await as('manager')).send('POST', `${url}/layers`, choiceFor(file))).status, 404);
  assert.deepEqual((await pat.send('GET', url)).body, { percentDone: 0 });
  assert.equal((await (await as('precision')).send('POST', `${url}/layers`, choiceFor(file))).status, 200);
  assert.deepEqual((await pat.send('GET', url)).body, { percentDone: 100 });
});

test('a mangled file is read or refused, and never a server error', async () => {
  const sources = { ...points, csv: csvOf([header, ...evenHarvest(square(0, 30), 3)]), modus: modusReport([at(9, 9)]) };
  const edits = fc.array(fc.tuple(fc.nat(), fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('e-,."\n9')))), {
    maxLength: 6,
  });
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...Object.keys(sources)),
      edits,
      fc.option(fc.nat(), { freq: 2 }),
      async (name, changes, cut) => {
        const bytes = Buffer.from(sources[name]);
        for (const [place, byte] of changes) bytes[place % bytes.length] = byte;
        const mangled = bytes.subarray(0, cut === null ? undefined : cut % bytes.length);
        const file = await preview(name in points ? zipped({ ...points, [name]: mangled }) : mangled);
        const { error } = file.error ? file : await make(file, { unit: 't/ha' });
        assert.notEqual(error?.code, 'server_error');
      },
    ),
    { seed: 5, numRuns: 250 },
  );
});
