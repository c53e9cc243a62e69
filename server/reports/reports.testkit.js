import {randomUUID} from 'node:crypto';
import {settleRefunds} from '../payments/refunds.js';
import {resolveReports} from './resolve.js';

export const report = (person, targetType, targetId, more) =>
  person.post('/reports', {targetType, targetId, reason: 'abuse', ...more});

export async function guests(server, count) {
  const people = [];
  while (people.length < count) {
    people.push(await server.guest());
  }
  return people;
}

/** Three new people report a target at once. Gives the people. */
export async function reportThrice(server, targetType, targetId) {
  const people = await guests(server, 3);
  await Promise.all(people.map(person => report(person, targetType, targetId)));
  return people;
}

/** Decides as the back office does. */
export async function decide({ctx}, decision, targetType, targetId) {
  const {refundIds} = await ctx.transaction(tx =>
    resolveReports(tx, {decision, targetType, targetId}, ctx.clock.now()),
  );
  await settleRefunds(ctx, refundIds);
}

export async function say(server, person, roomId, text) {
  const socket = await server.connect(person);
  const {message} = await socket.emitWithAck('message:send', {
    roomId,
    text,
    clientId: randomUUID(),
  });
  socket.close();
  return message;
}
