import assert from 'node:assert/strict';
import {monthOf} from '../../rules/hosting.js';
import {koreaDay} from '../../rules/koreaTime.js';

/** The event's line in its month's statement equals the sandbox gateway's books, to the won. */
export async function assertStatementMatchesGateway(server, host, eventId) {
  const {startsAt} = await host.get(`/host/events/${eventId}`);
  const {events} = await host.get(
    `/host/statement?month=${monthOf(koreaDay(startsAt))}`,
  );
  const applications = await server.db
    .selectFrom('applications')
    .select('id')
    .where('eventId', '=', eventId)
    .execute();
  const books = await Promise.all(
    applications.map(({id}) => host.get(`/demo/gateway/${id}`)),
  );
  const total = name => books.reduce((sum, book) => sum + book[name], 0);
  const {chargedKrw, refundedKrw, owedKrw, netKrw} = events.find(
    ({id}) => id === eventId,
  );
  assert.deepEqual(
    {chargedKrw, refundedKrw, stillAtGatewayKrw: netKrw + owedKrw},
    {
      chargedKrw: total('chargedKrw'),
      refundedKrw: total('refundedKrw'),
      stillAtGatewayKrw: total('chargedKrw') - total('refundedKrw'),
    },
  );
}
