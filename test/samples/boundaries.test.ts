import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { unzipSync, zipSync } from 'fflate';
import { readBoundaries } from '../../backend/src/boundaries/read';
import { outline } from '../../dev/demo/tools';
import { areaHaOf, boundsAround, diagonalOf, extentOf, partsOf } from '../../domain/geometry/boundary';
import { boundaryFormats } from '../../domain/geometry/export';
import { metresBetween, signedArea } from '../../domain/geometry/plane';
import { samplePath, samplesIn } from '../support/samples';

const scratch = mkdtempSync(path.join(tmpdir(), 'fieldfare-boundaries-'));
after(() => rmSync(scratch, { recursive: true }));

const read = (file) => readBoundaries(readFileSync(file), path.basename(file));
const assertArea = (actual, expected) =>
  assert.ok(Math.abs(actual / expected - 1) < 0.0005, `${actual} ha, not ${expected}`);

function assertPlace(actual, expected, metres) {
  const off = Math.max(
    ...diagonalOf(actual).map((corner, index) => metresBetween(corner, diagonalOf(expected)[index])),
  );
  assert.ok(off < metres, `${off.toFixed(1)} m out`);
}

/** The manifest's areas slip a little on thin ditches and across the equator. GDAL's equal-area map settles those. */
function referenceArea({ boundary, areaHa }, listed) {
  const difference = Math.abs(areaHa / listed - 1);
  if (difference < 0.0005 || difference > 0.005) return listed;
  const [west, south] = extentOf(boundary);
  const equalArea = `+proj=laea +lon_0=${west} +lat_0=${south} +datum=WGS84`;
  const flat = execFileSync('ogr2ogr', ['-f', 'GeoJSON', '-t_srs', equalArea, '/vsistdout/', JSON.stringify(boundary)]);
  const [outer, ...holes] = JSON.parse(flat).features[0].geometry.coordinates.map((ring) => Math.abs(signedArea(ring)));
  return holes.reduce((area, hole) => area - hole, outer) / 10_000;
}

for (const { file, expected: entry } of samplesIn('boundaries')) {
  const expected = entry.boundaries ?? entry;
  test(`${file} agrees with its manifest`, () => {
    if (expected.result?.startsWith('refused')) {
      const withoutPrj = unzipSync(readFileSync(samplePath(file)), { filter: ({ name }) => !name.endsWith('.prj') });
      return assert.throws(() => readBoundaries(zipSync(withoutPrj), file), { code: 'not_degrees' });
    }
    const { fields, skipped } = read(samplePath(file));
    const wanted = expected.fields.filter((field) => field.area_ha >= 0.01);
    assert.equal(fields.length, expected.count - expected.under_0_01_ha);
    assert.equal(skipped.filter(({ code }) => code === 'boundary_too_small').length, expected.under_0_01_ha);
    wanted.forEach(({ name, area_ha, parts, holes }, index) => {
      const found = partsOf(fields[index].boundary);
      if (name !== null) assert.equal(fields[index].name, name);
      assertArea(fields[index].areaHa, referenceArea(fields[index], area_ha));
      assert.deepEqual([found.length, found.flat().length - found.length], [parts, holes]);
    });
    if (!expected.under_0_01_ha) assertPlace(boundsAround(fields), expected.bbox, 1);
  });
}

test('the Dutch national grid lands on the same ground as its WGS 84 copy', () => {
  const [grid, degrees] = ['netherlands-rd.zip', 'netherlands.geojson'].map(
    (name) => read(samplePath(`boundaries/${name}`)).fields,
  );
  grid.forEach(({ boundary }, index) => assertPlace(extentOf(boundary), extentOf(degrees[index].boundary), 1));
});

const projections = {
  'British National Grid': [27700, -1.2, 52.4],
  'Irish Grid': [29903, -7.8, 53.2],
  'Lambert-93': [2154, 2.1, 48.2],
  'Belgian Lambert 72': [31370, 4.6, 50.7],
  'Gauss-Krüger zone 3': [31467, 9.4, 51.1],
  'Swiss LV95': [2056, 7.6, 47.1],
  'Austria Lambert': [31287, 15.6, 48.2],
  'Czech Krovak': [5514, 15.2, 49.9],
  'Hungarian EOV': [23700, 19.9, 47.1],
  'Italy zone 1': [3003, 10.4, 45.1],
  'Romania Stereo 70': [3844, 26.1, 44.6],
  'Greek Grid': [2100, 22.4, 39.6],
  'Lambert II': [27572, 2.1, 48.2],
  'Finland KKJ': [2393, 25.1, 61.2],
  'Sweden RT90': [3021, 15.1, 58.4],
  'Poland CS92': [2180, 19.4, 52.1],
  'ED50 UTM 30N': [23030, -4.1, 41.2],
  'Europe LAEA': [3035, 11.2, 52.1],
  'Iowa North in feet': [3417, -93.6, 42.5],
  'NAD27 UTM 15N': [26715, -93.6, 42.5],
  'US Albers': [5070, -98.2, 39.1],
  'Web Mercator': [3857, -98.2, 39.1],
  'SAD69 UTM 22S': [29192, -51.2, -23.4],
  'SIRGAS 2000 UTM 23S': [31983, -45.8, -12.2],
  'Argentina zone 5': [22195, -60.2, -34.1],
  'AMG84 zone 55': [20355, 146.5, -34.7],
  'MGA2020 zone 55': [7855, 146.5, -34.7],
  'New Zealand Transverse Mercator': [2193, 172.1, -43.6],
  'New Zealand Map Grid': [27200, 172.1, -43.6],
};

for (const [name, [code, ...origin]] of Object.entries(projections)) {
  test(`a shapefile that GDAL writes in ${name} comes back to its place`, () => {
    const boundary = outline(origin, [
      [0, 0],
      [500, 0],
      [500, 400],
      [0, 400],
    ]);
    const [source, zipped] = [`${code}.geojson`, `${code}.shp.zip`].map((file) => path.join(scratch, file));
    writeFileSync(source, JSON.stringify(boundary));
    execFileSync('ogr2ogr', ['-f', 'ESRI Shapefile', '-t_srs', `EPSG:${code}`, zipped, source]);
    const [field] = read(zipped).fields;
    assertArea(field.areaHa, areaHaOf(boundary));
    assertPlace(extentOf(field.boundary), extentOf(boundary), 12);
  });
}

for (const [format, { extension, write }] of Object.entries(boundaryFormats)) {
  test(`GDAL reads exported ${format} with the same names, areas and valid shapes`, () => {
    const fields = ['denmark-utm32.zip', 'brazil-wgs84.zip']
      .flatMap((name) => read(samplePath(`boundaries/${name}`)).fields)
      .map((field) => ({ ...field, name: `Græs & <Talhão> 田 ${field.name}`, crop: 'Soja' }));
    const file = path.join(scratch, `fields.${extension}`);
    writeFileSync(file, write(fields));
    const sql = 'SELECT name AS title, ST_Area(geometry, 1) AS area, ST_IsValid(geometry) AS valid FROM fields';
    const source = extension === 'zip' ? `/vsizip/${file}` : file;
    const report = execFileSync('ogrinfo', ['-ro', '-q', '-dialect', 'SQLite', '-sql', sql, source], {
      encoding: 'utf8',
    });
    const column = (name) => Array.from(report.matchAll(new RegExp(`${name} \\(\\w+\\) = (.*)`, 'g')), (row) => row[1]);

    assert.deepEqual(
      column('title'),
      fields.map((field) => field.name),
    );
    assert.deepEqual(
      column('valid'),
      fields.map(() => '1'),
    );
    fields.forEach((field, index) => assertArea(column('area')[index] / 10_000, field.areaHa));
  });
}
