import {expect, test} from './testkit/index.js';
import {button, dialog, see, tab} from './testkit/locators.js';

test("the browser's Back closes a dialog, a menu and a report, and answers none of them", async ({
  server,
  openApp,
}) => {
  const event = await server.event(await server.host());
  const page = await openApp(await server.guest(), {path: '/app/home'});
  async function expectClosedByBack(words) {
    await see(dialog(page), words);
    await page.goBack();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(tab(page, '홈')).toHaveAttribute('aria-selected', 'true');
  }
  const openMenu = async () => {
    await button(page, new RegExp(event.title)).first().click();
    await expect(button(page, '신청하기')).toBeVisible();
    await button(page, '이벤트 메뉴').click();
  };

  await tab(page, '마이').click();
  await button(page, '로그아웃').click();
  await expectClosedByBack('로그아웃할까요?');
  await openMenu();
  await expectClosedByBack('공유하기');
  await openMenu();
  await button(page, '신고').click();
  await expectClosedByBack('신고 사유');
});

test('a sheet that is still sliding in takes no press, and is not dismissed by one', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.guest(), {path: '/health'});
  await page.clock.install();
  await page.goto('/app/explore');
  await button(page, '지역').hover();
  await page.clock.pauseAt(Date.now() + 60_000);
  await button(page, '지역').click();
  await page.clock.runFor(150);
  const {x, y} = await tab(page, '부산').boundingBox();
  await page.mouse.click(x + 20, y + 20);
  await page.mouse.click(195, 10);
  await page.clock.runFor(1000);
  await expect(tab(page, '서울')).toHaveAttribute('aria-selected', 'true');

  await tab(page, '부산').click();
  await expect(tab(page, '부산')).toHaveAttribute('aria-selected', 'true');
});

test("the browser's Back asks before typed text is lost, and both answers hold", async ({
  server,
  openApp,
}) => {
  const event = await server.event(await server.host());
  const page = await openApp(await server.guest(), {
    path: `/app/events/${event.id}`,
  });
  const message = page.getByLabel('호스트에게 한마디');
  await button(page, '신청하기').click();
  await message.fill('처음 가요');
  await page.goBack();
  await button(page, '계속 작성').click();
  await expect(message).toHaveValue('처음 가요');
  await expect(page).toHaveURL(/\/apply$/);

  await page.goBack();
  await button(page, '나가기').click();
  await expect(button(page, '신청하기')).toBeVisible();
  await expect(page).toHaveURL(new RegExp(`${event.id}$`));
});
