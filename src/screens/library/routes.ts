import type { SheetKind } from '../../../domain/library';
import type { ScreensOf } from '../../navigation/types';
import { DocumentEditorScreen, type DocumentEditorParams } from '../documents/DocumentEditorScreen';
import { DocumentScreen } from '../documents/DocumentScreen';
import { ThreadScreen } from '../messages/ThreadScreen';
import { NotificationsScreen } from '../notifications/NotificationsScreen';
import { ProductSheetScreen } from './ProductSheetScreen';

export type LibraryRoutes = {
  ProductSheet: { productId: string; kind: SheetKind };
  Document: { documentId: string };
  DocumentEditor: DocumentEditorParams;
  /** Without a job, the farm's own thread. */
  Thread: { jobId?: string };
  Notifications: undefined;
};

export const libraryScreens: ScreensOf<LibraryRoutes> = {
  ProductSheet: ProductSheetScreen,
  Document: DocumentScreen,
  DocumentEditor: DocumentEditorScreen,
  Thread: ThreadScreen,
  Notifications: NotificationsScreen,
};
