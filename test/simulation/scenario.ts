import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { mock } from 'node:test';
import { Refusal } from '../../domain/refusal';
import { compact } from '../../src/store/compact';
import { openDevice } from '../support/device';
import { makeFarm } from '../support/farm';
import { faultKinds, startWeakLink } from '../support/weak-link';
import { checkAgreement, checkSaves, claimOf } from './books';
import { fragilePhone } from './fragile-phone';
import { markedEntities, saves, withMarker } from './work';

const DAY_MS = 86_400_000;
const cast = ['manager', 'consultant', 'staff', 'precision', 'grower'];

async function joinFarm(url: string, farm, role: string, count) {
  const link = await startWeakLink(url);
  const phone = fragilePhone(link.url);
  const faults = [];
  link.decide = () => {
    const fault = faults.shift();
    if (fault) count(fault);
    return fault;
  };
  return {
    role,
    link,
    phone,
    faults,
    clockError: 0,
    app: await openDevice(link.url, farm.users[role], farm.id, phone.services),
  };
}

/** One farm, its devices, and the things that can happen to them. */
export async function openScenario({ url, pool }, deviceCount: number, count: (what: string) => void) {
  const farm = await makeFarm({ pool });
  const devices = await Promise.all(cast.slice(0, deviceCount).map((role) => joinFarm(url, farm, role, count)));
  const books = { pool, farm, devices, confirmed: [], givenUp: new Set(), files: new Map() };
  let markers = 1_000_000;

  function sceneFor({ app }, n: number) {
    const pick = (list) => list[n % list.length];
    return {
      farm,
      n,
      any: (entity, test = (_record) => true) => pick(app.table(entity).all().filter(test)),
      anyRecord: () =>
        pick(
          markedEntities.flatMap((entity) =>
            app
              .table(entity)
              .all()
              .map((record) => [entity, record]),
          ),
        ),
      async file() {
        const bytes = randomBytes(200);
        const fileKey = await app.session.media.add({ bytes, name: 'photo.jpg', mimeType: 'image/jpeg' });
        books.files.set(fileKey, bytes);
        return fileKey;
      },
    };
  }

  async function save({ app }, entity, draft) {
    const claim = String(++markers);
    const { id } = await app.save(entity, { ...draft, ...withMarker(entity, claim) });
    books.confirmed.push({ claim, id });
    count('confirmed saves');
    count(`${entity} saves`);
  }

  async function recover(device) {
    const { app, phone, role } = device;
    if (phone.dead) {
      count('kills');
      Object.assign(phone, { dead: false, writesLeft: Infinity });
      await app.restart();
    }
    if (app.session) return;
    count('sign-ins after expiry');
    Object.assign(phone, { full: false, writesLeft: Infinity });
    device.faults.length = 0;
    await app.signIn(farm.users[role]);
  }

  /** Something the user does. Only they can take a change out of the outbox unsent, and only one that was turned down. */
  async function asUser(device, action) {
    const claims = () => device.app.outbox.map(({ item }) => claimOf(item));
    const blocked = new Set(device.app.outbox.filter((entry) => entry.verdict).map(({ item }) => item.entityId));
    const mayGo = device.app.outbox.filter(({ item }) => blocked.has(item.entityId)).map(({ item }) => claimOf(item));
    await action().catch((error) => {
      if (!(error instanceof Refusal)) throw error;
    });
    await recover(device);
    for (const claim of mayGo) if (!claims().includes(claim)) books.givenUp.add(claim);
  }

  async function sync(device) {
    const { sync: engine } = device.app.session;
    await engine.syncAll();
    assert.notEqual(engine.state.getState().problem?.code, 'unexpected');
    await recover(device);
  }

  async function decide(device, n: number) {
    const blocked = device.app.outbox.filter((entry) => entry.verdict);
    if (!blocked.length) return;
    const { item, verdict } = blocked[n % blocked.length];
    const { editor } = device.app.session;
    count(`${verdict.status} decisions`);
    await asUser(device, () =>
      n % 3 ? editor.resend(item.entityId, n % 2 ? 'both' : 'replace') : editor.discard(item.entityId),
    );
  }

  const steps = {
    ...Object.fromEntries(
      Object.entries(saves).map(([name, plan]) => [
        name,
        (device, n) =>
          asUser(device, async () => {
            const planned = await plan(sceneFor(device, n));
            if (planned) await save(device, ...planned);
          }),
      ]),
    ),
    remove: (device, n) =>
      asUser(device, async () => {
        const [entity, { id }] = sceneFor(device, n).anyRecord();
        await device.app.remove(entity, id);
        if (device.app.outbox.some(({ item }) => item.entityId === id && !item.payload))
          books.confirmed.push({ claim: `delete ${id}`, id, removal: true });
      }),
    /** Everyone edits one field and syncs at the same moment. */
    async race() {
      await Promise.all(devices.map(sync));
      for (const device of devices) await asUser(device, () => save(device, 'field', { id: farm.fieldIds[0] }));
      await Promise.all(devices.map(sync));
    },
    sync,
    decide,
    signal: ({ faults }, n) => faults.push(...Array(n % 4).fill(undefined), faultKinds[(n >> 2) % faultKinds.length]),
    late: ({ link }) => link.deliverLate(),
    expire: ({ role }) =>
      pool.query('UPDATE sessions SET access_expires_at = now() WHERE user_id = $1', [farm.users[role].id]),
    clock: (device, n) => (device.clockError = (n - 500) * DAY_MS),
    disk: ({ phone }, n) => (phone.full = n % 4 === 0),
    kill: ({ phone }, n) => (phone.writesLeft = 1 + (n % 9)),
    compact(device) {
      const { workspace } = device.app.session;
      const view = workspace.view(farm.id);
      return asUser(device, async () => workspace.replaceReplica(view, await compact(view.replica)));
    },
  };

  async function syncEveryone() {
    for (const device of [...devices, ...devices]) await sync(device);
  }

  return {
    async step(name: string, who: number, n: number) {
      const device = devices[who % devices.length];
      if (device.clockError) mock.timers.enable({ apis: ['Date'], now: Date.now() + device.clockError });
      try {
        await steps[name](device, n);
      } finally {
        mock.timers.reset();
      }
    },

    async check() {
      for (const { phone, faults, link } of devices) {
        Object.assign(phone, { full: false, writesLeft: Infinity });
        faults.length = 0;
        await link.deliverLate();
      }
      await syncEveryone();
      await checkSaves(books);

      for (let round = 0; devices.some(({ app }) => app.outbox.length); round++) {
        assert.ok(round < 50, 'an outbox never empties');
        for (const device of devices)
          while (device.app.outbox.some((entry) => entry.verdict)) await decide(device, round ? 0 : 2);
        await syncEveryone();
      }
      await checkSaves(books);
      await checkAgreement(books);
      for (const { app } of devices) await app.restart();
      await checkAgreement(books);
      for (const { link } of devices) assert.equal(link.serverErrors, 0, 'the backend answered with a 500');
    },

    close: () => devices.forEach(({ link }) => link.stop()),
  };
}
