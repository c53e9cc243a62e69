import home from '../screens/home/routes';
import explore from '../screens/explore/routes';
import event from '../screens/event/routes';
import apply from '../screens/apply/routes';
import myEvents from '../screens/myEvents/routes';
import ticket from '../screens/ticket/routes';
import door from '../screens/door/routes';
import host from '../screens/host/routes';
import chat from '../screens/chat/routes';
import notifications from '../screens/notifications/routes';
import business from '../screens/business/routes';
import safety from '../screens/safety/routes';
import me from '../screens/me/routes';

/** Each is {tab?, screens, Background?, logoutWarning?, onSignOut?}; docs/contributors/app.md has the details. */
export default [
  home,
  explore,
  event,
  apply,
  myEvents,
  ticket,
  door,
  host,
  chat,
  notifications,
  business,
  safety,
  me,
];
