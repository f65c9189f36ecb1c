import { isDeepStrictEqual } from 'node:util';
import { limits } from '../../../domain/limits';
import { rangeOf, type PrescriptionPreview } from '../../../domain/prescriptions/rate-map';
import { Refusal } from '../../../domain/refusal';
import { shapefilesIn } from '../geo-files/shapefile';
import { taskDataIn } from '../geo-files/task-data';
import { filesIn, unzip } from '../geo-files/unzip';
import { readRateTasks } from './isoxml';
import { readRateShapefile } from './shapefile';

const tidy = (name: string) =>
  name
    .replace(/\p{Cc}/gu, ' ')
    .trim()
    .slice(0, limits.nameLength);

export function readPrescription(bytes: Uint8Array, fileName: string): PrescriptionPreview {
  const files = /\.zip$/i.test(fileName) ? unzip(bytes) : filesIn(bytes, fileName);
  const isoxml = readRateTasks(taskDataIn(files));
  const found = isoxml.length ? isoxml : shapefilesIn(files).flatMap(readRateShapefile);
  const tasks = found
    .filter(({ map }) => map.rates.some((zone) => zone.some((rate) => rate > 0)))
    // A zip often holds a zipped copy of itself.
    .filter((task, index, all) => all.findIndex((other) => isDeepStrictEqual(other, task)) === index);
  if (!tasks.length) {
    throw new Refusal(
      'prescription_no_rates',
      'No rates were found. They are read from a zipped shapefile of polygons, or from ISOXML task data with a volume, mass or count per area.',
    );
  }
  return {
    format: isoxml.length ? 'isoxml' : 'shapefile',
    rates: tasks
      .flatMap(({ columns, map }, task) =>
        columns.map(({ name, unit }, column) => ({ name: tidy(name), unit, ...rangeOf(map, column), task, column })),
      )
      .filter(({ max }) => max > 0),
    tasks: tasks.map(({ name, map }) => ({ name: tidy(name), map })),
  };
}
