import {HOUR_MS, toMs} from '../../../../rules/koreaTime.js';
import {go} from '../../navigation/go';
import eventState from './eventState';

// Staff set up well before the door opens, and its guest list should be on their phones by then.
const DOOR_FIRST_WITHIN_MS = 6 * HOUR_MS;

/** The one or two things that a host most likely wants of an event at `now`. */
export default function nextSteps(event, now) {
  const {isDraft, isOver} = eventState(event, now);
  const step = (name, icon, screen, more) => ({
    name,
    icon,
    onPress: () =>
      go(screen, {[name === 'copy' ? 'copyOf' : 'eventId']: event.id}),
    ...more,
  });
  if (isDraft) return [step('resume', 'create-outline', 'EventForm')];
  if (isOver)
    return [
      step('takings', 'wallet-outline', 'Takings'),
      step('copy', 'copy-outline', 'EventForm'),
    ];
  const waiting = event.counts.toAnswer > 0;
  return [
    step(waiting ? 'review' : 'applicants', 'people-outline', 'Applicants', {
      urgent: waiting,
    }),
    step('door', 'scan-outline', 'Door', {
      urgent: toMs(event.startsAt) - now <= DOOR_FIRST_WITHIN_MS,
    }),
  ];
}
