import type { ViewerServices } from '../../../src/services/viewer';
import { PdfView } from './PdfView';

export const viewerServices = (): ViewerServices => ({ PdfView });
