import { build } from 'esbuild';
import { generateSW } from 'workbox-build';
import { expo } from './expo';
import { addPdfViewer } from './pdf-viewer';

await build({
  entryPoints: ['backend/src/server.ts', 'backend/src/admin.ts', 'backend/src/**/*.worker.ts'],
  entryNames: '[name]',
  outdir: 'dist/backend',
  bundle: true,
  packages: 'external',
  platform: 'node',
  format: 'esm',
  sourcemap: true,
});
expo(['export', '--platform', 'web', '--output-dir', 'dist/web']);
addPdfViewer('dist/web');
await generateSW({
  globDirectory: 'dist/web',
  globPatterns: ['**/*'],
  // Expo keeps fonts under assets/node_modules, which is ignored by default.
  globIgnores: [],
  swDest: 'dist/web/service-worker.js',
  maximumFileSizeToCacheInBytes: 20_000_000,
  inlineWorkboxRuntime: true,
  clientsClaim: true,
  sourcemap: false,
});
console.log('Built the backend in dist/backend and the browser app in dist/web.');
