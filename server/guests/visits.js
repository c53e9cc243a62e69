// A guest's record at one business, as SQL text about an application `a`. Its own event is left out.
import {APPROVED} from '../../rules/application.js';

// A subquery where a join would do: the planner would start a join from the business's whole history.
const otherApplications = (condition, eventCondition = 'true') => `(
  select count(*) from applications other
  where other.user_id = a.user_id and other.event_id <> a.event_id and ${condition}
    and (select business_id from events where id = a.event_id) = (
      select business_id from events visited where id = other.event_id and ${eventCondition}))`;

export const VISIT_COUNT = otherApplications('other.checked_in_at is not null');

// Where nobody at all was checked in, the door was not used, and absence proves nothing.
export const NO_SHOW_COUNT = otherApplications(
  `other.status = '${APPROVED}' and other.checked_in_at is null`,
  `visited.status = 'finished' and exists (
    select from applications came
    where came.event_id = visited.id and came.checked_in_at is not null)`,
);
