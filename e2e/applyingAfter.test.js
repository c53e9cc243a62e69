import {hoursAfter} from '../server/testkit/client.js';
import {
  expectBooks,
  FEE_KRW,
  openSegment,
  party,
  tile,
} from './applying.testkit.js';
import {
  expect,
  expectAccessible,
  goOffline,
  holdCalls,
  test,
} from './testkit/index.js';
import {button, shown} from './testkit/locators.js';

const MY_EVENTS = {path: '/app/my-events'};
const pageOf = ({id}) => ({path: `/app/applications/${id}`});
const sheet = page => page.getByRole('dialog');

test('acceptance check 3: cancelling 30 h before shows and records a refund of 15,000', async ({
  server,
  openApp,
}) => {
  const {host, guest, event} = await party(server);
  const {id} = await server.ticket(host, guest, event);
  await server.setClock(hoursAfter(event.startsAt, -30));
  const page = await openApp(guest, MY_EVENTS);
  await expect(button(page, '체크인 QR')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', {name: event.title}).click();
  await expect(page.getByRole('heading', {name: event.title})).toBeInViewport();
  await expectAccessible(page);
  await button(page, '신청 취소').click();
  await expect(sheet(page)).toContainText('환불받을 금액15,000원');
  await expectAccessible(page);
  await button(page, '신청 유지하기').click();
  await expectBooks(server, id, FEE_KRW, 0);

  await button(page, '신청 취소').click();
  const release = await holdCalls(page, /cancel$/);
  await button(page, '취소하고 15,000원 환불받기').dblclick();
  await expect(button(page, '신청 유지하기')).toBeDisabled();
  release();
  await expect(shown(page, '환불 완료')).toBeVisible();
  expect(await guest.get(`/applications/${id}`)).toMatchObject({
    status: 'refunded',
    refundKrw: 15_000,
  });
  await expectBooks(server, id, FEE_KRW, 15_000);

  await button(page, '뒤로').click();
  await expect(shown(page, '예정된 이벤트가 없어요')).toBeVisible();
  await openSegment(page, '취소');
  await expect(tile(page)).toContainText('15,000원 환불');
  await button(page, '결제·환불 내역').click();
  const payment = page.getByRole('button', {name: '일부 환불'});
  await expect(payment).toContainText('2027년 3월 4일 10:00-15,000원');
  await expectAccessible(page);
  await payment.click();
  await expect(sheet(page)).toContainText('최종 결제 금액15,000원');
});

test('a refund that fell since it was shown is asked about again, with the in-review reminder', async ({
  server,
  openApp,
}) => {
  const {guest, event} = await party(server);
  const application = await server.apply(guest, event);
  const page = await openApp(guest, pageOf(application));
  await button(page, '신청 취소').click();
  await expect(sheet(page)).toContainText('환불받을 금액30,000원');
  await server.setClock(hoursAfter(event.startsAt, -10));
  await button(page, '취소하고 30,000원 환불받기').click();
  await expect(sheet(page)).toContainText('환불 금액이 줄어서');
  await expect(sheet(page)).toContainText('답하지 않으면 전액 환불돼요');
  expect((await guest.get(`/applications/${application.id}`)).status).toBe(
    'pending_review',
  );
  await button(page, '환불 없이 취소하기').click();
  await expect(shown(page, '신청을 직접 취소했어요.')).toBeVisible();
  await expectBooks(server, application.id, FEE_KRW, 0);
});

test('approval, a move and a delayed refund each appear without a refresh', async ({
  server,
  openApp,
}) => {
  const {host, guest, event} = await party(server);
  const {id} = await server.apply(guest, event);
  await server.setClock(hoursAfter(event.startsAt, -10));
  const page = await openApp(guest, MY_EVENTS);
  await expect(tile(page)).toContainText('승인 대기');
  await host.post(`/host/applications/${id}/approve`);
  await expect(button(page, '체크인 QR')).toBeVisible();
  await host.patch(`/host/events/${event.id}`, {venueName: '루프탑 별빛'});
  await page.getByRole('button', {name: '이벤트 내용이 바뀌었어요'}).click();
  await expect(shown(page, '취소하고 전액 환불받을 수 있어요')).toBeVisible();

  await server.visitor.put('/demo/faults', {refundsDown: true});
  await button(page, '신청 취소').click();
  await button(page, '취소하고 30,000원 환불받기').click();
  await expect(shown(page, '30,000원 환불 진행 중')).toBeVisible();
  await server.visitor.put('/demo/faults', {refundsDown: false});
  await server.setClock(await server.now());
  await expect(shown(page, '환불 완료')).toBeVisible();
  await expectBooks(server, id, FEE_KRW, FEE_KRW);
});

test('each ended application says why it ended', async ({server, openApp}) => {
  const {host, guest, event} = await party(server, {title: '거절 파티'});
  const [silent, calledOff, unpaid, missed] = await Promise.all(
    ['무응답 파티', '폭설 파티', '미결제 파티', '불참 파티'].map(title =>
      server.event(host, {title, feeKrw: FEE_KRW}),
    ),
  );
  const declined = await server.apply(guest, event);
  await host.post(`/host/applications/${declined.id}/reject`);
  await server.apply(guest, silent);
  await server.ticket(host, guest, calledOff);
  await host.post(`/host/events/${calledOff.id}/cancel`, {
    reason: '눈이 많이 와요',
  });
  await guest.post('/applications', {
    eventId: unpaid.id,
    conditionsAccepted: true,
  });
  await server.ticket(host, guest, missed);
  await server.setClock(hoursAfter(event.endsAt, 1));

  const page = await openApp(guest, {...MY_EVENTS, height: 1400});
  await openSegment(page, '지난 이벤트');
  await expect(tile(page)).toContainText('체크인 기록 없이');
  await expect(button(page, '후기 쓰기')).toHaveCount(0);
  await openSegment(page, '취소');
  for (const [{title}, why] of [
    [event, /승인하지 않았어요.30,000원 환불/],
    [silent, /답변 없음.*답하지 않아 신청이 취소됐어요.30,000원 환불/],
    [calledOff, /이벤트가 취소됐어요.30,000원 환불/],
    [unpaid, /결제 기한 지남.*결제하지 않아/],
  ])
    await expect(tile(page).filter({hasText: title})).toContainText(why);
  await page.getByRole('button', {name: calledOff.title}).click();
  await expect(shown(page, '이벤트 취소 사유: 눈이 많이 와요')).toBeVisible();
});

test('offline, My events and a never-opened application show with their age, and writes are off', async ({
  server,
  openApp,
}) => {
  const {guest, event} = await party(server);
  await guest.post('/applications', {
    eventId: event.id,
    conditionsAccepted: true,
  });
  const page = await openApp(guest, MY_EVENTS);
  await expect(button(page, '결제하기')).toBeEnabled();
  await goOffline(page);
  await page.reload();
  await expect(shown(page, '오프라인 · 마지막 업데이트')).toBeVisible();
  await expect(button(page, '결제하기')).toBeDisabled();
  await page.getByRole('button', {name: event.title}).click();
  await expect(shown(page, '진행 상황')).toBeVisible();
  await expect(shown(page, '오프라인 · 마지막 업데이트')).toBeVisible();
  await expect(button(page, '신청 취소')).toBeDisabled();
});
