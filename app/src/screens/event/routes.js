import EventWatcher from './EventWatcher';
import EventPage from './index';

export default {
  screens: [{name: 'Event', component: EventPage, path: 'events/:eventId'}],
  Background: EventWatcher,
};
