import {randomUUID} from 'node:crypto';

/** Connects a person. `say` gives the acknowledgement, and `heard` the messages delivered so far. */
export async function chatter(server, person) {
  const socket = await server.connect(person);
  const delivered = [];
  socket.on('message:new', message => delivered.push(message));
  return {
    ...person,
    socket,
    say: (roomId, text, clientId = randomUUID()) =>
      socket.emitWithAck('message:send', {roomId, text, clientId}),
    async heard() {
      // The answer travels behind everything that was sent to this socket before it.
      await socket.emitWithAck('room:join', {});
      return delivered.map(message => message.text);
    },
  };
}

/** An event with its connected host and one approved, connected guest for each nickname. */
export async function openRoom(server, nicknames, changes) {
  const host = await chatter(server, await server.host());
  const event = await server.event(host, changes);
  const guests = [];
  for (const nickname of nicknames) {
    const person = await server.guest({nickname});
    const ticket = await server.ticket(host, person, event);
    guests.push({...(await chatter(server, person)), ticket});
  }
  return {id: event.id, event, host, guests};
}

/** Every page of a list. */
export async function allOf(person, path, query) {
  const {items, nextCursor} = await person.get(
    `${path}?${new URLSearchParams(query)}`,
  );
  return nextCursor
    ? [...items, ...(await allOf(person, path, {...query, cursor: nextCursor}))]
    : items;
}
