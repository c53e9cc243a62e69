import {Linking, Platform} from 'react-native';
import {createObservable} from '../utils/observable';

const isWeb = Platform.OS === 'web';
const SCREEN_OF_PAGE = {e: 'events', b: 'businesses'};

/** A link waits here until someone is signed in to follow it. A browser keeps its own address. */
export const waitingLink = createObservable(null);
let launchLinkRead = Promise.resolve();

// In the installed app, a public page's link opens the screen for the same thing.
const hold = url =>
  waitingLink.set(
    url?.replace(
      /^(https?:\/\/[^/]+)\/([eb])\//,
      (start, origin, page) => `${origin}/app/${SCREEN_OF_PAGE[page]}/`,
    ) ?? null,
  );

export function watchLinks() {
  if (isWeb) return () => {};
  launchLinkRead = Linking.getInitialURL().then(hold);
  const subscription = Linking.addEventListener('url', ({url}) => hold(url));
  return () => subscription.remove();
}

export function takeLink() {
  const url = waitingLink.get();
  waitingLink.set(null);
  return url;
}

export const takeLaunchLink = () => launchLinkRead.then(takeLink);

/** The event that signing in will lead to, if any. */
export const linkedEventId = () =>
  /\/app\/events\/([\da-f-]{36})/i.exec(
    (isWeb ? globalThis.location.pathname : waitingLink.get()) ?? '',
  )?.[1];
