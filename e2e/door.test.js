import sharp from 'sharp';
import {HOUR_MS} from '../rules/koreaTime.js';
import {
  checkedInAtOf,
  colleagueOf,
  openDoor,
} from '../server/checkins/door.testkit.js';
import {hoursAfter} from '../server/testkit/client.js';
import {
  emptyDoorway,
  holdUp,
  photographTicket,
  putBeforeCamera,
  verdictOn,
} from './door.testkit.js';
import {
  expect,
  expectAccessible,
  goOffline,
  goOnline,
  test,
} from './testkit/index.js';
import {button, see} from './testkit/locators.js';

const A_WHILE = {outOfViewMs: 2000};
const STARTS_AT = '2027-03-05T19:30:00+09:00';

const openTicket = (openApp, guest) =>
  openApp(guest, {
    path: `/app/tickets/${guest.ticket.id}`,
    width: 320,
    height: 640,
  });

test.beforeEach(({server}) => server.setClock(hoursAfter(STARTS_AT, -100)));

test('acceptance check 6: the first scan records the time, and the second says already checked in', async ({
  server,
  openApp,
}) => {
  const {
    host,
    guests: [guest],
  } = await openDoor(server);
  const door = await openApp(host, {
    path: '/app/door',
    camera: await emptyDoorway(),
  });
  const phone = await openTicket(openApp, guest);
  const picture = await photographTicket(phone);
  await see(phone, '3월 5일 (금) 19:30–22:30');
  await expectAccessible(phone);

  await holdUp(door, picture, '입장 완료');
  await expect(verdictOn(door)).toContainText('봄날 · 여성 · 1996년생');
  await see(door, '1 / 1 입장');
  await see(phone, '18:30에 체크인했어요');
  expect(await checkedInAtOf(guest)).toBe(await server.now());
  await expectAccessible(door);

  await server.setClock(hoursAfter(STARTS_AT, -0.5));
  await holdUp(door, picture, '이미 입장했어요', A_WHILE);
  await expect(verdictOn(door)).toContainText('18:30에 입장 · 달빛지기 확인');
});

test('with no signal and a wrong clock, scans survive a restart and every conflict is listed', async ({
  server,
  openApp,
}) => {
  const {host, guests, scan, log} = await openDoor(
    server,
    [
      {nickname: '봄날'},
      {nickname: '취소왕'},
      {nickname: '두번째', gender: 'male'},
    ],
    {feeKrw: 30000, refundRules: [{hoursBeforeStart: 0, percent: 50}]},
  );
  const [fine, leaver, twice] = guests;
  const door = await openApp(host, {camera: await emptyDoorway()});
  const pictures = [];
  for (const guest of guests) {
    pictures.push(await photographTicket(await openTicket(openApp, guest)));
  }
  // By its own clock this phone would find the door shut for another two hours.
  await door.clock.setSystemTime(Date.parse(await server.now()) - 3 * HOUR_MS);
  await door.goto('/app/door');
  await see(door, '0 / 3 입장');
  await goOffline(door);
  await door.reload();
  await see(door, '18:30에 저장한 명단');

  await holdUp(door, pictures[0], '명단에 있어요');
  await holdUp(door, pictures[0], '이미 스캔했어요', A_WHILE);
  await leaver.post(`/applications/${leaver.ticket.id}/cancel`);
  await holdUp(door, pictures[1], /명단에 있어요.*취소왕/);
  await scan({qr: twice.ticket.qr}, await colleagueOf(server, host));
  await holdUp(door, pictures[2], /명단에 있어요.*두번째/);
  const submit = button(door, '스캔 3건 제출');
  await door.setViewportSize({width: 320, height: 640});
  await expect(submit).toBeInViewport({ratio: 1});

  await putBeforeCamera(await emptyDoorway());
  await door.reload();
  await see(door, '3 / 3 입장');
  await expect(submit).toBeDisabled();
  await server.setClock(hoursAfter(STARTS_AT, 1));
  goOnline(door);
  await expect(submit).toBeEnabled();
  expect(await log()).toHaveLength(1);

  await submit.click();
  await see(door, '취소왕 · 입장했지만 취소된 티켓');
  await see(door, '15,000원 환불');
  await see(door, '두번째 · 두 번 입장한 티켓');
  await see(door, '18:30에 입장 · 문지기 확인');
  await expectAccessible(door);
  await button(door, '확인했어요').click();
  await expect(door.getByText(/확인이 필요한 스캔|건 제출/)).toHaveCount(0);

  // 18:30 in Korea, plus the few moments that the test has taken.
  expect(await checkedInAtOf(fine)).toMatch(/^2027-03-05T09:3/);
  expect(await checkedInAtOf(leaver)).toBeNull();
  expect(await checkedInAtOf(twice)).toBe(hoursAfter(STARTS_AT, -1));
});

test('the list checks in and undoes for every staff phone, then shows no-shows and is dropped', async ({
  server,
  openApp,
}) => {
  const {host, event, guests} = await openDoor(server, [
    {},
    {nickname: '새벽산책', gender: 'male'},
  ]);
  const list = await openApp(host, {path: `/app/door/${event.id}/guests`});
  const other = await openApp(await colleagueOf(server, host), {
    path: '/app/door',
  });
  await see(other, '여성 0/1 · 남성 0/1');
  const confirm = async (name, action) => {
    await button(list, new RegExp(`번 ${name} ${action}$`)).click();
    await button(list, action).click();
    await expect(list.getByRole('dialog')).toHaveCount(0);
  };

  await list.getByRole('searchbox').fill('ㅂㄴ');
  await expect(list.getByText('새벽산책')).toBeHidden();
  await confirm('봄날', '체크인');
  await list.getByRole('searchbox').fill('');
  await confirm('새벽산책', '체크인');
  await see(other, '여성 1/1 · 남성 1/1');
  await confirm('새벽산책', '입장 취소');
  await see(other, '여성 1/1 · 남성 0/1');
  expect(await checkedInAtOf(guests[1])).toBeNull();
  await see(list, '18:30 입장 · 달빛지기 확인');
  await expectAccessible(list);
  await list.getByRole('tab', {name: '기록'}).click();
  await see(list, '2번 새벽산책 · 입장 취소');

  const isListSaved = () =>
    list.evaluate(() => JSON.stringify(localStorage).includes('codeHash'));
  await server.setClock(hoursAfter(event.endsAt, 23));
  await list.reload();
  await see(list, '참석 1명 · 노쇼 1명');
  await list.getByRole('tab', {name: '노쇼 1'}).click();
  await see(list, '새벽산책');
  await expect(list.getByText('봄날')).toBeHidden();
  expect(await isListSaved()).toBe(true);

  await server.setClock(hoursAfter(event.endsAt, 25));
  await list.goto('/app/door');
  await see(list, '오늘 열리는 이벤트가 없어요');
  await expect.poll(isListSaved).toBe(false);
});

async function admitFromList(page, name) {
  await page.getByRole('button', {name: `${name} 체크인`}).click();
  await button(page, '체크인').click();
  await expect(verdictOn(page)).toContainText('명단에 있어요');
}

test('two offline tabs keep and see each other’s check-ins', async ({
  server,
  openApp,
}) => {
  const {host, event} = await openDoor(server, [{}, {nickname: '새벽산책'}]);
  const first = await openApp(host, {path: `/app/door/${event.id}/guests`});
  await see(first, '0 / 2 입장');
  const second = await first.context().newPage();
  await second.goto(first.url());
  await see(second, '0 / 2 입장');
  await goOffline(first);
  for (const tab of [first, second]) {
    await tab.reload();
    await see(tab, '저장한 명단');
  }
  await admitFromList(first, '봄날');
  await admitFromList(second, '새벽산책');
  for (const tab of [first, second]) {
    await see(tab, '2 / 2 입장');
  }
  await first.reload();
  await expect(button(first, '스캔 2건 제출')).toBeVisible();
});

test('a white-on-black QR is read', async ({server, openApp}) => {
  const {host, guests} = await openDoor(server);
  const door = await openApp(host, {
    path: '/app/door',
    camera: await emptyDoorway(),
  });
  const picture = await photographTicket(await openTicket(openApp, guests[0]));
  await holdUp(door, await sharp(picture).negate().toBuffer(), '입장 완료');
});
