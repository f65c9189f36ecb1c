import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import { closed, contains } from '../../../domain/geometry/boundary';
import type { Position } from '../../../domain/records/parts';
import { Refusal } from '../../../domain/refusal';
import { inDegrees } from './projection';
import { orRefuse, type NamedFile } from './unzip';

/** An ISO 11783-10 element. The standard names its attributes A, B, C and so on. */
export interface IsoElement {
  tag: string;
  attributes: Record<string, string | undefined>;
  children: IsoElement[];
}

export interface TaskData {
  /** `ISO11783_TaskData`, with the content of its external (XFR) files in place. */
  root: IsoElement;
  /** A file beside TASKDATA.XML, such as `GRD00001.BIN`, in any letter case. */
  file(name: string): Buffer | undefined;
}

type ParsedNode = Record<string, unknown>;

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  ignoreDeclaration: true,
  ignorePiTags: true,
  htmlEntities: true,
});

const toElements = (nodes: ParsedNode[]): IsoElement[] =>
  nodes.flatMap(({ ':@': attributes = {}, ...content }) =>
    Object.entries(content).flatMap(([tag, children]) =>
      Array.isArray(children)
        ? { tag, attributes: attributes as IsoElement['attributes'], children: toElements(children) }
        : [],
    ),
  );

const damaged = (name: string) =>
  new Refusal('task_data_damaged', `The ISOXML file “${name}” is damaged or cut short. Export it again.`, { name });

function rootOf(bytes: Buffer, name: string): IsoElement {
  const [root] = orRefuse(
    () => toElements(parser.parse(new TextDecoder().decode(bytes), true)),
    () => damaged(name),
  );
  if (!root) throw damaged(name);
  return root;
}

/** Every set of task data among some files. */
export function taskDataIn(files: readonly NamedFile[]): TaskData[] {
  const byPath = new Map(files.map((file) => [path.posix.normalize(file.path).toLowerCase(), file.bytes]));
  return files
    .filter((main) => main.bytes.subarray(0, 4096).includes('<ISO11783_TaskData'))
    .map((main) => {
      const { dir, base } = path.posix.parse(main.path);
      const file = (name: string) => byPath.get(path.posix.join(dir, name).toLowerCase());
      const root = rootOf(main.bytes, base);
      const names = new Set(childrenOf(root, 'XFR').map(({ attributes }) => `${attributes.A}.XML`));
      const external = [...names].flatMap((name) => {
        const bytes = file(name);
        if (bytes) return rootOf(bytes, name).children;
        throw new Refusal('task_data_incomplete', `The task data needs “${name}”. Zip the whole TASKDATA folder.`, {
          name,
        });
      });
      return { root: { ...root, children: [...root.children, ...external] }, file };
    });
}

export const childrenOf = (element: IsoElement, tag: string) => element.children.filter((child) => child.tag === tag);

function positionOf({ attributes: { C, D } }: IsoElement): Position {
  const [longitude = NaN, latitude = NaN] = [D, C].map((degrees) => Number(degrees?.replace(',', '.') || NaN));
  if (inDegrees(longitude, latitude)) return [longitude, latitude];
  throw new Refusal('task_data_bad_point', 'A point in the task data has no latitude and longitude in degrees.');
}

/** A PLN element's parts, each an exterior ring followed by its interior ones. None if it has no exterior. */
export function partsOfPolygon(polygon: IsoElement): Position[][][] {
  const rings = (type: string) =>
    childrenOf(polygon, 'LSG')
      .filter((line) => line.attributes.A === type)
      .map((line) => closed(childrenOf(line, 'PNT').map(positionOf)))
      .filter((ring) => ring.length >= 4);
  const parts = rings('1').map((exterior) => [exterior]);
  const shells = parts.map((part) => ({ type: 'Polygon' as const, coordinates: [...part] }));
  for (const hole of rings('2')) {
    parts[shells.findIndex((shell) => hole.some((corner) => contains(shell, corner)))]?.push(hole);
  }
  return parts;
}
