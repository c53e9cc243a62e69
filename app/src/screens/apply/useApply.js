import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {isActive} from '../../../../rules/application.js';
import {toast} from '../../components';
import useWrite from '../../hooks/useWrite';
import {goBackTo, goInstead} from '../../navigation/go';
import {haptic} from '../../services/device/haptics';
import {askToNotify} from '../../services/notifications/PushService';
import {tagsShowing} from '../../store/applicationsApi';
import {isOutcomeUnknown} from '../../utils/errors';

/** The write that applies. Once the application exists, calls `onMade` and moves on. */
export default function useApply({id: eventId, myApplication}, onMade) {
  const {t} = useTranslation();
  const write = useWrite(({message, agreedVersion}) => ({
    url: '/applications',
    data: {
      eventId,
      message,
      conditionsAccepted: true,
      termsVersion: agreedVersion,
    },
    invalidates: tagsShowing({eventId}),
  }));

  // After a lost reply, the event's refreshed page tells whether it went through.
  const wasLost = write.error && isOutcomeUnknown(write.error);
  const made =
    write.data ?? (wasLost && isActive(myApplication) ? myApplication : null);
  const moveOn = useEffectEvent(() => {
    onMade();
    if (made.status === 'pending_payment')
      return goInstead('Payment', {applicationId: made.id});
    haptic('success');
    toast(t('apply.sent'), 'success');
    goBackTo('Event', {eventId});
    askToNotify();
  });
  const isMade = Boolean(made);
  useEffect(() => {
    if (isMade) moveOn();
  }, [isMade]);

  return {...write, busy: write.busy || isMade};
}
