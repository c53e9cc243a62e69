import {
  authenticatorFor,
  newOperator,
  PASSWORD,
  SELLER,
} from '../server/office/office.testkit.js';
import {picture} from '../server/photos/photos.testkit.js';
import {report} from '../server/reports/reports.testkit.js';
import {expect, expectAccessible, test} from './testkit/index.js';

test.use({locale: 'ko-KR', viewport: {width: 390, height: 844}});

test('an operator registers a business, invites its host and removes a reported event', async ({
  page,
  server,
}) => {
  const press = name => page.getByRole('button', {name, exact: true}).click();
  const follow = name => page.getByRole('link', {name, exact: true}).click();
  await page.goto(`${server.url}/office`);
  await page.getByLabel('아이디').fill(await newOperator(server));
  await page.getByLabel('비밀번호').fill(PASSWORD);
  await press('로그인');
  const key = await page.getByRole('code').textContent();
  await expectAccessible(page);
  await page.getByLabel('인증 코드').fill(authenticatorFor(key)());
  await press('확인');

  await follow('업체');
  await follow('업체 등록');
  const {region, ...typed} = {...SELLER, phone: '1234'};
  for (const [name, value] of Object.entries(typed)) {
    await page.locator(`#${name}`).fill(value);
  }
  await page.getByLabel('지역').selectOption(region);
  await page.getByLabel('로고').setInputFiles({
    name: 'logo.png',
    mimeType: 'image/png',
    buffer: await picture().png().toBuffer(),
  });
  await press('저장');
  await expect(page.getByLabel('전화번호')).toHaveAccessibleDescription(
    /지역번호/,
  );
  await expectAccessible(page);
  await page.getByLabel('전화번호').fill('020000000');
  await press('저장');
  await expect(page.getByLabel('전화번호')).toHaveValue('02-000-0000');
  await expect(page.getByAltText('로고')).toHaveJSProperty('naturalWidth', 8);

  await press('초대 코드 만들기');
  const inviteCode = await page.getByRole('code').textContent();
  const [host, guest] = [await server.guest(), await server.guest()];
  await host.post('/me/business', {inviteCode});
  const event = await server.event(host);
  await report(guest, 'event', event.id);

  await follow('신고');
  await follow('검토하기');
  await page.locator('summary', {hasText: '삭제'}).click();
  await expectAccessible(page);
  await press('삭제');
  await expect(page.getByText('처리할 신고가 없어요')).toBeVisible();
  expect((await host.get(`/host/events/${event.id}`)).status).toBe('cancelled');
});
