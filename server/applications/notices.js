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

export const notifyManagers = (tx, event, notice, now) =>
  notifyAbout(
    tx,
    event,
    event.managerIds.map(userId => ({...notice, userId, targetId: event.id})),
    now,
  );
