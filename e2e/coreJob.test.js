import {
  emptyDoorway,
  holdUp,
  photographTicket,
  putBeforeCamera,
  verdictOn,
} from './door.testkit.js';
import {expect, test} from './testkit/index.js';
import {button, fill, see, tab} from './testkit/locators.js';

const TITLE = '해운대 금요 로테이션';
const FRIDAY = '2027-03-05T19:30:00+09:00';

/** Three events, each of which only one of the guest's filters leaves out. */
async function addNearMisses(server) {
  const rival = await server.host({name: '옥상달'});
  const wanted = {
    type: 'rotation_date',
    region: 'busan',
    district: 'busan-haeundae',
    startsAt: FRIDAY,
  };
  for (const miss of [
    {title: '다른 유형', type: 'solo_bar'},
    {title: '다른 지역', region: 'seoul', district: 'seoul-mapo'},
    {title: '다른 날짜', startsAt: '2027-03-06T19:30:00+09:00'},
  ]) {
    await server.event(rival, {...wanted, ...miss});
  }
}

async function publishEvent(desk) {
  await tab(desk, '호스트').click();
  await button(desk, '새 이벤트').click();
  await desk.getByRole('radio', {name: '로테이션 소개팅'}).click();
  await button(desk, '날짜: 선택').click();
  await desk.getByRole('checkbox', {name: '3월 5일 금요일'}).click();
  await button(desk, '시·군·구: 선택').click();
  await desk.getByRole('radio', {name: '해운대구'}).click();
  await fill(desk, {
    제목: TITLE,
    '시작 시각': '19:30',
    '종료 시각': '22:00',
    '장소 이름': '라운지 달빛',
    동네: '우동',
    정원: '12',
    '앱 결제 금액': '0',
    '참가 조건': '신분증 지참',
  });
  await button(desk, '공개하기').click();
  await see(desk, '신청 받는 중');
}

async function findEvent(phone) {
  await phone
    .getByRole('button', {name: /^로테이션 소개팅, 이벤트 3개/})
    .click();
  await button(phone, '지역').click();
  await tab(phone, /부산/).click();
  await phone.getByRole('checkbox', {name: /부산 전체/}).click();
  await button(phone, '이벤트 2개 보기').click();
  await button(phone, '날짜').click();
  await phone.getByRole('checkbox', {name: /3월 5일 금요일/}).click();
  await button(phone, '이벤트 1개 보기').click();
  const tile = title => phone.getByRole('button', {name: title});
  await expect(tile(/다른 (유형|지역|날짜)/)).toHaveCount(0);
  await tile(TITLE).first().click();
}

test("the core job: a guest finds a host's event, applies, is approved, and gets in once by the QR on their screen", async ({
  server,
  openApp,
}) => {
  await addNearMisses(server);
  const host = await server.host({region: 'busan'});
  const guest = await server.guest({nickname: '봄날의곰'});
  const desk = await openApp(host, {camera: await emptyDoorway()});
  await publishEvent(desk);

  const phone = await openApp(guest);
  await findEvent(phone);
  await button(phone, '신청하기').click();
  await phone.getByRole('checkbox', {name: /확인했어요/}).click();
  await button(phone, '신청 보내기').click();

  await see(desk, '대기 1명');
  await button(desk, '검토하기').click();
  await button(desk, '봄날의곰 승인').click();

  await button(phone, '뒤로').click();
  await tab(phone, '내 이벤트').click();
  await button(phone, '체크인 QR').click();
  const screenshot = await photographTicket(phone);

  await server.setClock('2027-03-05T18:30:00+09:00');
  await putBeforeCamera(screenshot);
  await desk.goto('/app/host');
  await button(desk, '입장 스캔').first().click();
  await expect(verdictOn(desk)).toContainText(
    /입장 완료.*봄날의곰.*여성 · 1996년생/,
  );
  await see(phone, '18:30에 체크인했어요');

  await server.setClock('2027-03-05T18:45:00+09:00');
  await holdUp(desk, screenshot, /이미 입장했어요.*18:30에 입장/, {
    outOfViewMs: 2000,
  });
  const {items} = await guest.get('/applications?segment=upcoming');
  expect(items).toMatchObject([
    {
      status: 'approved',
      checkedInAt: '2027-03-05T09:30:00.000Z',
      event: {title: TITLE},
    },
  ]);
});
