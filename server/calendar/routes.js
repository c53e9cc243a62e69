import ical from 'ical-generator';
import {hasTicket} from '../../rules/application.js';
import {MINUTE_MS} from '../../rules/koreaTime.js';
import {calendarEntryOf} from '../../rules/ticket.js';
import {loadApplication} from '../applications/view.js';
import {refuse} from '../http/errors.js';
import {idParams} from '../http/paging.js';
import {read} from '../http/route.js';

async function writeCalendar(ctx, call) {
  const ticket = await loadApplication(ctx, call, call.params.id);
  if (!hasTicket(ticket)) {
    refuse(409, 'not_approved', 'That application is not approved.');
  }
  const {title, startDate, endDate, location, notes} = calendarEntryOf(ticket);
  const entry = {
    id: ticket.id,
    // It only has to rise, so that a file fetched after a move replaces the earlier one.
    sequence: Math.floor((call.now - ticket.createdAt) / MINUTE_MS),
    stamp: call.now,
    start: startDate,
    end: endDate,
    summary: title,
    location,
    description: notes,
    url: `${call.origin}/app/tickets/${ticket.id}`,
  };
  return `${ical({events: [entry]})}\r\n`;
}

export default function calendarRoutes(app) {
  app.get('/applications/:id/calendar.ics', {
    schema: {summary: 'My approved application as iCalendar', params: idParams},
    async handler(request, reply) {
      const calendar = await read(writeCalendar)(request);
      return reply
        .type('text/calendar; charset=utf-8')
        .header('content-disposition', 'attachment; filename="calendar.ics"')
        .send(calendar);
    },
  });
}
