import {randomUUID} from 'node:crypto';
import {expect, goOffline, goOnline, test} from './testkit/index.js';
import {button, dialog, fill, see, tab} from './testkit/locators.js';

test('a link to nothing says so and offers a way on, in place of a retry that cannot work', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.guest(), {
    path: '/app/chats/cut-off',
  });
  await see(page, '참여할 수 없는 채팅이에요');
  for (const path of ['businesses/cut-off', `applications/${randomUUID()}`]) {
    await page.goto(`/app/${path}`);
    await see(page, '링크가 잘못됐을 수 있어요');
    await expect(button(page, '다시 시도')).toHaveCount(0);
  }
  await button(page, '홈으로').click();
  await expect(tab(page, '홈')).toHaveAttribute('aria-selected', 'true');
});

test("a tab's count of two digits stays on one line", async ({
  server,
  openApp,
}) => {
  const host = await server.host();
  const event = await server.event(host);
  await Promise.all(
    Array.from({length: 10}, async () =>
      server.apply(await server.guest(), event),
    ),
  );
  const page = await openApp(host);
  const {width, height} = await tab(page, '호스트')
    .getByText('10')
    .boundingBox();
  expect(height).toBeLessThan(20);
  expect(width).toBeGreaterThan(10);
});

test('My events says when the door opens, and then that it is open', async ({
  server,
  openApp,
}) => {
  const [host, guest] = [await server.host(), await server.guest()];
  const startsAt = '2027-03-05T19:30:00+09:00';
  await server.ticket(host, guest, await server.event(host, {startsAt}));
  const page = await openApp(guest, {path: '/app/my-events'});
  await see(page, '17:30부터 QR로 입장할 수 있어요');
  await server.setClock('2027-03-05T17:30:00+09:00');
  await page.reload();
  await see(page, '지금 QR로 입장할 수 있어요');
});

test('an open sheet turns its write off while offline, and offers Retry after a failure', async ({
  server,
  openApp,
}) => {
  const host = await server.host();
  const event = await server.event(host);
  await server.ticket(host, await server.guest(), event);
  const page = await openApp(host, {path: `/app/host/events/${event.id}`});
  await button(page, '이벤트 취소').click();
  await see(page, '신청 1건이 모두 취소돼요.');
  await expect(dialog(page)).not.toContainText('환불');
  await fill(page, {'취소 사유': '폭설'});
  const submit = button(dialog(page), '이벤트 취소');
  await goOffline(page);
  await expect(submit).toBeDisabled();
  goOnline(page);

  await page.route('**/cancel', route => route.fulfill({status: 503}), {
    times: 1,
  });
  await submit.click();
  await button(dialog(page), '다시 시도').click();
  await see(page, '취소 사유: 폭설');
});

test('a screen that crashes says so, and the rest of the app carries on', async ({
  server,
  openApp,
}) => {
  const {business} = await server.host();
  const page = await openApp(await server.guest(), {path: '/health'});
  await page.route(
    ({pathname}) => pathname === `/businesses/${business.id}`,
    route => route.fulfill({json: {...business, description: {no: 'text'}}}),
  );
  await page.goto(`/app/businesses/${business.id}`);
  await see(page, '화면을 여는 중에 문제가 생겼어요');
  await button(page, '뒤로').click();
  await tab(page, '채팅').click();
  await see(page, '참여 중인 채팅이 없어요');
});
