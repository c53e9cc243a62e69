import {useTranslation} from 'react-i18next';
import {GENDERS} from '../../../../rules/fields.js';
import SeatBar, {SeatBarRow} from './SeatBar';
import {seatsText} from './wording';

/** The seats left: for each gender where the event divides them, otherwise for everyone. */
export default function SeatsLeft({event}) {
  const {t} = useTranslation();
  const bar = (title, {capacity, approvedCount}, gender) => (
    <SeatBar
      key={title}
      gender={gender}
      title={title}
      note={
        capacity === 0
          ? t('event.seats.none')
          : seatsText(capacity - approvedCount)
      }
      isFull={capacity > 0 && approvedCount >= capacity}
      seats={capacity}
      taken={approvedCount}
    />
  );
  return (
    <SeatBarRow>
      {typeof event.genders.female.capacity === 'number'
        ? GENDERS.map(gender =>
            bar(t(`common.gender.${gender}`), event.genders[gender], gender),
          )
        : bar(t('common.all'), event)}
    </SeatBarRow>
  );
}
