import { previewRoute } from '../geo-files/preview-route';
import type { Routes } from '../http/context';
import { workerTasks } from '../workers/pool';
import type { BoundaryTasks } from './boundaries.worker';

const run = workerTasks<BoundaryTasks>(import.meta.url, 'boundaries');

export const boundaryRoutes: Routes = async (app, parts) => {
  const { settings } = parts;
  app.get(
    '/map/tiles',
    { config: { open: true }, schema: { summary: 'The base map for browsers', security: [] } },
    () => ({
      url: settings.MAP_TILE_URL,
      attribution: settings.MAP_TILE_ATTRIBUTION,
    }),
  );

  await previewRoute('/farms/:id/imports/boundaries', 'Preview the fields in a file', run)(app, parts);
};
