import proj4 from 'proj4';
import type { Position } from '../../../domain/records/parts';
import { Refusal } from '../../../domain/refusal';
import { spelledOut } from './datums';
import { orRefuse } from './unzip';

export type ToDegrees = (x: number, y: number) => Position;

export const inDegrees = (x: number, y: number) => Math.abs(x) <= 180 && Math.abs(y) <= 90;

const notDegrees = () =>
  new Refusal('not_degrees', 'The coordinates are not in degrees, and there is no .prj file to say what they are.');

const unknownProjection = () =>
  new Refusal('projection_unknown', 'The file’s projection cannot be read. Export it again in WGS 84.');

const wrongProjection = () =>
  new Refusal(
    'projection_wrong',
    'The coordinates do not fit the projection that the file names. Export it again in WGS 84.',
  );

const alreadyWgs84 = /^GEOGCS\["(GCS_WGS_1984|WGS[ _]?84)"/i;

const LONGEST_PRJ = 20_000;

function converterFrom(prj: string) {
  const source = new proj4.Proj(spelledOut(prj.slice(0, LONGEST_PRJ)));
  // An older datum, on another ellipsoid, would put every field in the wrong place unless its shift is known.
  const olderDatum = /SPHEROID\["[^"]*",\s*(?!\s|6378137\b)/.test(prj);
  if (olderDatum && !('datum_params' in source.datum)) throw unknownProjection();
  return proj4(source, 'WGS84');
}

const degreesOr =
  (refusal: () => Refusal): ToDegrees =>
  (x, y) => {
    if (!inDegrees(x, y)) throw refusal();
    return [x, y];
  };
const presumedDegrees = degreesOr(notDegrees);
const statedDegrees = degreesOr(wrongProjection);

/** Turns a file's coordinates into WGS84 degrees, given the text of its .prj if it has one. */
export function projectionOf(prj: string | undefined): ToDegrees {
  const definition = prj?.trim();
  if (!definition) return presumedDegrees;
  if (alreadyWgs84.test(definition)) return statedDegrees;
  const converter = orRefuse(() => converterFrom(definition), unknownProjection);
  return (x, y) => {
    const [longitude = NaN, latitude = NaN] = orRefuse(() => converter.forward([x, y]), wrongProjection);
    if (!inDegrees(longitude, latitude)) throw wrongProjection();
    return [longitude, latitude];
  };
}
