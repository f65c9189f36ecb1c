import { beforeEach, expect, it, jest } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { I18nextProvider } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { contains } from '../../domain/geometry/boundary';
import { mapServices } from '../../platform/phone/map';
import { ServicesContext } from '../../src/hooks/useServices';
import { i18n } from '../../src/i18n';
import { openDirections } from '../../src/screens/map/directions';
import { FieldsMap } from '../../src/screens/map/FieldsMap';
import { ground, polygon, squareRing } from '../support/ground';

jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock('../../src/hooks/useSession', () => ({ useUser: () => ({ unitSystem: 'metric' }) }));
beforeEach(() => void jest.useFakeTimers());

const services = mapServices('');
const given = (type) => screen.UNSAFE_queryAllByType(type).map(({ props }) => props);
const latLng = ([longitude, latitude]) => ({ latitude, longitude });
const holed = { id: 'dam', name: 'Dam', boundary: polygon(squareRing(200), squareRing(50, 75, 75)) };

const mapOf = (props) => (
  <I18nextProvider i18n={i18n}>
    <ServicesContext value={services}>
      <FieldsMap {...props} />
    </ServicesContext>
  </I18nextProvider>
);

function show(props) {
  render(mapOf(props));
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 390, height: 600 } } });
}

it('gives the phone’s map a field with its hole, its name on the land, and an image from its north-east corner', () => {
  const [southWest, northEast] = [ground(0, 0), ground(200, 200)];
  show({ fields: [holed], images: [{ id: 'yield', uri: 'file:///yield.png', bounds: [...southWest, ...northEast] }] });

  expect(given('Polygon')).toMatchObject([
    { coordinates: squareRing(200).map(latLng), holes: [squareRing(50, 75, 75).map(latLng)] },
  ]);
  expect(given('Overlay')[0].bounds).toEqual([northEast.reverse(), southWest.reverse()]);
  act(() => jest.runOnlyPendingTimers());
  const [{ coordinate, tracksViewChanges }] = given('Marker');
  expect(contains(holed.boundary, [coordinate.longitude, coordinate.latitude])).toBe(true);
  expect(tracksViewChanges).toBe(false);
});

it('recolours a field without handing the phone’s map its corners again', () => {
  show({ fields: [holed] });
  const [before] = given('Polygon');
  screen.rerender(mapOf({ fields: [{ ...holed, colour: '#46327e' }] }));
  const [after] = given('Polygon');
  expect(after.fillColor).toMatch(/^#46327e/);
  expect(after.coordinates).toBe(before.coordinates);
  expect(after.holes).toBe(before.holes);
});

it('takes a press on a field, but not in its hole', () => {
  const onPressField = jest.fn();
  show({ fields: [holed], onPressField });
  for (const at of [ground(100, 100), ground(20, 20)])
    given('MapView')[0].onPress({ nativeEvent: { coordinate: latLng(at) } });
  expect(onPressField.mock.calls).toEqual([['dam']]);
});

it('gives a large farm few markers, and only the fields near the view', () => {
  const place = (n, across, spacing) => [(n % across) * spacing, Math.floor(n / across) * spacing];
  show({
    fields: Array.from({ length: 500 }, (_, n) => ({
      id: `f${n}`,
      name: `Field ${n}`,
      boundary: polygon(squareRing(480, ...place(n, 20, 500))),
    })),
    pins: Array.from({ length: 2000 }, (_, n) => ({
      id: `p${n}`,
      label: () => 'Pin',
      colour: '#000000',
      position: ground(...place(n, 40, 250)),
    })),
  });
  expect(given('Polygon')).toHaveLength(500);
  expect(given('Marker').length).toBeLessThan(60);

  act(() =>
    given('MapView')[0].onRegionChangeComplete({
      ...latLng(ground(5000, 5000)),
      latitudeDelta: 0.015,
      longitudeDelta: 0.012,
    }),
  );
  expect(given('Polygon').length).toBeGreaterThan(8);
  expect(given('Polygon').length).toBeLessThan(60);
});

it('traces with every fix that the receiver gives, and stops even if asked before the first', async () => {
  const remove = jest.fn();
  Location.watchPositionAsync.mockResolvedValue({ remove });
  services.location.watch('trace', jest.fn(), jest.fn())();
  await jest.runAllTimersAsync();

  expect(Location.watchPositionAsync.mock.calls[0][0]).toMatchObject({
    accuracy: Location.Accuracy.BestForNavigation,
    distanceInterval: 0,
  });
  expect(remove).toHaveBeenCalled();
});

it.each([
  ['precise', true, { granted: true, android: { accuracy: 'fine' } }],
  ['approximate', true, { granted: true, android: { accuracy: 'coarse' } }],
  ['approximate', true, { granted: true, ios: { accuracy: 'reduced' } }],
  ['denied', true, { granted: false }],
  ['off', false, { granted: true }],
])('reads the system’s answer as %s', async (access, switchedOn, answer) => {
  Location.hasServicesEnabledAsync.mockResolvedValue(switchedOn);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(answer);
  expect(await services.location.request()).toBe(access);
});

it('hands a destination to the phone’s own navigation app, latitude first', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openDirections([146.51, -34.72]);
  expect(openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'maps://?daddr=-34.720000,146.510000&dirflg=d',
      android: 'https://www.google.com/maps/dir/?api=1&destination=-34.720000,146.510000&travelmode=driving',
    }),
  );
});
