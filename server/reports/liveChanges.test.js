import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {reinstateUser} from './suspension.js';
import {startServer} from '../testkit/server.js';
import {decide, guests, report, say} from './reports.testkit.js';

const server = await startServer();
after(server.close);

test('members, and only they, hear of each change to what a chat shows', async () => {
  const staff = await server.host();
  const event = await server.event(staff);
  const [author, stranger, ...reporters] = await guests(server, 5);
  for (const member of [author, ...reporters]) {
    await server.ticket(staff, member, event);
  }
  const message = await say(server, author, event.id, '광고예요');
  const sockets = [await server.connect(staff), await server.connect(stranger)];
  const heard = [[], []];
  sockets.forEach((socket, index) =>
    socket.on('chat:changed', change => heard[index].push(change)),
  );
  const reportAll = (type, {id}) =>
    Promise.all(reporters.map(person => report(person, type, id)));

  for (const change of [
    () => reportAll('message', message),
    () => decide(server, 'dismiss', 'message', message.id),
    async () => {
      await report(staff, 'message', message.id);
      await decide(server, 'remove', 'message', message.id);
    },
    () => reportAll('user', author),
    async () => {
      await decide(server, 'suspend', 'user', author.id);
      await server.ctx.transaction(tx => reinstateUser(tx, author.id));
    },
    async () => {
      await server.setClock(event.startsAt);
      await (await server.guest({subject: author.subject})).delete('/me');
    },
  ]) {
    await change();
    // An acknowledgement arrives after everything sent before it.
    await Promise.all(
      sockets.map(socket => socket.emitWithAck('room:join', {})),
    );
    assert.deepEqual(
      heard.map(changes => changes.splice(0)),
      [[{roomId: event.id}], []],
      String(change),
    );
  }
});
