import common from './common';
import auth from './auth';
import home from './home';
import explore from './explore';
import event from './event';
import apply from './apply';
import myEvents from './myEvents';
import ticket from './ticket';
import door from './door';
import host from './host';
import chat from './chat';
import notifications from './notifications';
import business from './business';
import safety from './safety';
import me from './me';

export default {
  common,
  auth,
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
};
