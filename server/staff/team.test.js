import assert from 'node:assert/strict';
import {once} from 'node:events';
import {after, test} from 'node:test';
import {suspendUser} from '../reports/suspension.js';
import {verdict} from '../testkit/client.js';
import {startServer} from '../testkit/server.js';

const server = await startServer();
after(server.close);

const pathOf = ({id}) => `/host/staff/${id}`;
const invite = (manager, staffRole = 'manager') =>
  manager.post('/host/invites', {staffRole});
const tryJoin = async (person, {inviteCode}) =>
  verdict(await person.send('POST', '/me/business', {inviteCode}));
const rolesIn = async manager =>
  Object.fromEntries(
    (await manager.get('/host/staff')).items.map(({id, staffRole}) => [
      id,
      staffRole,
    ]),
  );

test('a manager invites, promotes and removes, and each holds on the next request', async () => {
  const owner = await server.host();
  const helper = await server.colleague(owner, 'door');
  assert.deepEqual(await rolesIn(owner), {
    [owner.id]: 'manager',
    [helper.id]: 'door',
  });
  const tryTeam = async () => verdict(await helper.send('GET', '/host/staff'));
  assert.deepEqual(await tryTeam(), [403, 'manager_only']);
  await owner.patch(pathOf(helper), {staffRole: 'manager'});
  assert.deepEqual(await tryTeam(), [200, undefined]);

  await server.apply(await server.guest(), await server.event(owner));
  assert.equal((await helper.get('/notifications')).items.length, 1);
  const closed = once(await server.connect(helper), 'disconnect');
  await owner.delete(pathOf(helper));
  await closed;
  assert.deepEqual(await tryTeam(), [403, 'staff_only']);
  assert.deepEqual((await helper.get('/notifications')).items, []);
});

test('a business keeps a manager, even when two remove each other at once', async () => {
  const owner = await server.host();
  const doorStaff = await server.colleague(owner, 'door');
  await server.event(owner);
  for (const [method, body] of [['DELETE'], ['PATCH', {staffRole: 'door'}]]) {
    assert.deepEqual(verdict(await owner.send(method, pathOf(owner), body)), [
      409,
      'last_manager',
    ]);
  }
  assert.deepEqual(verdict(await owner.send('DELETE', '/me')), [
    409,
    'deletion_blocked',
  ]);
  await doorStaff.delete('/me');

  const partner = await server.colleague(owner, 'manager');
  const replies = await Promise.all([
    owner.send('DELETE', pathOf(partner)),
    partner.send('DELETE', pathOf(owner)),
  ]);
  assert.equal(replies.filter(({status}) => status === 200).length, 1);
});

test('an invite stops working when it is withdrawn, or its maker is no longer a manager', async () => {
  const [owner, outsider] = [await server.host(), await server.guest()];
  for (const end of [
    async () =>
      owner.delete(
        `/host/invites/${(await owner.get('/host/staff')).invites[0].id}`,
      ),
    maker => owner.delete(pathOf(maker)),
    maker => owner.patch(pathOf(maker), {staffRole: 'door'}),
    ({id}) => server.ctx.transaction(tx => suspendUser(tx, id, new Date())),
  ]) {
    const maker = await server.colleague(owner, 'manager');
    const kept = await invite(maker);
    await end(maker);
    assert.deepEqual(await tryJoin(outsider, kept), [400, 'invalid_invite']);
    assert.deepEqual((await owner.get('/host/staff')).invites, []);
  }
  await Promise.all(Array.from({length: 20}, () => invite(owner, 'door')));
  await assert.rejects(invite(owner), /too_many_invites/);
});

test('a manager edits the description and phone, and nothing else', async () => {
  const owner = await server.host();
  await owner.patch('/host/business', {
    phone: '+82 10 0000 0000',
    name: '딴 이름',
  });
  await owner.patch('/host/business', {description: ' 금요일마다 열어요 '});
  const refused = await owner.send('PATCH', '/host/business', {
    phone: '1234',
    description: '',
  });
  assert.deepEqual([refused.status, refused.body.field], [400, 'phone']);
  const {name, description, phone} = await owner.get(
    `/businesses/${owner.business.id}`,
  );
  assert.deepEqual(
    [name, description, phone],
    ['달빛살롱', '금요일마다 열어요', '010-0000-0000'],
  );
});
