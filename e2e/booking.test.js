import {hoursAfter} from '../server/testkit/client.js';
import {
  checkOut,
  expectBooks,
  FEE_KRW,
  openSegment,
  party,
  payButton,
  tick,
  tile,
  unpaidParty,
} from './applying.testkit.js';
import {expect, expectAccessible, test} from './testkit/index.js';
import {button, dialog, field, see} from './testkit/locators.js';

const eventPage = ({id}) => ({path: `/app/events/${id}`});
const applyForm = ({id}) => ({path: `/app/events/${id}/apply`});
const ONE_SEAT_EACH = {
  capacity: 2,
  genders: {female: {capacity: 1}, male: {capacity: 1}},
};

test('a free instant event is three taps from its page to the QR', async ({
  server,
  openApp,
}) => {
  const {guest, event} = await party(server, {
    approval: 'instant',
    feeKrw: 0,
    doorFeeKrw: 15_000,
  });
  const page = await openApp(guest, {
    ...eventPage(event),
    width: 320,
    height: 568,
  });
  await button(page, '신청하기').click();
  await see(page, '현장에서 결제');
  await expect(tick(page)).toBeInViewport({ratio: 1});
  await tick(page).click();
  await button(page, '신청하고 QR 받기').click();
  await expect(page.getByRole('img', {name: /QR/})).toBeVisible();
  expect((await guest.get('/applications')).items).toMatchObject([
    {status: 'approved', doorFeeKrw: 15_000},
  ]);
});

test('a held seat counts down and lapses; held again, paying the deposit gives the ticket', async ({
  server,
  openApp,
}) => {
  const {guest, event} = await party(server, {
    approval: 'instant',
    feeKrw: 10_000,
    doorFeeKrw: 20_000,
    genders: {female: {doorFeeKrw: 15_000}, male: {}},
  });
  const page = await openApp(guest, applyForm(event));
  await tick(page).click();
  await button(page, '신청하고 결제하기').click();
  await expect(page.getByRole('timer')).toContainText(/잡아 두었어요9:5\d/);
  await expect(page.locator('body')).toContainText(
    '지금 결제10,000원현장에서 결제15,000원합계25,000원',
  );
  await see(page, '통신판매중개자');
  await expectAccessible(page);
  await server.setClock(hoursAfter(await server.now(), 0.25));
  await button(page, '다시 신청하기').click();

  await tick(page).click();
  await button(page, '신청하고 결제하기').click();
  await checkOut(page, '결제 성공', '10,000원 결제하고 확정');
  await see(page, '참가가 확정됐어요');
  await expect(page.locator('body')).toContainText('포함되지 않아요15,000원');
  await button(page, '체크인 QR').click();
  await expect(page.getByRole('img', {name: /QR/})).toBeVisible();
  const [booked, lapsed] = (await guest.get('/applications')).items;
  await expectBooks(server, booked.id, 10_000);
  await expectBooks(server, lapsed.id, 0);
});

test('a guest picks how long to wait, sees their place, wins a seat and gives it back for everything', async ({
  server,
  openApp,
}) => {
  const {guest, event} = await party(server, {
    ...ONE_SEAT_EACH,
    approval: 'instant',
    waitingList: true,
    refundRules: [],
  });
  const seated = await server.guest();
  const seat = await server.apply(seated, event);
  const page = await openApp(guest, applyForm(event));
  await page.getByRole('radio', {name: '하루 전'}).click();
  await expectAccessible(page);
  await tick(page).click();
  await button(page, '대기 신청하고 결제하기').click();
  await checkOut(page, '결제 성공');
  await see(page, '대기 1번으로 등록됐어요');
  const [{id, waitUntil}] = (await guest.get('/applications')).items;
  expect(waitUntil).toBe(hoursAfter(event.startsAt, -24));

  await page.goto('/app/my-events');
  await expect(tile(page)).toContainText('대기 1번');
  await seated.post(`/applications/${seat.id}/cancel`);
  await expect(button(page, '체크인 QR')).toBeVisible();
  await page.getByRole('button', {name: event.title}).click();
  await see(page, '대기로 받은 자리는');
  await button(page, '신청 취소').click();
  await button(page, '취소하고 30,000원 환불받기').click();
  await see(page, '환불 완료');
  await expectBooks(server, id, FEE_KRW, FEE_KRW);
});

test('an unpaid guest whose seats filled joins the list, and the wait ends in its own words', async ({
  server,
  openApp,
}) => {
  const {host, guest, event, id, path} = await unpaidParty(server, {
    ...ONE_SEAT_EACH,
    waitingList: true,
  });
  await server.ticket(host, await server.guest(), event);
  const page = await openApp(guest, {path});
  await button(page, '대기 신청하기').click();
  await tick(page).click();
  await button(page, '대기 신청하고 결제하기').click();
  await checkOut(page, '결제 성공');
  await see(page, '대기 1번으로 등록됐어요');

  await server.setClock(hoursAfter(event.startsAt, -3));
  await page.goto('/app/my-events');
  await openSegment(page, '취소');
  await expect(tile(page)).toContainText(/대기 종료.*자리를 받지 못해/);
  await expectBooks(server, id, FEE_KRW, FEE_KRW);
});

test('a vetted event shows the line, asks its questions and a separate consent, and refunds until approval', async ({
  server,
  openApp,
}) => {
  const {host, guest, event} = await party(server, {
    ...ONE_SEAT_EACH,
    refundRules: [],
    refundInReview: true,
  });
  for (const gender of ['female', 'female', 'male'])
    await server.apply(await server.guest({gender}), event);
  await host.patch(`/host/events/${event.id}`, {questions: ['하는 일은?']});
  const page = await openApp(guest, applyForm(event));
  await see(page, '1자리 남았어요. 먼저 신청한 여성 2명이 기다리고 있어요.');
  const consent = page.getByRole('checkbox', {name: event.business.name});
  await tick(page).click();
  await consent.click();
  await button(page, '신청하고 결제하기').click();
  await see(page, '내용을 확인하고 체크해 주세요.');
  await expect(field(page, '하는 일은?')).toBeFocused();
  await field(page, '하는 일은?').fill('목수');
  await consent.click();
  await button(page, '신청하고 결제하기').click();
  await expect(payButton(page)).toBeVisible();
  await see(page, '여성 2명이 기다리고 있어요');
  await see(page, '승인되기 전에 취소하면 전액 환불돼요.');
  await checkOut(page, '결제 성공');
  await see(page, '결제를 마쳤어요');

  const [{id}] = (await guest.get('/applications')).items;
  await page.goto(`/app/applications/${id}`);
  await see(page, '목수');
  await button(page, '신청 취소').click();
  await expect(dialog(page)).toContainText('환불받을 금액30,000원');
  await host.post(`/host/applications/${id}/reject`, {reason: '성비 조정'});
  await see(page, '호스트가 남긴 사유: 성비 조정');
});

test('a fee lowered while unpaid is offered, keeping the message, and the new one is charged', async ({
  server,
  openApp,
}) => {
  const {host, guest, event} = await party(server);
  const {id} = await guest.post('/applications', {
    eventId: event.id,
    conditionsAccepted: true,
    message: '처음 가요',
  });
  const page = await openApp(guest, {path: `/app/applications/${id}/pay`});
  await expect(payButton(page)).toBeVisible();
  await host.patch(`/host/events/${event.id}`, {feeKrw: 20_000});
  await see(page, '새 참가비: 20,000원');
  await button(page, '새 조건으로 신청하기').click();
  await tick(page).click();
  await button(page, '신청하고 결제하기').click();
  await checkOut(page, '결제 성공', '20,000원 결제하기');
  await see(page, '결제를 마쳤어요');
  expect((await guest.get(`/applications/${id}`)).message).toBe('처음 가요');
  await expectBooks(server, id, 20_000);
});
