import { POSITION_WAIT_MS, type Fix, type LocationAccess, type LocationService } from '../../../src/services/map';

const toFix = ({ coords, timestamp }: GeolocationPosition): Fix => ({
  position: [coords.longitude, coords.latitude],
  accuracyM: coords.accuracy,
  at: timestamp,
});

const locate = (options: PositionOptions) =>
  new Promise<GeolocationPosition>((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, { timeout: POSITION_WAIT_MS, ...options }),
  );

const isDenial = (error: GeolocationPositionError) => error.code === error.PERMISSION_DENIED;

async function access(): Promise<LocationAccess> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'granted' ? 'precise' : 'denied';
}

/** Each running watch's last fix. While one runs, Chromium answers other requests only when the device moves. */
const watched = new Map<number, Fix>();

export const location: LocationService = {
  access,
  async request() {
    if ((await access()) === 'precise') return 'precise';
    // A browser prompts only when it is asked for a position.
    return locate({ maximumAge: Infinity }).then(
      () => 'precise',
      (error: GeolocationPositionError) => (isDenial(error) ? 'denied' : 'precise'),
    );
  },
  current: async () =>
    [...watched.values()][0] ?? locate({ enableHighAccuracy: true, maximumAge: 5000 }).then(toFix, () => null),
  watch(_purpose, onFix, onLost) {
    const id = navigator.geolocation.watchPosition(
      (position) => {
        watched.set(id, toFix(position));
        onFix(toFix(position));
      },
      (error) => {
        watched.delete(id);
        if (isDenial(error)) onLost();
      },
      { enableHighAccuracy: true },
    );
    return () => {
      watched.delete(id);
      navigator.geolocation.clearWatch(id);
    };
  },
  openSettings: null,
};
