import {openRoom} from '../server/chat/chat.testkit.js';
import {report} from '../server/reports/reports.testkit.js';
import {attendedEvent} from '../server/reviews/reviews.testkit.js';
import {hoursAfter} from '../server/testkit/client.js';
import {expect, expectAccessible, test} from './testkit/index.js';
import {button, dialog, field, see} from './testkit/locators.js';

test('someone blocked first can be reported, and someone reported first can be blocked', async ({
  server,
  openApp,
}) => {
  const {guests} = await openRoom(server, ['하나', '두리', '세찬']);
  const [me, blocked, reported] = guests;
  await me.put(`/blocks/${blocked.id}`);
  await report(me, 'user', reported.id);
  const page = await openApp(me, {path: '/app/me', width: 320});

  await button(page, '두리 신고').click();
  await dialog(page).getByRole('radio', {name: '욕설·괴롭힘'}).click();
  await button(page, '신고하기').click();
  await see(page, '신고를 접수했어요');
  await button(page, '세찬 차단').click();
  await see(dialog(page), /매니저에게.*표시가 보여요/);
  await button(dialog(page), '차단').click();
  await expect(button(page, '세찬 차단 해제')).toBeVisible();
  await expect(button(page, '세찬 차단')).toHaveCount(0);
  await expectAccessible(page);
  const {blocks, reports} = await me.get('/me');
  expect([blocks.length, reports.length]).toEqual([2, 2]);
});

test("a host's chat turns read-only, with the reason, when its event is cancelled", async ({
  server,
  openApp,
}) => {
  const {id, host} = await openRoom(server, ['하나']);
  const page = await openApp(host, {path: `/app/chats/${id}`});
  await see(page, '먼저 인사를 건네 보세요.');
  await host.post(`/host/events/${id}/cancel`, {reason: '태풍'});
  await see(page, /이벤트가 취소되어/);
  await expect(field(page, '메시지')).toHaveCount(0);
});

test('deleting an account during an event that one has a ticket for warns first, and a slow reply still reads as deleted', async ({
  server,
  openApp,
}) => {
  const {event, guests} = await openRoom(server, ['하나'], {
    title: '봄밤 파티',
  });
  await server.setClock(event.startsAt);
  const page = await openApp(guests[0], {path: '/app/me/delete'});
  await see(page, /봄밤 파티.*티켓/);
  // The server deletes and closes the socket, and its reply never comes.
  await page.route('**/me', route =>
    route.request().method() === 'DELETE' ? route.fetch() : route.fallback(),
  );
  await field(page, /계정 삭제/).fill('계정 삭제');
  await button(page, '영구 삭제하기').click();
  await see(page, '계정을 삭제했어요.');
});

test('the inbox words a move, a cancellation, no answer and a lapse each in its own way, and marks all read', async ({
  server,
  openApp,
}) => {
  const [host, guest] = [await server.host(), await server.guest()];
  const publish = (title, more) => server.event(host, {title, ...more});
  const moved = await publish('옮긴 파티', {startsAt: '2027-04-02T10:00:00Z'});
  const cancelled = await publish('취소한 파티');
  const silent = await publish('조용한 파티');
  const unpaid = await publish('유료 파티', {feeKrw: 30000});
  for (const event of [moved, cancelled, silent])
    await server.apply(guest, event);
  await guest.post('/applications', {
    eventId: unpaid.id,
    conditionsAccepted: true,
  });
  await host.patch(`/host/events/${moved.id}`, {
    startsAt: hoursAfter(moved.startsAt, 25),
    endsAt: hoursAfter(moved.endsAt, 25),
  });
  await host.post(`/host/events/${cancelled.id}/cancel`, {reason: '태풍'});
  await server.setClock(silent.startsAt);

  const page = await openApp(guest, {path: '/app/notifications'});
  for (const words of [
    /옮긴 파티 시작: 4월 2일 \(금\) 19:00 → 4월 3일 \(토\) 20:00.*전액 환불/,
    /이벤트가 취소됐어요 취소한 파티 취소 사유: 태풍/,
    /기한 안에 답하지 않았어요 조용한 파티/,
    /결제 기한이 지나 신청이 취소됐어요 유료 파티/,
  ]) {
    await expect(button(page, words)).toBeVisible();
  }
  await expect(page.getByLabel('안 읽음').first()).toBeVisible();
  await button(page, '모두 읽음').click();
  await expect(page.getByLabel('안 읽음')).toHaveCount(0);
});

test('abuse in a chat or a review gets a second thought, and the text is kept', async ({
  server,
  openApp,
}) => {
  const [host, guest] = [await server.host(), await server.guest()];
  const {event, tickets} = await attendedEvent(server, host, [guest]);
  const sent = async () =>
    (await host.get(`/chats/${event.id}/messages`)).items.length;
  const abuse = '진행이 정말 병신 같았어요';
  const page = await openApp(guest, {path: `/app/chats/${event.id}`});
  await field(page, '메시지').fill(abuse);
  await button(page, '보내기').click();
  await button(dialog(page), '고쳐 쓰기').click();
  await expect(field(page, '메시지')).toHaveValue(abuse);
  expect(await sent()).toBe(0);
  await button(page, '보내기').click();
  await button(dialog(page), '그대로 보내기').click();
  await expect.poll(sent).toBe(1);

  await server.setClock(event.endsAt);
  await page.goto(`/app/applications/${tickets[0].id}/review`);
  await page.getByRole('radio').first().click();
  await page.getByRole('textbox').fill(abuse);
  await button(page, '후기 등록').click();
  await button(dialog(page), '고쳐 쓰기').click();
  await expect(page.getByRole('textbox')).toHaveValue(abuse);
  expect((await host.get(`/businesses/${host.business.id}`)).reviewCount).toBe(
    0,
  );
});
