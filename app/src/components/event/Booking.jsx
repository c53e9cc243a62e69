import {useTranslation} from 'react-i18next';
import {isActive} from '../../../../rules/application.js';
import {isInstant} from '../../../../rules/eligibility.js';
import {Card, Fact} from '../index';
import {colors} from '../../theme';
import {formatDayTime, formatFee} from '../../utils/format';
import IconLine from './IconLine';

function Fees({terms: {feeKrw, doorFeeKrw}}) {
  const {t} = useTranslation();
  const line = (name, krw) => (
    <Fact
      label={t(`event.booking.${name}`)}
      value={formatFee(krw)}
      total={name === 'total'}
    />
  );
  if (!doorFeeKrw) return line(feeKrw ? 'inApp' : 'fee', feeKrw);
  if (!feeKrw) return line('atDoor', doorFeeKrw);
  return (
    <>
      {line('deposit', feeKrw)}
      {line('atDoor', doorFeeKrw)}
      {line('total', feeKrw + doorFeeKrw)}
    </>
  );
}

function Steps({event}) {
  const {t} = useTranslation();
  const until = (name, when) =>
    t(`event.booking.${name}`, {when: formatDayTime(when)});
  return (
    <>
      <IconLine icon="hourglass">
        {until('applyUntil', event.applyUntil)}
      </IconLine>
      {isInstant(event) ? (
        <IconLine icon="flash" color={colors.success}>
          {t('event.booking.instant')}
        </IconLine>
      ) : (
        <IconLine icon="checkmark-done">{t('event.booking.review')}</IconLine>
      )}
      {event.waitingList && (
        <IconLine icon="list">{t('event.booking.waitingList')}</IconLine>
      )}
    </>
  );
}

/** What is paid when and, for someone yet to apply, how a seat is given. */
export default function Booking({event, terms}) {
  const {t} = useTranslation();
  const hasApplied = isActive(event.myApplication);
  return (
    <Card title={t(hasApplied ? 'event.booking.mine' : 'event.booking.title')}>
      <Fees terms={terms} />
      {!hasApplied && <Steps event={event} />}
    </Card>
  );
}
