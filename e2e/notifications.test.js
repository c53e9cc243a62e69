import {openRoom} from '../server/chat/chat.testkit.js';
import {expect, expectAccessible, test} from './testkit/index.js';
import {button, dialog} from './testkit/locators.js';

test('acceptance check 5: approval brings a notification, and the chat appears in Chats', async ({
  server,
  openApp,
}) => {
  const host = await server.host();
  const event = await server.event(host, {title: '봄밤 와인 파티'});
  const guest = await server.guest();
  const application = await server.apply(guest, event);
  expect(application.status).toBe('pending_review');
  const page = await openApp(guest, {path: '/app/chats'});
  await expect(page.getByText('참여 중인 채팅이 없어요')).toBeVisible();

  await host.post(`/host/applications/${application.id}/approve`);
  await expect(page.getByRole('button', {name: event.title})).toBeVisible();
  await page.getByRole('tab', {name: '홈'}).click();
  await button(page, '알림, 새 소식 1개').click();
  const notice = page.getByRole('button', {name: '참가가 승인됐어요'});
  await expect(notice).toContainText(event.title);
  await expectAccessible(page);
  await notice.click();
  await expect(page).toHaveURL(new RegExp(application.id));
  await expect
    .poll(() => guest.get('/notifications/unread'))
    .toEqual({count: 0});
});

test('notifications are deleted in edit mode, and a message notice opens its room', async ({
  server,
  openApp,
}) => {
  const {id, host, guests} = await openRoom(server, ['하나']);
  const [guest] = guests;
  await host.say(id, '7시에 열어요');
  const page = await openApp(guest, {path: '/app/notifications'});
  await button(page, '편집').click();
  await page.getByRole('checkbox', {name: '참가가 승인됐어요'}).click();
  await button(page, '삭제').click();
  await button(dialog(page), '삭제').click();
  await expect(page.getByText('참가가 승인됐어요')).toHaveCount(0);
  const {items} = await guest.get('/notifications');
  expect(items.map(({kind}) => kind)).toEqual(['message']);

  await page.getByRole('button', {name: '새 메시지가 있어요'}).click();
  await expect(button(page, '달빛지기: 7시에 열어요')).toBeVisible();
});

test('what happens before the socket first connects still reaches the chat list', async ({
  server,
  openApp,
}) => {
  const [host, guest] = [await server.host(), await server.guest()];
  const event = await server.event(host);
  const page = await openApp(guest, {path: '/health'});
  let connect;
  const allowed = new Promise(resolve => (connect = resolve));
  await page.routeWebSocket(/socket\.io/, async socket => {
    await allowed;
    socket.connectToServer();
  });
  await page.goto('/app/chats');
  await expect(page.getByText('참여 중인 채팅이 없어요')).toBeVisible();
  await server.ticket(host, guest, event);
  connect();
  await expect(page.getByRole('button', {name: event.title})).toBeVisible();
});
