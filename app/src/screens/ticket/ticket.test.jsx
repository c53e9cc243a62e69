import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import Clipboard from '@react-native-clipboard/clipboard';
import {
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import {createEventInCalendarAsync} from 'expo-calendar/legacy';
import {AppState, Linking, Platform} from 'react-native';
import {shortCode} from '../../../../rules/ticket.js';
import {hoursAfter} from '../../../../server/testkit/client.js';
import {network, renderApp, restartApp, server} from '../../../testkit';
import {liveConnected} from '../../services/connection/live';
import {loadTokens, saveTokens} from '../../services/signIn/tokenVault';
import {listValues} from '../../services/storage/userStore';

const mockPhone = {brightness: 0.3, awake: new Set()};
jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => mockPhone.brightness,
  setBrightnessAsync: jest.fn(async value => (mockPhone.brightness = value)),
  restoreSystemBrightnessAsync: jest.fn(
    async () => (mockPhone.brightness = 0.3),
  ),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async tag => mockPhone.awake.add(tag),
  deactivateKeepAwake: async tag => mockPhone.awake.delete(tag),
}));

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(async () => ({})),
}));

const QR = '입장용 QR 코드';
const screenIs = (brightness, awake) =>
  waitFor(() =>
    expect([mockPhone.brightness, mockPhone.awake.size]).toEqual([
      brightness,
      awake,
    ]),
  );
const moveApp = state =>
  act(() =>
    AppState.addEventListener.mock.calls.forEach(
      ([name, hear]) => name === 'change' && hear(state),
    ),
  );

async function tonight() {
  const [host, guest] = [await server.host(), await server.guest()];
  const event = await server.event(host, {
    startsAt: hoursAfter(await server.now(), 1),
    address: '서울 강남구 예시로 12',
  });
  return {host, guest, event};
}

async function openTicket() {
  const {host, guest, event} = await tonight();
  const ticket = await server.ticket(host, guest, event);
  AppState.addEventListener.mockClear();
  await renderApp(guest, 'Ticket', {applicationId: ticket.id});
  await screen.findByLabelText(QR);
  return {host, guest, event, ticket};
}

test('a ticket that was never opened shows on a cold start with no network and an expired token', async () => {
  const {host, guest, event} = await tonight();
  const {id} = await server.apply(guest, event);
  await renderApp(guest);
  await waitFor(() => expect(liveConnected.get()).toBe(true));
  await host.post(`/host/applications/${id}/approve`);
  const {checkInCode} = await guest.get(`/applications/${id}`);
  await waitFor(() =>
    expect(listValues('cache:myApplications("upcoming")')[0][1].json).toContain(
      checkInCode,
    ),
  );

  network.goOffline();
  await saveTokens({...(await loadTokens()), refreshAtMs: 0});
  await restartApp('Ticket', {applicationId: id});
  await screen.findByLabelText(QR);
  expect(screen.getByText(shortCode(checkInCode))).toBeTruthy();
  fireEvent.press(screen.getByRole('button', {name: '주소 복사'}));
  expect(Clipboard.setString).toHaveBeenCalledWith('서울 강남구 예시로 12');
});

test("the event goes to the system's calendar sheet, and the address to its map", async () => {
  const {event} = await openTicket();
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue('17.4');
  fireEvent.press(screen.getByLabelText('캘린더에 추가'));
  await waitFor(() => expect(createEventInCalendarAsync).toHaveBeenCalled());
  expect(createEventInCalendarAsync).toHaveBeenCalledWith({
    title: event.title,
    startDate: new Date(event.startsAt),
    endDate: new Date(event.endsAt),
    location: '서울 강남구 예시로 12',
    notes: '라운지 달빛\n달빛살롱',
  });
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  fireEvent.press(screen.getByLabelText('지도'));
  expect(decodeURIComponent(openUrl.mock.lastCall[0])).toBe(
    `${Platform.select({ios: 'maps://', android: 'geo:0,0'})}?q=서울 강남구 예시로 12`,
  );
});

test('the screen is bright and awake only while the QR is in front', async () => {
  const {host, event, ticket} = await openTicket();
  await screenIs(1, 1);
  moveApp('background');
  await screenIs(0.3, 0);
  moveApp('active');
  await screenIs(1, 1);
  await host.post('/checkins', {eventId: event.id, qr: ticket.qr});
  await screen.findByText(/12:00에 체크인했어요/);
  await screenIs(0.3, 0);
  await host.delete(`/checkins/${ticket.id}`);
  await screenIs(1, 1);

  fireEvent.press(screen.getByRole('button', {name: '닫기'}));
  await screenIs(0.3, 0);
  expect(restoreSystemBrightnessAsync.mock.calls.length > 0).toBe(
    Platform.OS === 'android',
  );
});

test('the QR shows although brightness fails, and goes for good once cancelled', async () => {
  setBrightnessAsync.mockRejectedValue(new Error('refused'));
  const {guest, ticket} = await openTicket();
  await guest.post(`/applications/${ticket.id}/cancel`);
  await screen.findByText('취소된 티켓이에요');

  network.goOffline();
  await restartApp('Ticket', {applicationId: ticket.id});
  await screen.findByText('연결할 수 없어요');
  expect(screen.queryByLabelText(QR)).toBeNull();
});
