import {
  expectListed,
  march,
  openTile,
  searchFor,
  tiles,
} from './finding.testkit.js';
import {expect, expectAccessible, test} from './testkit/index.js';
import {button, deviceStorage, shown} from './testkit/locators.js';

const TONIGHT = '오늘 밤 로테이션';
const HONGDAE = '홍대 100% 파티';
const LATE = '심야 로테이션';
const JEJU = '바닷가 저녁';
const ALL = [TONIGHT, HONGDAE, LATE, JEJU];
const EXPLORE = {path: '/app/explore', height: 1400};

const events = {};
test.beforeEach(async ({server}) => {
  if (events[TONIGHT]) return;
  const staff = await server.host();
  const rotation = {type: 'rotation_date', district: 'seoul-gangnam'};
  for (const [title, start, others] of [
    [TONIGHT, '01T20:00', rotation],
    [HONGDAE, '05T20:00', {district: 'seoul-mapo', feeKrw: 30000}],
    [LATE, '06T00:30', rotation],
    [JEJU, '07T19:00', {region: 'jeju', district: 'jeju-seogwipo'}],
  ]) {
    const startsAt = march(start);
    events[title] = await server.event(staff, {title, startsAt, ...others});
  }
});

test('a rotation date tonight is three taps from Home', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.guest());
  const category = button(page, '로테이션 소개팅, 이벤트 2개');
  await expect(category).toBeVisible();
  await expectAccessible(page);
  await category.click();
  await button(page, '오늘 밤').click();
  await expectListed(page, [TONIGHT]);
  await expectAccessible(page);
  await openTile(page, TONIGHT);
  await expect(button(page, '신청하기')).toBeEnabled();
  await expectAccessible(page);
});

test('sheets count their choices, apply only by their button, and come back at relaunch', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.guest(), EXPLORE);
  const tick = name => page.getByRole('checkbox', {name}).click();
  await button(page, '유형').click();
  await tick('솔로 파티, 이벤트 2개');
  await expect(button(page, '이벤트 2개 보기')).toBeVisible();
  await expectAccessible(page);
  await button(page, '닫기').click();
  await expectListed(page, ALL);

  await button(page, '지역').click();
  await tick('강남구, 이벤트 2개');
  await page.getByRole('tab', {name: '제주'}).click();
  await tick('제주 전체, 이벤트 1개');
  await expectAccessible(page);
  await button(page, '이벤트 3개 보기').click();
  await expectListed(page, [TONIGHT, LATE, JEJU]);

  // The phone is in Los Angeles, where 00:30 on 6 March is still the 5th.
  await button(page, '날짜').click();
  await tick('3월 6일 토요일, 이벤트 1개');
  await tick('3월 7일 일요일');
  await expectAccessible(page);
  await button(page, '이벤트 2개 보기').click();
  await page.reload();
  await expectListed(page, [LATE, JEJU]);
  await expect(tiles(page).filter({hasText: LATE})).toContainText(
    '00:30–03:30 (금요일 밤)',
  );
  await expect(shown(page, '3월 6일 토요일')).toBeVisible();
});

test('search takes text as it is typed, and an empty result offers a way on', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.guest(), EXPLORE);
  for (const [typed, titles] of [
    ['  홍대 '.normalize('NFD'), [HONGDAE]],
    ['GangNam', [TONIGHT, LATE]],
    ['１００%', [HONGDAE]],
    ['_', []],
  ]) {
    await searchFor(page, typed);
    await page.keyboard.press('Enter');
    await expectListed(page, titles);
  }
  await button(page, '검색어를 빼면 4개').click();
  await expectListed(page, ALL);

  await page.reload();
  await searchFor(page, 'a b c d e f g h i');
  await expect(shown(page, '8단어까지')).toBeVisible();
  await expectAccessible(page);
  await button(page, '홍대').click();
  await expectListed(page, [HONGDAE]);
});

test('a slow answer to an earlier filter never replaces the newer list', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.guest(), EXPLORE);
  const isEarlier = url =>
    String(url).endsWith('/events?joinable=true&counts=true');
  const held = new Promise(resolve => page.route(isEarlier, resolve));
  await page.getByRole('switch', {name: '참가 가능'}).click();
  const earlier = await held;
  await button(page, '오늘 밤').click();
  await expectListed(page, [TONIGHT]);
  await earlier.continue();
  await expect.poll(() => deviceStorage(page)).toContain('joinable\\":true})');
  await expectListed(page, [TONIGHT]);
});

test('acceptance check 2: near me without permission gives a toast, the toggle off and the nationwide list', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.guest(), {
    ...EXPLORE,
    path: '/app/explore?region=jeju',
    permissions: [],
  });
  await expectListed(page, [JEJU]);
  const toggle = page.getByRole('switch', {name: '내 주변'});
  await toggle.click();
  await expect(shown(page, '위치 권한이 없어')).toBeVisible();
  await expect(toggle).not.toBeChecked();
  await expectListed(page, ALL);
});

test('near me sends a rounded position, keeps it nowhere and starts off again', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.guest(), {
    ...EXPLORE,
    permissions: ['geolocation'],
    geolocation: {latitude: 37.56649, longitude: 126.97812, accuracy: 3000},
  });
  const toggle = page.getByRole('switch', {name: '내 주변'});
  const sent = page.waitForRequest(/lat=/);
  await toggle.click();
  expect(new URL((await sent).url()).search).toBe(
    '?lat=37.57&lng=126.98&counts=true',
  );
  await expect(shown(page, '50km 밖')).toBeVisible();
  await expect(shown(page, '15km 이내')).toBeVisible();
  await openTile(page, JEJU);
  await expect.poll(() => deviceStorage(page)).toContain('otherDates');
  await page.goBack();
  await expect(toggle).toBeChecked();
  expect(page.url() + (await deviceStorage(page))).not.toMatch(
    /37\.57\b|126\.98\b|37\.56649|126\.97812|distanceBand/,
  );
  await page.reload();
  await expect(toggle).not.toBeChecked();
});

test("a shared link leads to its event's terms after sign-in, and an event's address and Back work", async ({
  server,
  openApp,
}) => {
  const path = `/app/events/${events[HONGDAE].id}`;
  const sender = await openApp(await server.guest(), {
    path,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await button(sender, '이벤트 메뉴').click();
  await expectAccessible(sender);
  await button(sender.getByRole('dialog'), /공유하기/).click();
  await expect(shown(sender, '링크를 복사했어요')).toBeVisible();
  const link = await sender.evaluate('navigator.clipboard.readText()');
  expect(link).toBe(`${server.url}/e/${events[HONGDAE].id}`);

  const page = await openApp(null, {path: link});
  await page.getByRole('link', {name: '신청하기'}).click();
  await button(page, /새로 가입하기/).click();
  await page.getByLabel('생년월일').fill('19960305');
  await button(page, '다음').click();
  await button(page, '맞아요').click();
  await page.getByLabel('닉네임').fill('새벽');
  await page.getByRole('radio', {name: '여성'}).click();
  await page.getByRole('checkbox').click();
  await button(page, '가입하고 시작하기').click();
  await expect(
    shown(page, '3월 2일 (화) 20:00까지지금은 이 구간'),
  ).toBeVisible();
  await page.goto(path);
  await button(page, /3월 7일 \(일\) 19:00/).click();
  await expect(page).toHaveURL(new RegExp(events[JEJU].id));
  await page.goBack();
  await expect(
    page.getByRole('heading', {name: HONGDAE}).first(),
  ).toBeVisible();
  await button(page, '뒤로').click();
  await expect(shown(page, '다가오는 이벤트')).toBeVisible();
  await page.goto('/app/events/cut-short');
  await expect(shown(page, '이벤트를 찾을 수 없어요')).toBeVisible();
});

test('a full event offers a seat alert, and Apply returns when the seat does', async ({
  server,
  openApp,
}) => {
  const [staff, holder] = [await server.host(), await server.guest()];
  const event = await server.event(staff, {capacity: 2});
  await server.ticket(staff, await server.guest(), event);
  const ticket = await server.ticket(staff, holder, event);
  const page = await openApp(await server.guest(), {
    path: `/app/events/${event.id}`,
  });
  await button(page, '빈자리 알림 받기').click();
  await expect(button(page, '알림 끄기')).toBeVisible();
  await holder.post(`/applications/${ticket.id}/cancel`, {
    expectedRefundKrw: 0,
  });
  await expect(button(page, '신청하기')).toBeEnabled();
});
