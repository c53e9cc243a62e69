import AsyncStorage from '@react-native-async-storage/async-storage';
import {GoogleSignin} from '@react-native-google-signin/google-signin';
import * as Sentry from '@sentry/react-native';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {entries as keychain} from 'react-native-keychain';
import {network, renderApp, restartApp, server} from '../../../testkit';
import config from '../../config';
import {navigationRef} from '../../navigation/go';
import {liveConnected, startLive} from '../../services/connection/live';
import {request} from '../../services/signIn/session';
import {loadTokens, saveTokens} from '../../services/signIn/tokenVault';
import {readValue, writeValue} from '../../services/storage/userStore';
import store from '../../store';
import {currentUser, signIn, signOut} from '../../store/account';
import {api} from '../../store/api';

const press = async text => fireEvent.press(await screen.findByText(text));
const connected = () => waitFor(() => expect(liveConnected.get()).toBe(true));
const refreshes = () => network.callsTo('POST /auth/refresh');

async function restartWithTokens(changes) {
  await saveTokens({...(await loadTokens()), ...changes});
  await restartApp();
}

describe('signing up', () => {
  test('a birth date is read however it is typed, and a wrong one names its fault', async () => {
    await renderApp();
    await press('새로 가입하기');
    const field = await screen.findByLabelText('생년월일');
    for (const typed of [
      '19960305',
      '1996.3.5',
      '1996-03-05',
      '1996년 3월 5일',
    ]) {
      fireEvent.changeText(field, typed);
      expect(await screen.findByText('1996년 3월 5일')).toBeOnTheScreen();
    }
    for (const [typed, fault] of [
      ['19960230', /달력에 없는 날짜/],
      ['20300101', /아직 오지 않은 날짜/],
    ]) {
      fireEvent.changeText(field, typed);
      await press('다음');
      expect(await screen.findByText(fault)).toBeOnTheScreen();
    }
    expect(screen.queryByText('맞아요')).toBeNull();
    expect(network.callsTo('POST /auth/signup')).toEqual([]);
  });

  test("Google's token signs in, and a link that came meanwhile is followed", async () => {
    const guest = await server.guest();
    const {idToken} = await server.visitor.post('/demo/id-token', {
      subject: guest.subject,
    });
    jest.replaceProperty(config, 'googleWebClientId', 'web-client');
    GoogleSignin.signIn
      .mockRejectedValueOnce(new Error('no Play services'))
      .mockResolvedValueOnce({type: 'success', data: {idToken}});
    await renderApp();
    Linking.addEventListener.mock.lastCall[1]({
      url: 'offlineparty://app/chats',
    });

    fireEvent.press(await screen.findByLabelText('Google 계정으로 계속하기'));
    expect(
      await screen.findByText(/Google 로그인을 열지 못했어요/),
    ).toBeOnTheScreen();
    fireEvent.press(await screen.findByLabelText('Google 계정으로 계속하기'));
    await waitFor(() =>
      expect(navigationRef.current?.getCurrentRoute().name).toBe('Chats'),
    );
    expect(currentUser().id).toBe(guest.id);
  });
});

describe('staying signed in', () => {
  test('an early refresh, five 401s and a socket handshake share one refresh', async () => {
    await renderApp(await server.guest());
    await connected();
    const calls = Array.from({length: 5}, (_, index) => `/me?n=${index}`);
    const releaseRefresh = network.holdReply('POST /auth/refresh');
    network.refuse('GET /me?n=', 401, {times: 5});
    const replies = calls.map(url => request({url}));
    await waitFor(() => expect(network.callsTo('GET /me?n=')).toHaveLength(5));

    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 700_000);
    replies.push(request({url: '/me'}));
    startLive();
    clock.mockRestore();
    releaseRefresh();

    expect(
      new Set((await Promise.all(replies)).map(({user}) => user.id)),
    ).toEqual(new Set([currentUser().id]));
    await connected();
    expect(refreshes()).toHaveLength(1);
  });

  test('a refresh whose reply is lost, or that meets a 429 or 503, signs nobody out', async () => {
    const guest = await server.guest();
    await renderApp(guest);
    screen.unmount();
    network.loseReply('POST /auth/refresh');
    network.refuse('POST /auth/refresh', 429);
    network.refuse('POST /auth/refresh', 503);
    await restartWithTokens({accessToken: 'expired', refreshAtMs: 0});
    await waitFor(async () =>
      expect((await request({url: '/me'})).user.id).toBe(guest.id),
    );
    expect(refreshes()).toHaveLength(4);
    expect(currentUser().id).toBe(guest.id);
  });

  test('a 401 on refresh returns to sign-in and says why', async () => {
    const guest = await server.guest();
    await server.visitor.post('/auth/logout', {
      refreshToken: guest.refreshToken,
    });
    await renderApp(guest);
    expect(await screen.findByText(/로그인이 만료됐어요/)).toBeOnTheScreen();
    await waitFor(() => expect(keychain.size).toBe(0));
  });

  test('tokens that the keychain kept through a reinstall are wiped', async () => {
    await renderApp(await server.guest());
    screen.unmount();
    await AsyncStorage.clear();
    expect(keychain.size).toBe(1);
    await renderApp();
    expect(screen.getByText('반가워요!')).toBeOnTheScreen();
    expect(keychain.size).toBe(0);
  });

  test('the socket comes back by itself, and joining a business shows the Host tab', async () => {
    const guest = await server.guest();
    await renderApp(guest);
    await connected();
    network.goOffline();
    await waitFor(() => expect(liveConnected.get()).toBe(false));
    const {inviteCode} = await server.visitor.post('/demo/businesses', {
      name: '옥상달',
      region: 'seoul',
    });
    await guest.post('/me/business', {inviteCode});
    expect(screen.queryByRole('tab', {name: '호스트'})).toBeNull();
    network.goOnline();
    expect(await screen.findByRole('tab', {name: '호스트'})).toBeOnTheScreen();
    await connected();
  });
});

describe('logging out', () => {
  test("A's late reply is dropped once B has signed in, and nothing of A is left", async () => {
    const [a, b] = await Promise.all([
      server.guest({nickname: '먼저온사람'}),
      server.guest(),
    ]);
    await renderApp(a);
    await store.dispatch(
      api.endpoints.me.initiate(undefined, {subscribe: false}),
    );
    await writeValue('note', 'private');
    const release = network.holdReply('GET /me?late');
    const late = request({url: '/me?late'}).catch(error => error);
    await waitFor(() =>
      expect(network.callsTo('GET /me?late')).toHaveLength(1),
    );

    await signOut();
    expect(keychain.size).toBe(0);
    expect(Sentry.setUser).toHaveBeenLastCalledWith(null);
    await signIn(b);
    release();

    expect(await late).toEqual({httpStatus: 401, code: 'signed_out'});
    expect(currentUser().id).toBe(b.id);
    expect(readValue('note')).toBeUndefined();
    const device = JSON.stringify([
      await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
      store.getState(),
    ]);
    expect(device).not.toMatch(new RegExp(`${a.id}|먼저온사람|private`));
    await waitFor(async () =>
      expect((await a.send('GET', '/me')).status).toBe(401),
    );
  });
});
