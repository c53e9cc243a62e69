import {chatter, openRoom} from '../server/chat/chat.testkit.js';
import {hoursAfter} from '../server/testkit/client.js';
import {
  expect,
  expectAccessible,
  goOffline,
  goOnline,
  holdCalls,
  test,
} from './testkit/index.js';
import {button, dialog, see, shown, tab} from './testkit/locators.js';

const input = page => page.getByRole('textbox', {name: '메시지'});
const selectAll = page => page.getByRole('checkbox', {name: '전체 선택'});

async function staffWithChats(server, count) {
  const host = await chatter(server, await server.host());
  const events = [];
  while (events.length < count) {
    events.push(await server.event(host, {title: `파티 ${events.length}호`}));
  }
  return {host, events};
}

test('acceptance check 8: select-all deletes nothing when cancelled, and all 5 chats when confirmed', async ({
  server,
  openApp,
}) => {
  const {host, events} = await staffWithChats(server, 5);
  const guest = await server.guest();
  for (const event of events) {
    await server.ticket(host, guest, event);
  }
  const page = await openApp(guest, {path: '/app/chats'});
  const chats = shown(page, /^파티 \d호$/);
  await expect(chats).toHaveCount(5);
  await button(page, '편집').click();
  await selectAll(page).click();
  await expectAccessible(page);
  await button(page, '삭제').click();
  await expect(page.getByText('채팅 5개를 삭제할까요?')).toBeVisible();
  await button(dialog(page), '취소').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(chats).toHaveCount(5);

  await button(page, '삭제').click();
  await button(dialog(page), '삭제').click();
  await expect(chats).toHaveCount(0);
  await page.reload();
  await expect(page.getByText('참여 중인 채팅이 없어요')).toBeVisible();
  expect((await guest.get('/chats')).items).toHaveLength(5);

  await host.say(events[3].id, '내일 봬요');
  await expect(chats).toHaveText(['파티 3호']);
  await expect(page.getByLabel('안 읽은 메시지 1개')).toBeVisible();
  await chats.click();
  await expect(button(page, '달빛지기: 내일 봬요')).toBeVisible();
  await button(page, '뒤로').click();
  await expect(chats).toHaveCount(1);
  await expect(page.getByLabel('안 읽은 메시지 1개')).toHaveCount(0);
});

test('50 chats, select all, untick one: 49 ticks are drawn and 49 deleted', async ({
  server,
  openApp,
}) => {
  const {host} = await staffWithChats(server, 50);
  const page = await openApp(host, {path: '/app/chats'});
  await button(page, '편집').click();
  await selectAll(page).click();
  await expect(page.getByText('50개 선택')).toBeVisible();
  await page.setViewportSize({width: 390, height: 6000});
  await page.getByRole('checkbox', {name: '파티 7호'}).click();
  await expect(page.getByRole('checkbox', {checked: true})).toHaveCount(49);
  await expect(selectAll(page)).toHaveAttribute('aria-checked', 'mixed');
  await button(page, '삭제').click();
  await button(dialog(page), '삭제').click();
  await expect(shown(page, /^파티 \d+호$/)).toHaveText(['파티 7호']);
});

test('the tab counts unread messages in chats that are not loaded, but not in read or deleted ones', async ({
  server,
  openApp,
}) => {
  const {id, host, guests} = await openRoom(server, ['하나']);
  const other = await server.event(host);
  await server.ticket(host, guests[0], other);
  for (const roomId of [id, id, other.id]) await guests[0].say(roomId, '안녕');
  await server.setClock(hoursAfter(await server.now(), 1));
  // More than the three pages that a relaunch restores.
  await Promise.all(Array.from({length: 61}, () => server.event(host)));
  const page = await openApp(host);
  await expect(tab(page, '채팅, 새 소식 3개')).toBeVisible();

  await page.goto(`/app/chats/${other.id}`);
  await page.waitForResponse('**/read');
  await button(page, '뒤로').click();
  await tab(page, '채팅, 새 소식 2개').click();
  await button(page, '편집').click();
  await selectAll(page).click();
  await button(page, '삭제').click();
  await button(dialog(page), '삭제').click();
  await expect(tab(page, /^채팅$/)).toBeVisible();
  await page.goto('/app/home');
  await page.waitForResponse('**/chats/unread');
  await expect(button(page, /^알림, 새 소식/)).toBeVisible();
  await expect(tab(page, /^채팅$/)).toBeVisible();
});

test("acceptance check 9: blocking B hides B's messages and lists B as blocked", async ({
  server,
  openApp,
}) => {
  const {id, host, guests} = await openRoom(server, ['하나', '두리']);
  const [me, other] = guests;
  await host.say(id, '7시에 열어요');
  await other.say(id, '연락처 알려 줘요');
  const page = await openApp(me, {path: `/app/chats/${id}`});
  await expect(button(page, '두리: 연락처 알려 줘요')).toBeVisible();
  await expectAccessible(page);
  await button(page, '두리: 연락처 알려 줘요').click();
  await page.getByRole('button', {name: '차단'}).click();
  await expect(page.getByText(/두리.*차단할까요/)).toBeVisible();
  await page.getByRole('button', {name: '차단'}).click();
  await expect(page.getByText('연락처 알려 줘요')).toHaveCount(0);

  await other.say(id, '왜 답이 없어요');
  await host.say(id, '조심히 오세요');
  await expect(shown(page, '조심히 오세요')).toBeVisible();
  await expect(shown(page, '7시에 열어요')).toBeVisible();
  await expect(page.getByText('왜 답이 없어요')).toHaveCount(0);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    '연락처',
  );
  await page.goto('/app/me/blocks');
  await expect(shown(page, '두리')).toBeVisible();
});

test('the row being read stays put when older messages load or a new one arrives', async ({
  server,
  openApp,
}) => {
  const {id, host, guests} = await openRoom(server, ['하나']);
  for (let number = 1; number <= 45; number += 1) {
    await host.say(id, `공지 ${number}번`);
  }
  const page = await openApp(guests[0], {path: '/app/chats'});
  const releaseOlder = await holdCalls(page, /messages\?cursor/);
  await shown(page, '공지 45번').click();
  const row = button(page, '달빛지기: 공지 28번');
  await row.scrollIntoViewIfNeeded();
  await expect(page.getByLabel('불러오는 중')).toBeAttached();
  const {y} = await row.boundingBox();

  releaseOlder();
  await expect(page.getByText('공지 25번')).toBeAttached();
  expect((await row.boundingBox()).y).toBeCloseTo(y, 0);
  await host.say(id, '새 공지');
  await expect(button(page, '달빛지기: 새 공지')).toBeAttached();
  await expect.poll(async () => (await row.boundingBox()).y).toBeCloseTo(y, 0);
});

test('Hangul being composed survives the length limit, arriving messages and a lost signal', async ({
  server,
  openApp,
}) => {
  const {id, host, guests} = await openRoom(server, ['하나']);
  const page = await openApp(guests[0], {path: `/app/chats/${id}`});
  const keyboard = await page.context().newCDPSession(page);
  const compose = text =>
    keyboard.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  const start = '가'.repeat(999);
  await input(page).fill(start);
  await compose('하');
  await host.say(id, '어서 오세요');
  await expect(shown(page, '어서 오세요')).toBeVisible();
  await compose('한ㄱ');
  await expect(page.getByRole('alert')).toContainText('1000자까지');
  await expect(button(page, '보내기')).toBeDisabled();
  await keyboard.send('Input.insertText', {text: '한'});
  await expect(input(page)).toHaveValue(`${start}한`);

  await goOffline(page);
  await expect(page.getByText('오프라인이라 메시지를')).toBeVisible();
  await expect(button(page, '보내기')).toBeDisabled();
  goOnline(page);
  await host.say(id, '들리나요');
  await expect(shown(page, '들리나요')).toBeVisible();
  await button(page, '보내기').click();
  await expect.poll(host.heard).toContain(`${start}한`);
  await expect(input(page)).toHaveValue('');
});

test('Enter sends, Shift+Enter starts a line, and a room never opened is named offline', async ({
  server,
  openApp,
}) => {
  const {id, host, guests} = await openRoom(server, ['하나']);
  const other = await server.event(host, {title: '다른 파티'});
  await server.ticket(host, guests[0], other);
  const page = await openApp(guests[0], {path: `/app/chats/${id}`});
  await host.say(id, '어서 오세요');
  await see(page, '어서 오세요');
  await input(page).press('Enter');
  await input(page).pressSequentially('a');
  await input(page).press('Shift+Enter');
  await input(page).pressSequentially('b');
  await input(page).press('Enter');
  await expect(input(page)).toHaveValue('');
  await expect.poll(host.heard).toEqual(['어서 오세요', 'a\nb']);

  await button(page, '뒤로').click();
  await tab(page, '채팅').click();
  await expect(button(page, /다른 파티.*아직 메시지/)).toBeVisible();
  await goOffline(page);
  await button(page, /다른 파티.*아직 메시지/).click();
  await expect(page.getByRole('heading', {name: '다른 파티'})).toBeVisible();
});
