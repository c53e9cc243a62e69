import {hoursAfter} from '../server/testkit/client.js';
import {
  expect,
  expectAccessible,
  goOffline,
  goOnline,
  test,
} from './testkit/index.js';
import {
  button,
  deviceStorage,
  dialog,
  field,
  fill,
  see,
  shown,
  tab,
} from './testkit/locators.js';

const INVITE_CODE = /^\w{4}-\w{4}-\w{4}$/;

async function changeMember(page, name, action, agreement = action) {
  await button(page, name).click();
  await button(dialog(page), action).click();
  await see(dialog(page), /까요\?/);
  await button(dialog(page), agreement).click();
}

test('a manager invites door staff, promotes and removes them, and their app follows', async ({
  server,
  openApp,
}) => {
  const manager = await server.host();
  const event = await server.event(manager, {
    startsAt: hoursAfter(await server.now(), 1),
  });
  await server.ticket(
    manager,
    await server.guest({nickname: '명단손님'}),
    event,
  );
  const page = await openApp(manager, {path: '/app/me'});
  await button(page, '스태프 관리').click();
  await changeMember(page, /달빛지기/, '업체에서 나가기');
  await see(page, /매니저가 한 명은 있어야 해요/);
  await button(page, '스태프 초대').click();
  await button(dialog(page), /^입장 스태프/).click();
  const code = await shown(page, INVITE_CODE).textContent();
  await button(dialog(page), '닫기').click();
  await see(page, '아직 쓰지 않은 초대');
  await expectAccessible(page);

  const phone = await openApp(await server.guest({nickname: '새벽별'}), {
    path: '/app/me',
  });
  await button(phone, '업체 스태프로 등록').click();
  await field(phone, '초대 코드').fill(code);
  await button(phone, '등록하기').click();
  await see(phone, '입장 스태프');
  await expect(button(phone, '스태프 관리')).toHaveCount(0);
  await expect.poll(() => deviceStorage(phone)).toContain('명단손님');
  await expect(shown(page, '아직 쓰지 않은 초대')).toHaveCount(0);

  await changeMember(page, /새벽별/, '매니저로 변경', '변경');
  await expect(button(phone, '스태프 관리')).toBeVisible();
  await server.apply(await server.guest(), event, {message: '비밀 메시지'});
  await phone.goto(`/app/host/events/${event.id}/applicants`);
  await expect.poll(() => deviceStorage(phone)).toContain('비밀 메시지');
  await changeMember(page, /새벽별/, '입장 스태프로 변경', '변경');
  await expect.poll(() => deviceStorage(phone)).not.toContain('비밀 메시지');
  await expect.poll(() => deviceStorage(phone)).toContain('명단손님');

  await goOffline(phone);
  await changeMember(page, /새벽별/, '내보내기');
  await expect(button(page, /새벽별 입장/)).toHaveCount(0);
  await goOnline(phone);
  await expect(tab(phone, '호스트')).toHaveCount(0);
  await expect.poll(() => deviceStorage(phone)).not.toContain('명단손님');
});

test("a manager edits the business's details, and withdraws an invite", async ({
  server,
  openApp,
}) => {
  const manager = await server.host();
  await manager.post('/host/invites', {staffRole: 'door'});
  const page = await openApp(manager, {path: '/app/me', width: 320});
  await button(page, '업체 정보 수정').click();
  await fill(page, {'업체 소개': '금요일마다 열어요', 전화번호: '1234'});
  await button(page, '저장').click();
  await see(page, /지역번호부터/);
  await field(page, '전화번호').fill('020000000');
  await button(page, '저장').click();
  await see(page, '업체 정보를 저장했어요');
  expect(await manager.get(`/businesses/${manager.business.id}`)).toMatchObject(
    {description: '금요일마다 열어요', phone: '02-000-0000'},
  );

  await button(page, '스태프 관리').click();
  await button(page, '삭제').click();
  await button(dialog(page), '삭제').click();
  await expect(shown(page, '아직 쓰지 않은 초대')).toHaveCount(0);
  expect((await manager.get('/host/staff')).invites).toEqual([]);
});
