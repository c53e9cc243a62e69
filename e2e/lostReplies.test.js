import {
  expectBooks,
  FEE_KRW,
  party,
  tick,
  watchPosts,
} from './applying.testkit.js';
import {expect, goOffline, goOnline, test} from './testkit/index.js';
import {button, fill, see, shown} from './testkit/locators.js';

/** Presses a button whose write reaches the server just as the signal goes, then brings it back. */
async function pressAndLoseSignal(page, name, path) {
  const posts = watchPosts(page, path);
  await page.route(
    url => url.pathname === path,
    async route => {
      if (route.request().method() !== 'POST') return route.fallback();
      await goOffline(page);
      await route.fetch();
      await route.abort('timedout');
    },
  );
  await button(page, name).click();
  await see(page, '결과 확인 중');
  await see(page, '연결되면');
  await expect(
    page
      .getByRole('status')
      .or(page.getByRole('alert'))
      .filter({hasText: /오프라인이에요|수 없어요|다시 시도/}),
  ).toHaveCount(0);
  goOnline(page);
  await expect(shown(page, '결과 확인 중')).toHaveCount(0);
  expect(posts).toHaveLength(1);
}

test('applying with the reply lost says Checking, then shows the application', async ({
  server,
  openApp,
}) => {
  const {guest, event} = await party(server, {feeKrw: 0});
  const page = await openApp(guest, {path: `/app/events/${event.id}/apply`});
  await tick(page).click();
  await pressAndLoseSignal(page, '신청 보내기', '/applications');
  await see(page, '승인 대기');
});

test('cancelling a ticket with the reply lost says Checking, then shows the refund', async ({
  server,
  openApp,
}) => {
  const {host, guest, event} = await party(server);
  const {id} = await server.ticket(host, guest, event);
  const page = await openApp(guest, {path: `/app/applications/${id}`});
  await button(page, '신청 취소').click();
  await pressAndLoseSignal(
    page,
    '취소하고 30,000원 환불받기',
    `/applications/${id}/cancel`,
  );
  await see(page, '환불 완료');
  await expectBooks(server, id, FEE_KRW, FEE_KRW);
});

test('cancelling an event with the reply lost says Checking, then shows it cancelled', async ({
  server,
  openApp,
}) => {
  const {host, guest, event} = await party(server);
  const {id} = await server.ticket(host, guest, event);
  const page = await openApp(host, {path: `/app/host/events/${event.id}`});
  await button(page, '이벤트 취소').click();
  await fill(page, {'취소 사유': '태풍 예보'});
  await pressAndLoseSignal(
    page,
    '취소하고 모두 환불',
    `/host/events/${event.id}/cancel`,
  );
  await see(page, '취소 사유: 태풍 예보');
  await expect(() => expectBooks(server, id, FEE_KRW, FEE_KRW)).toPass();
});
