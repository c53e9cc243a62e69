import {closedReason} from '../../../../rules/eligibility.js';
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
  const reason = closedReason(event, now);
  if (reason === 'event_ended') return 'finished';
  if (event.hidden) return 'hidden';
  if (toMs(event.startsAt) <= now) return 'running';
  return reason ? 'closed' : 'open';
}

/** Where an event stands at `now`, as its host is told. */
export default function eventState(event, now) {
  const name = stateName(event, now);
  return {
    name,
    tone: TONES[name],
    isDraft: name === 'draft',
    isOver: name === 'cancelled' || name === 'finished',
  };
}
