import {openRoom} from '../server/chat/chat.testkit.js';
import {report} from '../server/reports/reports.testkit.js';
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

test('deleting an account during an event that one has a ticket for warns first', async ({
  server,
  openApp,
}) => {
  const {event, guests} = await openRoom(server, ['하나'], {
    title: '봄밤 파티',
  });
  await server.setClock(event.startsAt);
  const page = await openApp(guests[0], {path: '/app/me/delete'});
  await see(page, /봄밤 파티.*티켓/);
  await expect(button(page, '영구 삭제하기')).toBeVisible();
});

test('the inbox words a move, a cancellation, no answer and a lapse each in its own way', async ({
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
});
