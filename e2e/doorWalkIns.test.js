import {readFile} from 'node:fs/promises';
import jsQR from 'jsqr';
import sharp from 'sharp';
import {checkedInAtOf, openDoor} from '../server/checkins/door.testkit.js';
import {verdictOn} from './door.testkit.js';
import {
  expect,
  expectAccessible,
  goOffline,
  goOnline,
  test,
} from './testkit/index.js';
import {button, deviceStorage, dialog, field, see} from './testkit/locators.js';

async function readQr(picture) {
  const {data, info} = await sharp(picture)
    .ensureAlpha()
    .raw()
    .toBuffer({resolveWithObject: true});
  return jsQR(data, info.width, info.height)?.data;
}

async function download(page, name) {
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    button(page, name).click(),
  ]);
  return readFile(await file.path());
}

test.beforeEach(({server}) => server.setClock('2027-03-01T15:30:00+09:00'));

test('door staff show and print the QR, admit a walk-in, cannot add a seat, and lose the list when removed', async ({
  server,
  openApp,
}) => {
  const {host, event} = await openDoor(server, [{}], {
    capacity: 2,
    doorFeeKrw: 15000,
  });
  const helper = await server.colleague(host, 'door');
  const door = await openApp(helper, {path: '/app/door'});
  await button(door, '현장 신청').click();
  const poster = door.getByRole('img', {name: /휴대폰으로 찍고/});
  const pageUrl = `${server.url}/e/${event.id}`;
  expect(await readQr(await poster.screenshot())).toBe(pageUrl);
  await expectAccessible(door);
  await button(door, '인쇄').click();
  await door.emulateMedia({media: 'print'});
  await expect(poster).toBeHidden();
  expect(await readQr(await door.screenshot())).toBe(pageUrl);
  await door.emulateMedia({media: 'screen'});
  await button(dialog(door), '닫기').last().click();

  await server.apply(await server.guest({nickname: '여름밤'}), event);
  await server.apply(await server.guest({nickname: '늦은밤'}), event);
  await button(door, '여름밤 승인하고 입장').click();
  await button(door, '승인하고 입장').dblclick();
  await expect(verdictOn(door)).toContainText(
    /입장 완료2번여름밤.*현장에서 받을 금액15,000원/,
  );
  await see(door, '1 / 2 입장');
  await see(door, '매니저가 자리를 늘릴 수 있어요');
  await expect(button(door, /늦은밤/)).toHaveCount(0);
  await expectAccessible(door);

  await goOffline(door);
  await host.delete(`/host/staff/${helper.id}`);
  expect(await deviceStorage(door)).toContain('codeHash');
  goOnline(door);
  await expect
    .poll(() => deviceStorage(door), {timeout: 20_000})
    .not.toMatch(/codeHash|여름밤|봄날/);
});

test('a manager reopens a full night that has begun, and adds a seat although the reply is lost', async ({
  server,
  openApp,
}) => {
  const {host, event} = await openDoor(server, [{}], {capacity: 1});
  await server.setClock('2027-03-05T20:00:00+09:00');
  const door = await openApp(host, {path: '/app/door'});
  await button(door, '현장 신청').click();
  await see(door, '신청이 마감되어');
  await button(door, '현장 신청 받기').click();
  await button(door, '확인').click();
  await expect(button(door, '인쇄')).toBeVisible();
  await expect(button(door, '현장 신청 받기')).toHaveCount(0);

  const walkIn = await server.apply(
    await server.guest({nickname: '여름밤'}),
    event,
    {
      waitUntil: event.endsAt,
    },
  );
  await door.route(
    '**/admit',
    route => route.fetch().then(() => route.abort()),
    {times: 1},
  );
  await button(dialog(door), '여름밤 자리 늘리고 입장').click();
  await button(door, '자리 늘리고 입장').click();
  await see(door, '입장 완료');
  await see(door, '1 / 2 입장');
  expect((await host.get(`/events/${event.id}`)).capacity).toBe(2);

  await host.post(`/host/applications/${walkIn.id}/remove`, {reason: '소란'});
  await button(door, '명단에서 찾기').click();
  await see(door, '호스트가 내보낸 게스트예요.');
});

test('with no signal, a ticket becomes an image, and its number and fee tell two namesakes apart', async ({
  server,
  openApp,
}) => {
  const {host, guests} = await openDoor(server, [{}, {}], {doorFeeKrw: 15000});
  const [first, second] = guests;
  const phone = await openApp(second, {
    path: `/app/tickets/${second.ticket.id}`,
  });
  await see(phone, '2번 봄날');
  await see(phone, '현장 결제 15,000원');
  expect(String(await download(phone, '캘린더에 추가'))).toContain(
    'DTSTART:20270305T103000Z',
  );
  await goOffline(phone);
  await button(phone, '이미지로 저장').click();
  expect(await readQr(await download(phone, '저장'))).toBe(second.ticket.qr);

  const door = await openApp(await server.colleague(host, 'door'), {
    path: '/app/door',
  });
  await see(door, '0 / 2 입장');
  await goOffline(door);
  await door.reload();
  await see(door, '저장한 명단');
  await button(door, '코드 입력').click();
  await field(door, /게스트 번호/).fill('9');
  await door.keyboard.press('Enter');
  await see(door, '명단에 없는 번호예요.');
  await field(door, /게스트 번호/).fill('2번');
  await see(door, '2번 봄날');
  await button(door, '체크인').click();
  await expect(verdictOn(door)).toContainText(/명단에 있어요2번봄날.*15,000원/);
  goOnline(door);
  await button(door, '스캔 1건 제출').click();
  await see(door, '1건을 기록했어요');
  expect(await checkedInAtOf(first)).toBeNull();
  expect(await checkedInAtOf(second)).not.toBeNull();
});
