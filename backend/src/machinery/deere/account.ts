import Type from 'typebox';
import type { Machine } from '../../../../domain/prescriptions/machinery';
import type { PlatformAccount, Progress } from '../platform';
import { deereApi, linkOf, Links, type Access } from './api';
import { bodyOf, trusted } from './http';

/** Deere's specifications show ids both as numbers and as text. */
const RemoteId = Type.Union([Type.String({ pattern: '^[\\w-]+$' }), Type.Integer()]);
const maybe = <T extends Type.TSchema>(schema: T) => Type.Optional(Type.Union([schema, Type.Null()]));
const Text = maybe(Type.String());

const Named = Type.Object({ id: RemoteId, name: Text, links: Links });
const Equipment = Type.Object({
  principalId: RemoteId,
  name: Text,
  serialNumber: Text,
  telematicsCapable: maybe(Type.Boolean()),
});
const FileTransfer = Type.Object({ id: RemoteId, status: Type.String(), links: Links });

/** Deere publishes no full list of statuses, so one that is not recognised counts as still under way. */
function progressOf(status: string): Progress {
  if (status === 'WDT_AVAILABLE_TO_DISPLAY') return 'delivered';
  return status === 'WDT_OPERATOR_REJECTED' ? 'rejected' : 'sent';
}

export function deereAccount(access: Access, returnUrl: string): PlatformAccount {
  const { DEERE_API_URL, DEERE_EQUIPMENT_URL, DEERE_CONNECTIONS_URL } = access.settings;
  const base = DEERE_API_URL.replace(/\/$/, '');
  const api = deereApi(access);
  let listed: Promise<Type.Static<typeof Named>[]> | undefined;
  const organisations = () => (listed ??= api.list(`${base}/organizations`, Named));

  return {
    async connectUrl() {
      const link = (await organisations()).map((organisation) => linkOf(organisation, 'connections')).find(Boolean);
      if (!link) return null;
      const url = trusted(link, DEERE_CONNECTIONS_URL);
      url.searchParams.set('redirect_uri', returnUrl);
      return url.href;
    },

    async machines() {
      const machines: Machine[] = [];
      // Naming an organisation that is not connected would turn the whole answer into a 403.
      for (const organisation of (await organisations()).filter((entry) => !linkOf(entry, 'connections'))) {
        const organisationId = String(organisation.id);
        const query = new URLSearchParams({ organizationIds: organisationId, categories: 'Machine' });
        for (const entry of await api.list(`${DEERE_EQUIPMENT_URL}?${query}`, Equipment, 'application/json')) {
          if (entry.telematicsCapable === false) continue;
          const id = String(entry.principalId);
          const serialNumber = entry.serialNumber ?? '';
          const name = entry.name || serialNumber || id;
          machines.push({ id, name, serialNumber, organisationId, organisationName: organisation.name ?? '' });
        }
      }
      return machines;
    },

    createFile(organisationId, name, maybeMade) {
      const files = `${base}/organizations/${organisationId}/files`;
      const find = async () => (await api.list(files, Named)).find((file) => file.name === name)?.id.toString();
      return api.create(files, { name }, maybeMade, find);
    },

    upload: async (fileId, bytes) => void (await api.request('PUT', `${base}/files/${fileId}`, bytes)),

    transfer(machine, fileId, maybeMade) {
      const transfers = `${base}/organizations/${machine.organisationId}/fileTransfers`;
      const links = [
        { rel: 'file', uri: `${base}/files/${fileId}` },
        { rel: 'equipment', uri: `${DEERE_EQUIPMENT_URL}?principalIds=${machine.id}` },
      ];
      const isOurs = (transfer: Type.Static<typeof FileTransfer>) => {
        const idAt = (rel: string) => linkOf(transfer, rel)?.split(/[/=]/).at(-1);
        const toMachine = idAt('equipment') === machine.id || idAt('machine') === machine.id;
        return toMachine && idAt('file') === fileId && progressOf(transfer.status) !== 'rejected';
      };
      const find = async () => (await api.list(transfers, FileTransfer)).find(isOurs)?.id.toString();
      return api.create(transfers, { links }, maybeMade, find);
    },

    async progress(transferId) {
      const reply = await api.request('GET', `${base}/fileTransfers/${transferId}`);
      return progressOf(bodyOf(reply, Type.Object({ status: Type.String() })).status);
    },
  };
}
