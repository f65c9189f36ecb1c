import { planeAround } from '../../domain/geometry/plane';

/** Clear of the test farm's fields. */
const plane = planeAround([146.51, -34.73]);

export const ground = (east: number, north: number) => plane.toPosition([east, north]);

/** A closed ring through corners given in metres. */
export const ring = (...corners: number[][]) => [...corners, corners[0]].map(([east, north]) => ground(east, north));

export const squareRing = (side: number, east = 0, north = 0) =>
  ring([east, north], [east + side, north], [east + side, north + side], [east, north + side]);

export const polygon = (...rings) => ({ type: 'Polygon' as const, coordinates: rings });

/** Corners written as `x,y x,y …`. */
export const route = (text: string) => text.split(' ').map((corner) => corner.split(',').map(Number));
