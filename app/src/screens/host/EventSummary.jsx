import {useTranslation} from 'react-i18next';
import useNow from '../../hooks/useNow';
import Heading from '../../components/application/Heading';
import eventState from './eventState';
import SeatBalance from './SeatBalance';

/** The inside of an event's card, in the host's list and on its own page. */
export default function EventSummary({event, ...titleProps}) {
  const {t} = useTranslation();
  const {name, tone, hasGuests} = eventState(event, useNow());
  const mark = {tone, label: t(`host.state.${name}`)};
  return (
    <>
      <Heading event={event} mark={mark} {...titleProps} />
      {hasGuests && <SeatBalance event={event} />}
    </>
  );
}
