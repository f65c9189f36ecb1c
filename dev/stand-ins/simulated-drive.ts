import { planeAround, type Point } from '../../domain/geometry/plane';
import type { Services } from '../../src/services';
import type { Fix, LocationService } from '../../src/services/map';
import { HOMESTEAD } from '../demo/paddocks';

/** An unmapped paddock west of the demo farm, in metres from the homestead. */
// prettier-ignore
const corners: Point[] = [[-1110, -140], [-1560, -185], [-1640, -480], [-1500, -900], [-1065, -860]];
const STEP_M = 12;
const STEP_MS = 150;
/** Every so often a fix is too poor to use, as under trees. */
const POOR_EVERY = 40;

const lap = corners.flatMap(([x, y], index) => {
  const [nextX, nextY] = corners[(index + 1) % corners.length] ?? [x, y];
  const steps = Math.ceil(Math.hypot(nextX - x, nextY - y) / STEP_M);
  return Array.from({ length: steps }, (_, step): Point => [
    x + ((nextX - x) * step) / steps,
    y + ((nextY - y) * step) / steps,
  ]);
});

/** A vehicle that drives round the paddock while a trace is being recorded, and stands still otherwise. */
function drivingLocation(): LocationService {
  const { toPosition } = planeAround(HOMESTEAD);
  const listeners = new Set<(fix: Fix) => void>();
  let step = 1;
  function fix(): Fix {
    const [x, y] = lap[step % lap.length] ?? [0, 0];
    const position = toPosition([x + Math.sin(step / 3), y + Math.cos(step / 5)]);
    return { position, accuracyM: step % POOR_EVERY ? 4 : 22, at: Date.now() };
  }
  function advance() {
    step++;
    listeners.forEach((listener) => listener(fix()));
  }
  return {
    access: async () => 'precise',
    request: async () => 'precise',
    current: async () => fix(),
    watch(purpose, onFix) {
      const timer = purpose === 'trace' ? setInterval(advance, STEP_MS) : undefined;
      listeners.add(onFix);
      onFix(fix());
      return () => {
        clearInterval(timer);
        listeners.delete(onFix);
      };
    },
    openSettings: null,
  };
}

export const simulatedDrive = (real: Services): Partial<Services> => ({
  location: process.env.EXPO_PUBLIC_SIMULATED_DRIVE ? drivingLocation() : real.location,
});
