import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import {sql} from 'kysely';

export const FEE = {feeKrw: 30000};

export const newKey = () => ({'idempotency-key': randomUUID()});

export const sendApplication = (guest, event, form, headers) =>
  guest.send(
    'POST',
    '/applications',
    {eventId: event.id, conditionsAccepted: true, ...form},
    headers,
  );

export const sendPayment = (guest, {id}, methodToken, headers) =>
  guest.send('POST', '/payments', {applicationId: id, methodToken}, headers);

export const sendCancel = (guest, {id}, body) =>
  guest.send('POST', `/applications/${id}/cancel`, body);

export const sendDecision = (host, {id}, decision) =>
  host.send('POST', `/host/applications/${id}/${decision}`);

export const reread = (guest, {id}) => guest.get(`/applications/${id}`);

export const seatsLeft = async (guest, {id}) =>
  (await guest.get(`/events/${id}`)).seatsLeft;

/** `[charged, refunded]` in the sandbox gateway's own books. */
export async function gatewayBooks(server, {id}) {
  const books = await server.visitor.get(`/demo/gateway/${id}`);
  return [books.chargedKrw, books.refundedKrw];
}

/** Stands in for a gateway call that gets no answer. */
export const outage = () => Promise.reject(new Error('no answer'));

export const setRefundsDown = (server, refundsDown) =>
  server.visitor.put('/demo/faults', {refundsDown});

export const noticesOf = async (person, kind) =>
  (await person.get('/notifications')).items.filter(item => item.kind === kind);

/** A new business's event and a guest who has applied to it without paying. */
export async function unpaidApplication(server, changes) {
  const [host, guest] = await Promise.all([server.host(), server.guest()]);
  const event = await server.event(host, {...FEE, ...changes});
  const {body: application} = await sendApplication(guest, event);
  return {host, guest, event, application};
}

/** The same, paid and in review. */
export async function paidApplication(server, changes) {
  const scene = await unpaidApplication(server, changes);
  const {body} = await sendPayment(
    scene.guest,
    scene.application,
    'sandbox-ok',
  );
  return {...scene, payment: body};
}

/** Waits for something that another request or process is doing. */
export async function until(holds) {
  const giveUpAtMs = performance.now() + 60_000;
  while (!(await holds())) {
    assert.ok(performance.now() < giveUpAtMs, `never happened: ${holds}`);
    await sleep(10);
  }
}

const BROKEN = {
  "our books differ from the gateway's": sql`
    select * from (select * from payments where paid_at is not null) p
    full join sandbox_charges c on c.order_id = p.application_id
    where (p.amount_krw, p.refunded_krw, p.provider_ref)
      is distinct from (c.amount_krw, c.refunded_krw, c.provider_ref)`,
  'a charge is still open': sql`select * from payments where status = 'authorized'`,
  'a payment differs from its refunds': sql`
    select p.* from payments p left join refunds r on r.payment_id = p.id group by p.id
    having p.refunded_krw <> coalesce(sum(r.amount_krw) filter (where r.status = 'paid'), 0)
      or p.refund_owed_krw <> coalesce(sum(r.amount_krw) filter (where r.status = 'owed'), 0)`,
  'seats differ from the approved applications': sql`
    select e.id from events e
    left join applications a on a.event_id = e.id and a.status = 'approved'
    left join users u on u.id = a.user_id group by e.id
    having count(a.id) <> e.approved_count or count(a.id) > e.capacity
      or count(*) filter (where gender = 'female') > least(e.female_approved, e.female_capacity)
      or count(*) filter (where gender = 'male') > least(e.male_approved, e.male_capacity)`,
  'held seats differ from the holds': sql`
    select e.id from events e
    left join applications a
      on a.event_id = e.id and a.status = 'pending_payment' and a.held_until is not null
    left join users u on u.id = a.user_id group by e.id
    having count(*) filter (where gender = 'female') <> e.female_held
      or count(*) filter (where gender = 'male') <> e.male_held`,
  'someone has two active applications': sql`
    select user_id from applications
    where status in ('pending_payment', 'pending_review', 'approved')
    group by user_id, event_id having count(*) > 1`,
  'a cancelled event keeps a guest or their money': sql`
    select a.* from applications a join events e on e.id = a.event_id
    left join payments p on p.application_id = a.id and p.paid_at is not null
    where e.status = 'cancelled'
      and (a.ended_at is null or p.refunded_krw + p.refund_owed_krw < p.amount_krw)`,
};

/** What must be true of the whole database once the sweeps have run. */
export async function assertSound({db}) {
  for (const [problem, query] of Object.entries(BROKEN)) {
    const {rows} = await query.execute(db);
    assert.deepEqual(rows, [], `${problem}: ${JSON.stringify(rows[0])}`);
  }
}
