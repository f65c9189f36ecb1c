import { randomUUID } from 'node:crypto';
import { pin } from '../../support/http';
import { form } from './world';

/** Routes that need no token. */
export const open = [
  'OPTIONS *',
  'GET /*',
  'GET /health',
  'GET /openapi.json',
  'GET /map/tiles',
  'GET /live',
  'GET /machinery/callback',
  'GET /invitations/:id',
  'POST /auth/login',
  'POST /auth/refresh',
  'POST /auth/sign-up',
  'POST /auth/sign-up/confirm',
  'POST /auth/reset',
  'POST /auth/reset/confirm',
];

/** Routes that concern only the caller. What the outbox accepts has a matrix of its own. */
export const personal = [
  'GET /me',
  'PATCH /me',
  'POST /me/password',
  'POST /me/sign-out-others',
  'POST /me/delete',
  'POST /auth/logout',
  'GET /organisation',
  'PATCH /organisation',
  'POST /organisation/invitations',
  'GET /farm-options',
  'POST /farms',
  'POST /sync/outbox',
];

async function invite(farm, route: string, rest = {}) {
  await farm.send('manager', 'POST', route, { email: farm.users.outsider.email, ...rest });
  return (await farm.send('outsider', 'GET', '/me')).body.invitations[0].id;
}
const inviteToFarm = (farm) => invite(farm, `/farms/${farm.id}/invitations`, { role: 'staff' });
async function previewLayer(farm) {
  const file = form({}, 'Longitude,Latitude,pH\n146.511,-34.719,6.5\n146.512,-34.718,6.1\n146.513,-34.717,5.8\n');
  return { importId: (await farm.send('consultant', 'POST', `/farms/${farm.id}/imports/layer`, file)).body.importId };
}
const upload = () => ({ data: form() });

/**
 * Routes that reach something of someone's: who gets through, and what to set up for the request.
 * Letters are Manager, Consultant, Precision, Grower, Staff and Outsider. `:id` is the farm's unless given.
 */
export const scoped = {
  'GET /farms/:id/changes': ['MCPGS'],
  'PATCH /farms/:id': ['M', () => ({ data: { name: 'Renamed' } })],
  'DELETE /farms/:id': ['M'],
  'GET /farms/:id/archive': ['M'],
  'GET /farms/:id/archive/size': ['M'],
  'GET /farms/:id/invitations': ['M'],
  'POST /farms/:id/invitations': ['M', () => ({ data: { email: 'new@example.test', role: 'staff' } })],
  'DELETE /farms/:id/invitations/:invitationId': ['M', async (farm) => ({ invitationId: await inviteToFarm(farm) })],
  'PATCH /farms/:id/members/:userId': ['M', (farm) => ({ userId: farm.users.staff.id, data: { role: 'manager' } })],
  'DELETE /farms/:id/members/:userId': ['MS', (farm) => ({ userId: farm.users.staff.id })],
  'POST /invitations/:id/accept': ['O', async (farm) => ({ id: await inviteToFarm(farm) })],
  'POST /invitations/:id/decline': ['O', async (farm) => ({ id: await inviteToFarm(farm) })],
  'DELETE /organisation/invitations/:id': [
    'M',
    async (farm) => ({ id: await invite(farm, '/organisation/invitations') }),
  ],
  'DELETE /organisation/colleagues/:id': ['MS', (farm) => ({ id: farm.users.staff.id })],
  'POST /farms/:id/imports/boundaries': ['MCPGS', upload],
  'POST /farms/:id/imports/prescription': ['MCPGS', upload],
  'POST /farms/:id/imports/products': ['MCPG', upload],
  'POST /farms/:id/imports/layer': ['MCP', upload],
  'GET /farms/:id/imports/layer/:importId': ['C', previewLayer],
  'POST /farms/:id/imports/layer/:importId/layers': [
    'C',
    async (farm) => ({ ...(await previewLayer(farm)), data: { kind: 'sampling', column: 'pH' } }),
  ],
  'GET /farms/:id/machinery': ['MCPGS'],
  'POST /farms/:id/machinery/link': ['MCPG'],
  'DELETE /farms/:id/machinery/link': ['MCPG'],
  'POST /media': ['MCPGS', (farm) => ({ data: form({ farmId: farm.id }) })],
  'GET /media/:fileKey': [
    'MCPGS',
    async (farm) => {
      const { fileKey } = (await farm.send('grower', 'POST', '/media', form({ farmId: farm.id }))).body;
      await farm.add('grower', 'pin', pin('', { photoKeys: [fileKey] }));
      return { fileKey };
    },
  ],
  'POST /jobs/:id/controller-files/:fileId/send': [
    'MCPGS',
    async (farm) => {
      const id = await farm.add('manager', 'job', farm.job({ stage: 'work_order' }));
      const fileId = await farm.add('manager', 'controllerFile', {
        jobId: id,
        fieldId: farm.fieldIds[0],
        format: 'other',
        fileKey: randomUUID(),
      });
      return { id, fileId, data: { machineId: '1' } };
    },
  ],
};
