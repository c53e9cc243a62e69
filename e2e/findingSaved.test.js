import {tiles} from './finding.testkit.js';
import {SAMPLE_GUEST, expect, goOffline, test} from './testkit/index.js';
import {button, deviceStorage, shown, tab} from './testkit/locators.js';

test.use({sampleData: true});

const BANNER = '이번 주말, 제주에서 만나요';

test('acceptance check 12: in airplane mode saved banners and chats appear, and Apply is disabled', async ({
  server,
  openApp,
}) => {
  const guest = await server.guest(SAMPLE_GUEST);
  const [chat] = (await guest.get('/chats')).items;
  const event = (await guest.get('/events?joinable=true')).items.findLast(
    ({myApplication}) => !myApplication,
  );
  const path = `/app/events/${event.id}`;
  const page = await openApp(guest, {path});
  await expect(button(page, '신청하기')).toBeEnabled();
  await page.goto('/app/chats');
  await expect(shown(page, chat.title).first()).toBeVisible();
  await tab(page, '홈').click();
  await expect(shown(page, BANNER)).toBeVisible();

  await goOffline(page);
  await page.goto('/');
  await expect(shown(page, BANNER)).toBeVisible();
  await expect(shown(page, '오프라인 · 마지막 업데이트')).toBeVisible();
  await page.goto('/app/chats');
  await expect(shown(page, chat.title).first()).toBeVisible();
  await page.goto(path);
  await expect(button(page, '신청하기')).toBeDisabled();
  await expect(shown(page, '오프라인에서는 신청과 결제를')).toBeVisible();
});

test('with the network stalled, Home, the last list and a tapped event still show', async ({
  openApp,
}) => {
  const page = await openApp(SAMPLE_GUEST);
  await shown(page, BANNER).click();
  await expect(button(page, '지역: 제주')).toBeVisible();
  await expect(button(page, '날짜: 이번 주말')).toBeVisible();
  // Late on a Sunday the weekend has no events left.
  await page.goto('/app/explore?region=jeju');
  await expect(tiles(page).first()).toContainText('제주');
  await page.route('**/*', route =>
    route.request().resourceType() === 'xhr' ? undefined : route.fallback(),
  );
  await page.goto('/');
  await expect(shown(page, BANNER)).toBeVisible();
  await tab(page, '탐색').click();
  await tiles(page).first().click();
  await expect(page.getByRole('heading', {name: '참가 조건'})).toBeVisible();
});

test('a long list mounts few rows, saves three pages and keeps its place on return', async ({
  openApp,
}) => {
  const page = await openApp(SAMPLE_GUEST, {path: '/app/explore'});
  let pages = 0;
  page.on('response', reply => (pages += reply.url().includes('cursor=')));
  const list = page.getByTestId('found-events');
  const scrollTop = () => list.evaluate(element => element.scrollTop);
  await expect(tiles(page).first()).toBeVisible();
  await expect(async () => {
    await list.evaluate(element => (element.scrollTop = element.scrollHeight));
    expect(pages).toBeGreaterThanOrEqual(5);
  }).toPass({intervals: [150]});
  await list.evaluate(element => (element.scrollTop = 10_000));
  // A fixed point may fall on a day's heading or between two cards, so this aims at a card.
  const middleOfCard = await page.waitForFunction(() =>
    [
      ...document.querySelectorAll(
        '[data-testid=found-events] [data-testid=event-tile]',
      ),
    ]
      .map(card => card.getBoundingClientRect())
      .map(({top, height}) => top + height / 2)
      .find(y => y > 300 && y < 700),
  );
  await page.mouse.click(150, await middleOfCard.jsonValue());
  await expect(page).toHaveURL(/events/);
  await page.goBack();
  await expect(list).toBeVisible();
  expect(await scrollTop()).toBe(10_000);
  expect(await tiles(page).count()).toBeLessThanOrEqual(40);

  const [stored] = JSON.parse(await deviceStorage(page));
  const key = Object.keys(stored).find(name => name.includes('foundEvents'));
  expect(JSON.parse(JSON.parse(stored[key]).json).data.pages).toHaveLength(3);
});

test('the icon font loads', async ({openApp}) => {
  const page = await openApp(SAMPLE_GUEST);
  const loadedFonts = () =>
    page.evaluate(() =>
      [...document.fonts]
        .filter(font => font.status === 'loaded')
        .map(font => font.family),
    );
  await expect.poll(loadedFonts).toContain('Ionicons');
});
