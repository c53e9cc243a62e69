import {hoursAfter} from '../testkit/client.js';
import {TEST_START} from '../testkit/server.js';

export const at = hours => hoursAfter(TEST_START, hours);

export const idsOf = ({items}) => items.map(({id}) => id);

export const applicants = (host, event, status = '') =>
  host.get(`/host/events/${event.id}/applications?status=${status}`);

export const listed = async (host, {id, eventId}) =>
  (await applicants(host, {id: eventId})).items.find(each => each.id === id);

export const checkIn = (host, {eventId, qr}) =>
  host.post('/checkins', {eventId, qr});

export const noticesOf = async (person, kind) =>
  (await person.get('/notifications')).items.filter(each => each.kind === kind);
