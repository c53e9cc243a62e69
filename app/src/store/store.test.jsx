import AsyncStorage from '@react-native-async-storage/async-storage';
import {renderHook, screen, waitFor} from '@testing-library/react-native';
import {Provider} from 'react-redux';
import {hoursAfter} from '../../../server/testkit/client.js';
import {network, renderApp, restartApp, server} from '../../testkit';
import useWrite from '../hooks/useWrite';
import {probeServer} from '../services/connection/http';
import {liveConnected} from '../services/connection/live';
import {online} from '../services/connection/network';
import {serverNow} from '../services/connection/serverClock';
import {request} from '../services/signIn/session';
import {loadTokens, saveTokens} from '../services/signIn/tokenVault';
import {listValues, writeValue} from '../services/storage/userStore';
import {api} from './api';
import store from './index';
import {itemsOf, notePlace} from './paging';
import {LIMITS} from './savedAnswers';
import {forgetSaved, keepSaved} from './savedQueries';

const {probe} = api.injectEndpoints({
  endpoints: build => ({
    probe: build.query({
      query: ({name}) => `/me?probe=${name}`,
      providesTags: ['Reviews'],
    }),
  }),
}).endpoints;
keepSaved({
  probe: {
    pin: ({name}) => name === 'pinned',
    only: ({name}) => name !== 'secret',
  },
});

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

  test('wait for an endpoint that loads late, and come back upgraded unless a later release wrote them', async () => {
    await renderApp(await server.guest());
    for (const [arg, version] of [['first'], ['second', 2], ['later', 3]]) {
      const key = `lateProbe("${arg}")`;
      const json = JSON.stringify({
        endpointName: 'lateProbe',
        originalArgs: arg,
        data: {arg},
      });
      await writeValue(`cache:${key}`, {key, json, savedAt: 1234, version});
    }
    await restartApp();
    const {lateProbe, unlisted} = api.injectEndpoints({
      endpoints: build => ({
        lateProbe: build.query({query: () => '/me'}),
        unlisted: build.query({query: () => '/me'}),
      }),
    }).endpoints;
    keepSaved({lateProbe: {upgrades: [data => ({...data, added: true})]}});

    const entry = arg => lateProbe.select(arg)(store.getState());
    expect(['first', 'second', 'later'].map(arg => entry(arg).data)).toEqual([
      {arg: 'first', added: true},
      {arg: 'second'},
      undefined,
    ]);
    expect(entry('first').fulfilledTimeStamp).toBe(1234);
    expect((await store.dispatch(unlisted.initiate())).data.user).toBeDefined();
    expect(listValues('cache:unlisted')).toEqual([]);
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

test('launch reads my applications once, and all again when a late socket connects', async () => {
  const [host, guest] = [await server.host(), await server.guest()];
  const event = await server.event(host);
  const connect = network.holdReply('SOCKET');
  const answer = network.holdReply('GET /applications');
  await renderApp(guest, 'Event', {eventId: event.id});
  await screen.findByText('참가 조건');
  const isMine = ({headers}) =>
    headers.authorization.endsWith(guest.accessToken);
  expect(network.callsTo('GET /applications').filter(isMine)).toHaveLength(1);

  const {id} = await server.ticket(host, guest, event);
  connect();
  await waitFor(() => expect(liveConnected.get()).toBe(true));
  answer();
  await screen.findByText('19자리 남음');
  // This answer was still on its way at the handshake.
  await waitFor(() =>
    expect(listValues('cache:myApplications')[0]?.[1].json).toContain(id),
  );
});

test('a refresh of a long list reads three pages around the reader, and loses no row', async () => {
  const host = await server.host();
  const now = await server.now();
  const addEvent = hours =>
    server.event(host, {startsAt: hoursAfter(now, hours), status: 'draft'});
  const events = await Promise.all(
    Array.from({length: 101}, (_, index) => addEvent(50 + index)),
  );
  await renderApp(host);

  const read = async options =>
    (
      await store.dispatch(
        api.endpoints.hostEvents.initiate('drafts', {
          subscribe: false,
          forceRefetch: true,
          ...options,
        }),
      )
    ).data;
  await read();
  for (let page = 1; page < 6; page++) await read({direction: 'forward'});
  async function refreshAt(pageIndex) {
    const leave = notePlace(
      {endpointName: 'hostEvents', originalArgs: 'drafts'},
      pageIndex,
    );
    network.reset();
    const data = await read();
    leave();
    expect(network.callsTo('GET /host/events')).toHaveLength(3);
    expect(itemsOf(data).map(({id}) => id)).toEqual(events.map(({id}) => id));
    return data.pages.map(({isStale}) => (isStale ? '-' : 'F')).join('');
  }

  events.unshift(await addEvent(49));
  expect(await refreshAt(0)).toBe('FFF---');
  expect(await refreshAt(3)).toBe('--FFF-');
  expect(await refreshAt(5)).toBe('---FFF');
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
    return {write: result.current, result, inviteCode};
  }

  test('is sent once when tapped twice, and a lost reply is found out once the signal is back', async () => {
    const {write, result, inviteCode} = await joinWrite();
    network.holdReply('POST /me/business');
    const taps = Promise.all([write.run(inviteCode), write.run(inviteCode)]);
    await waitFor(async () =>
      expect((await request({url: '/me'})).user.role).toBe('host'),
    );
    network.goOffline();
    await waitFor(() => expect(online.get()).toBe(false));
    await waitFor(() =>
      expect(result.current).toMatchObject({
        checking: true,
        sending: false,
        error: undefined,
      }),
    );

    network.goOnline();
    await probeServer();
    const [first, second] = await taps;
    expect([first.data.user.role, second.ignored]).toEqual(['host', true]);
    expect(keysSent()).toHaveLength(1);
  });

  test('that never arrived is an error, and Retry keeps its key', async () => {
    const {write, inviteCode} = await joinWrite();
    network.refuse('POST /me/business', 502);
    expect((await write.run(inviteCode)).error.code).toBe('server');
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
    expect((await write.retry()).error.code).toBe('invalid_invite');
    expect((await write.run(inviteCode)).ok).toBe(true);
    expect(new Set(keysSent()).size).toBe(3);
  });
});
