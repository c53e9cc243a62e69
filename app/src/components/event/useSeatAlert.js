import {useTranslation} from 'react-i18next';
import {toast, toastError} from '../index';
import useOnline from '../../hooks/useOnline';
import useWrite from '../../hooks/useWrite';
import {askToNotify} from '../../services/notifications/PushService';
import {seatAlertTag, useSeatAlertQuery} from '../../store/eventApi';

/** Whether I will be told when a seat opens, and the Button props that change it. */
export default function useSeatAlert(eventId) {
  const {t} = useTranslation();
  const online = useOnline();
  const {currentData, isFetching} = useSeatAlertQuery(eventId);
  const subscribed = Boolean(currentData?.subscribed);
  const change = useWrite(method => ({
    method,
    url: `/events/${eventId}/seat-alert`,
    invalidates: [seatAlertTag(eventId)],
  }));

  async function toggle() {
    const {ok, data, error} = await change.run(subscribed ? 'DELETE' : 'PUT');
    if (!ok) return toastError(error, 'event');
    toast(t(`event.alert.${data.subscribed ? 'on' : 'off'}`), 'success');
    if (data.subscribed) askToNotify();
  }

  return {
    subscribed,
    button: {
      title: t(subscribed ? 'event.alert.stop' : 'event.alert.start'),
      icon: subscribed ? 'notifications-off-outline' : 'notifications-outline',
      busy: change.busy || (Boolean(change.data) && isFetching),
      disabled: !online,
      onPress: toggle,
    },
  };
}
