/**
 * All there is about each kind of notification, apart from its words, which are
 * `notifications.kinds.<kind>` in the app's locales.
 * - `target`: what its `targetId` is. A tap opens `screen` with that as `<target>Id`.
 * - `details`: what its `data` may hold. People appear by id only, so that deleting an
 *   account leaves no name behind; with `namesActor` the nickname is looked up when it is read.
 * - `gathers`: it replaces the person's unread ones on the same target, adding up `data.count`.
 * - `wording`: names other words than the kind's own, where the details call for them.
 * - `forManagers`: it is taken back from someone who stops being a manager.
 * - `deviceSlots`: the app schedules it on the device, this many at most. Android allows 50 in all.
 */
const kindsAbout =
  (target, screen, ...shared) =>
  (icon, tone, {details = [], ...more} = {}) => ({
    target,
    screen,
    icon,
    tone,
    details: [...shared, ...details],
    ...more,
  });

const EVENT = ['eventId', 'eventTitle'];
const application = kindsAbout('application', 'Application', ...EVENT);
const event = kindsAbout('event', 'Event', ...EVENT);
const applicants = kindsAbout('event', 'Applicants', ...EVENT);
const hostedEvent = kindsAbout('event', 'HostEvent', ...EVENT);
const door = kindsAbout('event', 'Door', ...EVENT);
const room = kindsAbout('room', 'Room', ...EVENT);
const business = kindsAbout('business', 'Business', 'businessName');
const report = kindsAbout('report', 'Reports', 'status');

// A stored notice with no details at all is one of a move, which offers a full refund.
function wordingOfChange({changes = [], refundOffered = true}) {
  const addsAddress = ({field, was}) => field === 'address' && !was;
  return refundOffered
    ? 'event_moved'
    : changes.length === 1 && addsAddress(changes[0]) && 'address_added';
}

export const NOTIFICATION_KINDS = {
  approved: application('checkmark-circle', 'success', {
    details: ['fromWaitingList'],
    wording: ({fromWaitingList}) => fromWaitingList && 'seated',
  }),
  // `reason` is 'declined' or 'unanswered', and `hostReason` is the host's own words.
  rejected: application('close-circle', 'neutral', {
    details: ['reason', 'hostReason', 'waited', 'amountKrw'],
    wording: ({reason, waited}) =>
      reason === 'unanswered' && (waited ? 'no_seat_came' : 'unanswered'),
  }),
  lapsed: application('time', 'neutral'),
  removed: application('remove-circle', 'danger', {
    details: ['hostReason', 'amountKrw'],
  }),
  refund: application('card', 'info', {details: ['amountKrw']}),
  // Here `reason` is the host's own words.
  event_cancelled: application('alert-circle', 'danger', {
    details: ['reason', 'amountKrw'],
  }),
  host_notice: application('megaphone', 'info', {details: ['text']}),
  reminder: application('alarm', 'warning', {
    details: ['startsAt', 'hoursBefore'],
    deviceSlots: 32,
  }),
  answer_due: application('alarm', 'info', {deviceSlots: 6}),
  wait_ends: application('alarm', 'warning', {deviceSlots: 8}),

  // `changes` lists `{field, was, now}`.
  event_changed: event('calendar', 'warning', {
    details: ['changes', 'refundOffered'],
    wording: wordingOfChange,
  }),
  seat_open: event('ticket', 'success'),
  new_dates: business('heart', 'info', {
    details: ['count', ...EVENT, 'startsAt'],
    gathers: true,
  }),
  // The chat stores these itself, one for each room, in the statement that stores a message.
  message: room('chatbubble', 'info'),
  report_resolved: report('shield-checkmark', 'info'),

  new_application: applicants('person-add', 'info', {
    gathers: true,
    namesActor: true,
    forManagers: true,
  }),
  seat_for_waiter: applicants('ticket', 'warning', {
    gathers: true,
    forManagers: true,
  }),
  event_hidden: hostedEvent('eye-off', 'danger', {forManagers: true}),
  event_restored: hostedEvent('eye', 'success', {forManagers: true}),
  event_removed: hostedEvent('trash', 'danger', {forManagers: true}),
  unsent_scans: door('cloud-upload', 'warning', {
    details: ['count'],
    deviceSlots: 4,
  }),
};

/** The kinds whose entry has `trait`, such as 'namesActor'. */
export const kindsWith = trait =>
  Object.keys(NOTIFICATION_KINDS).filter(
    kind => NOTIFICATION_KINDS[kind][trait],
  );
