import {useTranslation} from 'react-i18next';
import {confirm, toast, toastError} from '../../components';
import useWrite from '../../hooks/useWrite';
import {guestListTag, scanLogTag} from '../../store/doorApi';
import {describeGuest, nameOf} from '../../utils/people';
import {useNotes, without} from './notes';

/** Checking in and undoing from the guest list, each after a confirmation. */
export default function useGuestActions(eventId, door) {
  const {t} = useTranslation();
  const [, setNotes] = useNotes();
  const undoing = useWrite(({applicationId}) => ({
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
      if (guest.note) {
        await setNotes(without([guest.note.scanId]));
      } else {
        const {ok, error} = await undoing.run(guest);
        if (!ok) return toastError(error, 'door');
      }
      door.forget(guest.applicationId);
      toast(t('door.undo.done', {name: nameOf(guest)}));
    },
  };
}
