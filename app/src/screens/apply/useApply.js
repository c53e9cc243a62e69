import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {
  hasTicket,
  isOnWaitingList,
  isUnpaid,
} from '../../../../rules/application.js';
import {toast} from '../../components';
import useWrite from '../../hooks/useWrite';
import {goBackTo, goInstead} from '../../navigation/go';
import {haptic} from '../../services/device/haptics';
import {tagsShowing} from '../../store/applicationsApi';

/** The write that applies. Once the application exists, calls `onMade` and moves on. */
export default function useApply({id: eventId, myApplication}, onMade) {
  const {t} = useTranslation();
  const write = useWrite(fields => ({
    url: '/applications',
    data: {eventId, conditionsAccepted: true, ...fields},
    invalidates: tagsShowing({id: myApplication?.id, eventId}),
  }));

  const made = write.data;
  const moveOn = useEffectEvent(() => {
    const open = screen => goInstead(screen, {applicationId: made.id});
    onMade();
    if (isUnpaid(made)) return open('Payment');
    haptic('success');
    if (hasTicket(made)) return open('Ticket');
    if (isOnWaitingList(made)) return open('Application');
    toast(t('apply.sent'), 'success');
    goBackTo('Event', {eventId});
  });
  useEffect(() => {
    if (made) moveOn();
  }, [made]);

  return {...write, busy: write.busy || Boolean(made)};
}
