import sharp from 'sharp';
import {upload} from '../server/photos/photos.testkit.js';
import {doubleText, march, tiles} from './finding.testkit.js';
import {expect, expectAccessible, test} from './testkit/index.js';
import {button, see, shown, tab} from './testkit/locators.js';

test('three whole cards fit above the tab bar, and large text cuts no pill', async ({
  server,
  openApp,
}) => {
  const staff = await server.host();
  for (const start of ['06T18:00', '06T19:00', '07T19:00']) {
    const event = await server.event(staff, {
      type: 'guesthouse',
      startsAt: march(start),
      venueArea: '연남동',
      capacity: 10,
      genders: {
        female: {capacity: 4, bornFrom: 1992, bornTo: 2000},
        male: {capacity: 6},
      },
    });
    await server.ticket(staff, await server.guest({gender: 'male'}), event);
  }
  const page = await openApp(await server.guest({gender: 'female'}), {
    path: '/app/explore?region=seoul&when=weekend&type=guesthouse',
  });
  await expect(tiles(page)).toHaveText(
    Array(3).fill(/연남동.*92–00년생.*여 0 : 남 1 · 여성 4자리/),
  );
  const feet = await tiles(page).evaluateAll(all =>
    all.map(each => each.getBoundingClientRect().bottom),
  );
  expect(Math.max(...feet)).toBeLessThan(
    (await tab(page, '홈').boundingBox()).y,
  );

  await page.setViewportSize({width: 320, height: 640});
  await doubleText(page);
  for (const value of ['서울', '이번 주말', '게하 파티', '내 주변']) {
    const text = shown(page, new RegExp(`^${value}$`));
    await expect(text).toBeInViewport({ratio: 1});
    expect(
      await text.evaluate(each => each.scrollWidth - each.clientWidth),
    ).toBe(0);
  }
});

test("a long event's page shows its poster whole, its last day, what is paid when, and its title once scrolled", async ({
  server,
  openApp,
}) => {
  const staff = await server.host({name: '파도집'});
  async function photoOf(width, height, background) {
    const png = sharp({create: {width, height, channels: 4, background}}).png();
    return (await upload(server, staff, await png.toBuffer())).body.id;
  }
  await staff.put('/host/logo', {
    photoId: await photoOf(64, 64, 'transparent'),
  });
  const {id, title} = await server.event(staff, {
    startsAt: march('12T18:00'),
    endsAt: march('14T11:00'),
    feeKrw: 10000,
    doorFeeKrw: 15000,
    address: '예시로 12',
    addressPublic: true,
    photoIds: [
      await photoOf(300, 900, 'gold'),
      await photoOf(600, 300, 'teal'),
    ],
  });
  const page = await openApp(await server.guest(), {path: `/app/events/${id}`});
  await see(page, '3월 12일 (금) 18:00 – 3월 14일 (일) 11:00');
  await see(page, /예약금.*10,000원현장에서 결제15,000원합계25,000원/);
  await see(page, '지금은 10,000원만 결제');

  const poster = button(page, '사진 2장 크게 보기');
  await expect(poster.locator('img')).toHaveCSS('object-fit', 'contain');
  await poster.click();
  const photo = name => page.getByRole('img', {name}).boundingBox();
  await expect
    .poll(() => photo('사진 1/2'))
    .toMatchObject({width: 390, height: 1170});
  await button(page, '다음 사진').click();
  await expect
    .poll(() => photo('사진 2/2'))
    .toMatchObject({width: 390, height: 195});
  await expectAccessible(page);
  await button(page, '닫기').click();

  await page.mouse.move(195, 600);
  await page.mouse.wheel(0, 5000);
  await expect(shown(page, '예시로 12')).toBeInViewport();
  await expect(
    page.getByRole('heading', {name: title}).first(),
  ).toBeInViewport();

  await button(page, /^파도집/).click();
  await expect(page.getByRole('heading', {name: '파도집'})).toBeVisible();
  await expect(shown(page, /^파$/)).toHaveCount(0);
});

test('a full event with a waiting list leads to it', async ({
  server,
  openApp,
}) => {
  const staff = await server.host();
  const event = await server.event(staff, {capacity: 1, waitingList: true});
  await server.ticket(staff, await server.guest(), event);
  const page = await openApp(await server.guest(), {
    path: `/app/businesses/${staff.business.id}`,
  });
  await button(page, /대기 가능/).click();
  await button(page, '대기 신청').click();
  await expect(button(page, '대기 신청하기')).toBeVisible();
});
