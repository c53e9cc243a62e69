export const userRoom = userId => `user:${userId}`;
const staffRoom = businessId => `staff:${businessId}`;
const sessionRoom = sessionId => `session:${sessionId}`;

export const roomsOf = ({id, sessionId, businessId}) => [
  userRoom(id),
  sessionRoom(sessionId),
  ...(businessId ? [staffRoom(businessId)] : []),
];

// The Redis adapter reaches even this server's sockets through Redis, which may be away.
const inRoom = (io, room, act) => [io.local.in(room), io.in(room)].forEach(act);
const disconnect = sockets => sockets.disconnectSockets(true);

/** What the server can send to, or do with, people's open connections. */
export const createLive = io => ({
  toUsers(userIds, name, payload) {
    // Socket.IO would read an empty list of rooms as everybody.
    if (userIds.length > 0) {
      io.to(userIds.map(userRoom)).emit(name, payload);
    }
  },
  toStaff: (businessId, name, payload) =>
    io.to(staffRoom(businessId)).emit(name, payload),
  addStaff: (userId, businessId) =>
    inRoom(io, userRoom(userId), sockets =>
      sockets.socketsJoin(staffRoom(businessId)),
    ),
  disconnectUser: userId => inRoom(io, userRoom(userId), disconnect),
  disconnectSession: sessionId =>
    inRoom(io, sessionRoom(sessionId), disconnect),
});
