import { boundsAround, extentOf, overlaps, partsOf, pointInside, type Bounds } from '../../geometry/boundary';
import { planeAround, type Point } from '../../geometry/plane';
import { simplified } from '../../geometry/simplify';
import type { Boundary, Position } from '../../records/parts';
import type { MapBlock } from '../paper';
import { heightOf, type Box, type Canvas, type TextStyle } from './canvas';
import type { Flow } from './flow';
import { styles } from './styles';

const HEIGHT = 180;
const INSET = 18;

/** The largest of 1, 2 or 5 times a power of ten that is within `limit`. */
function roundLength(limit: number) {
  const power = 10 ** Math.floor(Math.log10(limit));
  return power * ([5, 2].find((step) => step * power <= limit) ?? 1);
}

function drawScaleAndNorth(canvas: Canvas, frame: Box, pointsPerMetre: number, scale: MapBlock['scale']) {
  const pointsPerUnit = pointsPerMetre * scale.metresPerUnit;
  const units = roundLength(90 / pointsPerUnit);
  const foot = frame.y + frame.height - 9;
  canvas.box({ x: frame.x + 10, y: foot, width: units * pointsPerUnit, height: 1.5 }, { fill: 'text' });
  canvas.write(canvas.lines(scale.label(units), styles.dense), frame.x + 10, foot - 12);

  const [x, y] = [frame.x + frame.width - 15, frame.y + 9];
  canvas.shape(
    [
      [
        [x, y],
        [x + 4.5, y + 13],
        [x, y + 10],
        [x - 4.5, y + 13],
      ],
    ],
    { fill: 'text' },
  );
  canvas.write(canvas.lines('N', styles.denseStrong), x, y + 13, 0.5);
}

/** The job's fields among their neighbours, north up and to scale. */
export function drawMap(flow: Flow, { fields, neighbours, scale }: MapBlock) {
  const bounds = boundsAround(fields);
  if (!bounds) return;
  flow.reserve(HEIGHT);
  const { canvas } = flow;
  const frame = { ...flow.area, y: flow.y, height: HEIGHT };
  const plane = planeAround([(bounds[0] + bounds[2]) / 2, (bounds[1] + bounds[3]) / 2]);
  const [east, north] = plane.toMetres([bounds[2], bounds[3]]);
  const zoom = Math.min((frame.width / 2 - INSET) / east, (HEIGHT / 2 - INSET) / north);
  const corner = (side: number) => plane.toPosition([(side * frame.width) / 2 / zoom, (side * HEIGHT) / 2 / zoom]);
  const view: Bounds = [...corner(-1), ...corner(1)];
  const around = neighbours.filter(({ boundary }) => overlaps(extentOf(boundary), view));

  function place(position: Position): Point {
    const [x, y] = plane.toMetres(position);
    return [frame.x + frame.width / 2 + x * zoom, frame.y + HEIGHT / 2 - y * zoom];
  }
  const ringsOf = (boundary: Boundary) =>
    partsOf(boundary)
      .flat()
      .map((ring) => simplified(ring, 0.2 / zoom).map(place));

  /** Writes the first of `texts` that fits across the field. */
  function label(boundary: Boundary, texts: string[], style: TextStyle) {
    const [west, south, right] = extentOf(boundary);
    const room = place([right, south])[0] - place([west, south])[0];
    const lines = texts.map((text) => canvas.lines(text, style)).find(([line]) => line && line.width < room * 0.9);
    if (!lines) return;
    const [x, y] = place(pointInside(boundary));
    if (Math.abs(y - frame.y - HEIGHT / 2) > HEIGHT / 2 - heightOf(lines)) return;
    canvas.write(lines, x, y - heightOf(lines) / 2, 0.5);
  }

  canvas.box(frame, { fill: 'ground' });
  canvas.clipped(frame, () => {
    for (const { boundary } of around) canvas.shape(ringsOf(boundary), { fill: 'white', stroke: 'fill' });
    for (const { boundary, faded } of fields)
      canvas.shape(ringsOf(boundary), {
        fill: faded ? 'white' : 'fill',
        stroke: 'brand',
        thickness: faded ? 0.6 : 1.2,
      });
    for (const { boundary, name } of around) label(boundary, [name], styles.tiny);
    for (const { boundary, name, number } of fields) label(boundary, [name, number], styles.denseStrong);
  });
  drawScaleAndNorth(canvas, frame, zoom, scale);
  canvas.box(frame, { stroke: 'rule' });
  flow.y += HEIGHT;
}
