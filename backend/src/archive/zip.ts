import { Readable, type PassThrough } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';

type Content = Iterable<string | Uint8Array> | AsyncIterable<string | Uint8Array>;

/** Resolves once the entry has been read to its end, which happens only as fast as the download goes. */
export type AddEntry = (path: string, open: () => Content, options?: { compress: boolean }) => Promise<void>;

/** A ZIP file that `fill` writes one entry at a time. A failure cuts the stream, so a part never passes for the whole. */
export function streamZip(fill: (add: AddEntry) => Promise<void>): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as PassThrough;
  const abandoned = new AbortController();
  output.once('close', () => abandoned.abort());
  zip.on('error', (error: Error) => output.destroy(error));

  const add: AddEntry = async (path, open, options) => {
    abandoned.signal.throwIfAborted();
    async function* whenAskedFor() {
      yield* open();
    }
    const source = Readable.from(whenAskedFor(), { objectMode: false, signal: abandoned.signal });
    zip.addReadStream(source, path, options);
    await finished(source);
  };
  fill(add).then(
    () => zip.end(),
    (error: Error) => output.destroy(error),
  );
  return output;
}
