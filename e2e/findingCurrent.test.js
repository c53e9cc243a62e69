import {
  expectListed,
  march,
  openTile,
  searchFor,
  tiles,
} from './finding.testkit.js';
import {expect, test} from './testkit/index.js';
import {button, see, shown, tab} from './testkit/locators.js';

test("an event's page shows a ticket holder the terms that they applied under", async ({
  server,
  openApp,
}) => {
  const [staff, guest] = [await server.host(), await server.guest()];
  const event = await server.event(staff, {
    startsAt: march('20T19:00'),
    feeKrw: 30000,
    conditions: '신분증 지참',
    refundRules: [{hoursBeforeStart: 24, percent: 90}],
  });
  await server.ticket(staff, guest, event);
  await staff.patch(`/host/events/${event.id}`, {
    feeKrw: 50000,
    conditions: '정장 필수',
    refundRules: [{hoursBeforeStart: 168, percent: 10}],
  });
  const path = `/app/events/${event.id}`;
  const page = await openApp(guest, {path});
  await see(page, '27,000원');
  await see(page, '3월 19일 (금) 19:00까지');
  await see(page, '신분증 지참');
  await expect(shown(page, /5,000원|50,000원|정장 필수/)).toHaveCount(0);

  const newcomer = await openApp(await server.guest(), {path});
  await see(newcomer, '3월 13일 (토) 19:00까지');
  await see(newcomer, '정장 필수');
});

test("what an event's page learns corrects the lists behind it", async ({
  server,
  openApp,
}) => {
  const staff = await server.host();
  const inJeju = title =>
    server.event(staff, {title, region: 'jeju', district: 'jeju-seogwipo'});
  const [cancelled, renamed] = [
    await inJeju('취소될 파티'),
    await inJeju('옛 이름'),
  ];
  const page = await openApp(await server.guest(), {
    path: '/app/explore?region=jeju',
  });
  await tab(page, '홈').click();
  await see(page, '다가오는 이벤트');
  await tab(page, '탐색').click();
  await expectListed(page, ['취소될 파티', '옛 이름']);

  await staff.patch(`/host/events/${renamed.id}`, {title: '새 이름'});
  await openTile(page, '옛 이름');
  await see(page, '새 이름');
  await page.goBack();
  await expectListed(page, ['취소될 파티', '새 이름']);

  await staff.post(`/host/events/${cancelled.id}/cancel`, {reason: '폭설'});
  await openTile(page, '취소될 파티');
  await see(page, '폭설');
  await page.goBack();
  await expectListed(page, ['새 이름']);
  await see(page, '이벤트 1개');
  await tab(page, '홈').click();
  await expect(shown(page, '취소될 파티')).toHaveCount(0);
});

test('results show after a slow search that began while Explore was two screens down', async ({
  server,
  openApp,
}) => {
  await server.event(await server.host(), {title: '느긋한 파티'});
  const page = await openApp(await server.guest(), {path: '/health'});
  await page.clock.install();
  await page.goto('/app/explore');
  await expect(tiles(page).first()).toBeVisible();
  await tab(page, '홈').click();
  await searchFor(page, '느긋한');
  await page.clock.fastForward('00:31');
  await expect(button(page, /^이벤트 .*보기$/)).toBeVisible();
  await page.keyboard.press('Enter');
  await expectListed(page, ['느긋한 파티']);
  await openTile(page, '느긋한 파티');
  await expect(button(page, '신청하기')).toBeVisible();
});

test('a list left open past midnight moves on to the new "tomorrow"', async ({
  server,
  openApp,
}) => {
  const staff = await server.host();
  await server.event(staff, {
    title: '수요일 파티',
    startsAt: march('10T19:00'),
  });
  await server.event(staff, {
    title: '목요일 파티',
    startsAt: march('11T19:00'),
  });
  await server.setClock(march('09T23:58'));
  const page = await openApp(await server.guest(), {path: '/health'});
  await page.clock.install({time: march('09T23:58')});
  // A socket that reconnects reads every list again, which would hide a stale one.
  await page.routeWebSocket(/socket\.io/, () => {});
  await page.goto('/app/explore?when=tomorrow');
  await expectListed(page, ['수요일 파티']);

  await server.setClock(march('10T00:01'));
  await page.clock.fastForward('03:00');
  await expect(tiles(page)).toContainText(['목요일 파티']);
  await see(page, '내일 · 3월 11일 목요일');
  await expect(button(page, '날짜: 내일')).toBeVisible();
});
