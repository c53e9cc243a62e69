import AsyncStorage from '@react-native-async-storage/async-storage';
import {renderHook, waitFor} from '@testing-library/react-native';
import {Provider} from 'react-redux';
import {network, renderApp, restartApp, server} from '../../testkit';
import useWrite from '../hooks/useWrite';
import {online} from '../services/network';
import {serverNow} from '../services/serverClock';
import {loadTokens, saveTokens} from '../services/tokenVault';
import {listValues} from '../services/userStore';
import {api} from './api';
import store from './index';
import {forgetSaved, LIMITS} from './savedQueries';

const {probe} = api.injectEndpoints({
  endpoints: build => ({
    probe: build.query({
      query: ({name}) => `/me?probe=${name}`,
      providesTags: ['Reviews'],
      extraOptions: {
        pin: ({name}) => name === 'pinned',
        save: ({name}) => name !== 'secret',
      },
    }),
  }),
}).endpoints;

const load = arg =>
  store.dispatch(probe.initiate(arg, {subscribe: false, forceRefetch: true}));
const shown = name => probe.select({name})(store.getState()).data;

describe('saved reads', () => {
  test("are there at a cold start with no network and an expired token, as is the server's time", async () => {
    const guest = await server.guest();
    await renderApp(guest);
    await Promise.all([
      load({name: 'plain'}),
      load({name: 'secret'}),
      load({name: 'near', lat: 37.57}),
    ]);
    await saveTokens({...(await loadTokens()), refreshAtMs: 0});
    network.goOffline();
    await restartApp();

    expect(shown('plain').user.id).toBe(guest.id);
    expect(shown('secret')).toBeUndefined();
    expect(String(await AsyncStorage.getAllKeys())).not.toMatch(
      /secret|37\.57/,
    );
    expect(new Date(serverNow()).toISOString().slice(0, 13)).toBe(
      '2027-03-01T03',
    );
    await waitFor(() => expect(online.get()).toBe(false));
  });

  test('outlast a failed refresh and an invalidation, but not a 404', async () => {
    await renderApp(await server.guest());
    await load({name: 'kept'});
    network.refuse('GET /me?probe=kept', 503, {times: 2});
    expect((await load({name: 'kept'})).error.httpStatus).toBe(503);
    expect(network.callsTo('GET /me?probe=kept')).toHaveLength(3);
    store.dispatch(api.util.invalidateTags(['Reviews']));
    expect(shown('kept')).toBeDefined();

    network.refuse('GET /me?probe=kept', 404);
    await load({name: 'kept'});
    expect(shown('kept')).toBeUndefined();
    await restartApp();
    expect(shown('kept')).toBeUndefined();
  });

  test('are bounded, oldest first, apart from pinned ones', async () => {
    await renderApp(await server.guest());
    await load({name: 'pinned'});
    await load({name: 'oldest'});
    for (let name = 0; name < LIMITS.rows; name++) {
      await store.dispatch(api.util.upsertQueryData('probe', {name}, {name}));
    }
    expect(listValues('cache:probe').length).toBeLessThanOrEqual(
      LIMITS.rows + 1,
    );
    expect(listValues('cache:me(')).toHaveLength(1);
    await restartApp();
    expect(
      [shown('pinned'), shown('oldest'), shown(LIMITS.rows - 1)].map(Boolean),
    ).toEqual([true, false, true]);

    store.dispatch(forgetSaved(probe, {name: 'pinned'}));
    await restartApp();
    expect(shown('pinned')).toBeUndefined();
  });
});

describe('a write', () => {
  const keysSent = () =>
    network
      .callsTo('POST /me/business')
      .map(({headers}) => headers['idempotency-key']);
  const wrapper = ({children}) => <Provider store={store}>{children}</Provider>;

  async function joinWrite() {
    await renderApp(await server.guest());
    const {result} = renderHook(
      () => useWrite(inviteCode => ({url: '/me/business', data: {inviteCode}})),
      {wrapper},
    );
    const {inviteCode} = await server.visitor.post('/demo/businesses', {
      name: '옥상달',
      region: 'seoul',
    });
    return {write: result.current, inviteCode};
  }

  test('is sent once when tapped twice, and Retry after a lost reply gets the first answer', async () => {
    const {write, inviteCode} = await joinWrite();
    network.loseReply('POST /me/business');
    const [first, second] = await Promise.all([
      write.run(inviteCode),
      write.run(inviteCode),
    ]);
    expect([first.error.code, second.ignored]).toEqual(['network', true]);
    expect(keysSent()).toHaveLength(1);

    network.refuse('POST /me/business', 429);
    await write.retry();
    expect((await write.run(inviteCode)).data.user.role).toBe('host');
    expect(new Set(keysSent()).size).toBe(1);
  });

  test('takes a new key after a refusal or a change of body', async () => {
    const {write, inviteCode} = await joinWrite();
    expect((await write.run('WRONG-CODE')).error.code).toBe('invalid_invite');
    network.loseReply('POST /me/business');
    await write.retry();
    expect((await write.run(inviteCode)).ok).toBe(true);
    expect(new Set(keysSent()).size).toBe(3);
  });
});
