// The server's clock stands at noon on Monday 1 March.
import {readFile} from 'node:fs/promises';
import {at} from '../server/host/desk.testkit.js';
import {expect, expectAccessible, test} from './testkit/index.js';
import {button, dialog, fill, see, shown, tab} from './testkit/locators.js';

const ONE_SEAT_EACH = {
  capacity: 2,
  genders: {female: {capacity: 1}, male: {capacity: 1}},
};

async function chooseFor(page, nickname, action) {
  await button(page, `${nickname} 더 보기`).click();
  await button(dialog(page), action).click();
}

test('a manager reads the week, its alerts and one queue across events', async ({
  server,
  openApp,
}) => {
  const host = await server.host();
  const tea = await server.event(host, {
    title: '티타임',
    startsAt: at(27),
    ...ONE_SEAT_EACH,
  });
  const wine = await server.event(host, {
    title: '와인 모임',
    startsAt: at(126),
    answerBy: at(6),
    questions: ['직업'],
    doorFeeKrw: 15000,
  });
  const join = async (nickname, event, form) =>
    server.apply(await server.guest({nickname}), event, form);
  await join('가람', tea);
  await join('나래', wine, {answers: ['교사']});
  await join('다온', wine, {answers: ['간호사']});

  const page = await openApp(host, {path: '/app/host'});
  await see(page, '가장 급한 답변은 오늘 18:00까지');
  await expect(button(page, /티타임/)).toContainText(/여성0\/1남성0\/1/);
  await tab(page, '3월 6일 토요일, 이벤트 1개').click();
  await expect(button(page, /와인 모임/)).toContainText('신청 2');
  await button(page, '다음 주').click();
  await see(page, '3월 8일 월요일에는 이벤트가 없어요');
  await button(page, '이벤트 만들기').click();
  await expect(button(page, '날짜: 3월 8일 월요일')).toBeVisible();
  await page.goBack();

  await button(page, /답변을 기다리는 신청 3건/).click();
  await expect(button(page, /승인$/).last()).toHaveAccessibleName('가람 승인');
  await see(page, /^직업교사$/);
  await see(page, '현장 15,000원');
  await expectAccessible(page);
  for (const nickname of ['나래', '다온', '가람']) {
    await button(page, `${nickname} 승인`).click();
    await expect(button(page, `${nickname} 승인`)).toBeHidden();
  }
  await see(page, '기다리는 신청이 없어요');

  await page.goto('/app/notifications');
  await expect(button(page, /다온 님 외 1명이 신청했어요/)).toContainText(
    '와인 모임',
  );

  await page.setViewportSize({width: 1280, height: 800});
  await page.goto('/app/host');
  const column = name => page.getByRole('group', {name});
  await expect(column('3월 2일')).toContainText(/티타임여성1\/1/);
  await expect(column('3월 6일')).toContainText('와인 모임');
  await expectAccessible(page);
  await page.goto(`/app/host/events/${wine.id}/applicants?status=approved`);
  await see(page, '메시지와 답변');
  const {x} = await button(page, '나래 더 보기').boundingBox();
  expect(x).toBeGreaterThan(1100);
});

test('a manager writes to those waiting, removes a guest, bans them and lifts the ban', async ({
  server,
  openApp,
}) => {
  const host = await server.host();
  const event = await server.event(host, {
    feeKrw: 30000,
    waitingList: true,
    ...ONE_SEAT_EACH,
  });
  const seated = await server.guest({nickname: '가람'});
  const waiter = await server.guest({nickname: '나래'});
  const ticket = await server.ticket(host, seated, event);
  const earlier = await server.event(host, {startsAt: at(1)});
  const {qr} = await server.ticket(host, waiter, earlier);
  await host.post('/checkins', {eventId: earlier.id, qr});
  await server.apply(waiter, event, {waitUntil: at(20)});
  await seated.put(`/blocks/${waiter.id}`);

  const page = await openApp(host, {
    path: `/app/host/events/${event.id}/applicants`,
  });
  await tab(page, '대기 1').click();
  for (const mark of ['대기 1번', '방문 1회', '참가자가 차단한 신청자']) {
    await see(page, mark);
  }
  await button(page, '기다리는 분들께 공지').click();
  await fill(page, {'공지 내용': '내일까지 알려 드릴게요'});
  await button(dialog(page), '보내기').click();
  await see(page, '1명에게 보냈어요');
  expect(JSON.stringify(await waiter.get('/notifications'))).toContain(
    '내일까지 알려 드릴게요',
  );

  await tab(page, '승인 1').click();
  await chooseFor(page, '가람', '참가 취소하기');
  await see(dialog(page), '30,000원이 환불돼요');
  await button(dialog(page), '참가 취소하기').click();
  await see(dialog(page), '입력해 주세요.');
  await fill(page, {'취소 사유': '채팅방 폭언'});
  await button(dialog(page), '참가 취소하기').click();
  await expect(tab(page, '신청 1')).toBeVisible();
  await expect
    .poll(() => host.get(`/demo/gateway/${ticket.id}`))
    .toMatchObject({refundedKrw: 30000});

  await tab(page, '종료 1').click();
  await chooseFor(page, '가람', '신청 제한하기');
  await fill(page, {'메모 (선택)': '3월 폭언'});
  await button(dialog(page), '신청 제한하기').click();
  await see(page, '신청 제한 중');
  await expect(server.apply(seated, earlier)).rejects.toThrow(/cannot_apply/);

  await page.goto('/app/host');
  await button(page, '신청 제한 명단').click();
  await see(page, '3월 폭언');
  await button(page, '가람 제한 풀기').click();
  await button(dialog(page), '제한 풀기').click();
  await see(page, '신청을 제한한 분이 없어요');
  expect((await server.apply(seated, earlier)).status).toBe('pending_review');
});

test("a manager reads and exports the month's money, and door staff see none of it", async ({
  server,
  openApp,
}) => {
  const host = await server.host();
  const event = await server.event(host, {
    startsAt: at(1),
    feeKrw: 10000,
    doorFeeKrw: 15000,
  });
  const {qr, payment} = await server.ticket(host, await server.guest(), event);
  await host.post('/checkins', {eventId: event.id, qr});
  await host.post(`/payments/${payment.id}/refund`, {amountKrw: 3000});
  await server.apply(await server.guest(), event);

  const page = await openApp(host, {path: '/app/host'});
  await see(page, '앱 17,000원 · 현장 15,000원');
  await button(page, /3월 매출/).click();
  await expect(button(page, /순매출/)).toContainText(
    '결제액20,000원환불 완료3,000원순매출17,000원현장 결제15,000원',
  );
  await expectAccessible(page);
  const download = page.waitForEvent('download');
  await button(page, '매출 내보내기 (CSV)').click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    '"합계",2,20000,3000,0,17000,1,15000',
  );
  await button(page, '이전 달').click();
  await see(page, '이 달에는 이벤트가 없어요');

  const door = await openApp(await server.colleague(host, 'door'), {
    path: '/app/host',
  });
  const forManagers =
    /매출|답변|신청자|수정|복사|내보내기|이벤트 취소|제한|\d원/;
  await see(door, '1/1 입장');
  await expect(shown(door, forManagers)).toHaveCount(0);
  await expect(button(door, '새 이벤트')).toBeHidden();
  await button(door, /금요일 밤 솔로 파티/).click();
  await see(door, '참가자 채팅');
  await expect(shown(door, forManagers)).toHaveCount(0);
  await button(door, /게스트 명단/).click();
  await see(door, '봄날');
});
