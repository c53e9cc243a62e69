import {randomUUID} from 'node:crypto';
import {hoursAfter} from '../testkit/client.js';

/** A business with one event, an approved guest for each profile, and the clock an hour before the start. */
export async function openDoor(server, profiles = [{}], eventChanges) {
  const host = await server.host();
  const event = await server.event(host, eventChanges);
  const guests = [];
  for (const profile of profiles) {
    const guest = await server.guest(profile);
    guests.push({...guest, ticket: await server.ticket(host, guest, event)});
  }
  await server.setClock(hoursAfter(event.startsAt, -1));
  const path = `/host/events/${event.id}`;
  return {
    host,
    event,
    guests,
    scan: (proof, staff = host, headers) =>
      staff.send('POST', '/checkins', {eventId: event.id, ...proof}, headers),
    submit: (scans, deviceId) => host.post(`${path}/scans`, {scans, deviceId}),
    list: () => host.get(`${path}/door`),
    log: async () => (await host.get(`${path}/scans`)).items,
  };
}

export const offlineScanOf = (guest, scannedAt, scanId = randomUUID()) => ({
  scanId,
  applicationId: guest.ticket.id,
  method: 'qr',
  scannedAt,
});

export const checkedInAtOf = async guest =>
  (await guest.get(`/applications/${guest.ticket.id}`)).checkedInAt;

/** A second member of the host's staff. */
export async function colleagueOf(server, host, nickname = '문지기') {
  const person = await server.guest({nickname});
  await server.db
    .updateTable('users')
    .set({businessId: host.business.id})
    .where('id', '=', person.id)
    .execute();
  return person;
}
