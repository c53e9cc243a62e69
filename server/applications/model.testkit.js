// The rules of seats and money for one event, written again without the product's code.
// Each action changes the model and says whether the server must accept it.
// Times are hours from the start of the run.

const ACTIVE = ['pending_payment', 'pending_review', 'approved'];

export const newModel = (genders, policy) => ({
  ...policy,
  genders,
  doorFeeKrw: 5000,
  line: [],
  hour: 0,
  startHour: 100,
  feeKrw: 33333,
  seats: {female: 1, male: 1},
  cancelled: false,
  refundsDown: false,
  applications: [],
});

export const latestOf = (model, who) =>
  model.applications.findLast(application => application.who === who);

const isActive = application => ACTIVE.includes(application?.status);
const remaining = ({paidKrw, promisedKrw}) => paidKrw - promisedKrw;
const isBeforeStart = model => model.hour < model.startHour;
const isEditable = model =>
  !model.cancelled && model.hour < model.startHour + 3;

const isHolding = a => a.status === 'pending_payment' && a.heldHour > 0;
const isWaiting = a => a.status === 'pending_review' && a.waitHour > 0;
const priceOf = ({feeKrw, doorFeeKrw}) => feeKrw + doorFeeKrw;

const seated = (model, gender) =>
  model.applications.filter(
    a =>
      (a.status === 'approved' || isHolding(a)) &&
      model.genders[a.who] === gender,
  ).length;
const hasSeat = (model, who) =>
  seated(model, model.genders[who]) < model.seats[model.genders[who]];

export const seatsLeft = model =>
  model.seats.female +
  model.seats.male -
  seated(model, 'female') -
  seated(model, 'male');

export const placeOf = (model, application) =>
  model.line
    .filter(
      a =>
        isWaiting(a) && model.genders[a.who] === model.genders[application.who],
    )
    .indexOf(application) + 1 || null;

export function seatTheLine(model) {
  for (const application of model.line.filter(isWaiting)) {
    if (model.approval === 'instant' && hasSeat(model, application.who)) {
      Object.assign(application, {status: 'approved', wasSeatedFromLine: true});
    }
  }
}

function end(application, status, refundKrw) {
  if (isActive(application)) {
    application.status = status;
  }
  application.promisedKrw += refundKrw;
  application.endsRefunded ||= refundKrw > 0;
}

function sendOn(model, application) {
  application.status = application.heldHour ? 'approved' : 'pending_review';
  model.line.push(application);
}

function capture(model, application) {
  Object.assign(application, {isOpen: false, paidKrw: application.feeKrw});
  if (isActive(application)) {
    sendOn(model, application);
  } else {
    end(application, null, application.feeKrw);
  }
}

function dueHour({startHour}, application) {
  const {heldHour, waitHour, isOpen} = application;
  return isHolding(application) && isOpen
    ? startHour + 3
    : Math.min(startHour, heldHour || waitHour || startHour);
}

export function sweep(model) {
  for (const application of model.applications) {
    const {status} = application;
    if (
      status.startsWith('pending') &&
      model.hour >= dueHour(model, application)
    ) {
      application.lapsed = true;
      end(
        application,
        status === 'pending_review' ? 'rejected' : 'cancelled',
        remaining(application),
      );
    }
  }
  model.applications.filter(a => a.isOpen).forEach(a => capture(model, a));
  seatTheLine(model);
}

function refundShare(model, application) {
  const {status, wasMoved, waitHour} = application;
  const hoursLeft = model.startHour - model.hour;
  const isWhole =
    wasMoved ||
    hoursLeft >= 72 ||
    (waitHour && model.hour <= waitHour + 1) ||
    (model.refundInReview && status === 'pending_review');
  return isWhole ? 1 : Number(hoursLeft >= 24) / 2;
}

function agree(model, application) {
  Object.assign(application, {
    feeKrw: model.feeKrw,
    doorFeeKrw: model.doorFeeKrw,
  });
  if (model.feeKrw === 0) {
    sendOn(model, application);
  }
}

const when = (isAllowed, change) => {
  if (isAllowed) {
    change();
  }
  return isAllowed;
};

export const ACTIONS = {
  apply(model, {who, waitHour}) {
    const latest = latestOf(model, who);
    const isFull = !hasSeat(model, who);
    const mayWait =
      waitHour > 0 &&
      waitHour <= model.startHour &&
      model.seats[model.genders[who]] > 0;
    if (latest?.status === 'pending_payment') {
      const joins = isFull && mayWait && !latest.heldHour && !latest.waitHour;
      const isCheaper = priceOf(model) < priceOf(latest);
      return when((joins || isCheaper) && !latest.isOpen, () => {
        latest.waitHour ||= joins && waitHour;
        agree(model, latest);
      });
    }
    return when(
      !model.cancelled &&
        isBeforeStart(model) &&
        !isActive(latest) &&
        !latest?.wasDeclined &&
        model.applications.filter(a => a.who === who).length < 5 &&
        (!isFull || mayWait),
      () => {
        model.applications.push({
          who,
          status: 'pending_payment',
          heldHour:
            !isFull && model.approval === 'instant' && model.hour + 1 / 6,
          waitHour: isFull && waitHour,
          paidKrw: 0,
          promisedKrw: 0,
        });
        agree(model, model.applications.at(-1));
      },
    );
  },
  pay(model, {who, application, token}) {
    if (!isActive(application)) {
      return false;
    }
    if (application.status !== 'pending_payment') {
      return application.paidKrw > 0;
    }
    if (!application.isOpen) {
      const hasRoom =
        application.heldHour || application.waitHour || hasSeat(model, who);
      if (
        !hasRoom ||
        priceOf(model) < priceOf(application) ||
        token === 'sandbox-declined'
      ) {
        return false;
      }
      application.isOpen = true;
      if (token === 'sandbox-lost-reply') {
        return false;
      }
    }
    capture(model, application);
    return true;
  },
  approve: (model, {who, application}) =>
    when(application.status === 'pending_review' && hasSeat(model, who), () => {
      application.status = 'approved';
    }),
  reject: (model, {application}) =>
    when(application.status === 'pending_review', () => {
      application.wasDeclined = true;
      end(application, 'rejected', remaining(application));
    }),
  cancel: (model, {application}) =>
    when(isActive(application) && isBeforeStart(model), () => {
      const dueKrw = Math.floor(
        application.feeKrw * refundShare(model, application),
      );
      end(application, 'cancelled', Math.min(dueKrw, remaining(application)));
    }),
  refund: (model, {application, amountKrw}) =>
    when(amountKrw <= remaining(application), () => {
      if (amountKrw === remaining(application)) {
        end(application, 'cancelled', amountKrw);
      } else {
        application.promisedKrw += amountKrw;
      }
    }),
  editFee: (model, {feeKrw, doorFeeKrw}) =>
    when(isEditable(model), () => Object.assign(model, {feeKrw, doorFeeKrw})),
  editSeats: (model, {seats}) =>
    when(
      isEditable(model) &&
        Object.keys(seats).every(
          gender => seats[gender] >= seated(model, gender),
        ),
      () => Object.assign(model, {seats}),
    ),
  postpone: model =>
    when(isEditable(model), () => {
      model.startHour += 24;
      model.applications.filter(isActive).forEach(a => (a.wasMoved = true));
    }),
  cancelEvent: model =>
    when(isEditable(model), () => {
      model.cancelled = true;
      model.applications.forEach(a => end(a, 'cancelled', remaining(a)));
    }),
  wait: (model, {hours}) =>
    when(true, () => {
      model.hour += hours;
      sweep(model);
    }),
  setRefundsDown: (model, {refundsDown}) =>
    when(true, () => Object.assign(model, {refundsDown})),
};
