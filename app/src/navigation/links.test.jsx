import {act, screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {renderApp, server} from '../../testkit';
import config from '../config';
import {signIn} from '../store/account';
import {navigationRef} from './go';

const arriveAt = (name, params) =>
  waitFor(() =>
    expect(navigationRef.current?.getCurrentRoute()).toMatchObject({
      name,
      params,
    }),
  );

test("in the installed app, a public page's link names its event at sign-in and opens its screen", async () => {
  const host = await server.host();
  const event = await server.event(host, {title: '링크로 온 파티'});
  Linking.getInitialURL.mockResolvedValueOnce(
    `${config.apiUrl}/e/${event.id}?igsh=abc`,
  );
  await renderApp();
  expect(await screen.findByText(event.title)).toBeOnTheScreen();

  const guest = await server.guest();
  await act(() => signIn(guest));
  await arriveAt('Event', {eventId: event.id});
  Linking.addEventListener.mock.lastCall[1]({
    url: `${config.apiUrl}/b/${host.business.id}`,
  });
  await arriveAt('Business', {businessId: host.business.id});
});
