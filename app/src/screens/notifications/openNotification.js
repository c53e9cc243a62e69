import {NOTIFICATION_KINDS} from '../../../../rules/notificationKinds.js';
import {go} from '../../navigation/go';
import store from '../../store';
import {markNotificationsRead} from '../../store/notificationsApi';

export default function openNotification({id, kind, targetId, read}) {
  const {screen, target} = NOTIFICATION_KINDS[kind];
  if (id && !read) store.dispatch(markNotificationsRead([id]));
  go(screen, {[`${target}Id`]: targetId});
}
