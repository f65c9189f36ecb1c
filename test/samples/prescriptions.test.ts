import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { readPrescription } from '../../backend/src/prescriptions/read';
import { shifted } from '../../dev/demo/tools';
import { areaHaOf, pointInside } from '../../domain/geometry/boundary';
import { writeIsoxml } from '../../domain/prescriptions/isoxml';
import { patchesOf } from '../../domain/prescriptions/raster';
import { boundsOfZones } from '../../domain/prescriptions/rate-map';
import { writeRateShapefile } from '../../domain/prescriptions/shapefile';
import { zonesFrom } from '../../domain/prescriptions/zoning';
import { ORIGIN } from '../support/farm';
import { yieldGrid } from '../support/layers';
import { halves, north } from '../support/prescriptions';
import { samplePath, samplesIn } from '../support/samples';

const scratch = mkdtempSync(path.join(tmpdir(), 'fieldfare-rx-'));
after(() => rmSync(scratch, { recursive: true }));

function run(files, program, ...args) {
  for (const [name, bytes] of Object.entries(files)) writeFileSync(path.join(scratch, name), bytes);
  return execFileSync(program, args, { cwd: scratch, encoding: 'utf8', stdio: 'pipe', maxBuffer: 2 ** 27 });
}
const ogrinfo = (map, ...args) => run(writeRateShapefile('rx', map, [{ name: 'RATE' }]), 'ogrinfo', 'rx.shp', ...args);
const ratesIn = (report) => [...report.matchAll(/RATE \(Real\) = (.+)/g)].map(([, rate]) => Number(rate));
const ratesAt = (map, [x, y]) => ratesIn(ogrinfo(map, '-al', '-spat', x, y, x + 1e-9, y + 1e-9));

const near = (actual, expected, by) => assert.ok(Math.abs(actual - expected) <= by, `${actual} is not ${expected}`);
const sum = (values) => values.reduce((total, value) => total + value, 0);
const ddis = { '0001': ['L/ha', 1e-4], '0006': ['kg/ha', 0.01], '000B': ['seeds/ha', 10] };

function agree(values, { n, min, mean, max }, scale = 1) {
  assert.equal(values.length, n);
  const found = [Math.min(...values), sum(values) / n, Math.max(...values)];
  [min, mean, max].forEach((wanted, index) => near(found[index], wanted * scale, 1e-4));
}

for (const { file, expected } of samplesIn('prescriptions')) {
  const { rates, tasks } = readPrescription(readFileSync(samplePath(file)), file);
  const [{ map }] = tasks;

  test(`${file} agrees with its manifest`, () => {
    const task = expected.tasks?.[0];
    const ground = task ? (task.grid ?? task.zone_polygons) : expected;
    assert.equal(tasks.length, 1);
    boundsOfZones(map).forEach((edge, index) => near(edge, ground.bbox[index], 1e-6));
    if (map.boundaries) {
      assert.equal(map.boundaries.length, ground.count);
      map.boundaries.forEach((boundary, index) => near(areaHaOf(boundary), ground.fields[index].area_ha, 1e-4));
    }
    if (!task) {
      assert.deepEqual(
        rates.map(({ name }) => name).filter((name) => name in expected.values),
        Object.keys(expected.values),
      );
      for (const [name, figures] of Object.entries(expected.values)) {
        const { column } = rates.find((rate) => rate.name === name);
        agree(
          map.rates.map((zone) => zone[column]),
          figures,
        );
      }
      return;
    }
    const [unit, scale] = ddis[task.zones[0][0].ddi];
    assert.deepEqual(
      rates.map((rate) => rate.unit),
      [unit],
    );
    if (task.grid)
      agree(
        map.grid.cells.flatMap((zone) => map.rates[zone] ?? []),
        task.grid.raw_nonzero,
        scale,
      );
    else ground.fields.forEach(({ name }, zone) => near(map.rates[zone][0], task.zones[name][0].raw * scale, 1e-9));
  });

  test(`${file} is written again as valid ISOXML and as a shapefile that GDAL reads`, () => {
    const columns = rates.map(({ name, unit, max }) => ({
      name,
      product: name,
      unit: unit ?? 'lb/ac',
      mean: max,
      seedsPerBag: null,
    }));
    const prescription = {
      name: 'Düngung <N> & "P" with a name that is far too long',
      farmName: '農場',
      field: north,
      map,
      columns,
    };
    for (const version of [3, 4]) {
      const schema = samplePath(`schemas/ISO11783_TaskFile_V${version}-3.xsd`);
      run(writeIsoxml(prescription, version), 'xmllint', '--nonet', '--noout', '--schema', schema, 'TASKDATA.XML');
    }
    const patches = patchesOf(map);
    assert.deepEqual(
      ratesIn(ogrinfo(map, '-al')),
      patches.map(({ zone }) => map.rates[zone][0]),
    );
    assert.deepEqual(ratesAt(map, pointInside(patches.at(-1).boundary)), [map.rates[patches.at(-1).zone][0]]);
  });
}

test('100 and 150 kg/ha stay 100 and 150, in the same places, in WGS84', () => {
  assert.deepEqual(
    [100, 300].map((up) => ratesAt(halves(), shifted(ORIGIN, 200, up))),
    [[100], [150]],
  );
  assert.match(ogrinfo(halves(), '-al', '-so'), /Feature Count: 2[^]*ID\["EPSG",4326\]/);
});

test('zones made from a layer are valid polygons to GDAL, holes included', () => {
  const grid = yieldGrid(north.boundary, (x, y) => 4 + Math.sin(11 * x) * Math.cos(9 * y));
  const zones = zonesFrom({ grid }, north.boundary, 5);
  const map = { rates: zones.map((_, zone) => [100 + zone]), boundaries: zones.map(({ boundary }) => boundary) };
  const valid = ogrinfo(map, '-dialect', 'sqlite', '-sql', 'SELECT RATE FROM rx WHERE ST_IsValid(geometry)');
  assert.deepEqual(ratesIn(valid), [100, 101, 102, 103, 104]);
  assert.deepEqual(
    map.boundaries.map((boundary) => ratesAt(map, pointInside(boundary))),
    map.rates,
  );
});
