import {TEST_START} from '../server/testkit/server.js';
import {expect} from './testkit/index.js';
import {button} from './testkit/locators.js';

export const FEE_KRW = 30_000;

export const tile = page => page.getByTestId('application-tile');
export const tick = page => page.getByRole('checkbox', {name: '확인했어요'});
export const payButton = page => button(page, /원 결제하/);
export const openSegment = (page, name) =>
  page.getByRole('tab', {name, exact: true}).click();

/** A host, a guest and an event that starts in 100 hours, with the clock put back first. */
export async function party(server, changes) {
  await server.setClock(TEST_START);
  const [host, guest] = await Promise.all([server.host(), server.guest()]);
  const event = await server.event(host, {feeKrw: FEE_KRW, ...changes});
  return {host, guest, event};
}

/** As `party`, with the guest's application waiting for payment at `path`. */
export async function unpaidParty(server, changes) {
  const {host, guest, event} = await party(server, changes);
  const {id} = await guest.post('/applications', {
    eventId: event.id,
    conditionsAccepted: true,
  });
  return {host, guest, event, id, path: `/app/applications/${id}/pay`};
}

/** From the Payment screen through the sandbox's page, where `outcome` is the link to follow. */
export async function checkOut(page, outcome, opener) {
  await (opener ? button(page, opener) : payButton(page)).click();
  await page.getByRole('link', {name: outcome, exact: true}).click();
}

export async function expectBooks(server, id, chargedKrw, refundedKrw = 0) {
  expect(await server.visitor.get(`/demo/gateway/${id}`)).toEqual({
    chargedKrw,
    refundedKrw,
  });
}

/** The server does the next POST to `path`, but its reply never arrives. */
export const loseReply = (page, path) =>
  page.route(
    url => url.pathname === path,
    async route => {
      await route.fetch();
      await route.abort('timedout');
    },
    {times: 1},
  );

/** Fills as the page posts to `path`, with each request's Idempotency-Key. */
export function watchPosts(page, path) {
  const keys = [];
  page.on('request', request => {
    if (request.method() === 'POST' && new URL(request.url()).pathname === path)
      keys.push(request.headers()['idempotency-key']);
  });
  return keys;
}
