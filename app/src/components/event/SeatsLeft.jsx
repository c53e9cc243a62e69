import {useTranslation} from 'react-i18next';
import {seatsLeftFor} from '../../../../rules/eligibility.js';
import {GENDERS} from '../../../../rules/fields.js';
import {words} from '../../utils/format';
import SeatBar, {SeatBarRow} from './SeatBar';

/** The seats left: for each gender where the event divides them, otherwise for everyone. */
export default function SeatsLeft({event}) {
  const {t} = useTranslation();
  function bar(gender) {
    const {capacity} = event.genders[gender] ?? event;
    const left = seatsLeftFor(event, gender);
    return (
      <SeatBar
        key={gender}
        gender={gender}
        title={gender ? words().gender(gender) : t('event.seats.anyone')}
        note={capacity === 0 ? t('event.seats.none') : words().seats(left)}
        isFull={capacity > 0 && left <= 0}
        seats={capacity}
        taken={capacity - left}
      />
    );
  }
  return (
    <SeatBarRow>
      {typeof event.genders.female.capacity === 'number'
        ? GENDERS.map(bar)
        : bar()}
    </SeatBarRow>
  );
}
