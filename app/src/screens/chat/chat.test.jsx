import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, screen, waitFor} from '@testing-library/react-native';
import {io} from 'socket.io-client';
import {hoursAfter} from '../../../../server/testkit/client.js';
import {network, renderApp, restartApp, server} from '../../../testkit';
import {tray} from '../../../testkit/nativeTray';
import {hurryLive, liveConnected} from '../../services/connection/live';
import {clockOffsetMs} from '../../services/connection/serverClock';
import {signOut} from '../../store/account';

const {scheduled} = tray;
const sockets = [];

afterEach(() => sockets.splice(0).forEach(socket => socket.close()));

async function party() {
  const [host, guest] = [await server.host(), await server.guest()];
  const event = await server.event(host);
  const ticket = await server.ticket(host, guest, event);
  const socket = io(server.url, {
    auth: {token: host.accessToken},
    transports: ['websocket'],
    forceNew: true,
  });
  sockets.push(socket);
  const roomId = event.id;
  const say = text =>
    socket.emitWithAck('message:send', {roomId, text, clientId: text});
  return {host, guest, event, ticket, roomId, say};
}

const untilConnected = (wanted = true) =>
  waitFor(() => {
    hurryLive();
    expect(liveConnected.get()).toBe(wanted);
  });
const bubbles = () =>
  screen
    .queryAllByLabelText(/^달빛지기: /)
    .map(bubble => bubble.props.accessibilityLabel.split(': ')[1])
    .reverse();

test('a hidden message leaves the open room and the device, also if hidden while disconnected', async () => {
  const {host, guest, event, roomId, say} = await party();
  const reporters = await Promise.all([1, 2, 3].map(() => server.guest()));
  for (const reporter of reporters) await server.ticket(host, reporter, event);
  const hide = ({message}) =>
    Promise.all(
      reporters.map(reporter =>
        reporter.post('/reports', {
          targetType: 'message',
          targetId: message.id,
          reason: 'spam',
        }),
      ),
    );
  const onDevice = async () =>
    JSON.stringify(
      await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
    );
  await say('안내');
  const adverts = [await say('광고1'), await say('광고2'), await say('광고3')];
  await renderApp(guest, 'Room', {roomId});
  await untilConnected();
  await waitFor(() => expect(bubbles()).toHaveLength(4));

  await hide(adverts[0]);
  await waitFor(() => expect(bubbles()).toEqual(['안내', '광고2', '광고3']));
  network.goOffline();
  await untilConnected(false);
  await hide(adverts[1]);
  network.goOnline();
  await untilConnected();
  await waitFor(() => expect(bubbles()).toEqual(['안내', '광고3']));

  await restartApp('Chats');
  await untilConnected();
  await hide(adverts[2]);
  await screen.findByText('달빛지기: 안내');
  await waitFor(async () => expect(await onDevice()).not.toContain('광고'));
  expect(await onDevice()).toContain('안내');
});

test('the tray: a tapped note opens its room, and reminders follow tickets until logout', async () => {
  const {host, guest, event, ticket, say} = await party();
  const hoursBefore = ({startsAt}) =>
    [...scheduled.values()].map(({trigger}) =>
      Math.round(
        (Date.parse(startsAt) - trigger.timestamp - clockOffsetMs.get()) /
          3_600_000,
      ),
    );
  await renderApp(guest);
  await untilConnected();
  await waitFor(() => expect(hoursBefore(event)).toEqual([24, 2]));

  await say('비밀');
  await waitFor(() => expect(tray.shown.size).toBe(1));
  const [notification] = tray.shown.values();
  expect(notification).toMatchObject({
    title: '새 메시지가 있어요',
    body: event.title,
  });
  act(() => tray.tap(notification));
  await waitFor(() => expect(bubbles()).toEqual(['비밀']));

  await guest.post(`/applications/${ticket.id}/cancel`);
  await screen.findByText(/승인된 동안에만/);
  expect(screen.queryByLabelText('보내기')).toBeNull();
  await waitFor(() => expect(scheduled.size).toBe(0));

  const startsAt = hoursAfter(await server.now(), 10);
  const tonight = await server.event(host, {startsAt});
  await server.ticket(host, guest, tonight);
  await waitFor(() => expect(hoursBefore(tonight)).toEqual([2]));
  await act(() => signOut());
  expect(scheduled.size).toBe(0);
});
