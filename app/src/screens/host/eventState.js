import {closedReason} from '../../../../rules/eligibility.js';
import {hasEnded} from '../../../../rules/event.js';
import {toMs} from '../../../../rules/koreaTime.js';

const TONES = {
  draft: 'neutral',
  open: 'success',
  running: 'success',
  closed: 'warning',
  hidden: 'danger',
  cancelled: 'danger',
  finished: 'neutral',
};

function stateName(event, now) {
  if (['draft', 'cancelled'].includes(event.status)) return event.status;
  if (hasEnded(event, now)) return 'finished';
  if (event.hidden) return 'hidden';
  if (toMs(event.startsAt) <= now) return 'running';
  return closedReason(event, now) ? 'closed' : 'open';
}

/** Where an event stands at `now`, as its host is told. */
export default function eventState(event, now) {
  const name = stateName(event, now);
  return {
    name,
    tone: TONES[name],
    isDraft: name === 'draft',
    hasGuests: name !== 'draft' && name !== 'cancelled',
    isOver: name === 'cancelled' || name === 'finished',
  };
}
