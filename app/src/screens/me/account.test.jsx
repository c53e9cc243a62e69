import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Sentry from '@sentry/react-native';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';
import {entries as keychain} from 'react-native-keychain';
import {hoursAfter} from '../../../../server/testkit/client.js';
import {network, renderApp, server} from '../../../testkit';

const stored = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

test('My page is one request, and logging out leaves nothing of the account', async () => {
  const [staff, guest] = [await server.host(), await server.guest()];
  await server.apply(guest, await server.event(staff, {feeKrw: 30000}));
  await renderApp(guest, 'Me');
  await screen.findByText('결제·환불 내역');
  for (const list of ['payments', 'blocks', 'reports'])
    expect(network.callsTo(`GET /${list}`)).toEqual([]);
  await waitFor(async () => expect(await stored()).toContain('amountKrw'));
  expect(Sentry.setUser).toHaveBeenLastCalledWith({id: guest.id});

  fireEvent.press(screen.getByText('로그아웃'));
  await waitFor(() => expect(screen.getAllByText('로그아웃')).toHaveLength(2));
  fireEvent.press(screen.getAllByText('로그아웃').at(-1));
  await screen.findByText('반가워요!');
  await waitFor(async () =>
    expect(await stored()).not.toMatch(
      new RegExp(`${guest.id}|봄날|amountKrw`),
    ),
  );
  expect(keychain.size).toBe(0);
  expect(Sentry.setUser).toHaveBeenLastCalledWith(null);
});

test('pulling a business profile reloads its header and reviews in place', async () => {
  const {business} = await server.host({name: '옥상달'});
  const calls = ['', '/reviews'].map(
    path => `GET /businesses/${business.id}${path}`,
  );
  const counts = () =>
    calls.map(
      wanted =>
        network.callsTo(wanted).filter(({call}) => call === wanted).length,
    );
  await renderApp(await server.guest(), 'Business', {
    businessId: business.id,
    tab: 'reviews',
  });
  await screen.findByText(/체크인한 참가자만/);
  const before = counts();

  const pull = () => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props;
  act(() => {
    pull().onRefresh();
  });
  expect(pull().refreshing).toBe(true);
  expect(screen.getByText('옥상달')).toBeOnTheScreen();
  expect(screen.getByText(/체크인한 참가자만/)).toBeOnTheScreen();
  await waitFor(() => expect(pull().refreshing).toBe(false));
  expect(counts()).toEqual(before.map(count => count + 1));
});

test('a guest who has checked in is asked to wait for the start, not to cancel', async () => {
  const [staff, guest] = [await server.host(), await server.guest()];
  const startsAt = hoursAfter(await server.now(), 1);
  const event = await server.event(staff, {startsAt});
  const {qr} = await server.ticket(staff, guest, event);
  await staff.post('/checkins', {eventId: event.id, qr});
  await renderApp(guest, 'DeleteAccount');
  await screen.findByText(/시작된 뒤에 계정을 삭제할 수 있어요/);
  expect(screen.queryByText(/먼저 취소해야/)).toBeNull();
});
