const userRoom = userId => `user:${userId}`;
const staffRoom = businessId => `staff:${businessId}`;
const sessionRoom = sessionId => `session:${sessionId}`;

export const roomsOf = ({id, sessionId, businessId}) => [
  userRoom(id),
  sessionRoom(sessionId),
  ...(businessId ? [staffRoom(businessId)] : []),
];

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
    io.in(userRoom(userId)).socketsJoin(staffRoom(businessId)),
  disconnectUser: userId => io.in(userRoom(userId)).disconnectSockets(true),
  disconnectSession: sessionId =>
    io.in(sessionRoom(sessionId)).disconnectSockets(true),
});
