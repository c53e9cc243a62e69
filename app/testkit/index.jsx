import {render, screen, waitFor} from '@testing-library/react-native';
import {demoClient} from '../../server/testkit/client.js';
import App from '../App';
import {go, navigationRef} from '../src/navigation/go';
import {writeDeviceValue} from '../src/services/storage/deviceStore';
import {online} from '../src/services/connection/network';
import {saveTokens} from '../src/services/signIn/tokenVault';
import {USER_KEY} from '../src/store/account';

/** Shared with later tests and frozen at TEST_START: make your own people, and put its clock back. */
export const server = demoClient(process.env.TEST_SERVER_URL);

export const network = globalThis.testNetwork;

/** Starts the whole app on what the fake device holds, signed in as `person` if one is given. */
export async function renderApp(person, screenName, params) {
  if (person) {
    await writeDeviceValue(USER_KEY, person.user);
    await saveTokens({
      accessToken: person.accessToken,
      refreshToken: person.refreshToken,
      refreshAtMs: Date.now() + 600_000,
    });
  }
  online.set(true);
  render(<App />);
  await waitFor(() =>
    expect(
      navigationRef.isReady() || screen.queryByText('OFFLINE PARTY'),
    ).toBeTruthy(),
  );
  if (screenName) go(screenName, params);
}

/** Closes the app and opens it again. */
export async function restartApp(screenName, params) {
  screen.unmount();
  await renderApp(null, screenName, params);
}
