import { crc32, createInflateRaw, inflateRawSync } from 'node:zlib';
import { limits } from '../../../domain/limits';
import { sumBy } from '../../../domain/lists';
import { Refusal } from '../../../domain/refusal';

export interface NamedFile {
  /** With forward slashes, in the letter case that it was saved in. */
  path: string;
  bytes: Buffer;
}

/** A file that is unpacked, and checked, only when it is read. */
export interface UploadedFile extends NamedFile {
  size: number;
  /** The same bytes, in parts of at least `PART_BYTES` but for the last. Another thread unpacks the next meanwhile. */
  parts(): AsyncIterable<Buffer> | Iterable<Buffer>;
}

const END_OF_DIRECTORY = Buffer.from('PK\x05\x06');
const ZIP64_END_OF_DIRECTORY = Buffer.from('PK\x06\x06');
const DIRECTORY_ENTRY = 0x02014b50;
const IN_ZIP64_FIELD = 0xffffffff;
/** What an entry costs besides its bytes, so that a million empty files are refused too. */
const ENTRY_BYTES = 8192;
const PART_BYTES = 2 ** 19;
const notContent = /(^|\/)(__MACOSX\/|\._|\.DS_Store$)|\/$/;

export const isZip = (bytes: Uint8Array) => bytes[0] === 0x50 && bytes[1] === 0x4b && (bytes[2] ?? 9) < 9;

/** Whatever a parser trips on in a user's bytes is the file's fault, and is answered as `refusal`. */
export function refuse(cause: unknown, refusal: () => Refusal): never {
  throw cause instanceof Refusal ? cause : Object.assign(refusal(), { cause });
}

export function orRefuse<T>(read: () => T, refusal: () => Refusal): T {
  try {
    return read();
  } catch (cause) {
    refuse(cause, refusal);
  }
}

const damaged = () => new Refusal('zip_damaged', 'The zip file is damaged or cut short. Export it again.');

interface Entry {
  path: string;
  locked: boolean;
  deflated: boolean;
  checksum: number;
  packed: Buffer;
  size: number;
}

function* entriesOf(zip: Buffer): Iterable<Entry> {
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

function unpacking({ path, deflated, packed, size, checksum }: Entry, folder: string): UploadedFile {
  function check(length: number, sum: number) {
    if (length !== size || sum !== checksum) throw damaged();
  }
  function whole() {
    const bytes = deflated ? inflateRawSync(packed, { maxOutputLength: size || 1, chunkSize: size + 64 }) : packed;
    check(bytes.length, crc32(bytes));
    return bytes;
  }
  let bytes: Buffer | undefined;
  return {
    path: folder + path,
    size,
    get bytes() {
      return (bytes ??= orRefuse(whole, damaged));
    },
    async *parts() {
      let [length, sum] = [0, 0];
      try {
        for await (const part of deflated ? createInflateRaw({ chunkSize: PART_BYTES }).end(packed) : [packed]) {
          if ((length += part.length) > size) break;
          sum = crc32(part, sum);
          yield part;
        }
      } catch (cause) {
        refuse(cause, damaged);
      }
      check(length, sum);
    },
  };
}

/**
 * The files in a zip and in any zips directly inside it, without folders and macOS's own entries. zlib does the
 * inflating because it stops at the size that an entry declares, so a zip bomb costs no more than an honest file.
 */
export function unzip(zip: Uint8Array, maxBytes: number = limits.unzippedBytes): UploadedFile[] {
  let room = maxBytes;

  function open(archive: Buffer, folder: string): UploadedFile[] {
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
    return wanted
      .map((entry) => unpacking(entry, folder))
      .flatMap((file) => (!folder && /\.(zip|kmz)$/i.test(file.path) ? open(file.bytes, `${file.path}/`) : file));
  }
  return orRefuse(() => open(asBuffer(zip), ''), damaged);
}

export const asBuffer = (bytes: Uint8Array) => Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);

/** The files in an upload: those inside it if it is a zip, or else itself. */
export const filesIn = (bytes: Uint8Array, fileName: string): UploadedFile[] =>
  isZip(bytes)
    ? unzip(bytes)
    : [{ path: fileName, bytes: asBuffer(bytes), size: bytes.length, parts: () => [asBuffer(bytes)] }];
