import {tick} from './applying.testkit.js';
import {
  expectListed,
  march,
  openTile,
  searchFor,
  tiles,
} from './finding.testkit.js';
import {expect, expectAccessible, goOffline, test} from './testkit/index.js';
import {
  button,
  deviceStorage,
  dialog,
  see,
  shown,
  tab,
} from './testkit/locators.js';

const SATURDAY = '보드게임과 하이볼';
const TUESDAY = '퇴근길 루프탑';
const BAR = '바 자리 한 칸';
const TEA = '오후의 티타임';
const EXPLORE = {path: '/app/explore'};

const toggle = (page, name) => page.getByRole('switch', {name});

let staff;
test.beforeEach(async ({server}) => {
  if (staff) return;
  staff = await server.host({name: '윤슬클럽'});
  const hongdae = {district: 'seoul-mapo', venueArea: '홍대'};
  const gangnam = {district: 'seoul-gangnam', venueArea: '강남역'};
  for (const [title, start, others] of [
    [SATURDAY, '06T19:00', hongdae],
    [TUESDAY, '02T19:00', {...hongdae, feeKrw: 10000, doorFeeKrw: 30000}],
    [
      BAR,
      '06T22:00',
      {...hongdae, type: 'solo_bar', doorFeeKrw: 15000, approval: 'instant'},
    ],
    [TEA, '07T15:00', {...gangnam, feeKrw: 30000}],
  ]) {
    await server.event(staff, {title, startsAt: march(start), ...others});
  }
});

test('a typed phrase is read back, finds its one event and ends in an application', async ({
  server,
  openApp,
}) => {
  const guest = await server.guest();
  const page = await openApp(guest);
  await searchFor(page, '홍대입구역 주말 솔파');
  await expect(button(page, / 빼기$/)).toHaveText([
    /홍대/,
    /이번 주말/,
    /솔로 파티/,
  ]);
  await expect(button(page, /^홍대 서울 마포구/)).toContainText('3개');
  await expectAccessible(page);
  await button(page, '이벤트 1개 보기').click();
  await expectListed(page, [SATURDAY]);
  await openTile(page, SATURDAY);
  await button(page, '신청하기').click();
  await tick(page).click();
  await button(page, '신청 보내기').click();
  await see(page, '승인 대기');
  const {items} = await guest.get('/applications?segment=upcoming');
  expect(items).toMatchObject([
    {status: 'pending_review', event: {title: SATURDAY}},
  ]);
});

test('search offers busy places, whole regions and businesses, and says what it searched instead', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.guest(), {path: '/app/search'});
  await button(page, '홍대 3').click();
  await expectListed(page, [TUESDAY, SATURDAY, BAR]);

  await searchFor(page, '홍대 화요일');
  await expect(button(page, '이벤트 1개 보기')).toBeVisible();
  await button(page, '화요일 빼기').click();
  await expect(page.getByRole('searchbox')).toHaveValue('홍대');
  await button(page, '7일 이내 빼기').click();
  await page.getByRole('searchbox').fill('rkdska');
  await button(page, '이벤트 1개 보기').click();
  await expectListed(page, [TEA]);
  await see(page, '‘rkdska’ 대신 ‘강남’');
  await expect(button(page, '날짜')).toBeVisible();

  await searchFor(page, '서울');
  await button(page, '서울 전체 4개').click();
  await expect(button(page, '지역: 서울')).toBeVisible();
  await expect(shown(page, /^서울$/)).toHaveCount(1);

  await searchFor(page, '윤슬');
  await button(page, /^윤슬클럽 .*4개$/).click();
  await expect(page).toHaveURL(new RegExp(staff.business.id));
});

test('time of day and price are counted, and each state of the screen is one request', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.guest());
  await see(page, '다가오는 이벤트');
  const asked = [];
  page.on('request', request => {
    const {pathname, search} = new URL(request.url());
    if (pathname.startsWith('/events')) asked.push(pathname + search);
  });
  await tab(page, '탐색').click();
  await see(page, '이벤트 4개');
  await toggle(page, '바로 확정').click();
  await expectListed(page, [BAR]);
  expect(asked).toEqual([
    '/events?counts=true',
    '/events?instant=true&counts=true',
  ]);
  await expect(tiles(page)).toContainText(/바로 확정.*현장 15,000원/);
  await toggle(page, '바로 확정').click();

  await button(page, '가격').click();
  await page.getByRole('radio', {name: '3만원 이하, 이벤트 3개'}).click();
  await expectAccessible(page);
  await button(page, '이벤트 3개 보기').click();
  await button(page, '시간대').click();
  await page.getByRole('checkbox', {name: '낮, 이벤트 1개'}).click();
  await page.getByRole('checkbox', {name: '심야, 이벤트 1개'}).click();
  await button(page, '이벤트 2개 보기').click();
  await expectListed(page, [BAR, TEA]);

  await button(page, '날짜').click();
  await expect(
    page.getByRole('checkbox', {name: '3월 1일 월요일, 3ㆍ1절'}),
  ).toBeVisible();
});

test('saved events and follows are listed, survive a failed change and leave the device at logout', async ({
  server,
  openApp,
}) => {
  const guest = await server.guest();
  const page = await openApp(guest, EXPLORE);
  await toggle(page, `${BAR} 저장`).dblclick();
  await openTile(page, SATURDAY);
  await toggle(page, `${SATURDAY} 저장`).click();
  await button(page, /^윤슬클럽/).click();
  await toggle(page, '윤슬클럽, 팔로우').click();
  await see(page, '새 일정이 열리면');
  await page.goBack();
  await page.goBack();
  await expect(toggle(page, `${SATURDAY} 저장`)).toBeChecked();

  await button(page, '저장 목록').click();
  await expect(toggle(page, '저장')).toHaveCount(2);
  await toggle(page, `${SATURDAY} 저장`).click();
  await expect(toggle(page, '저장')).toHaveCount(1);
  expect((await guest.get('/events?saved=true')).items).toMatchObject([
    {title: BAR},
  ]);
  await tab(page, '팔로우한 업체').click();
  await expect(toggle(page, '윤슬클럽')).toBeChecked();
  await expectAccessible(page);

  await goOffline(page);
  await page.goto('/app/saved');
  await toggle(page, `${BAR} 저장`).click();
  await see(page, /연결/);
  await expect(toggle(page, `${BAR} 저장`)).toBeChecked();

  expect(await deviceStorage(page)).toMatch(/follows\(/);
  await page.goto('/app/me');
  await button(page, '로그아웃').click();
  await button(dialog(page), '로그아웃').click();
  await expect.poll(() => deviceStorage(page)).not.toMatch(/윤슬클럽/);
});
