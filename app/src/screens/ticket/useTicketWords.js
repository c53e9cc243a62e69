import {useTranslation} from 'react-i18next';
import useUser from '../../hooks/useUser';
import {formatWon} from '../../utils/format';
import {numberedName} from '../../utils/people';

/** What the ticket and its picture both say to the door. */
export default function useTicketWords({guestNumber, doorFeeKrw}) {
  const {t} = useTranslation();
  return {
    holder: numberedName({guestNumber, nickname: useUser()?.nickname}),
    doorFee:
      doorFeeKrw > 0 && t('ticket.doorFee', {amount: formatWon(doorFeeKrw)}),
  };
}
