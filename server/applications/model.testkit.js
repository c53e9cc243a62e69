// The rules of seats and money for one event, written again without the product's code.
// Each action changes the model and says whether the server must accept it.
// Times are hours from the start of the run.

const ACTIVE = ['pending_payment', 'pending_review', 'approved'];

export const newModel = genders => ({
  genders,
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

const seated = (model, gender) =>
  model.applications.filter(
    a => a.status === 'approved' && model.genders[a.who] === gender,
  ).length;
const hasSeat = (model, who) =>
  seated(model, model.genders[who]) < model.seats[model.genders[who]];

function end(application, status, refundKrw) {
  if (isActive(application)) {
    application.status = status;
  }
  application.promisedKrw += refundKrw;
  application.endsRefunded ||= refundKrw > 0;
}

function capture(application) {
  Object.assign(application, {isOpen: false, paidKrw: application.feeKrw});
  if (isActive(application)) {
    application.status = 'pending_review';
  } else {
    end(application, null, application.feeKrw);
  }
}

export function sweep(model) {
  for (const application of model.applications) {
    if (!isBeforeStart(model) && application.status.startsWith('pending')) {
      const status =
        application.status === 'pending_review' ? 'rejected' : 'cancelled';
      end(application, status, remaining(application));
    }
    if (application.isOpen) {
      capture(application);
    }
  }
}

const when = (isAllowed, change) => {
  if (isAllowed) {
    change();
  }
  return isAllowed;
};

export const ACTIONS = {
  apply(model, {who}) {
    const latest = latestOf(model, who);
    const {feeKrw} = model;
    const isOpen = !model.cancelled && isBeforeStart(model);
    return when(
      isOpen &&
        !isActive(latest) &&
        !latest?.wasDeclined &&
        hasSeat(model, who),
      () =>
        model.applications.push({
          who,
          feeKrw,
          status: feeKrw > 0 ? 'pending_payment' : 'pending_review',
          paidKrw: 0,
          promisedKrw: 0,
        }),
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
      if (!hasSeat(model, who) || token === 'sandbox-declined') {
        return false;
      }
      application.isOpen = true;
      if (token === 'sandbox-lost-reply') {
        return false;
      }
    }
    capture(application);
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
      const hoursLeft = model.startHour - model.hour;
      const share =
        application.wasMoved || hoursLeft >= 72 ? 1 : hoursLeft >= 24 ? 0.5 : 0;
      const dueKrw = Math.floor(application.feeKrw * share);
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
  editFee: (model, {feeKrw}) =>
    when(isEditable(model), () => Object.assign(model, {feeKrw})),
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
