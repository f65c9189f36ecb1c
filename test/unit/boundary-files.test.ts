import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { readBoundaries } from '../../backend/src/boundaries/read';
import { unzip } from '../../backend/src/geo-files/unzip';
import { boundaryFormats } from '../../domain/geometry/export';
import { measureField } from '../../domain/geometry/measure';
import { writeShapefile } from '../../domain/geometry/shapefile';
import { Refusal } from '../../domain/refusal';
import { polygon, ring, route, squareRing } from '../support/ground';

const holed = polygon(squareRing(200), squareRing(50, 75, 75));
const twoParts = { type: 'MultiPolygon', coordinates: [[squareRing(100, 300)], [squareRing(100, 500)]] };
const fields = [
  { name: 'Talhão <1> & "Græs"', crop: 'Soja', ...measureField(holed) },
  { name: '=2 田', crop: null, ...measureField(twoParts) },
];

const summary = (bytes, name = 'farm.dat') =>
  readBoundaries(bytes, name).fields.map((field) => [field.name, field.areaHa.toFixed(3)]);
const geoJson = (geometry, properties = {}, rest = {}) =>
  strToU8(
    JSON.stringify({ type: 'FeatureCollection', features: [{ type: 'Feature', geometry, properties }], ...rest }),
  );
const shapefileOf = (boundary) => writeShapefile([{ name: 'FIELD_NAME' }], [{ boundary, values: ['Home'] }]);
const lineOf = (type, corners) =>
  `<LSG A="${type}">${corners.map(([x, y]) => `<PNT A="2" C="${y}" D="${x}"/>`).join('')}</LSG>`;
const partfield = `<PFD A="PFD1" C="Dam &amp; Creek"><PLN A="1">${lineOf(2, squareRing(50, 75, 75))}${lineOf(1, squareRing(200))}</PLN></PFD>`;
const taskData = (content) =>
  strToU8(`<?xml version="1.0"?><ISO11783_TaskData VersionMajor="4">${content}</ISO11783_TaskData>`);
const inMetres = polygon(route('500000,6160000 500200,6160000 500200,6160200 500000,6160200 500000,6160000'));

for (const [format, { write, extension }] of Object.entries(boundaryFormats)) {
  test(`names, crops, holes and parts survive export and import as ${format}`, () => {
    const { fields: read, columns, cropColumn } = readBoundaries(write(fields), `farm.${extension}`);
    assert.deepEqual(
      read.map(({ name, areaHa, values }) => [name, areaHa.toFixed(3), values[columns.indexOf(cropColumn)]]),
      [
        [fields[0].name, '3.750', 'Soja'],
        [fields[1].name, '2.000', ''],
      ],
    );
  });
}

test('ISOXML is read alone, or zipped with its external files', () => {
  const split = {
    'TaskData/taskdata.xml': taskData('<XFR A="PFD00001"/>'),
    'TaskData/pfd00001.xml': strToU8(`<XFC>${partfield}</XFC>`),
  };
  for (const bytes of [taskData(partfield), zipSync(split)])
    assert.deepEqual(summary(bytes), [['Dam & Creek', '3.750']]);
});

test('a shapefile is found in folders, in any letter case, beside macOS’s files and inside another zip', () => {
  const { shp, dbf } = shapefileOf(holed);
  const inner = zipSync({ 'Farm/HOME.SHP': shp, 'Farm/home.dbf': dbf, '__MACOSX/Farm/._HOME.SHP': strToU8('junk') });
  for (const bytes of [inner, zipSync({ 'export.zip': inner })]) assert.deepEqual(summary(bytes), [['Home', '3.750']]);
});

test('a shapefile part that is wound the wrong way is kept', () => {
  assert.deepEqual(
    summary(zipSync({ 'a.shp': shapefileOf(polygon(squareRing(100), squareRing(100, 300))).shp }), 'Two.zip'),
    [['Two', '2.000']],
  );
});

test('GeoJSON in a UTM zone is moved to degrees', () => {
  const crs = { type: 'name', properties: { name: 'urn:ogc:def:crs:EPSG::28355' } };
  const [{ boundary, areaHa }] = readBoundaries(geoJson(inMetres, {}, { crs }), 'a.json').fields;
  assert.equal(boundary.coordinates[0][0][0], 147);
  assert.equal(areaHa.toFixed(3), (4 / 0.9996 ** 2).toFixed(3));
});

test('the field’s own name is preferred to its farm’s and client’s', () => {
  const properties = { CLIENT_NAM: 'Lee', FARM_NAME: 'Home farm', FIELD_ID: 'f9', FIELD_NAME: ' Top\0Hill ' };
  assert.deepEqual(summary(geoJson(holed, properties)), [['Top Hill', '3.750']]);
});

test('a shape that crosses itself is redrawn as the ground that it covers', () => {
  const bowTie = polygon(ring(...route('0,0 100,100 100,0 0,100')));
  const waterway = polygon(squareRing(200), squareRing(100, 150, 50));
  const read = [bowTie, waterway].map((shape) => readBoundaries(geoJson(shape), 'a.json').fields[0]);
  assert.deepEqual(
    read.map(({ areaHa, mended }) => `${areaHa.toFixed(3)} ${mended}`),
    ['0.500 true', '3.500 true'],
  );
});

test('an outline with 30,000 points is thinned without changing its area', () => {
  const circle = Array.from({ length: 30_000 }, (_, n) =>
    [Math.cos, Math.sin].map((wave) => 400 * wave((n * Math.PI) / 15_000)),
  );
  const [{ areaHa }] = readBoundaries(geoJson(polygon(ring(...circle))), 'a.json').fields;
  assert.ok(Math.abs(areaHa / (16 * Math.PI) - 1) < 0.0001);
});

const onOldDatum =
  'GEOGCS["GCS_X",DATUM["D_Unheard_Of",SPHEROID["Bessel_1841",6377397.155,299.15]],PRIMEM["Greenwich",0],UNIT["Degree",0.0174532925199433]]';
const unusable = {
  boundaries_empty: new Uint8Array(),
  boundaries_unreadable: strToU8('name,area\nHome,4'),
  boundaries_none: geoJson({ type: 'Point', coordinates: [146, -34] }),
  boundaries_too_many: strToU8(JSON.stringify(Array(5001).fill(holed))),
  not_degrees: zipSync({ 'a.shp': shapefileOf(inMetres).shp }),
  not_longitude_latitude: geoJson(inMetres),
  projection_unknown: zipSync({ 'a.shp': shapefileOf(holed).shp, 'a.prj': strToU8(onOldDatum) }),
  projection_wrong: zipSync({ 'a.shp': shapefileOf(inMetres).shp, 'a.prj': shapefileOf(holed).prj }),
  shapefile_damaged: zipSync({ 'a.shp': shapefileOf(holed).shp.subarray(0, -20) }),
  zip_damaged: boundaryFormats.shapefile.write(fields).subarray(0, -40),
  kml_damaged: boundaryFormats.kml.write(fields).subarray(0, -400),
  geojson_damaged: geoJson(holed).subarray(0, -9),
  task_data_damaged: taskData(partfield).subarray(0, -90),
  task_data_incomplete: taskData('<XFR A="PFD00001"/>'),
};
for (const [code, bytes] of Object.entries(unusable)) {
  test(`an unusable file is refused as ${code}`, () => assert.throws(() => readBoundaries(bytes, 'file'), { code }));
}

test('a zip is refused if it unpacks too large, or to more than it declares', () => {
  const bomb = Buffer.from(zipSync({ 'a.shp': new Uint8Array(4_000_000) }));
  assert.throws(() => unzip(bomb, 1_000_000), { code: 'zip_too_large' });
  bomb.writeUInt32LE(1000, bomb.lastIndexOf('PK\x01\x02') + 24);
  assert.throws(() => unzip(bomb, 1_000_000)[0].bytes, { code: 'zip_damaged' });
});

test('a mangled file gives sound fields or a refusal, never a fault', () => {
  const shapefile = shapefileOf(holed);
  const zippedWith = (extension) => (bytes) =>
    zipSync(
      Object.fromEntries(Object.entries({ ...shapefile, [extension]: bytes }).map(([end, part]) => [`a.${end}`, part])),
    );
  const originals = [
    ...[...Object.values(boundaryFormats).map(({ write }) => write(fields)), taskData(partfield)].map((bytes) => [
      bytes,
      (same) => same,
    ]),
    ...['shp', 'dbf', 'prj', 'cpg'].map((extension) => [shapefile[extension], zippedWith(extension)]),
  ];
  const byte = fc.oneof(fc.nat(255), fc.constantFrom(...strToU8('0123456789-e.,[]{}<>"/ \0')));
  const edits = fc.array(fc.tuple(fc.nat(), fc.nat(3), fc.array(byte, { maxLength: 3 })), {
    minLength: 1,
    maxLength: 4,
  });
  fc.assert(
    fc.property(fc.nat(originals.length - 1), edits, (which, changes) => {
      const [original, wrap] = originals[which];
      const bytes = [...original];
      for (const [at, removed, added] of changes) bytes.splice(at % bytes.length, removed, ...added);
      let read = [];
      try {
        read = readBoundaries(wrap(Uint8Array.from(bytes)), 'file').fields;
      } catch (error) {
        if (!(error instanceof Refusal) || error.status >= 500) throw error;
      }
      for (const { boundary, areaHa } of read) assert.equal(measureField(boundary).areaHa, areaHa);
    }),
    { seed: 5, numRuns: 2500 },
  );
});
