export interface Display {
  /** A maker's own name for it, which is the same in every language. */
  name: string;
  format: 'shapefile' | 'isoxml3' | 'isoxml4';
  /** Where it looks on a drive. */
  folder: readonly string[];
}

export const TASK_FOLDER = 'TASKDATA';

export const displays = {
  isobus3: { name: 'ISOBUS (ISOXML 3)', format: 'isoxml3', folder: [TASK_FOLDER] },
  isobus4: { name: 'ISOBUS (ISOXML 4)', format: 'isoxml4', folder: [TASK_FOLDER] },
  deere: { name: 'John Deere', format: 'shapefile', folder: ['Rx'] },
  trimbleFmx: { name: 'Trimble FmX, CFX', format: 'shapefile', folder: ['AgGPS', 'Prescriptions'] },
  trimbleGfx: { name: 'Trimble GFX', format: 'shapefile', folder: ['AgData', 'Prescriptions'] },
  caseIh: { name: 'Case IH Pro 700', format: 'shapefile', folder: ['Shapefile'] },
  newHolland: { name: 'New Holland IntelliView', format: 'shapefile', folder: ['Shapefile'] },
  agLeader: { name: 'Ag Leader InCommand, Integra', format: 'shapefile', folder: [] },
  ravenCrx: { name: 'Raven CRX', format: 'shapefile', folder: [] },
  ravenViper: { name: 'Raven Viper Pro', format: 'shapefile', folder: ['RxMaps'] },
  shapefile: { name: 'Shapefile (WGS84)', format: 'shapefile', folder: [] },
} as const satisfies Record<string, Display>;

export type DisplayId = keyof typeof displays;

/** Files, and the folder of a drive that they belong in. */
export interface Delivery {
  folder: readonly string[];
  files: Record<string, Uint8Array>;
}
