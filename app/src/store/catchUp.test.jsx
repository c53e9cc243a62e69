import {screen, waitFor} from '@testing-library/react-native';
import {BackgroundTaskResult, registered} from 'expo-background-task';
import {tasks} from 'expo-task-manager';
import {entries as keychain} from 'react-native-keychain';
import QRCode from 'react-native-qrcode-svg';
import {HOUR_MS, toMs} from '../../../rules/koreaTime.js';
import {hoursAfter} from '../../../server/testkit/client.js';
import {network, renderApp, server} from '../../testkit';
import {tray} from '../../testkit/nativeTray';
import {liveConnected} from '../services/connection/live';
import {toServerTime} from '../services/connection/serverClock';
import {readDeviceValue} from '../services/storage/deviceStore';
import {signOut, USER_KEY} from './account';
import {api} from './api';
import './catchUp';
import store from './index';
import {userLeft} from './sessionSlice';

const {Success, Failed} = BackgroundTaskResult;
const systemRunsTask = () => tasks.get('catch-up')();

function endProcess() {
  screen.unmount();
  store.dispatch(userLeft());
  store.dispatch(api.util.resetApiState());
  network.reset();
}

async function applicantWithApp() {
  const [host, guest] = await Promise.all([server.host(), server.guest()]);
  const event = await server.event(host);
  const {id} = await server.apply(guest, event);
  await renderApp(guest);
  await waitFor(() => expect(tray.scheduled.size).toBe(1));
  await liveConnected.until(Boolean);
  const approve = () => host.post(`/host/applications/${id}/approve`);
  return {host, guest, event, id, approve};
}

const hoursBefore = startsAt =>
  [...tray.scheduled.values()].map(({trigger}) =>
    Math.round((toMs(startsAt) - toServerTime(trigger.timestamp)) / HOUR_MS),
  );

test('a closed app shows an approval once, and its ticket then opens with no signal', async () => {
  const {event, id, approve} = await applicantWithApp();
  expect([...registered]).toEqual(['catch-up']);
  endProcess();
  const tokens = [...keychain.values()];
  await approve();

  expect(await systemRunsTask()).toBe(Success);
  expect([...tray.shown.keys()]).toEqual([`approved:${id}`]);
  tray.shown.clear();
  await systemRunsTask();
  expect(tray.shown.size).toBe(0);
  expect(network.callsTo('').map(({call}) => call)).toEqual(
    Array(2).fill('POST /auth/catch-up'),
  );
  expect([...keychain.values()]).toEqual(tokens);

  endProcess();
  network.goOffline();
  await renderApp(null, 'Ticket', {applicationId: id});
  await waitFor(() => screen.UNSAFE_getByType(QRCode));
  expect(screen.getAllByText(event.title).length).toBeGreaterThan(0);
});

test('reminders follow a move and a cancellation, and what was heard live is not repeated', async () => {
  const {host, event, id, approve} = await applicantWithApp();
  await approve();
  await waitFor(() => expect(hoursBefore(event.startsAt)).toEqual([24, 2]));
  endProcess();
  tray.shown.clear();

  const startsAt = hoursAfter(event.startsAt, 48);
  await host.patch(`/host/events/${event.id}`, {
    startsAt,
    endsAt: hoursAfter(startsAt, 3),
  });
  await systemRunsTask();
  expect(hoursBefore(startsAt)).toEqual([24, 2]);

  await host.post(`/host/events/${event.id}/cancel`, {reason: '폭설'});
  await systemRunsTask();
  expect(tray.scheduled.size).toBe(0);
  expect([...tray.shown.keys()]).toEqual([
    `event_changed:${event.id}`,
    `event_cancelled:${id}`,
  ]);
});

test('a locked keychain, no signal and a refused token change nothing', async () => {
  const {guest, approve} = await applicantWithApp();
  endProcess();
  await approve();

  const locked = jest.spyOn(keychain, 'get').mockImplementation(() => {
    throw new Error('User interaction is not allowed.');
  });
  expect(await systemRunsTask()).toBe(Failed);
  locked.mockRestore();
  network.goOffline();
  expect(await systemRunsTask()).toBe(Failed);
  network.goOnline();
  const {refreshToken} = guest;
  await server.visitor.post('/auth/refresh', {refreshToken});
  expect(await systemRunsTask()).toBe(Failed);

  expect([tray.shown.size, tray.scheduled.size, keychain.size]).toEqual([
    0, 1, 1,
  ]);
  expect(await readDeviceValue(USER_KEY)).toMatchObject({id: guest.id});
  expect((await guest.send('GET', '/me')).status).toBe(200);
});

test('news that arrives after a logout is dropped, and the task is withdrawn', async () => {
  const {approve} = await applicantWithApp();
  await approve();
  const release = network.holdReply('POST /auth/catch-up');
  const running = systemRunsTask();
  await waitFor(() =>
    expect(network.callsTo('POST /auth/catch-up')).toHaveLength(1),
  );
  await signOut();
  release();
  await running;
  await waitFor(() => expect(registered.size).toBe(0));
  expect([tray.shown.size, tray.scheduled.size]).toEqual([0, 0]);
});
