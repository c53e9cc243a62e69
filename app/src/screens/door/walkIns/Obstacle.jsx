import {useTranslation} from 'react-i18next';
import {closedReason, seatsLeftFor} from '../../../../../rules/eligibility.js';
import {GENDERS} from '../../../../../rules/fields.js';
import {isManager} from '../../../../../rules/staff.js';
import {Button, confirm, Notice, toastError} from '../../../components';
import useNow from '../../../hooks/useNow';
import useUser from '../../../hooks/useUser';
import useWrite from '../../../hooks/useWrite';
import {doorTags} from '../../../store/doorApi';

const isFullForSome = event =>
  GENDERS.some(
    gender =>
      event.genders[gender]?.capacity !== 0 && seatsLeftFor(event, gender) <= 0,
  );

/** Says why someone who scans the QR could not apply, and lets a manager clear the way. */
export default function Obstacle({event}) {
  const {t} = useTranslation();
  const mayEdit = isManager(useUser());
  const closed = closedReason(event, useNow());
  const opening = useWrite(() => ({
    method: 'PATCH',
    url: `/host/events/${event.id}`,
    data: {
      status: 'open',
      applyUntil: event.endsAt,
      answerBy: event.startsAt,
      waitingList: true,
    },
    invalidates: doorTags(event.id),
  }));

  async function open() {
    const agreed = await confirm({
      title: t('door.walkIn.openTitle'),
      text: t('door.walkIn.openText'),
    });
    if (agreed) toastError((await opening.run()).error, 'host');
  }

  if (!closed && (event.waitingList || !isFullForSome(event))) return null;
  const canOpen =
    !event.hidden && (!closed || closed === 'applications_closed');
  const words = [
    t(closed ? 'door.walkIn.closed' : 'door.walkIn.noList'),
    canOpen && !mayEdit && t('door.walkIn.managerOpens'),
  ];
  return (
    <>
      <Notice tone="warning" text={words.filter(Boolean).join(' ')} />
      {canOpen && mayEdit && (
        <Button
          small
          title={t('door.walkIn.open')}
          busy={opening.busy}
          onPress={open}
        />
      )}
    </>
  );
}
