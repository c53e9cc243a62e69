import {readFile} from 'node:fs/promises';
import {expect, expectAccessible, test} from './testkit/index.js';
import {button, dialog, fill, see, tab} from './testkit/locators.js';

const FRAME_MS = 16;

/** A paid event with a seat for one woman and one man, and an application from each person. */
async function eventWith(server, people) {
  const host = await server.host();
  const event = await server.event(host, {
    feeKrw: 30000,
    capacity: 2,
    genders: {female: {capacity: 1}, male: {capacity: 1}},
  });
  const applications = {};
  for (const [nickname, gender] of Object.entries(people)) {
    const guest = await server.guest({nickname, gender});
    applications[nickname] = await server.apply(guest, event);
  }
  const refunded = async nickname =>
    (await host.get(`/demo/gateway/${applications[nickname].id}`)).refundedKrw;
  return {
    host,
    event,
    applications,
    refunded,
    path: `/app/host/events/${event.id}`,
  };
}

test('an application arrives live, and the host approves one and declines another', async ({
  server,
  openApp,
}) => {
  const {host, event, refunded} = await eventWith(server, {봄날: 'female'});
  const page = await openApp(host, {path: '/app/host'});
  await see(page, '신청 1');
  await expectAccessible(page);
  await button(page, /금요일 밤 솔로 파티/).click();
  await button(page, '검토하기').click();
  await see(page, '여성 · 1996년생');

  const guest = await server.guest({nickname: '<b>x</b>', gender: 'male'});
  const arrival = await server.apply(guest, event, {message: '잘 부탁드려요'});
  await see(page, '잘 부탁드려요');
  await expect(tab(page, '신청 2')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('searchbox').fill('<B>');
  await expect(button(page, '봄날 승인')).toBeHidden();
  await button(page, '<b>x</b> 승인').click();
  await see(page, /^남성1\/1$/);
  expect((await guest.get(`/applications/${arrival.id}`)).status).toBe(
    'approved',
  );

  await button(page, '입력 지우기').click();
  await button(page, '봄날 거절').click();
  await see(dialog(page), '30,000원이 환불돼요.');
  await fill(page, {'거절 사유 (선택)': '성비가 맞지 않아요'});
  await button(dialog(page), '거절').click();
  await see(page, '기다리는 신청이 없어요');
  await expect.poll(() => refunded('봄날')).toBe(30000);
  await tab(page, '종료 1').click();
  await see(page, /^전달한 사유성비가 맞지 않아요$/);
});

test('a bulk approval reports each person, and the rest are declined and refunded', async ({
  server,
  openApp,
}) => {
  const people = {봄날: 'female', 여름: 'female', 가을: 'male', 겨울: 'male'};
  const {host, path, refunded} = await eventWith(server, people);
  const page = await openApp(host, {path: `${path}/applicants`});
  await button(page, '선택').click();
  await page.getByRole('checkbox', {name: '전체 선택'}).click();
  await page.getByRole('checkbox', {name: '겨울'}).click();
  await expectAccessible(page);
  await button(page, '3명 승인').click();
  await see(dialog(page), '2명을 승인했어요');
  await expect(dialog(page).getByText('남은 자리가 없어요.')).toHaveCount(1);
  await expectAccessible(page);
  await button(page, '확인').click();

  await expect(tab(page, '신청 2')).toBeVisible();
  await button(page, '나머지 모두 거절·환불').click();
  await see(dialog(page), '60,000원이 환불돼요.');
  await button(dialog(page), '거절').click();
  await see(page, '2명을 거절했어요');
  const amounts = await Promise.all(Object.keys(people).map(refunded));
  expect(amounts.sort()).toEqual([0, 0, 30000, 30000]);
});

/** A free event with room for all of `count` applicants, named 손님01 and on. */
async function crowdedEvent(server, count) {
  const host = await server.host();
  const event = await server.event(host, {capacity: 50});
  for (let n = 1; n <= count; n++) {
    const nickname = `손님${String(n).padStart(2, '0')}`;
    const gender = n % 2 ? 'female' : 'male';
    await server.apply(await server.guest({nickname, gender}), event);
    // Applicants are listed by the time they came.
    await server.setClock(new Date(+server.ctx.clock.now() + 1).toISOString());
  }
  const approved = async () =>
    (
      await host.get(`/host/events/${event.id}/applications?status=approved`)
    ).items
      .map(({guest}) => guest.nickname)
      .sort();
  return {host, approved, path: `/app/host/events/${event.id}/applicants`};
}

test('a double tap approves one person, though the next slides under the finger', async ({
  server,
  openApp,
}) => {
  const {host, approved, path} = await crowdedEvent(server, 3);
  const page = await openApp(host, {path});
  const centreOf = async name => {
    await button(page, name).click({trial: true});
    const {x, y, width, height} = await button(page, name).boundingBox();
    return [x + width / 2, y + height / 2];
  };
  const spot = await centreOf('손님01 승인');
  // The page's time moves frame by frame, so the taps stay close on a slow machine too.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 5000);
  await page.mouse.click(...spot);
  await expect(async () => {
    await page.clock.runFor(FRAME_MS);
    expect(await button(page, '손님01 승인').count()).toBe(0);
  }).toPass();
  await page.mouse.click(...spot);
  await page.clock.resume();
  const [x, y] = await centreOf('손님02 승인');
  const halfButton = 22;
  expect(Math.hypot(x - spot[0], y - spot[1])).toBeLessThan(halfButton);
  expect(await approved()).toEqual(['손님01']);
});

test('ticks outlive a filter, and select-all takes the whole list or nobody', async ({
  server,
  openApp,
}) => {
  const {host, approved, path} = await crowdedEvent(server, 23);
  const page = await openApp(host, {path});
  const tick = name => page.getByRole('checkbox', {name}).click();
  await page.route(/applications\?.*cursor=/, route =>
    route.fulfill({status: 500}),
  );
  await button(page, '선택').click();
  await tick('손님01');
  await tick(/^남성$/);
  await see(page, '지금 목록에 보이지 않는 1명도 포함돼요.');
  await tick('손님02');
  await button(page, '2명 승인').click();
  await button(page, '확인').click();
  expect(await approved()).toEqual(['손님01', '손님02']);

  await tick(/^남성$/);
  await expect(button(page, '손님01 승인')).toBeHidden();
  await button(page, '선택').click();
  await tick('전체 선택');
  await see(page, '전체 선택을 하지 않았어요');
  await expect(button(page, '0명 승인')).toBeDisabled();
  await page.unrouteAll();
  await tick('전체 선택');
  await button(page, '21명 승인').click();
  await see(dialog(page), '21명을 승인했어요');
});

test('a partial refund keeps the seat, a full one frees it, and the takings export', async ({
  server,
  openApp,
}) => {
  const {host, path, applications, refunded} = await eventWith(server, {
    '=1+1': 'female',
  });
  await host.post(`/host/applications/${applications['=1+1'].id}/approve`);
  const page = await openApp(host, {path});
  await button(page, '매출').click();
  await button(page, '=1+1 환불').click();
  await fill(page, {'환불할 금액': '4만원'});
  await button(dialog(page), '환불').click();
  await see(page, '30,000원까지 환불할 수 있어요.');
  await fill(page, {'환불할 금액': '10,000'});
  await expectAccessible(page);
  await button(page, '10,000원 환불하기').click();
  await see(page, /^순매출20,000원$/);
  await see(page, '승인됨');
  await expectAccessible(page);

  const download = page.waitForEvent('download');
  await button(page, '매출 내보내기 (CSV)').click();
  expect((await download).suggestedFilename()).toBe(
    'takings-20270305-1600.csv',
  );
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv.startsWith('\ufeff"결제 시각')).toBe(true);
  expect(csv).toContain(`"'=1+1","여성","승인",30000,10000,0,20000`);

  await button(page, '=1+1 환불').click();
  await page.getByRole('radio', {name: '전액'}).click();
  await see(page, '티켓이 취소되고 채팅방에서도 나가게 돼요');
  await button(page, '20,000원 환불하기').click();
  await see(page, /^순매출0원$/);
  expect(await refunded('=1+1')).toBe(30000);
  expect((await host.get('/host/events')).items[0].approvedCount).toBe(0);
});

test('cancelling shows the total first, needs a reason and refunds everyone', async ({
  server,
  openApp,
}) => {
  const {host, path, refunded} = await eventWith(server, {
    봄날: 'female',
    가을: 'male',
  });
  const page = await openApp(host, {path});
  // A trial click fails if the header covers the top of the first card.
  await page
    .getByRole('heading', {name: '금요일 밤 솔로 파티'})
    .last()
    .click({trial: true});
  await button(page, '이벤트 취소').click();
  await see(dialog(page), '60,000원');
  await button(page, '취소하고 모두 환불').click();
  await see(dialog(page), '입력해 주세요.');
  await expectAccessible(page);
  await fill(page, {'취소 사유': '태풍 예보'});
  await button(page, '취소하고 모두 환불').click();
  await see(page, '취소 사유: 태풍 예보');
  await expect
    .poll(() => Promise.all(['봄날', '가을'].map(refunded)))
    .toEqual([30000, 30000]);
});
