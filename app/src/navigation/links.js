import {Linking, Platform} from 'react-native';
import config from '../config';
import {createObservable} from '../utils/observable';
import features from './features';

// A link waits here until someone is signed in to follow it. A browser keeps its own address.
const waitingLink = createObservable(null);
let launchLinkRead = Promise.resolve();

export function watchLinks() {
  if (Platform.OS === 'web') return () => {};
  launchLinkRead = Linking.getInitialURL().then(waitingLink.set);
  const subscription = Linking.addEventListener('url', ({url}) =>
    waitingLink.set(url),
  );
  return () => subscription.remove();
}

function takeLink() {
  const url = waitingLink.get();
  waitingLink.set(null);
  return url;
}

export function routesFor({isStaff, isManager}) {
  const allowed = route =>
    route && (isStaff || !route.staffOnly) && (isManager || !route.managerOnly);
  return {
    tabs: features.map(feature => feature.tab).filter(allowed),
    screens: features.flatMap(feature => feature.screens).filter(allowed),
  };
}

const pathsOf = routes =>
  Object.fromEntries(routes.map(({name, path}) => [name, {path}]));

export function linkingFor({tabs, screens}) {
  return {
    prefixes: [config.linkScheme, config.apiUrl],
    config: {
      path: 'app',
      // Puts the tabs under a screen opened by a link, so that Back leads Home.
      initialRouteName: 'Tabs',
      screens: {Tabs: {screens: pathsOf(tabs)}, ...pathsOf(screens)},
    },
    getInitialURL: () => launchLinkRead.then(takeLink),
    subscribe: follow =>
      waitingLink.subscribe(url => url && follow(takeLink())),
  };
}
