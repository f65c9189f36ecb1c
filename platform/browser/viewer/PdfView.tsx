import type { PDFViewer } from 'pdfjs-dist/web/pdf_viewer.mjs';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { PdfViewProps } from '../../../src/services/viewer';
import { openPdf, PDFJS_FOLDER } from './open-pdf';

function fit(viewer: PDFViewer, zoom: number) {
  // A screen behind another has no width to fit.
  if (!viewer.container.clientWidth) return;
  viewer.currentScaleValue = 'page-width';
  viewer.currentScale *= zoom;
}

export function PdfView({ uri, label, zoom, onPage, onError }: PdfViewProps) {
  const container = useRef<HTMLDivElement>(null);
  const [viewer, setViewer] = useState<PDFViewer>();
  const reportPage = useEffectEvent((opened: PDFViewer) => onPage(opened.currentPageNumber, opened.pagesCount));
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    if (!container.current) return;
    const closing = new AbortController();
    openPdf(container.current, uri, closing.signal).then(
      (opened) => {
        opened.eventBus.on('pagechanging', () => reportPage(opened));
        reportPage(opened);
        setViewer(opened);
      },
      () => closing.signal.aborted || reportError(),
    );
    return () => closing.abort();
  }, [uri]);

  useEffect(() => {
    if (!viewer) return;
    const observer = new ResizeObserver(() => fit(viewer, zoom));
    observer.observe(viewer.container, { box: 'border-box' });
    return () => observer.disconnect();
  }, [viewer, zoom]);

  return (
    <>
      <link rel="stylesheet" href={`${PDFJS_FOLDER}pdf_viewer.css`} />
      <div ref={container} role="document" aria-label={label} tabIndex={0} style={styles.pages}>
        <div className="pdfViewer" />
      </div>
    </>
  );
}

const styles = {
  pages: { position: 'absolute', inset: 0, overflowX: 'auto', overflowY: 'scroll', colorScheme: 'light' },
} as const;
