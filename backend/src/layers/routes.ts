import Type from 'typebox';
import { LayerChoice } from '../../../domain/layers/import';
import { Id } from '../../../domain/records/parts';
import { requireMember } from '../farms/repository';
import { IdParams, type Routes } from '../http/context';
import { repeat } from '../http/repeat';
import { receiveFile, wholeStream } from '../http/uploads';
import { deleteOldImports, requireImport } from './repository';
import { beginImport, finishImport } from './service';
import { removeOldSpools } from './spool';

const SWEEP_MS = 15 * 60_000;

const ImportParams = Type.Object({ id: Id, importId: Id });

export const layerRoutes: Routes = async (app, parts) => {
  const { pool, settings } = parts;

  repeat(app, SWEEP_MS, () => Promise.all([deleteOldImports(pool), removeOldSpools(settings.MEDIA_DIR)]));

  app.post(
    '/farms/:id/imports/layer',
    { schema: { summary: 'Preview a yield or soil file', params: IdParams, consumes: ['multipart/form-data'] } },
    async (request) => {
      const { user, params } = request;
      await requireMember(pool, user, params.id, 'editLayers');
      const upload = await receiveFile(request);
      return beginImport(parts, { farmId: params.id, userId: user.id }, upload.filename, wholeStream(upload));
    },
  );

  app.post(
    '/farms/:id/imports/layer/:importId/layers',
    { schema: { summary: "Make a previewed file's layer for each field", params: ImportParams, body: LayerChoice } },
    async ({ user, params: { id: farmId, importId }, body }) => {
      await requireMember(pool, user, farmId, 'editLayers');
      return { layers: await finishImport(parts, { importId, farmId, userId: user.id }, body) };
    },
  );

  app.get(
    '/farms/:id/imports/layer/:importId',
    { schema: { summary: 'How far the making of layers has got', params: ImportParams } },
    async ({ user, params: { id: farmId, importId } }) => {
      await requireMember(pool, user, farmId, 'editLayers');
      return requireImport(pool, { importId, farmId, userId: user.id });
    },
  );
};
