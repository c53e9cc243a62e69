import {
  flag,
  id,
  instant,
  integer,
  orNull,
  shape,
  string,
} from '../../rules/fields.js';
import {notificationIds} from '../../rules/notifications.js';
import {pageQuery, pageSchema} from '../http/paging.js';
import {read, write} from '../http/route.js';
import {
  countUnread,
  deleteNotifications,
  listNotifications,
  markAllRead,
  markRead,
} from './inbox.js';
import {sendDueReminders} from './reminders.js';

export const notificationSchema = shape({
  id,
  userId: id,
  kind: string,
  targetId: id,
  data: {type: 'object', additionalProperties: true},
  actorNickname: orNull(string),
  read: flag,
  createdAt: instant,
});

export default function notificationRoutes(app, ctx) {
  ctx.sweeps.add(sendDueReminders);

  app.get('/notifications', {
    schema: {
      summary: 'My notifications, newest first',
      querystring: pageQuery,
      response: {200: pageSchema(notificationSchema)},
    },
    handler: read(listNotifications),
  });

  app.get('/notifications/unread', {
    schema: {
      summary: 'How many notifications are unread, up to 100',
      response: {200: shape({count: integer})},
    },
    handler: read(countUnread),
  });

  app.post('/notifications/read', {
    schema: {
      summary: 'Mark notifications as read',
      body: shape({ids: notificationIds}),
      response: {200: shape({})},
    },
    handler: write(markRead),
  });

  app.post('/notifications/read-all', {
    schema: {
      summary: 'Mark every notification as read',
      response: {200: shape({})},
    },
    handler: write(markAllRead),
  });

  app.post('/notifications/delete', {
    schema: {
      summary: 'Delete notifications',
      body: shape({ids: notificationIds}),
      response: {200: shape({})},
    },
    handler: write(deleteNotifications),
  });
}
