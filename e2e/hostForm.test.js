import {placeNamedIn} from '../rules/places.js';
import {picture} from '../server/photos/photos.testkit.js';
import {expect, expectAccessible, goOffline, test} from './testkit/index.js';
import {
  button,
  deviceStorage,
  dialog,
  field,
  fill,
  see,
} from './testkit/locators.js';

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
  await fill(page, {'시작 시각': '25:70', '앱 결제 금액': '3만5'});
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
    '여성 앱 결제': '₩30,000',
    '남성 앱 결제': '35000원',
    '남성 현장 결제': '만원',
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
        male: {
          capacity: 10,
          feeKrw: 35000,
          doorFeeKrw: 10000,
          bornFrom: 1988,
          bornTo: 1992,
        },
      },
      refundRules: [
        {hoursBeforeStart: 168, percent: 100},
        {hoursBeforeStart: 72, percent: 50},
      ],
      photoIds: [expect.any(String), expect.any(String)],
    },
  ]);
});

test('a stay of two nights gets a place, a deposit and questions, and likely slips are asked about', async ({
  server,
  openApp,
}) => {
  const host = await server.host();
  const page = await openApp(host, {path: '/app/host/form'});
  await page.getByRole('radio', {name: '게스트하우스'}).click();
  await button(page, '날짜: 선택').click();
  await page.getByRole('checkbox', {name: '3월 5일 금요일'}).click();
  for (const [start, end, read] of [
    ['밤 12시', '3시', '3월 6일 (토) 00:00부터 03:00까지 · 금요일 밤, 3시간'],
    ['저녁 8시', '저녁 12시', '20:00부터 3월 6일 (토) 00:00까지 · 4시간'],
    ['오후 7시', '10시', '19:00부터 22:00까지 · 3시간'],
  ]) {
    await fill(page, {'시작 시각': start, '종료 시각': end});
    await see(page, read);
  }
  await button(page, /^끝나는 날/).click();
  await page.getByRole('radio', {name: '2박'}).click();
  await see(page, '3월 7일 (일) 10:00까지 · 39시간');

  await fill(page, {
    '좌표 또는 지도 링크': 'https://maps.example/@35.1532,129.1186,15z',
  });
  await expect(button(page, '시·군·구: 수영구')).toBeVisible();
  await fill(page, {동네: '협'});
  await button(page, /협재/).click();
  await page.getByRole('switch', {name: '출생 연도'}).click();
  await page.getByRole('switch', {name: '주소 공개하기'}).click();
  await page.getByRole('radio', {name: '바로 확정'}).click();
  await button(page, '질문 추가').click();
  await page.getByRole('radio', {name: '직접 정하기'}).click();
  await fill(page, {
    제목: '협재 2박 3일',
    '장소 이름': '바당집',
    정원: '20인',
    '앱 결제 금액': '\u202d만원',
    '현장 결제 금액': '2만9천9백원',
    '여성 몇 년생부터': '30',
    '참가 조건': '신분증 지참',
    '질문 1': '몇 시에 도착하세요?',
    '1단계 기한': '3일',
    '1단계 환불': '50프로',
    '2단계 환불': '전액',
  });
  await button(page, '공개하기').click();
  await see(dialog(page), '여성 2030');
  await button(page, '고치기').click();
  await fill(page, {'여성 몇 년생부터': "'92"});
  await button(page, '공개하기').click();
  await see(dialog(page), '3일 전까지 50% · 1일 전까지 100%');
  await button(page, '이대로 저장').click();
  await see(page, '신청 받는 중');

  const venue = {region: 'jeju', district: 'jeju-jeju', venueArea: '협재'};
  expect((await host.get('/host/events')).items).toMatchObject([
    {
      ...venue,
      approxLng: placeNamedIn('협재', venue).lng,
      endsAt: '2027-03-07T01:00:00.000Z',
      capacity: 20,
      feeKrw: 10000,
      doorFeeKrw: 29900,
      genders: {female: {bornFrom: 1992}},
      approval: 'instant',
      questions: ['몇 시에 도착하세요?'],
      waitingList: true,
      refundInReview: true,
      addressPublic: true,
    },
  ]);
});

test('with no gateway the form offers the door fee', async ({
  server,
  openApp,
}) => {
  const host = await server.host();
  const event = await server.event(host);
  const {gateway} = server.ctx;
  server.ctx.gateway = null;
  try {
    const page = await openApp(host, formOf(event));
    await see(page, '참가비는 현장 결제로 받아 주세요.');
    await expect(field(page, '앱 결제 금액')).toHaveCount(0);
    await fill(page, {'현장 결제 금액': '삼만원'});
    await button(page, '저장').click();
    await expect
      .poll(() => stored(host, event))
      .toMatchObject({feeKrw: 0, doorFeeKrw: 30000});
  } finally {
    server.ctx.gateway = gateway;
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
  await see(page, '다시 열면 이어서 쓸 수 있어요.');
  await page.goto(formOf(event).path);
  await see(page, '저장하지 않은 내용을 불러왔어요.');
  await goOffline(page);
  await expect(button(page, '저장')).toBeDisabled();
  await expect(field(page, '제목')).toHaveValue('고친 제목');
  await button(page, '지우기').click();
  await button(dialog(page), '지우기').click();
  await expect(field(page, '제목')).toHaveValue(event.title);
  await expect.poll(() => deviceStorage(page)).not.toContain('고친 제목');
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
