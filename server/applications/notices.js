import {notify} from '../notifications/notify.js';

/** Sends notices that each name the event. */
export const notifyAbout = (tx, event, notices, now) =>
  notify(
    tx,
    notices.map(({data, ...notice}) => ({
      ...notice,
      data: {eventId: event.id, eventTitle: event.title, ...data},
    })),
    now,
  );
