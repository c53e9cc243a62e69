import {seatsLeftFor} from '../../../../../rules/eligibility.js';
import {whyDoorIsShut} from '../../../../../rules/scan.js';
import {isManager} from '../../../../../rules/staff.js';
import {toastError} from '../../../components';
import {isVerdict} from '../../../components/door/verdicts';
import useNow from '../../../hooks/useNow';
import useOnline from '../../../hooks/useOnline';
import useRefresh from '../../../hooks/useRefresh';
import useUser from '../../../hooks/useUser';
import useWrite from '../../../hooks/useWrite';
import {doorTags, useDoorApplicantsQuery} from '../../../store/doorApi';
import {useEventQuery} from '../../../store/eventApi';
import {askAbout} from '../guestWords';

/** The applicants whom staff could let in now, newest first, each with what its row shows and does. */
export default function useWalkIns(eventId, door) {
  const online = useOnline();
  const nowMs = useNow();
  const refresh = useRefresh();
  const mayAddSeat = isManager(useUser());
  const event = useEventQuery(eventId).currentData;
  const waiting = useDoorApplicantsQuery(eventId).currentData?.items ?? [];
  const admitting = useWrite((applicationId, addSeat) => ({
    url: `/host/applications/${applicationId}/admit`,
    data: {addSeat},
  }));

  async function admit(guest, action) {
    if (!(await askAbout(action, guest))) return;
    const result = await admitting.run(
      guest.applicationId,
      action === 'addSeat',
    );
    if (result.ignored) return;
    // A refusal also means that what is shown is out of date.
    refresh(...doorTags(eventId));
    if (result.ok || isVerdict(result.error))
      door.report(guest.applicationId, result);
    else toastError(result.error, 'door');
  }

  if (!online || !event || whyDoorIsShut(event, nowMs)) return [];
  return waiting.map(guest => {
    const seatsLeft = seatsLeftFor(event, guest.gender);
    const action = seatsLeft > 0 ? 'approve' : mayAddSeat && 'addSeat';
    return {
      guest,
      seatsLeft,
      action,
      busy: admitting.busy,
      admit: () => admit(guest, action),
    };
  });
}
