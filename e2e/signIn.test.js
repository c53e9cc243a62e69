import {finishProfile, giveBirthDate} from './signIn.testkit.js';
import {
  expect,
  expectAccessible,
  goOffline,
  goOnline,
  test,
} from './testkit/index.js';
import {button, tab} from './testkit/locators.js';

const countUsers = async server =>
  (await server.db.selectFrom('users').select('id').execute()).length;

test('acceptance check 1: an 18-year-old is refused and no user is created', async ({
  server,
  openApp,
}) => {
  const before = await countUsers(server);
  const page = await openApp();
  const signIn = page.waitForResponse('**/auth/google');
  await giveBirthDate(page, '20080302');
  await button(page, '맞아요').click();
  await expect(page.getByText('만 19세 미만은 가입할 수 없어요')).toBeVisible();
  await expectAccessible(page);

  // The server refuses too, whatever the app does.
  const {signupToken} = await (await signIn).json();
  const {status, body} = await server.visitor.send('POST', '/auth/signup', {
    signupToken,
    birthDate: '2008-03-02',
    nickname: '봄날',
    gender: 'female',
    termsAccepted: true,
  });
  expect([status, body.code]).toEqual([403, 'under_age']);
  expect(await countUsers(server)).toBe(before);
});

test('someone born on 29 February 2008 is refused on 28 February 2027 and accepted on 1 March', async ({
  server,
  openApp,
}) => {
  await server.setClock('2027-02-28T14:50:00Z');
  const page = await openApp();
  await giveBirthDate(page, '2008.2.29');
  await button(page, '맞아요').click();
  await button(page, '처음으로').click();

  await server.setClock('2027-02-28T15:00:05Z');
  await giveBirthDate(page, '2008.2.29');
  await button(page, '맞아요').click();
  await finishProfile(page, '윤달');
  await expect(tab(page, '홈')).toBeVisible();
});

test('a link is followed after signing up on the way, and reload and Back work', async ({
  openApp,
}) => {
  const page = await openApp(null, {path: '/app/chats'});
  await expect(button(page, /새로 가입하기/)).toBeVisible();
  await expectAccessible(page);
  await giveBirthDate(page, '1996년 3월 5일');
  await expect(
    page.getByRole('heading', {name: '1996년 3월 5일'}),
  ).toBeVisible();
  await expectAccessible(page);
  await button(page, '맞아요').click();
  await button(page, '가입하고 시작하기').click();
  await expect(page.getByRole('alert')).toHaveCount(3);
  await expectAccessible(page);
  await finishProfile(page, '봄날');

  await expect(tab(page, '채팅')).toHaveAttribute('aria-selected', 'true');
  await tab(page, '내 이벤트').click();
  await expect(page).toHaveURL(/\/app\/my-events/);
  await page.goBack();
  await expect(page).toHaveURL(/\/app\/chats/);
  await page.reload();
  await expect(tab(page, '채팅')).toHaveAttribute('aria-selected', 'true');
  expect(
    await page.evaluate(() => JSON.stringify(localStorage) + document.cookie),
  ).not.toMatch(/eyJ|refresh=/);
});

test('logging out offline holds, in every tab, and the cookie goes once the server is back', async ({
  server,
  openApp,
}) => {
  const guest = await server.guest();
  const page = await openApp(guest);
  const otherTab = await page.context().newPage();
  await otherTab.goto('/');
  await expect(tab(otherTab, '홈')).toBeVisible();

  await goOffline(page);
  await button(page, /데모 도구/).click();
  await button(page, /다른 사람/).click();
  await expect(otherTab.getByText('반가워요!')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    guest.id,
  );
  expect(await page.context().cookies()).toHaveLength(1);

  goOnline(page);
  await page.reload();
  await expect(page.getByText('반가워요!')).toBeVisible();
  await expect.poll(() => page.context().cookies()).toEqual([]);
});

test('six tabs fit a 320-wide phone in English, and the demo tools move the clock', async ({
  server,
  openApp,
}) => {
  await server.setClock('2027-03-05T15:30:00Z');
  const page = await openApp(await server.host(), {
    width: 320,
    height: 568,
    locale: 'en-US',
  });
  const tabs = page.getByRole('tablist').last().getByRole('tab');
  await expect(tabs).toHaveCount(6);
  const clipped = await tabs.evaluateAll(all =>
    all
      .filter(
        each =>
          each.offsetWidth < 44 ||
          each.lastChild.scrollWidth > each.lastChild.clientWidth ||
          each.getBoundingClientRect().right > 320,
      )
      .map(each => each.textContent),
  );
  expect(clipped).toEqual([]);

  await expect(button(page, /Demo tools/)).toContainText('Sat, Mar 6 00:30');
  await button(page, /Demo tools/).click();
  await expectAccessible(page);
  await button(page, '+1 day').click();
  await expect(page.getByRole('dialog')).toContainText('Sun, Mar 7 00:30');
  expect(await server.now()).toMatch(/^2027-03-06T15:30/);
});

test("the token from Google's own button signs in", async ({
  server,
  openApp,
}) => {
  const {idToken} = await server.visitor.post('/demo/id-token', {
    subject: (await server.guest()).subject,
  });
  // The demo's policy does not admit Google's script, of which this test serves a stand-in.
  const page = await openApp(null, {path: '/health', bypassCSP: true});
  await page.route('**/auth/options', route =>
    route.fulfill({json: {demo: false, googleWebClientId: 'web-client'}}),
  );
  await page.route('https://accounts.google.com/gsi/client', route =>
    route.fulfill({
      contentType: 'text/javascript',
      body: `window.google = {accounts: {id: {
        initialize(options) { this.options = options; },
        renderButton(slot) {
          const button = slot.appendChild(document.createElement('button'));
          button.textContent = this.options.client_id;
          button.onclick = () => this.options.callback({credential: '${idToken}'});
        },
      }}};`,
    }),
  );
  await page.goto('/');
  await button(page, /web-client/).click();
  await expect(tab(page, '홈')).toBeVisible();
  await expect(button(page, /데모 도구/)).toHaveCount(0);
});
