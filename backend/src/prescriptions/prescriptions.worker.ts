import { shapefileFor, zipOf } from '../../../domain/prescriptions/delivery';
import { decodeRateMap } from '../../../domain/prescriptions/rate-map';
import type { ControllerFile } from '../../../domain/records';
import { serve } from '../workers/serve';
import { readPrescription } from './read';

const tasks = {
  previewAsJson: (bytes: Uint8Array, fileName: string) => JSON.stringify(readPrescription(bytes, fileName)),
  zippedShapefile: (rateMap: Uint8Array, file: ControllerFile, folder: readonly string[]) =>
    zipOf(shapefileFor(folder, file, decodeRateMap(rateMap))),
};
export type PrescriptionTasks = typeof tasks;
export default serve(tasks);
