import {useTranslation} from 'react-i18next';
import {seatsLeftFor} from '../../../../rules/eligibility.js';
import {Notice} from '../../components';
import useUser from '../../hooks/useUser';
import {useLineQuery} from '../../store/applicationsApi';

/** How many others already wait for the seats that I could have. */
export default function Line({event}) {
  const {t} = useTranslation();
  const {gender} = useUser();
  const line = useLineQuery(event.id).currentData;
  if (!line) return null;
  const {waitingCount: count, byGender} = line;
  const who = byGender ? gender : 'all';
  const seats = seatsLeftFor(event, gender);
  const ahead = t(`apply.line.${count > 0 ? 'some' : 'none'}.${who}`, {count});
  return (
    <Notice
      icon="people"
      tone={seats > 0 && count >= seats ? 'warning' : 'info'}
      text={
        seats > 0 ? `${t('apply.line.seats', {count: seats})} ${ahead}` : ahead
      }
    />
  );
}
