import { FILE_SIZE_HEADER } from '../../domain/media';
import { Refusal } from '../../domain/refusal';
import { hasStatus, TRANSFER_MS, type ApiClient } from './client';

/** A download that has brought nothing for this long is given up, so that it can be tried again. */
const STALL_MS = 60_000;

/** A file's bytes, only if all of them came from our own server. */
export async function downloadFile(api: ApiClient, fileKey: string, onProgress: (fraction: number) => void) {
  const stall = new AbortController();
  let watchdog = setTimeout(() => stall.abort(), STALL_MS);
  let promised = NaN;
  try {
    const bytes = new Uint8Array(
      await api.request<ArrayBuffer>({
        url: `/media/${fileKey}`,
        responseType: 'arraybuffer',
        timeout: TRANSFER_MS,
        signal: stall.signal,
        onDownloadProgress({ progress = 0 }) {
          if (stall.signal.aborted) return;
          clearTimeout(watchdog);
          watchdog = setTimeout(() => stall.abort(), STALL_MS);
          onProgress(progress);
        },
        transformResponse(body: unknown, headers) {
          promised = Number(headers[FILE_SIZE_HEADER]);
          return body;
        },
      }),
    );
    if (bytes.length !== promised) throw new Refusal('download_broken', 'The file did not arrive whole. Try again.');
    return bytes;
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
