import {sql} from 'kysely';
import {reviewedBusiness} from '../server/reviews/reviews.testkit.js';
import {hoursAfter} from '../server/testkit/client.js';
import {fillEvent, repeatEvent} from './crowds.testkit.js';
import {tiles} from './finding.testkit.js';
import {expect, goOffline, test} from './testkit/index.js';
import {button, deviceStorage, shown} from './testkit/locators.js';

const ANDROID_ROW_BYTES = 2_000_000;

test('a guest list at the largest capacity is there after an offline restart', async ({
  server,
  openApp,
}) => {
  const host = await server.host();
  const startsAt = hoursAfter(await server.now(), 1);
  const event = await server.event(host, {startsAt, capacity: 10_000});
  const [late] = await fillEvent(server, event, 10_000);
  // A guest who has arrived takes the most room.
  await sql`
    update applications
    set checked_in_at = ${startsAt}, checked_in_by = ${host.id}, check_in_scan_id = gen_random_uuid()
    where event_id = ${event.id} and id <> ${late.id}
  `.execute(server.db);
  const door = await openApp(host, {path: '/app/door'});
  await expect(shown(door, /^9,?999 \/ 10,?000 입장/)).toBeVisible();
  await host.post('/checkins', {eventId: event.id, qr: late.qr});
  const everyone = shown(door, /^10,?000 \/ 10,?000 입장/);
  await expect(everyone).toBeVisible();

  await goOffline(door);
  await door.reload();
  await expect(everyone).toBeVisible();
  const [stored] = JSON.parse(await deviceStorage(door));
  const rowBytes = Object.values(stored).map(row => Buffer.byteLength(row));
  expect(Math.max(...rowBytes)).toBeLessThan(ANDROID_ROW_BYTES);
});

test("a business's reviews are there offline, without one that was reported", async ({
  server,
  openApp,
}) => {
  const {staff} = await reviewedBusiness(server, [5, 1]);
  const page = await openApp(await server.guest(), {
    path: `/app/businesses/${staff.business.id}?tab=reviews`,
  });
  await button(page, '손님2 님의 후기 신고').click();
  await page.route(/\/reviews$/, route => route.abort());
  await page.getByRole('radio', {name: '스팸·광고'}).click();
  await button(page, '신고하기').click();
  await expect(shown(page, '손님2')).toHaveCount(0);

  await goOffline(page);
  await page.reload();
  await expect(shown(page, '손님1')).toBeVisible();
  await expect(shown(page, '손님2')).toHaveCount(0);
});

test('deep in a long list, a refresh reads three pages, and the top is refreshed on the way back', async ({
  server,
  openApp,
}) => {
  const host = await server.host();
  const event = await server.event(host, {title: '첫 파티', region: 'jeju'});
  await repeatEvent(server, event, 159);
  const page = await openApp(await server.guest(), {
    path: '/app/explore?region=jeju',
  });
  const scrollTo = top =>
    page
      .getByTestId('found-events')
      .evaluate((list, to) => (list.scrollTop = to), top);
  const last = tiles(page).filter({hasText: '첫 파티 159'});
  await expect(async () => {
    await scrollTo(1e6);
    await expect(last).toBeInViewport({timeout: 200});
  }).toPass({intervals: [0]});
  // A row counts as read once it has been on screen for a quarter of a second.
  await page.waitForTimeout(600);

  await sql`update events set capacity = 7 where region = 'jeju'`.execute(
    server.db,
  );
  const reads = [];
  page.on('request', call => /\/events\?/.test(call.url()) && reads.push(call));
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );
  await expect(last).toContainText('7자리 남음');
  await expect(last).toBeInViewport();
  expect(reads).toHaveLength(3);

  await scrollTo(0);
  await expect(
    tiles(page).filter({has: page.getByText('첫 파티', {exact: true})}),
  ).toContainText('7자리 남음');
  expect(reads).toHaveLength(6);
});
