import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, it } from 'node:test';
import { dateIn } from '../../domain/dates';
import { can, roles } from '../../domain/permissions';
import { startTestBackend } from '../support/backend';
import { makeFarm, makeUser, PASSWORD } from '../support/farm';
import { call, item, pin, signIn } from '../support/http';
import { nextMail } from '../support/mail';

let backend;
before(async () => (backend = await startTestBackend()));
after(() => backend.stop());

const details = { name: 'Hill Top', timeZone: 'Pacific/Auckland', currency: 'NZD' };
const errorOf = (reply) => reply.body.error?.code;

async function as(user) {
  const client = await signIn(backend.url, user);
  const { send } = client;
  return {
    ...client,
    ...user,
    me: async () => (await send('GET', '/me')).body,
    createFarm: async () => (await send('POST', '/farms', details)).body,
    invite: async (farm, { email }, role, rest = {}) =>
      (await send('POST', `/farms/${farm.id}/invitations`, { email, role, ...rest })).body,
    inviteColleague: async ({ email }) => (await send('POST', '/organisation/invitations', { email })).body,
    accept: ({ id }) => send('POST', `/invitations/${id}/accept`),
    setRole: (farm, { id }, role) => send('PATCH', `/farms/${farm.id}/members/${id}`, { role }),
    remove: (farm, { id }) => send('DELETE', `/farms/${farm.id}/members/${id}`),
    names: async (farm, entity) => (await client.pull(farm.id)).records[entity].map(({ name }) => name).sort(),
  };
}
const newcomer = async (name, rest?) => as(await makeUser(backend, name, rest));

describe('a farm', () => {
  it('starts with its creator as manager and a current season, once however often it is sent', async () => {
    const owner = await newcomer('Owner');
    const id = randomUUID();
    await Promise.all([1, 2].map(() => owner.send('POST', '/farms', { ...details, id })));
    assert.deepEqual(
      (await owner.me()).memberships.map(({ farmId, role }) => [farmId, role]),
      [[id, 'manager']],
    );
    const today = dateIn(details.timeZone);
    const { season } = (await owner.pull(id)).records;
    assert.deepEqual(
      season.map(({ startDate, endDate }) => startDate <= today && today <= endDate),
      [true],
    );
    assert.equal((await (await newcomer('Other')).send('POST', '/farms', { ...details, id })).status, 404);
  });

  it('keeps what an edit leaves out, and refuses what is not a zone, a currency or a place', async () => {
    const farm = await makeFarm(backend);
    const manager = await as(farm.users.manager);
    const edit = (change) => manager.send('PATCH', `/farms/${farm.id}`, change);
    await edit({ timeZone: 'america/sao_paulo', currency: 'brl' });
    const saved = (await manager.me()).memberships[0].farm;
    assert.deepEqual([saved.timeZone, saved.currency, saved.location], ['America/Sao_Paulo', 'BRL', farm.location]);
    assert.equal(errorOf(await edit({ timeZone: 'Mars/Olympus' })), 'unknown_time_zone');
    assert.equal(errorOf(await edit({ currency: 'ZZZ' })), 'unknown_currency');
    assert.equal(errorOf(await edit({ location: { type: 'Point', coordinates: [-34, 146] } })), 'location_off_map');
    assert.equal((await edit({ location: null })).body.location, null);
  });

  it('takes changes from the roles that the permission table names, and is hidden from outsiders', async () => {
    const farm = await makeFarm(backend);
    const manager = await as(farm.users.manager);
    for (const role of [...roles, null]) {
      const waiting = await manager.invite(farm, { email: 'waiting@example.test' }, 'staff');
      const user = await (role ? as(farm.users[role]) : newcomer('Outsider'));
      for (const [ability, method, route, data] of [
        ['manageFarm', 'PATCH', '', { name: 'Renamed' }],
        ['manageMembers', 'GET', '/invitations'],
        ['manageMembers', 'POST', '/invitations', { email: 'new@example.test', role: 'staff' }],
        ['manageMembers', 'DELETE', `/invitations/${waiting.id}`],
        ['manageMembers', 'PATCH', `/members/${farm.users.staff.id}`, { role: 'staff' }],
      ]) {
        const expected = !role ? 'not_found' : can(role, ability) ? undefined : 'forbidden';
        assert.equal(errorOf(await user.send(method, `/farms/${farm.id}${route}`, data)), expected, `${role} ${route}`);
      }
      if (role && role !== 'manager') assert.equal(errorOf(await user.remove(farm, farm.users.manager)), 'forbidden');
    }
  });

  it('can be deleted only by its last member', async () => {
    const [owner, hand] = [await newcomer('Owner'), await newcomer('Hand')];
    const farm = await owner.createFarm();
    await hand.accept(await owner.invite(farm, hand, 'staff'));
    assert.equal(errorOf(await owner.send('DELETE', `/farms/${farm.id}`)), 'farm_shared');
    await hand.remove(farm, hand);
    assert.equal((await owner.send('DELETE', `/farms/${farm.id}`)).status, 204);
    assert.deepEqual((await owner.me()).memberships, []);
  });

  it('keeps one manager when both step down at the same moment', async () => {
    const ways = [
      (user, farm) => user.remove(farm, user),
      (user, farm) => user.setRole(farm, user, 'grower'),
      (user) => user.send('POST', '/me/delete', { password: PASSWORD }),
    ];
    for (const stepDown of ways) {
      const farm = await makeFarm(backend);
      const managers = [await as(farm.users.manager), await as(farm.users.grower)];
      await managers[0].setRole(farm, managers[1], 'manager');
      const replies = await Promise.all(managers.map((user) => stepDown(user, farm)));
      assert.deepEqual(replies.map(errorOf).sort(), ['last_manager', undefined]);
      assert.equal((await farm.stored('member')).filter(({ role }) => role === 'manager').length, 1);
    }
  });

  it('shuts a removed member out at once, with the invitations that they sent', async () => {
    const farm = await makeFarm(backend);
    const [manager, other, friend] = [
      await as(farm.users.manager),
      await as(farm.users.grower),
      await newcomer('Friend'),
    ];
    await manager.setRole(farm, other, 'manager');
    const invitation = await other.invite(farm, friend, 'manager');
    await manager.remove(farm, other);
    assert.equal((await other.pull(farm.id)).error.code, 'not_found');
    assert.equal((await other.push(item(farm.id, 'pin', pin())))[0].status, 'rejected');
    assert.equal(errorOf(await friend.accept(invitation)), 'invitation_gone');
  });
});

describe('an invitation', () => {
  it('is mailed in its recipient’s language, and works once, for that address alone', async () => {
    const [owner, ana, other] = [
      await newcomer('Owner'),
      await newcomer('Ana', { locale: 'es' }),
      await newcomer('Other'),
    ];
    const farm = await owner.createFarm();
    const invitation = await owner.invite(farm, { email: ` ${ana.email.toUpperCase()}` }, 'consultant');
    const mail = await nextMail(backend, ana.email);
    assert.equal(mail.subject, 'Owner le invita a Hill Top en Fieldfare');
    assert.equal(mail.link, `https://fieldfare.test/#invitation=${invitation.id}`);
    assert.deepEqual((await call(backend.url, 'GET', `/invitations/${invitation.id}`)).body, invitation);
    assert.deepEqual((await ana.me()).invitations, [invitation]);

    assert.equal(errorOf(await other.accept(invitation)), 'invitation_gone');
    assert.equal((await ana.accept(invitation)).status, 204);
    assert.equal(errorOf(await ana.accept(invitation)), 'invitation_gone');
    const [{ role, farm: joined }] = (await ana.me()).memberships;
    assert.deepEqual([role, joined.orgId, joined.consultantOrgId], ['consultant', owner.orgId, ana.orgId]);
    assert.equal((await owner.invite(farm, ana, 'staff')).error.code, 'already_joined');
  });

  it('is dead once revoked, declined or expired', async () => {
    const [owner, guest] = [await newcomer('Owner'), await newcomer('Guest')];
    const farm = await owner.createFarm();
    for (const end of [
      (id) => owner.send('DELETE', `/farms/${farm.id}/invitations/${id}`),
      (id) => guest.send('POST', `/invitations/${id}/decline`),
      (id) => backend.pool.query('UPDATE invitations SET expires_at = now() WHERE id = $1', [id]),
    ]) {
      const invitation = await owner.invite(farm, guest, 'staff');
      await end(invitation.id);
      assert.deepEqual((await guest.me()).invitations, []);
      assert.equal(errorOf(await guest.accept(invitation)), 'invitation_gone');
    }
  });
});

describe('whose catalogue a farm sees', () => {
  it('is the client’s after a hand-over, and the consultancy’s only while it advises', async () => {
    const [consultant, client] = [await newcomer('Consultant'), await newcomer('Client')];
    const [farm, homeFarm] = [await consultant.createFarm(), await client.createFarm()];
    await consultant.push(item(farm.id, 'product', { name: 'Advised' }));
    await client.push(item(homeFarm.id, 'product', { name: 'Own' }));
    await client.accept(await consultant.invite(farm, client, 'manager', { handOver: true }));

    const [{ role, farm: handed }] = (await consultant.me()).memberships;
    assert.deepEqual([role, handed.orgId, handed.consultantOrgId], ['consultant', client.orgId, consultant.orgId]);
    assert.deepEqual(await client.names(farm, 'product'), ['Advised', 'Own']);
    await client.remove(farm, consultant);
    assert.deepEqual(await client.names(farm, 'product'), ['Own']);
  });

  it('keeps the farm’s products when its founder goes, but shows nothing that they add later', async () => {
    const [founder, heir] = [await newcomer('Founder'), await newcomer('Heir')];
    const [farm, otherFarm] = [await founder.createFarm(), await founder.createFarm()];
    await founder.push(item(farm.id, 'product', { name: 'Earlier' }));
    await heir.accept(await founder.invite(farm, heir, 'manager'));
    await founder.remove(farm, founder);
    await founder.push(item(otherFarm.id, 'product', { name: 'Later' }));
    assert.deepEqual(await heir.names(farm, 'product'), ['Earlier']);
    assert.deepEqual(await founder.names(otherFarm, 'product'), ['Earlier', 'Later']);
  });

  it('goes on counting towards seasonal limits when the farm takes copies of its products', async () => {
    const farm = await makeFarm(backend);
    const [founder, heir] = [await as(farm.users.manager), await newcomer('Heir')];
    const productId = await farm.add('manager', 'product', {
      name: 'Once',
      cropLabels: [{ crop: 'Wheat', maxUses: 1 }],
    });
    const use = (id, rest = {}) =>
      farm.job({ fieldIds: [farm.fieldIds[0]], lines: [farm.line(1, { productId: id })], ...rest });
    await farm.add('manager', 'job', use(productId, { stage: 'actual', status: 'done' }));
    await heir.accept(await founder.invite(farm, heir, 'manager'));
    const { cursor } = await heir.pull(farm.id);
    for (const role of ['grower', 'staff', 'manager']) await heir.remove(farm, farm.users[role]);

    const { product, job } = (await heir.pull(farm.id, { since: cursor })).records;
    const copy = product.find(({ name }) => name === 'Once');
    assert.notEqual(copy.id, productId);
    assert.deepEqual(
      job.map(({ lines, version }) => [lines[0].productId, version]),
      [[copy.id, 1]],
    );
    assert.equal((await heir.push(item(farm.id, 'job', use(copy.id))))[0].error.code, 'limit_reason_required');
  });

  it('keeps the very same products when its founder deletes their account', async () => {
    const [founder, heir] = [await newcomer('Founder'), await newcomer('Heir')];
    const farm = await founder.createFarm();
    await founder.createFarm();
    const product = item(farm.id, 'product', { name: 'Kept' });
    await founder.push(product);
    await heir.accept(await founder.invite(farm, heir, 'manager'));
    assert.equal((await founder.send('POST', '/me/delete', { password: PASSWORD })).status, 204);
    const kept = (await heir.pull(farm.id)).records.product;
    assert.deepEqual(
      kept.map(({ id, orgId }) => [id, orgId]),
      [[product.entityId, heir.orgId]],
    );
  });

  it('keeps a label whose farm is deleted, until the catalogue goes too', async () => {
    const owner = await newcomer('Owner');
    const [farm] = [await owner.createFarm(), await owner.createFarm()];
    const { fileKey } = (await owner.upload('/media', 'label.pdf', '%PDF-', { farmId: farm.id })).body;
    await owner.push(item(farm.id, 'product', { name: 'Labelled', labelDocKey: fileKey }));
    const held = async () => (await backend.pool.query('SELECT FROM media WHERE file_key = $1', [fileKey])).rowCount;
    await owner.send('DELETE', `/farms/${farm.id}`);
    assert.equal(await held(), 1);
    await owner.send('POST', '/me/delete', { password: PASSWORD });
    assert.equal(await held(), 0);
  });

  it('follows a colleague into a consultancy and out again', async () => {
    const [senior, junior, client] = [await newcomer('Senior'), await newcomer('Junior'), await newcomer('Client')];
    const [trial, farm] = [await senior.createFarm(), await client.createFarm()];
    await junior.accept(await client.invite(farm, junior, 'consultant'));
    await senior.push(item(trial.id, 'template', { name: 'Shared', sharedWithOrg: true }));
    await junior.push(item(farm.id, 'product', { name: 'Brought' }), item(farm.id, 'template', { name: 'Private' }));

    await junior.accept(await senior.inviteColleague(junior));
    assert.deepEqual(await junior.names(farm, 'template'), ['Private', 'Shared']);
    assert.deepEqual(await senior.names(trial, 'product'), ['Brought']);
    assert.equal((await junior.inviteColleague(client)).error.code, 'not_admin');
    assert.equal(errorOf(await junior.send('DELETE', `/organisation/colleagues/${senior.id}`)), 'not_admin');
    assert.equal(errorOf(await senior.send('DELETE', `/organisation/colleagues/${client.id}`)), 'not_found');

    await senior.send('DELETE', `/organisation/colleagues/${junior.id}`);
    assert.deepEqual(await junior.names(farm, 'template'), ['Private']);
    assert.deepEqual(await client.names(farm, 'product'), []);
  });

  it('passes an organisation to the next colleague when its administrator leaves', async () => {
    const [senior, junior] = [await newcomer('Senior'), await newcomer('Junior')];
    await senior.send('PATCH', '/organisation', { name: 'Riverbend' });
    await junior.accept(await senior.inviteColleague(junior));
    await senior.send('DELETE', `/organisation/colleagues/${senior.id}`);
    const { name, colleagues } = (await junior.send('GET', '/organisation')).body;
    assert.deepEqual([name, colleagues.map(({ id, admin }) => [id, admin])], ['Riverbend', [[junior.id, true]]]);
  });
});
