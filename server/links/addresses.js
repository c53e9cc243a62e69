import {isIPv6} from 'node:net';

function forwardedOrigin(request) {
  // Fastify gives another address than the socket's only when a trusted proxy forwarded it.
  const isForwarded = request.ips?.length > 1;
  const origin = `${request.protocol}://${request.host}`;
  return isForwarded && URL.canParse(origin) ? new URL(origin).origin : null;
}

function ownOrigin({localAddress = '127.0.0.1', localPort}) {
  const host = isIPv6(localAddress) ? `[${localAddress}]` : localAddress;
  return localPort ? `http://${host}:${localPort}` : `http://${host}`;
}

/** Where the public reaches this server. Anyone can write a Host header, so a bare one never counts. */
export const originOf = request =>
  request.server.ctx.settings.publicUrl ??
  forwardedOrigin(request) ??
  ownOrigin(request.socket);

export const eventUrl = (origin, eventId) => `${origin}/e/${eventId}`;

export const businessUrl = (origin, businessId) => `${origin}/b/${businessId}`;
