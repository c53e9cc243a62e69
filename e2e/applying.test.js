import {
  checkOut,
  expectBooks,
  FEE_KRW,
  loseReply,
  party,
  payButton,
  tick,
  tile,
  unpaidParty,
  watchPosts,
} from './applying.testkit.js';
import {expect, expectAccessible, test as base} from './testkit/index.js';
import {button, see, shown} from './testkit/locators.js';

const message = page => page.getByLabel('호스트에게 한마디');
const applicationsOf = async guest => (await guest.get('/applications')).items;

const test = base.extend({
  /** A `party`, with the guest's page on the apply form. */
  async atForm({server, openApp}, use) {
    const scene = await party(server);
    const path = `/app/events/${scene.event.id}/apply`;
    await use({...scene, page: await openApp(scene.guest, {path})});
  },

  /** An `unpaidParty` of two seats, with the guest's page on Payment and the keys it pays with. */
  async atPayment({server, openApp}, use) {
    const scene = await unpaidParty(server, {capacity: 2});
    const page = await openApp(scene.guest, {path: scene.path});
    await use({...scene, page, keys: watchPosts(page, '/payments')});
  },
});

test('a guest applies with a double tap, pays once, and returns from the receipt to the event', async ({
  server,
  openApp,
}) => {
  const {guest, event} = await party(server);
  const page = await openApp(guest, {path: `/app/events/${event.id}`});
  const applies = watchPosts(page, '/applications');
  const payments = watchPosts(page, '/payments');
  await button(page, '신청하기').click();
  await see(page, '봄날 · 여성 · 1996년생');
  await button(page, '신청하고 결제하기').click();
  await expect(shown(page, '내용을 확인하고 체크해 주세요.')).toBeInViewport();
  await expectAccessible(page);
  await message(page).fill('  처음 가요  ');
  await tick(page).click();
  await button(page, '신청하고 결제하기').dblclick();

  await button(page, /결제 수단/).click();
  await expectAccessible(page);
  await page.getByRole('radio', {name: '간편결제'}).click();
  await button(page, '30,000원 결제하기').click();
  await page.getByRole('link', {name: '결제 성공'}).click();
  await see(page, '결제를 마쳤어요');
  await expect(page).toHaveURL(/\/pay$/);
  await page.reload();
  const [application, ...others] = await applicationsOf(guest);
  await expect(shown(page, application.payment.providerRef)).toBeVisible();
  await see(page, '간편결제');
  await expectAccessible(page);
  await button(page, '이벤트로 돌아가기').click();
  await expect(page).toHaveURL(new RegExp(`/app/events/${event.id}$`));
  await see(page, '호스트가 확인하고 있어요');

  expect([applies.length, payments.length, others.length]).toEqual([1, 1, 0]);
  expect(application).toMatchObject({
    status: 'pending_review',
    message: '처음 가요',
  });
  await expectBooks(server, application.id, FEE_KRW);
});

test('acceptance check 4: a failed payment leaves pending_payment and shows Retry', async ({
  server,
  atPayment: {page, guest, id},
}) => {
  await checkOut(page, '결제하지 않고 돌아가기');
  await checkOut(page, '카드 거절');
  await expect(page.getByRole('alert')).toContainText(
    '카드사에서 결제를 거절했어요',
  );
  await expect(button(page, '다시 시도')).toBeEnabled();
  await expectAccessible(page);
  expect(await guest.get(`/applications/${id}`)).toMatchObject({
    status: 'pending_payment',
    payment: {status: 'failed'},
  });
  await expectBooks(server, id, 0);

  await page.goto('/app/my-events');
  await expect(tile(page)).toContainText('결제 대기');
  await button(page, '결제하기').click();
  await checkOut(page, '결제 성공', '다시 시도');
  await see(page, '결제를 마쳤어요');
  await expectBooks(server, id, FEE_KRW);
});

test('a payment that times out after the charge is charged once when Retry is pressed', async ({
  server,
  atPayment: {page, id, keys},
}) => {
  await checkOut(page, '결제 후 응답 끊김');
  await see(page, '결제를 확인하고 있어요');
  await expectAccessible(page);
  await button(page, '다시 시도').click();
  await see(page, '결제를 마쳤어요');
  expect(keys).toEqual([keys[0], keys[0]]);
  await expectBooks(server, id, FEE_KRW);
});

test('a payment being checked survives a reload, and its outcome is found by reading', async ({
  server,
  atPayment: {page, id, keys},
}) => {
  await checkOut(page, '결제 후 응답 끊김');
  await see(page, '결제를 확인하고 있어요');
  await page.routeWebSocket(/socket\.io/, () => {});
  await page.goto(`/app/applications/${id}`);
  await see(page, '결과 확인 중');
  await expect(shown(page, '미결제')).toHaveCount(0);
  await button(page, '결제 확인').click();
  await see(page, '결제를 확인하고 있어요');
  await page.waitForResponse(`**/applications/${id}`);
  await server.setClock(await server.now());
  await see(page, '결제를 마쳤어요');
  expect(keys).toHaveLength(1);
  await expectBooks(server, id, FEE_KRW);
});

test('lost replies to applying and paying are each found out without sending again', async ({
  atForm: {page},
}) => {
  const applies = watchPosts(page, '/applications');
  const payments = watchPosts(page, '/payments');
  await message(page).fill('안녕하세요');
  await tick(page).click();
  await loseReply(page, '/applications');
  await loseReply(page, '/payments');
  await button(page, '신청하고 결제하기').click();
  await checkOut(page, '결제 성공');
  await see(page, '결제를 마쳤어요');
  expect([applies.length, payments.length]).toEqual([1, 1]);
});

test('a decline whose reply was lost gives its reason, and a payment that never arrived is sent again', async ({
  server,
  openApp,
}) => {
  const {guest, id, path} = await unpaidParty(server);
  await guest.send('POST', '/payments', {
    applicationId: id,
    methodToken: 'expired',
  });
  const page = await openApp(guest, {path});
  await expect(page.getByRole('alert')).toContainText('인증이 만료됐어요');
  await loseReply(page, '/payments');
  await checkOut(page, '카드 거절', '다시 시도');
  await expect(page.getByRole('alert')).toContainText('결제를 거절했어요');

  await page.route('**/payments', route => route.abort(), {times: 1});
  await checkOut(page, '결제 성공', '다시 시도');
  await see(page, '아직 결제되지 않았어요');
  await expectBooks(server, id, 0);
  await button(page, '다시 시도').click();
  await see(page, '결제를 마쳤어요');
  await expectBooks(server, id, FEE_KRW);
});

test('changed terms are named, must be ticked again, and the message is kept', async ({
  atForm: {page, host, guest, event},
}) => {
  await message(page).fill('조금 늦을 수 있어요');
  await tick(page).click();
  await host.patch(`/host/events/${event.id}`, {
    feeKrw: 35_000,
    conditions: '드레스 코드는 검정',
  });
  await button(page, '신청하고 결제하기').click();
  const notice = shown(page, '참가비: 30,000원 → 35,000원');
  await expect(notice).toBeInViewport();
  await expect(notice).toContainText('참가 조건이 바뀌었어요');
  await expect(notice).not.toContainText('환불 규정');
  await expect(tick(page)).not.toBeChecked();
  expect(await applicationsOf(guest)).toEqual([]);

  await tick(page).click();
  await button(page, '신청하고 결제하기').click();
  await expect(payButton(page)).toBeVisible();
  expect(await applicationsOf(guest)).toMatchObject([
    {feeKrw: 35_000, message: '조금 늦을 수 있어요'},
  ]);
});

test('seats that fill up are explained before any payment, with a seat alert, until one opens', async ({
  server,
  atPayment: {page, host, guest, event, id},
}) => {
  await see(page, '2자리 남았어요');
  const leaver = await server.guest();
  const seat = await server.ticket(host, leaver, event);
  await server.ticket(host, await server.guest(), event);
  await button(page, '30,000원 결제하기').click();
  await expect(page.getByRole('alert')).toContainText('자리가 모두 찼어요');
  await button(page, '빈자리 알림 받기').click();
  await expect(button(page, '알림 끄기')).toBeVisible();
  expect(await guest.get(`/events/${event.id}/seat-alert`)).toEqual({
    subscribed: true,
  });
  await expectBooks(server, id, 0);

  await button(page, '알림 끄기').click();
  await expect(button(page, '빈자리 알림 받기')).toBeVisible();
  await leaver.post(`/applications/${seat.id}/cancel`);
  await checkOut(page, '결제 성공');
  await see(page, '결제를 마쳤어요');
});
