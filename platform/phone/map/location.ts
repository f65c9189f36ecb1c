import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import { POSITION_WAIT_MS, type Fix, type LocationAccess, type LocationService } from '../../../src/services/map';

const toFix = ({ coords, timestamp }: Location.LocationObject): Fix => ({
  position: [coords.longitude, coords.latitude],
  accuracyM: coords.accuracy,
  at: timestamp,
});

async function accessFrom({ granted, ios, android }: Location.LocationPermissionResponse): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) return 'off';
  if (!granted) return 'denied';
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'precise';
}

const request = async () => accessFrom(await Location.requestForegroundPermissionsAsync());

/** Left to its defaults, Android gives a fix only every 100 m. */
const watchOptions = {
  show: { accuracy: Location.Accuracy.High, distanceInterval: 5, timeInterval: 3000, mayShowUserSettingsDialog: false },
  trace: { accuracy: Location.Accuracy.BestForNavigation, distanceInterval: 0, timeInterval: 1000 },
} satisfies Record<string, Location.LocationOptions>;

const FRESH_MS = 10_000;

/** iOS may open a watch with the last position it knew, from wherever that was. */
const isRemembered = ({ timestamp }: Location.LocationObject) =>
  Platform.OS === 'ios' && Date.now() - timestamp > FRESH_MS;

export const location: LocationService = {
  access: async () => accessFrom(await Location.getForegroundPermissionsAsync()),
  request,
  async current() {
    // An approximate position can be kilometres out, which is worse than none.
    if ((await request()) !== 'precise') return null;
    return new Promise((resolve) => {
      const timer = setTimeout(() => resolve(null), POSITION_WAIT_MS);
      void Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Highest })
        .then(toFix, () => null)
        .then(resolve)
        .finally(() => clearTimeout(timer));
    });
  },
  watch(purpose, onFix, onLost) {
    let watching = true;
    const started = Location.watchPositionAsync(
      watchOptions[purpose],
      (position) => watching && !isRemembered(position) && onFix(toFix(position)),
      onLost,
    ).catch(() => void onLost());
    return () => {
      watching = false;
      void started.then((subscription) => subscription?.remove());
    };
  },
  openSettings: () => Linking.openSettings(),
};
