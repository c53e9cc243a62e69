import {createEventInCalendarAsync} from 'expo-calendar/legacy';
import {Platform} from 'react-native';
import {calendarEntryOf} from '../../../../rules/ticket.js';
import {exportCalendarFile} from './calendarFile';
import {sheetsOutOfTheWay} from './sheets';

/** Opens the system's own sheet. Before iOS 17 that needs a permission, so those phones get the file. */
export async function addToCalendar(ticket) {
  await sheetsOutOfTheWay();
  return Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17
    ? exportCalendarFile(ticket)
    : createEventInCalendarAsync(calendarEntryOf(ticket));
}
