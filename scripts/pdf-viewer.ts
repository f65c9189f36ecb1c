import { cpSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const pdfjs = path.dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));

// The legacy build, because the other runs only in the very newest browsers.
const files = [
  'LICENSE',
  'legacy/build/pdf.min.mjs',
  'legacy/build/pdf.worker.min.mjs',
  'legacy/web/pdf_viewer.mjs',
  'legacy/web/pdf_viewer.css',
  'wasm/jbig2_nowasm_fallback.js',
  'wasm/LICENSE_JBIG2',
  'wasm/openjpeg_nowasm_fallback.js',
  'wasm/LICENSE_OPENJPEG',
];

/** Puts the browser's PDF viewer in a folder that is served at the app's root. */
export function addPdfViewer(webRoot: string) {
  const copy = (from: string, to: string) =>
    cpSync(path.join(pdfjs, from), path.join(webRoot, 'pdfjs', to), { recursive: true });
  for (const file of files) copy(file, path.basename(file));
  copy('standard_fonts', 'fonts');
  copy('legacy/web/images/loading-icon.gif', 'images/loading-icon.gif');
}
