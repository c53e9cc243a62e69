import i18n from '../../locales';
import DoorSync from './DoorSync';
import Guests from './Guests';
import Door from './index';
import {readNotes} from './notes';

function aboutUnsentScans(key) {
  const count = readNotes().length;
  return count > 0 ? i18n.t(key, {count}) : undefined;
}

export default {
  screens: [
    {name: 'Door', component: Door, path: 'door/:eventId?', staffOnly: true},
    {
      name: 'Guests',
      component: Guests,
      path: 'door/:eventId/guests',
      staffOnly: true,
    },
  ],
  Background: DoorSync,
  logoutWarning: () => aboutUnsentScans('door.notes.logoutWarning'),
  onSignOut: ({forced}) => forced && aboutUnsentScans('door.notes.dropped'),
};
