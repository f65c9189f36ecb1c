import { colourFor, scaleColours, shareOf } from '../colour-scale';
import { cellsOver, patchesOf, rasterise } from './raster';
import { boundsOfZones, NO_ZONE, rangeOf, type RateMap } from './rate-map';

/** A phone's map slows down with more polygons than about this. */
const MAX_SHAPES = 1000;

/** A column's zones with their colours. A very detailed map is drawn coarser, in the scale's own steps. */
export function colouredZones(map: RateMap, column: number) {
  const { min, max } = rangeOf(map, column);
  const exact = patchesOf(map, MAX_SHAPES);
  if (exact)
    return exact.map(({ zone, boundary }) => ({ boundary, colour: colourFor(map.rates[zone]?.[column], min, max) }));

  const top = scaleColours.length - 1;
  const steps = map.rates.map((zone) => Math.round(shareOf(zone[column] ?? 0, min, max) * top));
  for (let cells = 64 * MAX_SHAPES; ; cells /= 2) {
    const grid = rasterise(map, cellsOver(boundsOfZones(map), 1, cells));
    const stepped = { ...grid, cells: grid.cells.map((zone) => steps[zone] ?? NO_ZONE) };
    const patches = patchesOf({ grid: stepped }, MAX_SHAPES);
    if (patches) return patches.map(({ zone, boundary }) => ({ boundary, colour: colourFor(zone, 0, top) }));
  }
}
