import {useTranslation} from 'react-i18next';
import {confirm, toast, toastError} from '../../components';
import useWrite from '../../hooks/useWrite';
import {guestListTag, scanLogTag} from '../../store/doorApi';
import {describeGuest, nameOf} from '../../utils/people';

/** Checking in and undoing from the guest list, each after a confirmation. */
export default function useGuestActions(eventId, door) {
  const {t} = useTranslation();
  const undoing = useWrite(applicationId => ({
    method: 'DELETE',
    url: `/checkins/${applicationId}`,
    invalidates: [guestListTag(eventId), scanLogTag(eventId)],
  }));

  const ask = (action, guest) =>
    confirm({
      title: t(`door.${action}.title`, {name: nameOf(guest)}),
      text: t(`door.${action}.text`, {about: describeGuest(guest)}),
      confirmTitle: t(`door.${action}.button`),
      cancelTitle: t('common.close'),
      destructive: action === 'undo',
    });

  return {
    async admit(guest) {
      if (await ask('admit', guest))
        door.begin({applicationId: guest.applicationId});
    },
    async undo(guest) {
      if (!(await ask('undo', guest))) return;
      const {applicationId} = guest;
      const {ok, error} = await door.undo(applicationId, () =>
        undoing.run(applicationId),
      );
      if (!ok) return toastError(error, 'door');
      toast(t('door.undo.done', {name: nameOf(guest)}));
    },
  };
}
