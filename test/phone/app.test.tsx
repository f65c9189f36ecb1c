import { afterAll, afterEach, beforeAll, expect, it, jest } from '@jest/globals';
import { act, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { BackHandler, Platform } from 'react-native';
import accounts from '../../dev/accounts.json';
import { files } from '../../platform/phone/files';
import { navigationRef } from '../../src/navigation/open-farm';
import { openFarmScreens } from '../../src/navigation/screens';
import { drawn, install, layOut, press, signIn, startServer, strayText, type } from './support/app';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
const complaints = jest.spyOn(console, 'error');

let server, Main, gate;

beforeAll(async () => {
  server = await startServer();
  ({ Main, gate } = await install(server.url));
});
afterAll(() => server.stop());
afterEach(async () => {
  await act(() => gate.signOut());
  expect(complaints.mock.calls.splice(0)).toEqual([]);
});

async function openFarm(name, { email, password = server.password }) {
  await renderAsync(<Main />);
  await signIn(email, password);
  await press(name);
  await screen.findByLabelText('Library');
  await layOut();
  // The map is mounted only once the sheet over it has been measured.
  await layOut();
}

it('signs in, draws the farm’s fields and syncs a new job', async () => {
  await openFarm('Test Farm', server.farm.users.consultant);
  const rings = (await server.stored('field')).map(({ boundary }) =>
    boundary.coordinates[0].map(([longitude, latitude]) => ({ latitude, longitude })),
  );
  await waitFor(() => expect(drawn('Polygon').length).toBe(2));
  expect(drawn('Polygon').map(({ props }) => props.coordinates)).toEqual(expect.arrayContaining(rings));

  for (const label of ['Jobs', 'New job', 'Choose fields', 'North', 'Done', 'Search products', 'Weedaway'])
    await press(label);
  await type('Rate', '1,5');
  await press('Submit');

  await waitFor(async () =>
    expect(await server.stored('job')).toMatchObject([
      { stage: 'recommendation', status: 'todo', fieldIds: [server.farm.fieldIds[0]], lines: [{ rate: 1.5 }] },
    ]),
  );
});

it('uploads a file, downloads the same bytes and shares them under a name that Android can open', async () => {
  await gate.signIn(server.farm.users.grower.email, server.password);
  const { media } = gate.session;
  const bytes = Uint8Array.from({ length: 1000 }, (_, n) => n);
  const file = { name: 'Talhão [2].bin', mimeType: 'application/octet-stream' };
  const fileKey = await media.add({ ...file, bytes });
  await media.upload(server.farm.id, fileKey);
  await media.remove(fileKey);
  expect(await media.localUri(fileKey)).toBeNull();
  expect([...(await media.bytes(fileKey))]).toEqual([...bytes]);

  await files.share(file.name, bytes, file.mimeType);
  expect(shareAsync.mock.calls[0][0]).toMatch(/\/Talh%C3%A3o%20-2-\.bin$/);
});

it('asks before a sheet’s typing is lost, on iOS without a second window', async () => {
  await openFarm('Test Farm', server.farm.users.manager);
  await act(async () => navigationRef.navigate('Operators'));
  await press('New operator');
  await type('Name', 'Ana');
  await act(async () => void drawn('Modal')[0].props.onRequestClose());
  await screen.findByText('Discard');
  expect(drawn('Modal').length).toBe(Platform.select({ ios: 1, android: 2 }));
  await press('Discard');
  expect(drawn('Modal').length).toBe(0);
});

it('takes Android’s back button while the map’s list is raised', async () => {
  await openFarm('Test Farm', server.farm.users.staff);
  const [{ props, instance }] = screen.UNSAFE_root.findAll((node) => node.props.snapPoints);
  const [listen, collapse] = [jest.spyOn(BackHandler, 'addEventListener'), jest.spyOn(instance, 'collapse')];
  await act(async () => props.onChange(1));
  for (const [, onBack] of listen.mock.calls) expect(onBack()).toBe(true);
  expect(collapse).toHaveBeenCalledTimes(Platform.select({ ios: 0, android: 1 }));
});

it('draws every screen of the demo farm with no words outside a Text', async () => {
  await openFarm(
    /^Wattle Creek/,
    accounts.find(({ role }) => role === 'manager'),
  );
  const { workspace } = gate.session;
  await act(() => workspace.whenComplete(workspace.profile.currentFarmId));
  const view = workspace.view(workspace.profile.currentFarmId);
  const idOf = (entity, wanted = () => true) => view.table(entity).all().find(wanted).id;
  const params = {
    documentId: idOf('document'),
    fieldId: idOf('field'),
    fileId: idOf('controllerFile'),
    jobId: idOf('job', ({ stage, status }) => stage === 'work_order' && status === 'todo'),
    layerId: idOf('layer'),
    pinId: idOf('pin'),
    productId: idOf('product', ({ labelDocKey }) => labelDocKey),
    seasonId: idOf('season'),
    kind: 'label',
  };
  const routes = [
    ...['Map', 'Jobs', 'Library', 'Messages', 'More'].map((tab) => ({ name: 'Home', params: { screen: tab } })),
    ...Object.keys(openFarmScreens).map((name) => ({ name, params })),
  ];
  for (const route of routes) {
    await act(async () => navigationRef.reset({ routes: [{ name: 'Sync' }, route] }));
    await layOut();
    expect({ on: route.name, stray: strayText() }).toEqual({ on: route.name, stray: [] });
  }
});
