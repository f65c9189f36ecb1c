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
  current: () => locate({ enableHighAccuracy: true, maximumAge: 5000 }).then(toFix, () => null),
  watch(_purpose, onFix, onLost) {
    const id = navigator.geolocation.watchPosition(
      (position) => onFix(toFix(position)),
      (error) => isDenial(error) && onLost(),
      { enableHighAccuracy: true },
    );
    return () => navigator.geolocation.clearWatch(id);
  },
  openSettings: null,
};
