import { build } from 'esbuild';
import { generateSW } from 'workbox-build';
import { expo } from './expo';
import { addPdfViewer } from './pdf-viewer';

const backend = {
  entryNames: '[name]',
  outdir: 'dist/backend',
  bundle: true,
  platform: 'node',
  format: 'esm',
  sourcemap: true,
} as const;
await build({ ...backend, entryPoints: ['backend/src/server.ts', 'backend/src/admin.ts'], packages: 'external' });
// A worker starts while someone waits, and loads five times as fast with its libraries in the one file.
await build({
  ...backend,
  entryPoints: ['backend/src/**/*.worker.ts'],
  sourcesContent: false,
  // CommonJS libraries need `require` for Node's own modules.
  banner: { js: "const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);" },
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
