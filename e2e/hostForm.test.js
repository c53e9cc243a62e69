import {picture} from '../server/photos/photos.testkit.js';
import {expect, expectAccessible, goOffline, test} from './testkit/index.js';
import {button, dialog, field, fill, see} from './testkit/locators.js';

const formOf = event => ({path: `/app/host/form?eventId=${event.id}`});
const stored = (host, {id}) => host.get(`/host/events/${id}`);

async function chooseFiles(page, name, buffers) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, name).click();
  await (
    await chooser
  ).setFiles(
    buffers.map(buffer => ({name: 'a.jpg', mimeType: 'image/jpeg', buffer})),
  );
}

test('a host types an event the way people do, previews it and publishes it', async ({
  server,
  openApp,
}) => {
  const host = await server.host();
  const page = await openApp(host, {path: '/app/host'});
  await button(page, '새 이벤트').click();
  await fill(page, {'시작 시각': '25:70', 참가비: '삼만'});
  await button(page, '공개하기').click();
  await see(page, '19:30이나 1930처럼 적어 주세요.');
  await see(page, '30,000이나 3만원처럼 적어 주세요.');
  await expect(field(page, '제목')).toBeInViewport();
  await expectAccessible(page);

  await page.getByRole('radio', {name: '혼술바'}).click();
  const jpeg = await picture().jpeg().toBuffer();
  await chooseFiles(page, '사진 추가', [
    jpeg,
    Buffer.from('not a photo'),
    jpeg,
  ]);
  await see(page, '사진 파일이 아니에요');
  await button(page, '날짜: 선택').click();
  await expectAccessible(page);
  await page.getByRole('checkbox', {name: '3월 5일 금요일'}).click();
  await button(page, '시·군·구: 선택').click();
  await page.getByRole('radio', {name: '마포구'}).click();
  for (const name of ['성별로 정원', '성별로 참가비', '출생 연도']) {
    await page.getByRole('switch', {name}).click();
  }
  await page.getByRole('radio', {name: '엄격하게'}).click();
  await page.getByRole('radio', {name: '끝날 때'}).click();
  await fill(page, {
    제목: '금요일 심야 혼술',
    '시작 시각': '2200',
    '종료 시각': '02:00',
    '장소 이름': '옥상달',
    동네: '연남동',
    '여성 정원': '８',
    '남성 정원': '10명',
    '여성 참가비': '₩30,000',
    '남성 참가비': '35000원',
    '남성 몇 년생부터': '00',
    '남성 몇 년생까지': '92년생',
    '참가 조건': '신분증 지참',
  });
  await see(page, '3월 5일 (금) 22:00부터 3월 6일 (토) 02:00까지');
  await see(page, '앞의 연도와 같거나 더 뒤여야 해요.');
  await fill(page, {'남성 몇 년생부터': '88'});

  await button(page, '미리보기').click();
  await see(dialog(page), '금요일 심야 혼술');
  await expectAccessible(page);
  await button(dialog(page), '닫기').click();
  await button(page, '공개하기').click();
  await see(page, '신청 받는 중');
  await expectAccessible(page);

  const {items} = await host.get('/host/events');
  expect(items).toMatchObject([
    {
      type: 'solo_bar',
      district: 'seoul-mapo',
      startsAt: '2027-03-05T13:00:00.000Z',
      endsAt: '2027-03-05T17:00:00.000Z',
      applyUntil: '2027-03-05T17:00:00.000Z',
      capacity: 18,
      genders: {
        female: {capacity: 8, feeKrw: 30000},
        male: {capacity: 10, feeKrw: 35000, bornFrom: 1988, bornTo: 1992},
      },
      refundRules: [
        {hoursBeforeStart: 168, percent: 100},
        {hoursBeforeStart: 72, percent: 50},
      ],
      photoIds: [expect.any(String), expect.any(String)],
    },
  ]);
});

test('a copy is saved as a draft for next week, then published, closed and reopened', async ({
  server,
  openApp,
}) => {
  const host = await server.host();
  const event = await server.event(host, {feeKrw: 20000, address: '예시로 1'});
  const page = await openApp(host, {path: `/app/host/events/${event.id}`});
  await button(page, '다른 날짜로 복사').click();
  await button(page, '임시 저장').click();
  await see(page, '아직 스태프만 볼 수 있어요');
  const [copy] = (await host.get('/host/events?segment=drafts')).items;
  expect(copy).toMatchObject({
    startsAt: '2027-03-12T07:00:00.000Z',
    feeKrw: 20000,
    address: '예시로 1',
    refundRules: event.refundRules,
  });
  for (const [action, agree, status] of [
    ['공개하기', '공개하기', 'open'],
    ['신청 마감하기', '마감하기', 'closed'],
    ['신청 다시 받기', '다시 받기', 'open'],
  ]) {
    await button(page, action).click();
    await button(dialog(page), agree).click();
    await expect
      .poll(async () => (await stored(host, copy)).status)
      .toBe(status);
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
});

test("a colleague's edit is shown and joined, and nothing typed is lost", async ({
  server,
  openApp,
}) => {
  const host = await server.host();
  const event = await server.event(host);
  const page = await openApp(host, formOf(event));
  await fill(page, {제목: '내 제목', 소개: '내 소개', '참가 조건': '내 조건'});
  await host.patch(`/host/events/${event.id}`, {
    title: '동료의 제목',
    conditions: '동료의 조건',
    capacity: 30,
  });
  await button(page, '저장').click();
  await see(page, '동료의 제목');
  await expect(field(page, '제목')).toHaveValue('내 제목');
  await expect(field(page, '정원')).toHaveValue('30');
  await expectAccessible(page);
  await button(page, '참가 조건: 동료의 내용 쓰기').click();
  await button(page, '저장').click();
  await see(page, '신청 받는 중');
  expect(await stored(host, event)).toMatchObject({
    title: '내 제목',
    description: '내 소개',
    conditions: '동료의 조건',
    capacity: 30,
  });
});

test('a rewording offers nothing, and a move needs the total confirmed', async ({
  server,
  openApp,
}) => {
  const host = await server.host();
  const event = await server.event(host, {feeKrw: 30000});
  const guest = await server.guest();
  const ticket = await server.ticket(host, guest, event);
  const isOffered = async () =>
    (await guest.get(`/applications/${ticket.id}`)).fullRefundOffered;
  const page = await openApp(host, formOf(event));
  await fill(page, {'장소 이름': '달빛 라운지'});
  await button(page, '저장').click();
  await page.getByText('같은 곳이고 표기만 고쳤어요').click();
  await button(page, '내용 수정').click();
  expect(await isOffered()).toBe(false);

  await fill(page, {'시작 시각': '1700'});
  await button(page, '저장').click();
  await see(dialog(page), '최대 30,000원이 환불될 수 있어요.');
  await button(dialog(page), '취소').click();
  expect((await stored(host, event)).startsAt).toBe(event.startsAt);
  await button(page, '저장').click();
  await button(page, '바꾸고 알리기').click();
  await see(page, '17:00–19:00');
  expect(await isOffered()).toBe(true);
});

test("the server's refusal shows at its field, and leaving or losing the network loses nothing", async ({
  server,
  openApp,
}) => {
  const host = await server.host();
  const event = await server.event(host);
  await server.ticket(host, await server.guest(), event);
  await server.ticket(host, await server.guest(), event);
  const page = await openApp(host, formOf(event));
  await fill(page, {정원: '1', 제목: '고친 제목'});
  await button(page, '저장').click();
  await see(page, '이미 승인한 2명보다 적을 수 없어요.');
  await expect(field(page, '정원')).toHaveAttribute('aria-invalid', 'true');
  await expect(field(page, '정원')).toBeInViewport();

  await button(page, '닫기').click();
  await button(page, '계속 작성').click();
  await goOffline(page);
  await expect(button(page, '저장')).toBeDisabled();
  await expect(field(page, '제목')).toHaveValue('고친 제목');
});

test('a host sets and removes the logo, and an oversized file is refused', async ({
  server,
  openApp,
}) => {
  const host = await server.host();
  const logo = async () => (await host.get('/host/desk')).logoPhotoId;
  const page = await openApp(host, {path: '/app/host'});
  await chooseFiles(page, '업체 로고 바꾸기', [
    Buffer.alloc(10 * 1024 * 1024 + 1),
  ]);
  await see(page, '10MB가 넘는 사진은 올릴 수 없어요.');
  await chooseFiles(page, '업체 로고 바꾸기', [
    await picture().png().toBuffer(),
  ]);
  await see(page, '로고를 바꿨어요');
  await expect(page.locator(`img[src*="${await logo()}"]`)).toBeVisible();
  await button(page, '업체 로고 바꾸기').click();
  await button(page, '로고 지우기').click();
  await expect.poll(logo).toBeNull();
});
