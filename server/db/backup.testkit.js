import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {postgresProgram} from '../../scripts/localServices.js';
import {
  newKey,
  paidApplication,
  setRefundsDown,
} from '../applications/money.testkit.js';
import {newPhotoId} from '../photos/photos.testkit.js';
import {report, say} from '../reports/reports.testkit.js';
import {reviewedBusiness} from '../reviews/reviews.testkit.js';

export const runPostgresTool = (name, ...args) =>
  promisify(execFile)(postgresProgram(name), args, {maxBuffer: 2 ** 26});

/** A little fictional data of every kind, made through the public calls. */
export async function fillDatabase(server) {
  const {staff, authors, reviews} = await reviewedBusiness(server, [5, 3]);
  const [holder, other] = authors;
  const photoId = await newPhotoId(server, staff);
  const event = await server.event(staff, {
    feeKrw: 30000,
    capacity: 1,
    photoIds: [photoId],
  });
  const ticket = await server.ticket(staff, holder, event);
  await staff.post(
    `/payments/${ticket.payment.id}/refund`,
    {amountKrw: 5000},
    newKey(),
  );
  await other.put(`/events/${event.id}/seat-alert`);
  const {seq} = await say(server, staff, event.id, '어서 오세요');
  await holder.post(`/chats/${event.id}/read`, {seq});
  await holder.put(`/blocks/${other.id}`);
  await report(holder, 'review', reviews[1].id);
  await (await server.guest()).delete('/me');

  const {host, application} = await paidApplication(server);
  await setRefundsDown(server, true);
  await host.post(`/host/applications/${application.id}/reject`);
  return {staff, holder, ticket, photoId};
}

/** Every row of every table, in a fixed order. */
export async function contentsOf(pool) {
  const {rows: tables} = await pool.query(
    "select tablename from pg_tables where schemaname = 'public' order by 1",
  );
  const contents = {};
  for (const {tablename} of tables) {
    const {rows} = await pool.query(
      `select to_jsonb(t) as row from public.${tablename} t order by t::text`,
    );
    contents[tablename] = rows.map(({row}) => row);
  }
  return contents;
}
