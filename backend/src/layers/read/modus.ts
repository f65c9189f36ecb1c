import { XMLParser } from 'fast-xml-parser';
import { fileTooLarge, Refusal } from '../../../../domain/refusal';
import { textOf } from '../../tables/read';
import { checkSize, type PointFile } from '../points';
import { resultIn } from './results';
import { placesFromWkt } from './wkt';

const MAX_BYTES = 30 * 2 ** 20;

const notModus = () =>
  new Refusal('layer_not_modus', 'This JSON or XML file is damaged, or is not a Modus report of soil samples.');

/**
 * Everything at the end of a path. Modus lists things as `Depths: [...]` in JSON and as
 * `<Depths><Depth>` in XML, so each step takes a name's plural, its singular, or one inside the other.
 */
function all(node: unknown, ...path: string[]): unknown[] {
  const under = (parent: unknown, key: string): unknown[] =>
    parent && typeof parent === 'object' && key in parent ? [(parent as Record<string, unknown>)[key]].flat() : [];
  const step = (parent: unknown, name: string) => [
    ...under(parent, name),
    ...under(parent, `${name}s`).flatMap((item) => (under(item, name).length ? under(item, name) : [item])),
  ];
  return path.reduce<unknown[]>((nodes, name) => nodes.flatMap((parent) => step(parent, name)), [node].flat());
}

function text(node: unknown, ...path: string[]): string {
  const [found] = all(node, ...path);
  const [value = found] = [...all(found, '#text'), ...all(found, 'wkt')];
  return typeof value === 'string' || typeof value === 'number' ? textOf(value) : '';
}

function parse(bytes: Uint8Array): unknown {
  if (bytes.length > MAX_BYTES) throw fileTooLarge(MAX_BYTES);
  const source = new TextDecoder().decode(bytes).trim();
  const xml = { ignoreAttributes: false, attributeNamePrefix: '', removeNSPrefix: true, parseTagValue: false };
  try {
    return source.startsWith('<') ? all(new XMLParser(xml).parse(source, true), 'ModusResult') : JSON.parse(source);
  } catch {
    throw notModus();
  }
}

function samplesOf(event: unknown) {
  const depths = new Map(
    all(event, 'EventSamples', 'Soil', 'DepthRef').map((depth) => [
      text(depth, 'DepthID'),
      `${text(depth, 'StartingDepth')}–${text(depth, 'EndingDepth')} ${text(depth, 'DepthUnit')}`,
    ]),
  );
  return all(event, 'EventSamples', 'Soil', 'SoilSample').map((sample) => ({
    Sample: text(sample, 'SampleMetaData', 'SampleNumber'),
    Date: text(event, 'EventMetaData', 'EventDate'),
    wkt: text(sample, 'SampleMetaData', 'Geometry'),
    results: all(sample, 'Depth').flatMap((depth) =>
      all(depth, 'NutrientResult').map((result) => ({
        element: text(result, 'Element'),
        method: text(result, 'ModusTestID'),
        depth: depths.get(text(depth, 'DepthID')) ?? text(depth, 'DepthID'),
        unit: text(result, 'ValueUnit'),
        value: resultIn(text(result, 'Value').replace(',', '.'), '.'),
      })),
    ),
  }));
}

type Sample = ReturnType<typeof samplesOf>[number];

/** Names a result's column, with its method and depth only where the report needs them to tell results apart. */
function namer(samples: Sample[]) {
  const results = samples.flatMap((sample) => sample.results);
  const manyDepths = new Set(results.map(({ depth }) => depth.toLowerCase())).size > 1;
  const methods = new Map<string, Set<string>>();
  for (const { element, method } of results) {
    const key = element.toLowerCase();
    if (method) methods.set(key, (methods.get(key) ?? new Set<string>()).add(method.toLowerCase()));
  }
  return ({ element, method, depth, unit }: Sample['results'][number]) =>
    [element, (methods.get(element.toLowerCase())?.size ?? 0) > 1 && method, manyDepths && depth, unit && `(${unit})`]
      .filter(Boolean)
      .join(' ');
}

/** Names that differ only in letter case take the first spelling, unless one sample has both, as with Mo and MO. */
function speller(namesBySample: string[][]) {
  const first = new Map<string, string>();
  const distinct = new Set<string>();
  for (const names of namesBySample) {
    const seen = new Set<string>();
    for (const name of new Set(names)) {
      const key = name.toLowerCase();
      (seen.has(key) ? distinct : seen).add(key);
      first.set(key, first.get(key) ?? name);
    }
  }
  distinct.forEach((key) => first.delete(key));
  return (name: string) => first.get(name.toLowerCase()) ?? name;
}

/** Reads a laboratory's soil results in Modus 1, as JSON or XML. */
export function readModus(bytes: Uint8Array): PointFile {
  const samples = all(parse(bytes), 'Event').flatMap(samplesOf);
  if (!samples.length) throw notModus();
  const nameOf = namer(samples);
  const spelt = speller(samples.map(({ results }) => results.map(nameOf)));
  const blank = () => new Float64Array(samples.length).fill(NaN);
  const columns = new Map(['Sample', 'Date'].map((name) => [name, blank()]));
  samples.forEach(({ results }, row) => {
    for (const result of results) {
      const name = spelt(nameOf(result));
      const values = columns.get(name) ?? blank();
      values[row] = result.value;
      checkSize(samples.length, columns.set(name, values).size);
    }
  });
  return {
    ...placesFromWkt(samples.map(({ wkt }) => wkt)),
    columns: Array.from(columns, ([name, values]) => ({ name, values })),
    textAt: (column, row) => (column === 'Sample' || column === 'Date' ? (samples[row]?.[column] ?? '') : ''),
  };
}
