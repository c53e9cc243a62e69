import EventWatcher from './EventWatcher';
import EventPage from './index';
import Photos from './Photos';

export default {
  screens: [
    {name: 'Event', component: EventPage, path: 'events/:eventId'},
    {name: 'EventPhotos', component: Photos, path: 'events/:eventId/photos'},
  ],
  Background: EventWatcher,
};
