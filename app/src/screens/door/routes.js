import i18n from '../../locales';
import late from '../../navigation/late';
import {readUnsentScans} from '../../store/door/unsentScans';
import DoorSync from './DoorSync';

const load = () => import('./screens');

function aboutUnsentScans(key) {
  const count = readUnsentScans().length;
  return count > 0 ? i18n.t(key, {count}) : undefined;
}

export default {
  screens: [
    {
      name: 'Door',
      component: late(load, 'Door'),
      path: 'door/:eventId?',
      staffOnly: true,
    },
    {
      name: 'Guests',
      component: late(load, 'Guests'),
      path: 'door/:eventId/guests',
      staffOnly: true,
    },
  ],
  Background: DoorSync,
  logoutWarning: () => aboutUnsentScans('door.unsent.logoutWarning'),
  onSignOut: ({forced}) => forced && aboutUnsentScans('door.unsent.dropped'),
};
