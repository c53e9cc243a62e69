// Find, apply, pay and get in, through the code that only phones run.
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {openAuthSessionAsync} from 'expo-web-browser';
import {Linking, Platform} from 'react-native';
import {trigger} from 'react-native-haptic-feedback';
import QRCode from 'react-native-qrcode-svg';
import {hoursAfter} from '../../server/testkit/client.js';
import {renderApp, server} from '../testkit';
import {presentSystemScreen} from '../testkit/nativeModal';
import {fieldCommands} from '../testkit/nativeTextInput';
import {tray} from '../testkit/nativeTray';
import ko from './locales/ko';
import {camera, resetCamera, showToCamera} from './screens/door/camera.testkit';
import {signOut} from './store/account';

jest.unmock('react-native-vision-camera');
jest.mock(
  'react-native-nitro-modules',
  () => require('./screens/door/camera.testkit').nitroModules,
);

const press = async text =>
  fireEvent.press((await screen.findAllByText(text)).at(-1));

function payAtCheckout() {
  const listen = jest.spyOn(Linking, 'addEventListener');
  openAuthSessionAsync.mockImplementation((checkoutUrl, returnUrl) => {
    const url = `${returnUrl}?methodToken=sandbox-ok`;
    if (Platform.OS === 'android')
      listen.mock.calls.forEach(([, follow]) => follow({url}));
    return presentSystemScreen('the checkout', {type: 'success', url});
  });
}

test('a guest searches, pays and hears the answer, and the host scans their QR', async () => {
  const [host, guest] = await Promise.all([server.host(), server.guest()]);
  const event = await server.event(host, {
    title: '은하수 옥상 파티',
    startsAt: hoursAfter(await server.now(), 1),
    feeKrw: 30_000,
  });
  payAtCheckout();
  await renderApp(guest, 'Search');
  const search = await screen.findByRole('searchbox');
  fireEvent.changeText(search, '은하수');
  fireEvent(search, 'submitEditing');
  await press(event.title);
  await press(/신청하기/);
  await press(ko.apply.agreePaid);
  await press(ko.apply.submitPaid);
  await press('30,000원 결제하기');
  await screen.findByText(ko.apply.pay.paid);

  const [{id}] = (await guest.get('/applications')).items;
  await host.post(`/host/applications/${id}/approve`);
  await waitFor(() => expect(tray.shown.has(`approved:${id}`)).toBe(true));
  act(() => tray.tap(tray.shown.get(`approved:${id}`)));
  await press('체크인 QR');
  const {value} = (await waitFor(() => screen.UNSAFE_getByType(QRCode))).props;
  await act(() => signOut());
  screen.unmount();

  resetCamera();
  await renderApp(host, 'Door');
  await waitFor(() => expect(camera.running).toBe(true));
  act(() => showToCamera(value));
  await screen.findByText('입장 완료');
  expect(trigger).toHaveBeenLastCalledWith(
    'notificationSuccess',
    expect.objectContaining({ignoreAndroidSystemSettings: true}),
  );
  fireEvent.press(screen.getByLabelText(/코드/));
  await waitFor(() =>
    expect(fieldCommands).toContainEqual([
      'focus',
      expect.stringContaining('코드'),
    ]),
  );
});
