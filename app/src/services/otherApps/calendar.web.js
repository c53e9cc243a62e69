export {exportCalendarFile as addToCalendar} from './calendarFile';
