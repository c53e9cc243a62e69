import config from '../config';
import features from './features';
import {takeLaunchLink, takeLink, waitingLink} from './waitingLink';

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
    getInitialURL: takeLaunchLink,
    subscribe: follow =>
      waitingLink.subscribe(url => url && follow(takeLink())),
  };
}
