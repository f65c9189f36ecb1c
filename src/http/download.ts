import { limits } from '../../domain/limits';
import { FILE_SIZE_HEADER } from '../../domain/media';
import { Refusal } from '../../domain/refusal';
import { hasStatus, TRANSFER_MS, type ApiClient } from './client';

/** React Native passes a reply to JavaScript as one base64 string, and a large one would exhaust Android's heap. */
const PIECE_BYTES = 8 * 2 ** 20;

/** A download that has brought nothing for this long is given up, so that it can be tried again. */
const STALL_MS = 60_000;

type OnProgress = (fraction: number) => void;

async function fetchPiece(
  api: ApiClient,
  fileKey: string,
  start: number,
  onBytes: (loaded: number, total?: number) => void,
) {
  const stall = new AbortController();
  let watchdog = setTimeout(() => stall.abort(), STALL_MS);
  let size = NaN;
  try {
    const body = await api.request<ArrayBuffer>({
      url: `/media/${fileKey}`,
      headers: { Range: `bytes=${start}-${start + PIECE_BYTES - 1}` },
      responseType: 'arraybuffer',
      timeout: TRANSFER_MS,
      signal: stall.signal,
      onDownloadProgress({ loaded, total }) {
        if (stall.signal.aborted) return;
        clearTimeout(watchdog);
        watchdog = setTimeout(() => stall.abort(), STALL_MS);
        onBytes(loaded, total);
      },
      transformResponse(data: unknown, headers) {
        size = Number(headers[FILE_SIZE_HEADER]);
        return data;
      },
    });
    // A proxy may drop the range, and the whole file then comes at once.
    if (body.byteLength !== Math.min(PIECE_BYTES, size - start) && (start || body.byteLength !== size))
      throw new Refusal('download_broken', 'The file did not arrive whole. Try again.');
    return { bytes: new Uint8Array(body), size };
  } catch (error) {
    if (!hasStatus(error, 404)) throw error;
    const message = 'This file is not on the server yet. It arrives once the device that added it has signal.';
    throw new Refusal('file_not_uploaded', message, undefined, 404);
  } finally {
    // Progress is reported on a timer, which can outlive the request.
    stall.abort();
    clearTimeout(watchdog);
  }
}

/** A file's bytes, only if all of them came from our own server. */
export async function downloadFile(api: ApiClient, fileKey: string, onProgress: OnProgress): Promise<Uint8Array> {
  // A full first piece means a file of a size not yet known. Taking the worst keeps the bar from running backwards.
  const { bytes: first, size } = await fetchPiece(api, fileKey, 0, (loaded, total = PIECE_BYTES) =>
    onProgress(loaded / (total === PIECE_BYTES ? limits.uploadBytes : total)),
  );
  if (first.length === size) return first;
  const whole = new Uint8Array(size);
  whole.set(first);
  for (let start = first.length; start < size; start += PIECE_BYTES)
    whole.set((await fetchPiece(api, fileKey, start, (loaded) => onProgress((start + loaded) / size))).bytes, start);
  return whole;
}
