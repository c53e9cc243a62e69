import notifee, {AlarmType} from '@notifee/react-native';
import {waitFor} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {renderApp, server} from '../../../testkit';
import {tray} from '../../../testkit/nativeTray';

beforeEach(() => notifee.requestPermission.mockClear());

test('after a reinstall a guest is asked again, and reminders ring even in Doze', async () => {
  const [host, guest] = await Promise.all([server.host(), server.guest()]);
  await server.ticket(host, guest, await server.event(host));
  tray.channels.set('events', {id: 'events'});
  await renderApp(guest);
  await waitFor(() => expect(tray.scheduled.size).toBe(2));
  expect(notifee.requestPermission).toHaveBeenCalledTimes(1);

  const [{note, trigger}] = tray.scheduled.values();
  expect({note, trigger, channels: [...tray.channels.values()]}).toMatchObject(
    Platform.select({
      ios: {note: {ios: {sound: 'default'}}},
      android: {
        channels: [{id: note.android?.channelId, sound: 'default'}],
        trigger: {alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE}},
      },
    }),
  );
});

test('a host is asked for permission without having applied to anything', async () => {
  await renderApp(await server.host());
  await waitFor(() =>
    expect(notifee.requestPermission).toHaveBeenCalledTimes(1),
  );
});
