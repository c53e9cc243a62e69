import {
  attendedEvent,
  reviewedBusiness,
} from '../server/reviews/reviews.testkit.js';
import {hoursAfter} from '../server/testkit/client.js';
import {expect, expectAccessible, holdCalls, test} from './testkit/index.js';
import {button, see, shown} from './testkit/locators.js';

test('acceptance check 7: a review by a checked-in guest appears on the Reviews tab', async ({
  server,
  openApp,
}) => {
  const [staff, guest] = [await server.host(), await server.guest()];
  const {event} = await attendedEvent(server, staff, [guest]);
  await server.setClock(hoursAfter(event.endsAt, 1));
  const text = '진행이 매끄럽고 분위기도 편안했어요.';
  expect(text).toHaveLength(20);

  const page = await openApp(guest, {path: '/app/my-events'});
  await page.getByRole('tab', {name: '지난 이벤트'}).click();
  await page.getByRole('button', {name: '후기 쓰기'}).click();
  await page.getByLabel('후기 내용').fill(text.slice(0, 9));
  await button(page, '후기 등록').click();
  await expect(page.getByText('하나를 선택해 주세요.')).toBeVisible();
  await expect(page.getByText('10자 이상 입력해 주세요.')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('radio', {name: '별 4개'}).click();
  await page.getByLabel('후기 내용').fill(text);
  await button(page, '후기 등록').click();
  await expect(
    page.getByRole('tab', {name: '후기', selected: true}),
  ).toBeVisible();
  await expect(page.getByText(text)).toBeVisible();
  await expect(page.getByRole('img', {name: '별 4개'})).toBeVisible();
  await expect(
    page.getByText('4.0 · 후기 1').filter({visible: true}),
  ).toBeVisible();
});

test('acceptance check 10: the second page of 25 events keeps the scroll position', async ({
  server,
  openApp,
}) => {
  const staff = await server.host();
  const now = await server.now();
  const titles = Array.from({length: 25}, (_, index) => `파티 ${index + 101}`);
  for (const [index, title] of titles.entries()) {
    await server.event(staff, {title, startsAt: hoursAfter(now, 24 + index)});
  }
  const page = await openApp(await server.guest(), {
    path: `/app/businesses/${staff.business.id}`,
  });
  const releasePage = await holdCalls(page, /\/events\?cursor=/);

  const drawn = shown(page, /^파티 \d+$/);
  const seen = new Set();
  async function scrollTo(title) {
    await page.mouse.move(195, 600);
    await expect(async () => {
      (await drawn.allTextContents()).forEach(text => seen.add(text));
      await page.mouse.wheel(0, 500);
      await expect(shown(page, title)).toBeInViewport({timeout: 100});
    }).toPass({intervals: [0]});
    (await drawn.allTextContents()).forEach(text => seen.add(text));
  }

  await expect(drawn.first()).toBeVisible();
  await scrollTo(titles[19]);
  const lastOfFirstPage = shown(page, titles[19]);
  // Hovering waits until the row has stopped moving.
  await lastOfFirstPage.hover();
  const before = await lastOfFirstPage.boundingBox();
  expect(seen.size).toBe(20);

  releasePage();
  await expect(shown(page, titles[20])).toBeAttached();
  expect(await lastOfFirstPage.boundingBox()).toEqual(before);
  await scrollTo(titles[24]);
  expect([...seen].sort()).toEqual(titles);
});

test('the Reviews tab scrolls through all reviews, each with Report', async ({
  server,
  openApp,
}) => {
  const {staff} = await reviewedBusiness(server, Array(21).fill(5));
  const page = await openApp(await server.guest(), {
    path: `/app/businesses/${staff.business.id}?tab=reviews`,
  });
  const seen = new Set();
  await page.mouse.move(195, 600);
  await expect(async () => {
    const labels = await button(page, /님의 후기 신고/).evaluateAll(drawn =>
      drawn.map(each => each.ariaLabel),
    );
    labels.forEach(label => seen.add(label));
    if (labels.length > 0) await page.mouse.wheel(0, 300);
    expect(seen.size).toBe(21);
  }).toPass({intervals: [100]});
});

test('pulling a profile down, by finger or wheel, reloads its header and reviews in place', async ({
  server,
  openApp,
}) => {
  const staff = await server.host();
  const guests = [await server.guest(), await server.guest()];
  const {event, tickets} = await attendedEvent(server, staff, guests);
  await server.setClock(hoursAfter(event.endsAt, 1));
  const review = (index, rating, text) =>
    guests[index].post('/reviews', {
      applicationId: tickets[index].id,
      rating,
      text,
    });
  const page = await openApp(await server.guest(), {
    path: `/app/businesses/${staff.business.id}?tab=reviews`,
    hasTouch: true,
  });
  await see(page, '체크인한 참가자만');
  await page.waitForLoadState('networkidle');

  await review(0, 5, '다음에 또 가고 싶어요.');
  const touchscreen = await page.context().newCDPSession(page);
  for (const [type, y] of [
    ['touchStart', 400],
    ['touchMove', 450],
    ['touchMove', 560],
    ['touchEnd'],
  ]) {
    await touchscreen.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: y ? [{x: 195, y}] : [],
    });
  }
  await see(page, '다음에 또 가고 싶어요.');
  await see(page, '5.0 · 후기 1');

  await review(1, 3, '조금 시끄러웠던 것 같아요.');
  const release = await holdCalls(page, /^\/businesses\//);
  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, -400);
  await expect(page.getByLabel('새로 고치는 중')).toBeVisible();
  await see(page, '다음에 또 가고 싶어요.');
  release();
  await see(page, '조금 시끄러웠던 것 같아요.');
  await see(page, '4.0 · 후기 2');
});

test('a reported review disappears for the reporter and is listed on My page', async ({
  server,
  openApp,
}) => {
  const {staff} = await reviewedBusiness(server, [5, 1]);
  const page = await openApp(await server.guest(), {
    path: `/app/businesses/${staff.business.id}?tab=reviews`,
  });
  await expect(page.getByText('3.0 · 후기 2')).toBeVisible();
  await expectAccessible(page);
  await button(page, '손님2 님의 후기 신고').click();
  await page.getByLabel('자세한 내용 (선택)').fill('가게와 상관없는 광고예요');
  await button(page, '닫기').click();
  await button(page, '계속 작성').click();
  await expect(page.getByLabel('자세한 내용 (선택)')).toHaveValue(
    '가게와 상관없는 광고예요',
  );
  await page.getByRole('radio', {name: '스팸·광고'}).click();
  await button(page, '신고하기').click();

  await expect(page.getByText('손님2')).toHaveCount(0);
  await expect(page.getByText('손님1')).toBeVisible();
  await page.goto('/app/me');
  await expect(page.getByText('손님2 님의 후기')).toBeVisible();
  await expect(page.getByText('검토 중')).toBeVisible();
});
