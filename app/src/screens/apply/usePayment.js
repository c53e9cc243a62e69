import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {isActive} from '../../../../rules/application.js';
import {toast} from '../../components';
import useWrite from '../../hooks/useWrite';
import {openCheckout, returnUrlFor} from '../../services/otherApps/checkout';
import {tagsShowing, useApplicationQuery} from '../../store/applicationsApi';
import {isOutcomeUnknown} from '../../utils/errors';
import {isBeingChecked} from '../../components/application/stage';

const POLL_MS = 2000;

export const paymentPath = applicationId => `applications/${applicationId}/pay`;

// The screen shows these from the server's record, so that they go when their cause does.
const SHOWN_BY_RECORD = [
  'payment_declined',
  'payment_pending',
  'event_full',
  'terms_changed',
];

const wentUnanswered = ({error}) =>
  Boolean(error) &&
  error.code !== 'too_many_failed_payments' &&
  isOutcomeUnknown(error);

/** What the screen shows. The server's record outranks what this device last heard. */
function phaseOf({currentData: application, ...query}, charge, attempt) {
  if (charge.sending) return 'paying';
  if (!application) return charge.checking ? 'checking' : 'loading';
  if (!isActive(application) || application.feeKrw === 0) return 'closed';
  if (charge.data || application.payment?.paidAt) return 'paid';
  if (charge.checking || isBeingChecked(application)) return 'checking';
  const isUnanswered =
    wentUnanswered(charge) &&
    application.payment?.id === attempt.earlierPaymentId;
  if (!isUnanswered) return 'due';
  const wasReadSince = query.fulfilledTimeStamp > attempt.endedAtMs;
  return wasReadSince && !charge.error.paymentId ? 'unreceived' : 'checking';
}

/** Why the latest attempt was declined, also on a later visit; otherwise null. */
function declineOf(application, error) {
  if (error?.code === 'payment_declined') return error.reason;
  const payment = application?.payment;
  return payment?.status === 'failed' ? payment.failureReason : null;
}

/** What stopped the payment before the processor could decide, if anything did. */
function refusalOf(checkout, charge) {
  const error =
    checkout.error ?? (wentUnanswered(charge) ? null : charge.error);
  return SHOWN_BY_RECORD.includes(error?.code) ? null : error;
}

/** Opens the checkout, pays with the `methodToken` that it returns, and finds out what happened. */
export default function usePayment({applicationId, methodToken}) {
  const {t, i18n} = useTranslation();
  const navigation = useNavigation();
  const query = useApplicationQuery(applicationId);
  const application = query.currentData;
  const returnUrl = returnUrlFor(paymentPath(applicationId));
  const invalidates = tagsShowing({...application, id: applicationId});
  const checkout = useWrite(method => ({
    url: '/payments/checkout',
    data: {applicationId, method, returnUrl, language: i18n.language},
    invalidates,
  }));
  const charge = useWrite(token => ({
    url: '/payments',
    data: {applicationId, methodToken: token},
    invalidates,
  }));
  const [attempt, setAttempt] = useState({});

  async function track(send) {
    await send();
    setAttempt(sent => ({...sent, endedAtMs: Date.now()}));
  }

  const spend = useEffectEvent(token => {
    // Out of the address first, so that a reload or a copied link cannot send it again.
    navigation.setParams({methodToken: undefined});
    setAttempt({earlierPaymentId: application?.payment?.id});
    track(() => charge.run(token));
  });
  useEffect(() => {
    if (methodToken) spend(methodToken);
  }, [methodToken]);

  const phase = methodToken ? 'paying' : phaseOf(query, charge, attempt);
  useApplicationQuery(applicationId, {
    skip: phase !== 'checking' && phase !== 'unreceived',
    pollingInterval: POLL_MS,
  });

  async function start(method) {
    charge.reset();
    const {ok, data} = await checkout.run(method);
    if (!ok) return;
    try {
      const token = await openCheckout(data.checkoutUrl, returnUrl);
      if (token) navigation.setParams({methodToken: token});
    } catch {
      toast(t('apply.pay.noBrowser'), 'danger');
    }
  }

  return {
    query,
    phase,
    // The refreshed application also knows of refunds since.
    receipt: application?.payment?.paidAt ? application.payment : charge.data,
    declineReason: declineOf(application, checkout.error ?? charge.error),
    refusal: refusalOf(checkout, charge),
    isOpening: checkout.busy,
    start,
    // The same request under the same key. After a reload there is none, and reading is all.
    retry: () =>
      wentUnanswered(charge) ? track(charge.retry) : query.refetch(),
  };
}
