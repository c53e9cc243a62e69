import {HOUR_MS} from '../rules/koreaTime.js';
import {openRoom} from '../server/chat/chat.testkit.js';
import {
  dropSockets,
  expect,
  goOffline,
  goOnline,
  test,
} from './testkit/index.js';
import {button, dialog, field, see, shown} from './testkit/locators.js';

const hostBubbles = page => button(page, /^달빛지기: /);

// The list is inverted, so the page's order is not the order on screen.
const textsFromTop = bubbles =>
  bubbles.evaluateAll(elements =>
    elements
      .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
      .map(element => element.ariaLabel.split(': ')[1]),
  );

test('disconnected past token expiry: a fresh token, and all three messages once and in order', async ({
  server,
  openApp,
}) => {
  const {id, host, guests} = await openRoom(server, ['하나']);
  await host.say(id, '전');
  const page = await openApp(guests[0], {path: `/app/chats/${id}`});
  await expect(hostBubbles(page)).toHaveCount(1);
  await goOffline(page);
  await see(page, '오프라인이라 메시지를');
  for (const text of ['일', '이', '삼']) await host.say(id, text);
  await page.clock.setSystemTime(Date.now() + HOUR_MS);

  const answered = [];
  page.on('response', reply => answered.push(reply.url()));
  goOnline(page);
  await expect
    .poll(() => textsFromTop(hostBubbles(page)))
    .toEqual(['전', '일', '이', '삼']);
  await host.say(id, '후');
  await expect
    .poll(() => textsFromTop(hostBubbles(page)))
    .toEqual(['전', '일', '이', '삼', '후']);
  expect(answered.filter(url => url.endsWith('/auth/refresh'))).toHaveLength(1);
  expect(answered).toContain(`${server.url}/chats/${id}/messages?after=1`);
});

test('a message sent while disconnected keeps its retry mark, and goes only when asked', async ({
  server,
  openApp,
}) => {
  const {id, host, guests} = await openRoom(server, ['하나']);
  const room = `/app/chats/${id}`;
  const page = await openApp(guests[0], {path: room});
  await see(page, '먼저 인사를 건네 보세요.');
  await field(page, '메시지').fill('늦어요');
  // Only the socket is lost: with no network at all, Send would be disabled.
  await dropSockets(page);
  await button(page, '보내기').click();
  await see(page, '전송 실패');

  goOnline(page);
  await host.say(id, '어디세요');
  await see(page, '어디세요');
  await page.goto('/app/me');
  await button(page, '로그아웃').click();
  await see(dialog(page), '보내지 못한 메시지 1개가 사라져요.');
  await page.goto(room);
  await host.say(id, '곧 시작해요');
  await see(page, '곧 시작해요');
  await see(page, '전송 실패');
  expect(await host.heard()).toEqual(['어디세요', '곧 시작해요']);

  await button(page, '다시 보내기').click();
  await expect.poll(host.heard).toEqual(['어디세요', '곧 시작해요', '늦어요']);
  await expect(shown(page, /전송 실패|보내는 중/)).toHaveCount(0);
  await expect(shown(page, '늦어요')).toHaveCount(1);
});

test('a saved chat list stays when its refresh fails', async ({
  server,
  openApp,
}) => {
  const {id, host, guests} = await openRoom(server, ['하나']);
  await host.say(id, '7시에 열어요');
  const page = await openApp(guests[0], {path: '/app/chats'});
  await see(page, '달빛지기: 7시에 열어요');

  await page.route(`${server.url}/chats`, route =>
    route.fulfill({status: 503, json: {code: 'unavailable'}}),
  );
  await page.reload();
  await see(page, '마지막 업데이트');
  await see(page, '달빛지기: 7시에 열어요');
});
