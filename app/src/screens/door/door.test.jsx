import notifee from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {trigger} from 'react-native-haptic-feedback';
import {HOUR_MS} from '../../../../rules/koreaTime.js';
import {shortCode} from '../../../../rules/ticket.js';
import {hoursAfter} from '../../../../server/testkit/client.js';
import {network, renderApp, restartApp, server} from '../../../testkit';
import {go} from '../../navigation/go';
import {probeServer} from '../../services/connection/http';
import {liveConnected, stopLive} from '../../services/connection/live';
import {
  noteServerTime,
  serverNow,
  toServerTime,
} from '../../services/connection/serverClock';
import {listValues} from '../../services/storage/userStore';
import {logoutWarnings, signOut, updateUser} from '../../store/account';
import {readUnsentScans} from '../../store/door/unsentScans';
import {camera, resetCamera, showToCamera} from './camera.testkit';

jest.unmock('react-native-vision-camera');
jest.mock(
  'react-native-nitro-modules',
  () => require('./camera.testkit').nitroModules,
);

const press = async name => {
  fireEvent.press(await screen.findByLabelText(name));
};
const scansSent = () => network.callsTo('POST /checkins').length;
const haptics = () => trigger.mock.calls.map(([kind]) => kind);
const show = text => act(() => showToCamera(text));

async function openDoor(phone) {
  resetCamera(phone);
  const host = await server.host();
  const event = await server.event(host, {
    startsAt: hoursAfter(await server.now(), 1),
  });
  const tickets = [];
  for (const nickname of ['봄날', '새벽산책'])
    tickets.push(
      await server.ticket(host, await server.guest({nickname}), event),
    );
  await renderApp(host, 'Door');
  await screen.findByText('0 / 2 입장');
  if (!phone) await waitFor(() => expect(camera.running).toBe(true));
  trigger.mockClear();
  return {host, event, tickets};
}

async function loseSignal() {
  network.goOffline();
  await probeServer();
  await screen.findByText(/다른 휴대폰의 스캔은 보이지 않아요/);
}

async function regainSignal() {
  network.goOnline();
  await probeServer();
}

async function typeCode(text) {
  await press('코드 입력');
  fireEvent.changeText(await screen.findByLabelText(/입장 코드/), text);
  await press('체크인');
}

const savedText = () => JSON.stringify(listValues(''));

const arrivedAt = async (host, event) =>
  (await host.get(`/host/events/${event.id}/door`)).counts.all.arrived;

test('thirty sightings make one request and one haptic, and noise does not stop the next guest', async () => {
  const {tickets} = await openDoor();
  for (let frame = 0; frame < 30; frame += 1) show(tickets[0].qr);
  await screen.findByText('봄날 · 여성 · 1996년생');
  expect(screen.getByText('입장 완료')).toBeTruthy();
  expect(scansSent()).toBe(1);
  expect(haptics()).toEqual(['notificationSuccess']);

  for (const noise of ['https://example.com', '\0잡음'.repeat(700)]) {
    show(noise);
    await screen.findByText('티켓이 아니에요');
  }
  show(tickets[1].qr);
  await screen.findByText('2 / 2 입장');
  expect(scansSent()).toBe(2);

  await press('명단에서 찾기');
  await waitFor(() => expect(camera.running).toBe(false));
});

test('each refusal says why, and staff can switch to the right event', async () => {
  const {host, event, tickets} = await openDoor();
  const next = await server.event(host, {title: '다음 파티'});
  const early = await server.ticket(host, await server.guest(), next);
  await host.post(`/host/events/${event.id}/cancel`, {reason: '폭설'});
  show(tickets[0].qr);
  await screen.findByText('이벤트가 취소됐어요.');
  show(early.qr);
  await screen.findByText('다음 파티 · 3월 5일 (금) 16:00');

  await press(/^이벤트 바꾸기/);
  fireEvent.press(await screen.findByText('다음 파티'));
  await screen.findByText('0 / 1 입장');
  await waitFor(() => expect(camera.running).toBe(true));
  show(early.qr);
  await screen.findByText('3월 5일 (금) 14:00부터 입장할 수 있어요.');
  expect(haptics()).toEqual(Array(3).fill('notificationError'));
});

test('a late success is not felt as the verdict of the next guest', async () => {
  const {tickets} = await openDoor();
  const release = network.holdReply('POST /checkins');
  show(tickets[0].qr);
  await waitFor(() => expect(scansSent()).toBe(1));
  show('https://example.com');
  release();
  await screen.findByText(/입장 완료 · 1번 봄날/);
  expect(screen.getByText('티켓이 아니에요')).toBeTruthy();
  expect(haptics()).toEqual(['notificationError']);
});

test('Retry after a lost reply is a success', async () => {
  const {tickets} = await openDoor();
  network.loseReply('POST /checkins');
  show(tickets[0].qr);
  await screen.findByText('응답이 없어요');
  expect(scansSent()).toBe(1);
  await press('다시 시도');
  await screen.findByText('입장 완료');
});

test('on a weak signal the saved list is offered, and a scan that lands is no conflict', async () => {
  const {tickets} = await openDoor();
  // With the socket down, only the reply can tell the phone what became of the scan.
  stopLive();
  const release = network.holdReply('POST /checkins');
  show(tickets[0].qr);
  await press('저장된 명단으로 확인');
  await screen.findByText('명단에 있어요');
  await press('스캔 1건 제출');
  await screen.findByText('1건을 기록했어요');
  expect(screen.queryByText(/확인이 필요한 스캔/)).toBeNull();
  release();
  await screen.findByText('입장 완료');
  expect(readUnsentScans()).toEqual([]);
});

test('a guest admitted offline is refused again once the signal is back, and leaving warns of the scan', async () => {
  const {tickets} = await openDoor();
  await loseSignal();
  await press('명단에서 찾기');
  fireEvent.changeText(
    await screen.findByLabelText('닉네임, 초성, 번호 검색'),
    'ㅂㄴ',
  );
  await press('1번 봄날 체크인');
  await press('체크인');
  await screen.findByText('명단에 있어요');

  network.goOnline();
  await probeServer();
  await press('뒤로');
  await waitFor(() => expect(camera.running).toBe(true));
  show(tickets[0].qr);
  await screen.findByText('이미 스캔했어요');
  expect(
    network.callsTo('POST /').filter(({call}) => /checkins|scans/.test(call)),
  ).toEqual([]);

  expect(await logoutWarnings()).toEqual([
    '제출하지 않은 스캔 1건이 사라져요.',
  ]);
  await signOut({forced: true});
  await screen.findByText(/제출하지 않은 스캔 1건이 삭제됐어요/);
});

test('a refused camera offers the settings, and a typed code checks in', async () => {
  const {tickets} = await openDoor({permission: 'denied'});
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await press('설정 열기');
  expect(openSettings).toHaveBeenCalled();

  await press('코드 입력');
  fireEvent.changeText(await screen.findByLabelText(/입장 코드/), '12A');
  await press('체크인');
  await screen.findByText(
    '게스트 번호나 숫자와 A~F로 된 8자리를 입력해 주세요.',
  );
  fireEvent.changeText(
    screen.getByLabelText(/입장 코드/),
    shortCode(tickets[1].checkInCode),
  );
  await press('체크인');
  await screen.findByText('새벽산책 · 여성 · 1996년생');
  expect(scansSent()).toBe(1);
});

test('staff are warned while the guest list cannot be saved', async () => {
  const {host, event, tickets} = await openDoor();
  const warning = /명단을 저장하지 못했어요/;
  const write = AsyncStorage.setItem.getMockImplementation();
  AsyncStorage.setItem.mockRejectedValue(new Error('The disk is full.'));
  // Other saves fail meanwhile too, and none may escape as an unhandled error.
  act(() => {
    noteServerTime(String(serverNow() + 5000));
    updateUser({...host.user, nickname: '새이름'});
  });
  await host.post('/checkins', {eventId: event.id, qr: tickets[0].qr});
  await screen.findByText(warning);

  AsyncStorage.setItem.mockImplementation(write);
  await host.post('/checkins', {eventId: event.id, qr: tickets[1].qr});
  await waitFor(() => expect(screen.queryByText(warning)).toBeNull());
});

test('submitted guests are still in when the signal goes straight after, also after a restart', async () => {
  const {event, tickets} = await openDoor();
  stopLive();
  await loseSignal();
  show(tickets[0].qr);
  await screen.findByText(/명단에 있어요/);
  network.refuse(`GET /host/events/${event.id}/door`, 503, {times: 99});
  await regainSignal();
  await press('스캔 1건 제출');
  await screen.findByText('1건을 기록했어요');

  network.goOffline();
  await restartApp('Door');
  await loseSignal();
  expect(screen.getByText('1 / 2 입장')).toBeTruthy();
  await waitFor(() => expect(camera.running).toBe(true));
  show(tickets[0].qr);
  await screen.findByText('이미 입장했어요');
});

test('the list of every event of the next 24 hours is saved and kept current', async () => {
  const {host} = await openDoor();
  await waitFor(() => expect(liveConnected.get()).toBe(true));
  const second = await server.event(host, {
    title: '심야 파티',
    startsAt: hoursAfter(await server.now(), 2),
  });
  const ticket = await server.ticket(host, await server.guest(), second);
  await waitFor(() => expect(savedText()).toContain(ticket.id));

  await loseSignal();
  await press(/^이벤트 바꾸기/);
  fireEvent.press(await screen.findByText('심야 파티'));
  await screen.findByText('0 / 1 입장');
  await waitFor(() => expect(camera.running).toBe(true));
  show(ticket.qr);
  await screen.findByText(/명단에 있어요/);
});

test('an offline undo of a check-in whose reply was lost is settled on submit', async () => {
  const {host, event, tickets} = await openDoor();
  stopLive();
  network.refuse(`GET /host/events/${event.id}/door`, 503, {times: 99});
  network.loseReply('POST /checkins');
  show(tickets[0].qr);
  await press('저장된 명단으로 확인');
  await screen.findByText(/명단에 있어요/);
  await loseSignal();
  await press('명단에서 찾기');
  await press(/봄날 입장 취소/);
  await press('입장 취소');
  await screen.findByLabelText(/봄날 체크인/);
  expect(await arrivedAt(host, event)).toBe(1);

  await regainSignal();
  await press('스캔 1건 제출');
  await screen.findByText('1건을 기록했어요');
  expect(await arrivedAt(host, event)).toBe(0);
  expect(screen.getByLabelText(/봄날 체크인/)).toBeTruthy();
});

test('a guest admitted offline whose code is then typed online makes one entry', async () => {
  const {host, event, tickets} = await openDoor();
  await loseSignal();
  show(tickets[0].qr);
  await screen.findByText(/명단에 있어요/);
  await regainSignal();
  await typeCode(shortCode(tickets[0].checkInCode));
  await screen.findByText('이미 스캔했어요');
  await press('스캔 1건 제출');
  await screen.findByText('1건을 기록했어요');
  expect(screen.queryByText(/확인이 필요한 스캔/)).toBeNull();
  const log = await host.get(`/host/events/${event.id}/scans`);
  expect(log.items.map(entry => entry.result)).toEqual(['admitted']);
});

test('the camera checks nobody in behind a sheet', async () => {
  const {tickets} = await openDoor();
  await press('코드 입력');
  const field = await screen.findByLabelText(/입장 코드/);
  show(tickets[0].qr);
  fireEvent.changeText(field, shortCode(tickets[1].checkInCode));
  await press('체크인');
  await screen.findByText(/새벽산책 · 여성/);
  expect(scansSent()).toBe(1);
  show(tickets[0].qr);
  await screen.findByText('2 / 2 입장');
});

test('unsent scans are announced on the Host tab, and a reminder is due before they expire', async () => {
  const {event, tickets} = await openDoor();
  await loseSignal();
  notifee.createTriggerNotification.mockClear();
  show(tickets[0].qr);
  await screen.findByText(/명단에 있어요/);
  act(() => go('Host'));
  await screen.findByText(/까지 제출해야 기록돼요/);
  const hoursAfterEnd = () =>
    notifee.createTriggerNotification.mock.calls.map(([, {timestamp}]) =>
      Math.round(
        (toServerTime(timestamp) - Date.parse(event.endsAt)) / HOUR_MS,
      ),
    );
  await waitFor(() => expect([...new Set(hoursAfterEnd())]).toEqual([1, 21]));
});
