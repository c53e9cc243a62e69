import {existsSync} from 'node:fs';
import {BUILD_FOLDER} from '../server/http/browserApp.js';
import {hoursAfter} from '../server/testkit/client.js';
import {TEST_START} from '../server/testkit/server.js';
import {
  checkOut,
  expectBooks,
  FEE_KRW,
  party,
  tick,
} from './applying.testkit.js';
import {filesKept, newTab, test, WITH_WORKER} from './browserApp.testkit.js';
import {
  emptyDoorway,
  photographTicket,
  putBeforeCamera,
  verdictOn,
} from './door.testkit.js';
import {finishProfile, giveBirthDate} from './signIn.testkit.js';
import {expect, expectAccessible} from './testkit/index.js';
import {button, deviceStorage, see, tab} from './testkit/locators.js';

const link = (page, name) => page.getByRole('link', {name});

const cachedPaths = page =>
  page.evaluate(async () => {
    const requests = await Promise.all(
      (await caches.keys()).map(async name => (await caches.open(name)).keys()),
    );
    return requests.flat().map(({url}) => new URL(url).pathname);
  });

test('from a shared link to the door, with the server stopped in between', async ({
  server,
  openApp,
}) => {
  test.slow();
  const host = await server.host();
  const event = await server.event(host, {
    feeKrw: FEE_KRW,
    startsAt: hoursAfter(TEST_START, 1),
  });
  const door = await openApp(host, {
    path: '/app/door',
    camera: await emptyDoorway(),
    ...WITH_WORKER,
  });

  const phone = await openApp(null, {path: `/e/${event.id}`, ...WITH_WORKER});
  await expectAccessible(phone);
  await link(phone, '신청하기').click();
  await see(phone, event.title);
  await giveBirthDate(phone, '19960305');
  await button(phone, '맞아요').click();
  await see(phone, event.title);
  await finishProfile(phone, '봄날의곰');
  await expect(phone).toHaveURL(`/app/events/${event.id}/apply`);
  await tick(phone).click();
  await button(phone, '신청하고 결제하기').click();
  await checkOut(phone, '결제 성공');
  await see(phone, '결제를 마쳤어요');

  const applicant = async () =>
    (await host.get(`/host/events/${event.id}/applications`)).items[0];
  const {id} = await applicant();
  await expectBooks(server, id, FEE_KRW);
  await host.post(`/host/applications/${id}/approve`);
  await see(door, '0 / 1 입장');
  await expect.poll(() => deviceStorage(phone)).toMatch(/checkInCode\W+\w{8,}/);
  await Promise.all([filesKept(phone), filesKept(door)]);

  await server.stop();
  const basement = await newTab(phone, '/');
  await phone.close();
  await see(basement, event.title);
  await tab(basement, '채팅').click();
  await see(basement, event.title);
  await tab(basement, '내 이벤트').click();
  await button(basement, '체크인 QR').click();
  await putBeforeCamera(await photographTicket(basement));
  await door.reload();
  await expect(verdictOn(door)).toContainText(/명단에 있어요.*봄날의곰/);
  await basement.goto(`/e/${event.id}`);
  await see(basement, event.title);

  await server.start();
  expect((await applicant()).checkedInAt).toBeNull();
  await button(door, '스캔 1건 제출').click();
  await expect.poll(async () => (await applicant()).checkedInAt).not.toBeNull();
});

test('the cookie alone restores a sign-in, the worker keeps no answer, and logging out leaves nothing', async ({
  server,
  openApp,
}) => {
  const {host, guest, event} = await party(server);
  await server.ticket(host, guest, event);
  const page = await openApp(guest, {path: '/terms', ...WITH_WORKER});
  await page.evaluate(() => localStorage.clear());
  await page.goto('/app/my-events');
  await see(page, event.title);
  await filesKept(page);

  await page.goto('/app/events/100%');
  await see(page, '찾을 수 없어요');
  await page.goto('/app/me');
  await button(page, '로그아웃').click();
  await button(page.getByRole('dialog'), '로그아웃').click();
  await expect.poll(() => page.context().cookies()).toEqual([]);
  await page.reload();
  await see(page, '반가워요!');
  expect(await deviceStorage(page)).not.toMatch(
    new RegExp(`${guest.id}|${event.id}`),
  );
  const cached = await cachedPaths(page);
  expect(cached).toContain('/manifest.webmanifest');
  expect(cached.filter(path => !existsSync(BUILD_FOLDER + path))).toEqual([]);
});

test("a link of the first release names its event, and Instagram's browser shows the way out", async ({
  server,
  openApp,
}) => {
  const {event} = await party(server);
  const path = `/app/events/${event.id}`;
  const page = await openApp(null, {
    path,
    userAgent: 'Mozilla/5.0 (iPhone) Mobile/15E148 Instagram 330.0',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await page.route('**/auth/options', route =>
    route.fulfill({json: {demo: false, googleWebClientId: 'web-client'}}),
  );
  await page.reload();
  await see(page, '외부 브라우저에서 열기');
  await expectAccessible(page);
  await button(page, '링크 복사').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(server.url + path);
  await expect(link(page, event.title)).toContainText('30,000원');
});

test('a ticket offers the home screen, and the app asks to keep its storage', async ({
  server,
  openApp,
}) => {
  const {host, guest, event} = await party(server);
  const {id} = await server.ticket(host, guest, event);
  const page = await openApp(guest, {path: '/health'});
  await page.addInitScript(() => {
    window.asked = [];
    navigator.storage.persist = () => window.asked.push('storage');
  });
  await page.goto(`/app/tickets/${id}`);
  await see(page, event.title);
  // Headless Chromium never makes this offer by itself.
  await page.evaluate(() =>
    window.dispatchEvent(
      Object.assign(new Event('beforeinstallprompt'), {
        prompt: () => window.asked.push('home screen'),
      }),
    ),
  );
  await button(page, '홈 화면에 추가').click();
  await expect(button(page, '홈 화면에 추가')).toHaveCount(0);
  expect(await page.evaluate(() => window.asked)).toEqual([
    'storage',
    'home screen',
  ]);
});
