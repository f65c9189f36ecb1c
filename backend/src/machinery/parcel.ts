import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { User } from '../../../domain/account';
import { fileStem, originalName } from '../../../domain/prescriptions/delivery';
import { notUploaded } from '../../../domain/prescriptions/machinery';
import { plainName } from '../../../domain/prescriptions/shapefile';
import type { ControllerFile } from '../../../domain/records';
import { Refusal } from '../../../domain/refusal';
import type { Parts } from '../http/context';
import { pathOf } from '../media/disk';
import { requireMedia } from '../media/repository';
import { offThread } from '../prescriptions/off-thread';
import { contentKeyOf } from './repository';

/** What is sent: a zipped WGS84 shapefile of the file's rates or, if it has none that can be read, the file itself. */
export async function parcelOf({ pool, settings }: Parts, user: User, file: ControllerFile, folder: readonly string[]) {
  const media = await requireMedia(pool, user, contentKeyOf(file)).catch((error: unknown) => {
    throw error instanceof Refusal ? notUploaded() : error;
  });
  const stored = await readFile(pathOf(settings.MEDIA_DIR, media.sha256));
  const extension = file.mapKey ? 'zip' : plainName(path.extname(originalName(file)), 8) || 'bin';
  return {
    // The name is all that a file can be found by when the reply that carried its id is lost.
    name: `${fileStem(file)}-${media.fileKey.slice(0, 8)}.${extension}`,
    bytes: file.mapKey ? await offThread('zippedShapefile', stored, file, folder) : stored,
  };
}

export type Parcel = Awaited<ReturnType<typeof parcelOf>>;
