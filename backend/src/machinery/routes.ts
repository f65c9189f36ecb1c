import Type from 'typebox';
import { Id } from '../../../domain/records/parts';
import { notFound } from '../../../domain/refusal';
import { requireMember } from '../farms/repository';
import type { Parts, Routes } from '../http/context';
import { repeat } from '../http/repeat';
import { deerePlatform } from './deere';
import { followTransfers } from './follow';
import { linkRoutes, RETURN_PATH } from './link-routes';
import { Links } from './links';
import { problems } from './problems';
import { findControllerFile } from './repository';
import { sendToMachine } from './send';
import { isMachineryOn } from './settings';

function openLinks({ pool, settings }: Parts) {
  if (!isMachineryOn(settings)) return null;
  const platform = deerePlatform(settings, settings.PUBLIC_URL + RETURN_PATH);
  return new Links(pool, platform, Buffer.from(settings.MACHINERY_TOKEN_KEY, 'base64'));
}

export const machineryRoutes: Routes = async (app, parts) => {
  const { pool, settings } = parts;
  const links = openLinks(parts);
  if (links) {
    repeat(app, settings.MACHINERY_POLL_SECONDS * 1000, () => followTransfers(pool, links, app.log));
    // Close hooks run last to first, so a check under way is cut short before `repeat` waits for it.
    app.addHook('onClose', async () => links.close());
  }
  await app.register(linkRoutes, { pool, links });

  app.post(
    '/jobs/:id/controller-files/:fileId/send',
    {
      schema: {
        summary: 'Send a controller file to a machine',
        params: Type.Object({ id: Id, fileId: Id }),
        body: Type.Object({ machineId: Type.Optional(Type.String({ pattern: '^[ -~]{1,200}$' })) }),
      },
    },
    async ({ user, params, body, log }) => {
      const found = await findControllerFile(pool, user.id, params.fileId);
      if (found?.file.jobId !== params.id) throw notFound();
      await requireMember(pool, user, found.farmId, 'sendToMachine');
      if (found.jobStatus === 'cancelled') throw problems.cancelledJob();
      return sendToMachine(parts, links, { ...found, user, machineId: body.machineId ?? null }).catch(
        (err: unknown) => {
          log.warn({ err }, 'a controller file was not sent');
          throw err;
        },
      );
    },
  );
};
