import type * as Core from 'pdfjs-dist';
import type * as Web from 'pdfjs-dist/web/pdf_viewer.mjs';

/** PDF.js is served beside the app instead of bundled with it, so it costs nothing until a PDF is opened. */
export const PDFJS_FOLDER = '/pdfjs/';

const load = <T>(file: string) => import(/* @metro-ignore */ PDFJS_FOLDER + file) as Promise<T>;

/** Draws a PDF's pages, as they scroll into view, inside `container` until `signal` aborts. */
export async function openPdf(container: HTMLDivElement, uri: string, signal: AbortSignal) {
  // The viewer module looks for the core one as it loads.
  const core = await load<typeof Core>('pdf.min.mjs');
  const web = await load<typeof Web>('pdf_viewer.mjs');
  const data = await (await fetch(uri)).arrayBuffer();
  signal.throwIfAborted();

  const folder = new URL(PDFJS_FOLDER, window.location.href).href;
  core.GlobalWorkerOptions.workerSrc = `${folder}pdf.worker.min.mjs`;
  // The page's security policy allows no WebAssembly, so scans are decoded by PDF.js's JavaScript decoders.
  const task = core.getDocument({ data, useWasm: false, wasmUrl: folder, standardFontDataUrl: `${folder}fonts/` });
  signal.addEventListener('abort', () => void task.destroy());
  const pdf = await task.promise;
  signal.throwIfAborted();

  const eventBus = new web.EventBus();
  const linkService = new web.PDFLinkService({ eventBus, externalLinkTarget: web.LinkTarget.BLANK });
  const options = { container, eventBus, linkService, removePageBorders: true, abortSignal: signal };
  const viewer = new web.PDFViewer({
    ...options,
    annotationMode: core.AnnotationMode.ENABLE,
    annotationEditorMode: core.AnnotationEditorType.DISABLE,
  });
  const laidOut = new Promise((resolve) => eventBus.on('pagesinit', resolve));
  linkService.setViewer(viewer);
  linkService.setDocument(pdf);
  viewer.setDocument(pdf);
  await Promise.race([laidOut, viewer.pagesPromise]);
  return viewer;
}
