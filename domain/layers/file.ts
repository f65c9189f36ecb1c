import { gunzipSync, strFromU8, strToU8 } from 'fflate';
import Type from 'typebox';
import { Check } from 'typebox/value';
import { Degrees, Edges } from '../records/layer';
import { Refusal } from '../refusal';
import type { Grid } from './grid';
import type { Samples } from './samples';

/** What a layer's `fileKey` holds. A grid's values are in t/ha. docs/formats/layers.md describes the bytes. */
export type LayerData = { kind: 'yield'; grid: Grid } | { kind: 'sampling'; samples: Samples };

const STEPS_PER_TONNE = 100;
const NO_VALUE = 0xffff;
const NEWLINE = 10;
const MAX_BYTES = 16 * 2 ** 20;

const Header = Type.Union([
  Type.Object({
    format: Type.Literal(1),
    kind: Type.Literal('yield'),
    bounds: Edges,
    columns: Type.Integer({ minimum: 1 }),
    rows: Type.Integer({ minimum: 1 }),
  }),
  Type.Object({
    format: Type.Literal(1),
    kind: Type.Literal('sampling'),
    positions: Type.Array(Type.Tuple([Degrees, Degrees])),
    names: Type.Array(Type.String()),
    measures: Type.Array(
      Type.Object({
        name: Type.String(),
        unit: Type.String(),
        values: Type.Array(Type.Union([Type.Number(), Type.Null()])),
      }),
    ),
  }),
]);

const stepsIn = (value: number) => Math.min(NO_VALUE - 1, Math.round(value * STEPS_PER_TONNE));

/** A yield as it will read back from a file. */
export const asStored = (value: number) => stepsIn(value) / STEPS_PER_TONNE;

function writeCells(values: Float32Array, cells: DataView) {
  for (let cell = 0; cell < values.length; cell++) {
    const value = values[cell] ?? 0;
    cells.setUint16(cell * 2, Number.isNaN(value) ? NO_VALUE : stepsIn(value), true);
  }
}

/** Only the backend writes layers, and it hands in zlib's `gzip`. */
export function encodeLayer(
  data: LayerData,
  gzip: (bytes: Uint8Array, options: { level: 1 }) => Uint8Array,
): Uint8Array {
  const { values, ...about } = data.kind === 'yield' ? data.grid : { ...data.samples, values: new Float32Array() };
  const header = strToU8(`${JSON.stringify({ format: 1, kind: data.kind, ...about })}\n`);
  const bytes = new Uint8Array(header.length + values.length * 2);
  bytes.set(header);
  writeCells(values, new DataView(bytes.buffer, header.length));
  return gzip(bytes, { level: 1 });
}

function decode(zipped: Uint8Array): LayerData | undefined {
  // A gzip file ends with its unpacked size, which is how much memory fflate will ask for.
  if (new DataView(zipped.buffer, zipped.byteOffset).getUint32(zipped.length - 4, true) > MAX_BYTES) return undefined;
  const bytes = gunzipSync(zipped);
  const start = bytes.indexOf(NEWLINE) + 1;
  const header: unknown = JSON.parse(strFromU8(bytes.subarray(0, start)));
  if (!Check(Header, header)) return undefined;
  if (header.kind === 'sampling') {
    const { positions, names, measures } = header;
    return { kind: 'sampling', samples: { positions, names, measures } };
  }
  const { bounds, columns, rows } = header;
  if (bytes.length - start !== columns * rows * 2) return undefined;
  const cells = new DataView(bytes.buffer, bytes.byteOffset + start);
  const values = new Float32Array(columns * rows).map((_, cell) => {
    const steps = cells.getUint16(cell * 2, true);
    return steps === NO_VALUE ? NaN : steps / STEPS_PER_TONNE;
  });
  return { kind: 'yield', grid: { bounds, columns, rows, values } };
}

export function decodeLayer(bytes: Uint8Array): LayerData {
  try {
    const data = decode(bytes);
    if (data) return data;
  } catch {
    // Another program can store any file under a layer's key.
  }
  throw new Refusal('layer_file_unreadable', "This layer's file cannot be drawn. Import the layer again.");
}
