import { renameSync, rmSync } from 'node:fs';
import { expo } from './expo';
import { addPdfViewer } from './pdf-viewer';

// The dev entry point as a static site, so that browser tests can run the stand-ins too.
expo(['export', '--platform', 'web', '--output-dir', 'dist', 'dev'], { EXPO_PUBLIC_SIMULATED_DRIVE: '1' });
rmSync('dist/dev-web', { recursive: true, force: true });
renameSync('dev/dist', 'dist/dev-web');
addPdfViewer('dist/dev-web');
