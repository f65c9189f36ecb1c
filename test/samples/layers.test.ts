import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, before, test } from 'node:test';
import { startTestBackend } from '../support/backend';
import { makeFarm } from '../support/farm';
import { signIn } from '../support/http';
import { samplePath, samplesIn } from '../support/samples';

let backend, farm, pat;
before(async () => {
  backend = await startTestBackend();
  farm = await makeFarm(backend);
  pat = await signIn(backend.url, farm.users.precision);
});
after(() => backend.stop());

const near = (actual, expected, within) =>
  assert.ok(Math.abs(actual - expected) <= within, `${actual} is not ${expected}`);

for (const { file, kind, expected } of [...samplesIn('yield'), ...samplesIn('soil')]) {
  test(`${file} agrees with the manifest`, async () => {
    const { body } = await pat.upload(`/farms/${farm.id}/imports/layer`, file, readFileSync(samplePath(file)));
    if (!expected.bbox) return assert.match(body.error.message, /have no positions/);
    assert.equal(body.pointCount, expected.count);
    assert.equal(body.suggested.kind, kind === 'soil' ? 'sampling' : 'yield');
    expected.bbox.forEach((edge, side) => near(body.bbox[side], edge, 1e-7));
    const columns = expected.values ?? {
      'Flow (lb/s)': expected.flow_lb_s,
      'Moisture (%)': expected.moisture_pct,
      'Wet yield (t/ha)': expected.wet_t_ha_unfiltered,
    };
    for (const [name, figures] of Object.entries(columns)) {
      const column = body.columns.find((each) => each.name === name);
      assert.equal(column.count, figures.n);
      for (const figure of ['min', 'mean', 'max']) near(column[figure], figures[figure], 1e-5);
    }
  });
}
