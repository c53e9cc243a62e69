import {useTranslation} from 'react-i18next';
import {toast, toastError} from '../../components';
import useWrite from '../../hooks/useWrite';
import {guestListTag, scanLogTag} from '../../store/doorApi';
import {nameOf} from '../../utils/people';
import {askAbout} from './guestWords';

/** Checking in and undoing from the guest list, each after a confirmation. */
export default function useGuestActions(eventId, door) {
  const {t} = useTranslation();
  const undoing = useWrite(applicationId => ({
    method: 'DELETE',
    url: `/checkins/${applicationId}`,
    invalidates: [guestListTag(eventId), scanLogTag(eventId)],
  }));

  return {
    async admit(guest) {
      if (await askAbout('admit', guest))
        door.begin({applicationId: guest.applicationId});
    },
    async undo(guest) {
      if (!(await askAbout('undo', guest))) return;
      const {applicationId} = guest;
      const {ok, error} = await door.undo(applicationId, () =>
        undoing.run(applicationId),
      );
      if (!ok) return toastError(error, 'door');
      toast(t('door.undo.done', {name: nameOf(guest)}));
    },
  };
}
