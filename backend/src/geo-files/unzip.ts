import { crc32, inflateRawSync } from 'node:zlib';
import { limits } from '../../../domain/limits';
import { sumBy } from '../../../domain/lists';
import { Refusal } from '../../../domain/refusal';

export interface NamedFile {
  /** With forward slashes, in the letter case that it was saved in. */
  path: string;
  bytes: Buffer;
}

const END_OF_DIRECTORY = Buffer.from('PK\x05\x06');
const ZIP64_END_OF_DIRECTORY = Buffer.from('PK\x06\x06');
const DIRECTORY_ENTRY = 0x02014b50;
const IN_ZIP64_FIELD = 0xffffffff;
/** What an entry costs besides its bytes, so that a million empty files are refused too. */
const ENTRY_BYTES = 8192;
/** Folders, macOS's own entries, and a shapefile's index, which no reader here uses. */
const notContent = /(^|\/)(__MACOSX\/|\._|\.DS_Store$)|(\/|\.shx|\.SHX)$/;

export const isZip = (bytes: Uint8Array) => bytes[0] === 0x50 && bytes[1] === 0x4b && (bytes[2] ?? 9) < 9;

/** Runs a parser over a user's bytes. Whatever it trips on is the file's fault, and is answered as `refusal`. */
export function orRefuse<T>(read: () => T, refusal: () => Refusal): T {
  try {
    return read();
  } catch (cause) {
    throw cause instanceof Refusal ? cause : Object.assign(refusal(), { cause });
  }
}

const damaged = () => new Refusal('zip_damaged', 'The zip file is damaged or cut short. Export it again.');

function* entriesOf(zip: Buffer) {
  const end = zip.lastIndexOf(END_OF_DIRECTORY);
  if (end < 0) throw damaged();
  let at = zip.readUInt32LE(end + 16);
  if (at === IN_ZIP64_FIELD) at = Number(zip.readBigUInt64LE(zip.lastIndexOf(ZIP64_END_OF_DIRECTORY) + 48));

  while (zip.readUInt32LE(at) === DIRECTORY_ENTRY) {
    const nameEnd = at + 46 + zip.readUInt16LE(at + 28);
    let extra = zip.subarray(nameEnd, nameEnd + zip.readUInt16LE(at + 30));
    const next = nameEnd + extra.length + zip.readUInt16LE(at + 32);
    while (extra.length >= 4 && extra.readUInt16LE(0) !== 1) extra = extra.subarray(4 + extra.readUInt16LE(2));
    let wide = 0;
    const [size = 0, packedSize = 0, header = 0] = [24, 20, 42].map((offset) => {
      const value = zip.readUInt32LE(at + offset);
      return value === IN_ZIP64_FIELD ? Number(extra.readBigUInt64LE(4 + 8 * wide++)) : value;
    });
    const start = header + 30 + zip.readUInt16LE(header + 26) + zip.readUInt16LE(header + 28);
    yield {
      path: zip.toString('utf8', at + 46, nameEnd).replaceAll('\\', '/'),
      locked: (zip.readUInt16LE(at + 8) & 1) === 1,
      deflated: zip.readUInt16LE(at + 10) !== 0,
      checksum: zip.readUInt32LE(at + 16),
      packed: zip.subarray(start, start + packedSize),
      size,
    };
    at = next;
  }
  if (at !== end && zip.indexOf(ZIP64_END_OF_DIRECTORY, at) !== at) throw damaged();
}

/**
 * The files in a zip and in any zips directly inside it, without folders and macOS's own entries. zlib does the
 * inflating because it stops at the size that an entry declares, so a zip bomb costs no more than an honest file.
 */
export function unzip(zip: Uint8Array, maxBytes: number = limits.unzippedBytes): NamedFile[] {
  let room = maxBytes;

  function open(archive: Buffer, folder: string): NamedFile[] {
    const wanted = [];
    for (const entry of entriesOf(archive)) {
      if (entry.locked)
        throw new Refusal('zip_locked', 'The zip file has a password. Zip the files again without one.');
      room -= entry.size + ENTRY_BYTES;
      if (room < 0) {
        const megabytes = Math.round(maxBytes / 2 ** 20);
        throw new Refusal(
          'zip_too_large',
          `The zip file is too large: it unpacks to more than ${megabytes} MB.`,
          { megabytes },
          413,
        );
      }
      if (!notContent.test(entry.path)) wanted.push(entry);
    }
    // Entries that share their bytes would have the same work done many times over.
    if (sumBy(wanted, ({ packed }) => packed.length) > archive.length) throw damaged();
    return wanted.flatMap(({ path, deflated, packed, size, checksum }) => {
      const bytes = deflated ? inflateRawSync(packed, { maxOutputLength: size || 1, chunkSize: size + 64 }) : packed;
      if (bytes.length !== size || crc32(bytes) !== checksum) throw damaged();
      return !folder && /\.(zip|kmz)$/i.test(path) ? open(bytes, `${path}/`) : { path: folder + path, bytes };
    });
  }
  return orRefuse(() => open(asBuffer(zip), ''), damaged);
}

export const asBuffer = (bytes: Uint8Array) => Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);

/** The files in an upload: those inside it if it is a zip, or else itself. */
export const filesIn = (bytes: Uint8Array, fileName: string): NamedFile[] =>
  isZip(bytes) ? unzip(bytes) : [{ path: fileName, bytes: asBuffer(bytes) }];
