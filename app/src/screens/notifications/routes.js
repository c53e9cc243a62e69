import PushService from '../../services/notifications/PushService';
import Notifications from './index';
import NoticeWatcher from './NoticeWatcher';

export default {
  screens: [
    {name: 'Notifications', component: Notifications, path: 'notifications'},
  ],
  Background: NoticeWatcher,
  onSignOut: PushService.clear,
};
