import {createInvite} from '../server/staff/invites.js';
import {report, say} from '../server/reports/reports.testkit.js';
import {
  expect,
  expectAccessible,
  goOffline,
  holdCalls,
  test,
} from './testkit/index.js';
import {button, deviceStorage, dialog, shown, tab} from './testkit/locators.js';

test('acceptance check 11: the next person to sign in sees none of the first one’s chats or history', async ({
  server,
  openApp,
}) => {
  const staff = await server.host();
  const first = await server.guest({nickname: '첫번째'});
  const second = await server.guest({nickname: '두번째'});
  const event = await server.event(staff, {title: '비밀 파티', feeKrw: 30000});
  await server.ticket(staff, first, event);
  await say(server, first, event.id, '나만 아는 이야기');
  const traces = /첫번째|비밀 파티|나만 아는 이야기/;

  const page = await openApp(first, {path: '/app/chats'});
  await expect(shown(page, '나만 아는 이야기')).toBeVisible();
  await tab(page, '마이').click();
  await expect(shown(page, '30,000원')).toBeVisible();
  expect(await deviceStorage(page)).toContain('나만 아는 이야기');
  await button(page, '로그아웃').click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: '로그아웃'})
    .click();
  await expect(page.getByText('반가워요!')).toBeVisible();
  await expect.poll(() => deviceStorage(page)).not.toMatch(traces);
  expect(await deviceStorage(page)).not.toContain(first.id);

  // With the second person's own answers held back, only leftovers could show.
  const release = await holdCalls(page, /^\/(me|chats|applications)\b/);
  await page.route('**/demo/id-token', route =>
    route.fallback({postData: {subject: second.subject}}),
  );
  await page.getByRole('button', {name: '새로 가입하기'}).click();
  for (const name of ['채팅', '내 이벤트', '마이']) {
    await tab(page, name).click();
    await expect(tab(page, name)).toHaveAttribute('aria-selected', 'true');
    // Home lists the public event, and stays in the page behind the other tabs.
    await expect(page.getByRole('button', {name: traces})).toHaveCount(0);
  }
  release();
  await expect(shown(page, '두번째')).toBeVisible();
  await expect(shown(page, '아직 결제한 이벤트가 없어요')).toBeVisible();
});

test('My page unblocks, switches language, joins a business and shows offline', async ({
  server,
  openApp,
}) => {
  const [staff, guest] = [await server.host(), await server.guest()];
  await guest.put(`/blocks/${staff.id}`);
  await report(guest, 'event', (await server.event(staff)).id);
  const {inviteCode} = await createInvite(
    server.ctx,
    staff.business.id,
    server.ctx.clock.now(),
  );

  const page = await openApp(guest, {path: '/app/me'});
  await expect(shown(page, '검토 중')).toBeVisible();
  await expectAccessible(page);
  await button(page, '차단한 사용자 전체 보기').click();
  await button(page, '달빛지기 차단 해제').click();
  await expect(page.getByText('채팅방의 메시지나 참여자 메뉴')).toBeVisible();
  await button(page, '뒤로').click();

  await page.getByRole('button', {name: '언어'}).click();
  await expect(dialog(page).locator('[aria-current=true]')).toContainText(
    '기기 설정 따르기',
  );
  await page.getByRole('button', {name: 'English'}).click();
  await page.getByRole('button', {name: 'Join as staff'}).click();
  await page.getByLabel('Invite code').fill('AAAA-AAAA-AAAA');
  await button(page, 'Join').click();
  await expect(
    page.getByText('That code is wrong, used or expired.'),
  ).toBeVisible();
  await page
    .getByLabel('Invite code')
    .fill(inviteCode.toLowerCase().replaceAll('-', ' '));
  await button(page, 'Join').click();
  await expect(tab(page, 'Host')).toBeVisible();

  await goOffline(page);
  await page.reload();
  await expect(shown(page, 'Under review')).toBeVisible();
  await expect(shown(page, /last updated/i)).toBeVisible();
});

test('deleting an account lists the ticket in its way, then needs the typed words', async ({
  server,
  openApp,
}) => {
  const [staff, guest] = [await server.host(), await server.guest()];
  const event = await server.event(staff);
  const ticket = await server.ticket(staff, guest, event);
  const page = await openApp(guest, {path: '/app/me/delete'});
  await expect(page.getByRole('button', {name: /참가 확정/})).toContainText(
    event.title,
  );
  await expect(button(page, '영구 삭제하기')).toHaveCount(0);

  await guest.post(`/applications/${ticket.id}/cancel`);
  await page.reload();
  await page.getByRole('textbox').fill('계정');
  await expect(button(page, '영구 삭제하기')).toBeDisabled();
  await page.getByRole('textbox').fill(' 계정삭제'.normalize('NFD'));
  await expectAccessible(page);
  await button(page, '영구 삭제하기').click();

  await expect(page.getByText('계정을 삭제했어요.')).toBeVisible();
  await expect.poll(() => deviceStorage(page)).not.toContain(guest.id);
  expect((await server.beginSignIn(guest.subject)).status).toBe('needs_signup');
});
