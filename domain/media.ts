/** Carries a download's true length. Content-Length will not do: a proxy may change it or leave it out. */
export const FILE_SIZE_HEADER = 'x-file-size';

export const PLAIN_BYTES = 'application/octet-stream';
export const PDF = 'application/pdf';

/** What the app can show by itself. None of these can carry a script, which is why SVG is not among them. */
export function viewerFor(mimeType: string): 'pdf' | 'image' | undefined {
  if (mimeType === PDF) return 'pdf';
  return /^image\/(jpeg|png|gif|webp|heic|heif|avif|bmp)$/.test(mimeType) ? 'image' : undefined;
}

/** Readers accept a PDF's header anywhere in the first kilobyte. */
export const isPdf = (bytes: Uint8Array) => String.fromCharCode(...bytes.subarray(0, 1024)).includes('%PDF-');
