import i18n from '../../locales';
import {readValue} from '../../services/storage/userStore';
import ChatWatcher from './ChatWatcher';
import Chats from './index';
import Members from './Members';
import Room from './Room';
import {OUTBOX_KEY} from './useOutbox';
import {useUnreadMessageCount} from './useVisibleChats';

function logoutWarning() {
  const count = readValue(OUTBOX_KEY)?.length;
  return count ? i18n.t('chat.unsentAtLogout', {count}) : null;
}

export default {
  tab: {
    name: 'Chats',
    component: Chats,
    path: 'chats',
    useBadge: useUnreadMessageCount,
  },
  screens: [
    {name: 'Room', component: Room, path: 'chats/:roomId'},
    {name: 'Members', component: Members, path: 'chats/:roomId/members'},
  ],
  Background: ChatWatcher,
  logoutWarning,
};
