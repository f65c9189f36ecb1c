import type { ComponentType } from 'react';

export interface FileViewProps {
  /** A file on the device, as `FileStore.uriOf` gives it. */
  uri: string;
  label: string;
  /** 1 fits the width of the screen. */
  zoom: number;
  onError(): void;
}

export interface PdfViewProps extends FileViewProps {
  onPage(page: number, pages: number): void;
}

export const MAX_ZOOM = 4;

export interface ViewerServices {
  PdfView: ComponentType<PdfViewProps>;
}
