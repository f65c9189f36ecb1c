import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { unzipSync, zipSync } from 'fflate';
import { readPrescription } from '../../backend/src/prescriptions/read';
import { startMachinerySimulator } from '../../dev/stand-ins/machinery';
import { startTestBackend } from '../support/backend';
import {
  button,
  choose,
  expect,
  goOffline,
  goOnline,
  group,
  restart,
  test as base,
  text,
  textbox,
} from '../support/browser';
import { convertNextField, openJob } from '../support/job-steps';
import { addYieldLayer } from '../support/layers';
import { addControllerFile, halves, north, zippedShapefile } from '../support/prescriptions';

/** The platform sends the browser back to the backend, which must therefore know its own address before it starts. */
async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return String(port);
}

const test = base.extend({
  simulator: [
    async ({ browser: _browser }, provide) => {
      const simulator = await startMachinerySimulator();
      await provide(simulator);
      await simulator.stop();
    },
    { scope: 'worker' },
  ],
  backend: [
    async ({ simulator }, provide) => {
      const PORT = await freePort();
      const own = { PORT, PUBLIC_URL: `http://127.0.0.1:${PORT}`, MACHINERY_POLL_SECONDS: '0.2' };
      const backend = await startTestBackend({ ...simulator.settings, ...own });
      await provide(backend);
      await backend.stop();
    },
    { scope: 'worker' },
  ],
});

const sheet = (page) => page.getByRole('dialog').last();
const row = (page, name) => page.getByRole('button', { name });

/** Makes the folder picker give a folder of the browser's private file system, with a machine's log on it. */
const plugInDrive = (page) =>
  page.evaluate(async () => {
    const drive = await (await navigator.storage.getDirectory()).getDirectoryHandle('USB', { create: true });
    await (
      await drive.getDirectoryHandle('TASKDATA', { create: true })
    ).getFileHandle('TLG00001.BIN', { create: true });
    window.showDirectoryPicker = async () => drive;
  });

const filesOnDrive = (page) =>
  page.evaluate(async () => {
    const files = {};
    for await (const folder of (await window.showDirectoryPicker()).values()) {
      for await (const file of folder.values())
        files[`${folder.name}/${file.name}`] = new Uint8Array(await (await file.getFile()).arrayBuffer());
    }
    return files;
  });

const isOnDevice = (page, fileKey) =>
  page.evaluate(async (key) => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    if (!(await indexedDB.databases()).some(({ name }) => name === 'fieldfare-files')) return false;
    const files = (await done(indexedDB.open('fieldfare-files'))).transaction('values').objectStore('values');
    return (await done(files.getAllKeys())).some((name) => name.endsWith(key));
  }, fileKey);

async function downloaded(page, press) {
  const [download] = await Promise.all([page.waitForEvent('download'), press.click()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

const ratesIn = (zip) => readPrescription(zip, 'rx.zip').tasks[0].map.rates.flat();

test('precision: a yield layer becomes a prescription, reaches a drive and a machine, and ends as an actual', async ({
  backend,
  simulator,
  farm,
  device,
}) => {
  test.slow();
  const layerId = await addYieldLayer(backend, farm);
  const product = { name: 'Greenlift', unit: 'kg/ha', labelMaxRate: 140, costPerUnit: 800, costUnit: 't' };
  const productId = await farm.add('precision', 'product', product);
  const assetId = await farm.add('manager', 'asset', { name: 'Spreader', kind: 'spreader' });
  const order = { stage: 'work_order', title: 'Top-dress', fieldIds: [farm.fieldIds[0]], assignments: [{ assetId }] };
  await farm.add('precision', 'job', farm.job({ ...order, lines: [farm.line(110, { productId, unit: 'kg/ha' })] }));
  const storedFile = async () => (await farm.stored('controllerFile'))[0];
  const planner = await device(farm.users.precision);

  await test.step('the layer is attached, and the prescription made with no signal', async () => {
    await openJob(planner, 'Top-dress');
    await choose(planner, 'Attach a layer', 'Wheat yield');
    await row(planner, /^Wheat yield/).click();
    await expect(planner.getByRole('heading', { name: 'Wheat yield' })).toBeVisible();
    const [layer] = await farm.stored('layer');
    await expect.poll(() => isOnDevice(planner, layer.fileKey)).toBe(true);
    await goOffline(planner);
    await button(planner, 'Back').click();
    await button(planner, 'Make a prescription').click();
    await planner.getByRole('radio', { name: '2' }).click();
    await textbox(planner, 'Zone 1 rate').fill('100');
    await textbox(planner, 'Zone 2 rate').fill('150');
    await button(planner, 'Save').click();
    await expect(text(planner, 'Give a reason for going above the label.')).toBeVisible();
    await textbox(planner, 'Reason').fill('Permit 88');
    await button(planner, 'Save').click();
    await expect(text(planner, 'RATE (kg/ha)')).toBeVisible();
    await goOnline(planner);
    await expect.poll(async () => (await storedFile())?.rates).toMatchObject([{ min: 100, max: 150 }]);
    expect((await farm.stored('job'))[0].layerIds).toEqual([layerId]);
  });

  const {
    mapKey,
    rates: [{ mean }],
  } = await storedFile();
  expect(mean).toBeCloseTo(125, 0);
  const cost = Math.round(mean * north.areaHa * 0.8).toLocaleString('en');
  await expect(group(planner, 'Cost')).toContainText(`$${cost}`);
  const operator = await device(farm.users.staff);

  await test.step('the operator writes it to a drive with no signal', async () => {
    await expect.poll(() => isOnDevice(operator, mapKey)).toBe(true);
    await goOffline(operator);
    await openJob(operator, 'Top-dress');
    await row(operator, 'North Greenlift').click();
    await expect(group(operator, 'Average rate')).toContainText('kg/ha');
    await expect(group(operator, 'Cost')).toHaveCount(0);

    await operator.evaluate(
      () => void (window.showDirectoryPicker = () => Promise.reject(new DOMException('', 'AbortError'))),
    );
    await button(operator, 'Write to drive').click();
    await choose(operator, 'Display', 'ISOBUS (ISOXML 4)');
    await button(operator, 'Pick the drive').click();
    await expect(text(operator, 'No drive detected')).toBeVisible();

    await plugInDrive(operator);
    await button(operator, 'Pick the drive').click();
    await button(operator, 'Cancel').click();
    await expect(text(operator, 'Nothing was written')).toBeVisible();
    await expect(operator.getByText('Written to drive')).toHaveCount(0);
    expect(Object.keys(await filesOnDrive(operator))).toEqual(['TASKDATA/TLG00001.BIN']);

    await button(operator, 'Pick the drive').click();
    await button(operator, 'Replace').click();
    await expect(text(operator, 'Written to drive')).toBeVisible();
    const files = await filesOnDrive(operator);
    expect(Object.keys(files).sort()).toEqual([
      'TASKDATA-OLD-1/TLG00001.BIN',
      'TASKDATA/GRD00001.BIN',
      'TASKDATA/TASKDATA.XML',
    ]);
    expect(ratesIn(zipSync(files))).toEqual([100, 150]);
  });

  await test.step('a send with no signal is not sent; that and the display outlast a restart', async () => {
    await button(operator, 'Send to machine').click();
    await expect(text(sheet(operator), 'Not sent')).toBeVisible();
    await button(operator, 'Close').click();
    await expect(button(operator, 'Retry')).toBeVisible();
    await restart(operator);
    await openJob(operator, 'Top-dress');
    await expect(text(operator, 'Not sent')).toBeVisible();
    await row(operator, 'North Greenlift').click();
    await button(operator, 'Export').click();
    await expect(group(operator, 'Display')).toContainText('ISOXML 4');
    await choose(operator, 'Display', 'John Deere');
    const { bytes } = await downloaded(operator, button(sheet(operator), 'Export'));
    expect(Object.keys(unzipSync(bytes))).toContainEqual(expect.stringMatching(/^Rx\/North_Greenlift_\w{4}\.shp$/));
    await button(operator, 'Back').click();
    await goOnline(operator);
  });

  await test.step('an unlinked account is not sent to, until it is linked', async () => {
    await button(planner, 'Send to machine').click();
    await expect(text(operator, 'No John Deere account is linked to this farm.')).toBeVisible();
    const [popup] = await Promise.all([
      planner.context().waitForEvent('page'),
      button(planner, 'Link John Deere account').click(),
    ]);
    await popup.getByRole('link', { name: 'Allow' }).click();
    await popup.getByRole('link', { name: 'Connect' }).click();
    await expect(popup.getByRole('heading')).toHaveText('Back to Fieldfare');
    await popup.close();
    await button(planner, 'Close').click();
  });

  await test.step('an outage is not sent, and its retry makes one copy', async () => {
    simulator.state.faults.push({ route: /^PUT/, status: 503, times: 4, headers: { 'retry-after': '0' } });
    await button(operator, 'Retry').click();
    await choose(operator, 'Machine', 'Spreader truck');
    await button(sheet(operator), 'Send').click();
    await expect(text(operator, /Operations Center is not answering/)).toBeVisible();
    await button(operator, 'Retry').click();
    for (const page of [operator, planner]) await expect(text(page, 'On the machine')).toBeVisible();
    expect(simulator.state.files.map(({ bytes }) => ratesIn(bytes))).toEqual([[100, 150]]);
    expect(simulator.state.transfers).toHaveLength(1);
  });

  await convertNextField(operator);
  const actual = async () => (await farm.stored('job')).find(({ stage }) => stage === 'actual')?.lines;
  await expect.poll(actual).toMatchObject([{ rate: expect.closeTo(mean, 2), unit: 'kg/ha' }]);
});

test('an attached shapefile needs its product and unit, and other formats pass through untouched', async ({
  backend,
  farm,
  device,
}) => {
  await addControllerFile(backend, farm);
  const page = await device(farm.users.precision);
  async function pick(name, buffer) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Choose a file').click()]);
    await chooser.setFiles({ name, buffer, mimeType: 'application/octet-stream' });
  }
  await openJob(page, 'Spring spray');
  await button(page, 'Attach a controller file').click();
  await pick('cut.zip', zippedShapefile().subarray(0, 200));
  await expect(text(page, /damaged or cut short/)).toBeVisible();

  await pick('weeds.zip', zippedShapefile(halves(1000, 1500)));
  await button(page, 'Save').click();
  await expect(text(page, 'Choose a product for at least one rate.')).toBeVisible();
  await choose(page, 'RATE', 'Weedaway');
  await expect(text(page, 'Choose the unit that these rates are in.')).toBeVisible();
  await choose(page, 'Unit', 'L/ha');
  await expect(textbox(page, 'Reason')).toBeVisible();
  await choose(page, 'Unit', 'mL/ha');
  await choose(page, 'Field', 'South');
  await expect(text(page, /lies wholly outside South/)).toBeVisible();
  await choose(page, 'Field', 'North');
  await button(page, 'Save').click();
  await expect(text(page, 'RATE (mL/ha)')).toBeVisible();
  await expect(group(page, 'Total')).toContainText(/20\.\d+ L/);
  await expect(group(page, 'Cost')).toContainText(/\$200\.\d\d/);

  await button(page, 'Back').click();
  await button(page, 'Attach a controller file').click();
  const bytes = Buffer.from([0, 255, 7, 13, 10]);
  await pick('North.agsetup', bytes);
  await button(page, 'Save').click();
  expect(await downloaded(page, button(page, 'Export'))).toEqual({ name: 'North.agsetup', bytes });
});
