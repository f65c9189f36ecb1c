import { zipSync } from 'fflate';
import { fileSafe } from '../file-names';
import type { ControllerFile } from '../records';
import type { Lookup } from '../rules/types';
import type { Delivery, Display } from './displays';
import { writeIsoxml } from './isoxml';
import type { RateMap } from './rate-map';
import { plainName, writeRateShapefile } from './shapefile';

type Described = Pick<ControllerFile, 'id' | 'name' | 'fieldId' | 'rates'>;

/** Ends in part of the id, so that two files of one name do not replace each other on a drive. */
export const fileStem = ({ id, name }: Pick<ControllerFile, 'id' | 'name'>) =>
  `${plainName(name, 24) || 'Rx'}_${id.slice(0, 4)}`;

/** The name under which a file is passed on untouched. */
export function originalName(file: ControllerFile): string {
  const extension = /^(shapefile|shp|isoxml)$/i.test(file.format) ? 'zip' : plainName(file.format, 8).toLowerCase();
  return fileSafe(file.fileName, '_').replace(/^\.+/, '_') || `${fileStem(file)}.${extension || 'bin'}`;
}

export const shapefileFor = (folder: readonly string[], file: Described, map: RateMap): Delivery => ({
  folder,
  files: writeRateShapefile(fileStem(file), map, file.rates),
});

/** A controller file's rate map in the format and folder that a display reads. */
export function deliveryFor(
  { format, folder }: Display,
  file: Described,
  map: RateMap,
  { farmName, find }: Pick<Lookup, 'find'> & { farmName: string },
): Delivery {
  if (format === 'shapefile') return shapefileFor(folder, file, map);
  const columns = file.rates.map((column) => {
    const product = column.productId ? find('product', column.productId) : undefined;
    return { ...column, product: product?.name ?? column.name, seedsPerBag: product?.seedsPerBag ?? null };
  });
  const prescription = { name: file.name, farmName, field: find('field', file.fieldId), map, columns };
  return { folder, files: writeIsoxml(prescription, format === 'isoxml3' ? 3 : 4) };
}

export const zipOf = ({ folder, files }: Delivery) =>
  zipSync(Object.fromEntries(Object.entries(files).map(([name, bytes]) => [[...folder, name].join('/'), bytes])));
