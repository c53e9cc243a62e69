import {request} from '../signIn/session';
import {exportFile} from './fileExport';

export async function exportCalendarFile(ticket) {
  const bytes = await request({
    url: `/applications/${ticket.id}/calendar.ics`,
    responseType: 'arraybuffer',
  });
  await exportFile('calendar.ics', bytes);
}
