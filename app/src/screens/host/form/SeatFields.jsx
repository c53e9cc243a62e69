import {useTranslation} from 'react-i18next';
import {GENDERS} from '../../../../../rules/fields.js';
import {readWon} from '../../../../../rules/typed.js';
import {Notice, TextField, Toggle} from '../../../components';
import useServerOptions from '../../../hooks/useServerOptions';
import {formatFee, formatNumber} from '../../../utils/format';
import Pair from './Pair';

export default function SeatFields({form}) {
  const {t} = useTranslation();
  const {values} = form;
  const paymentsOff = useServerOptions()?.paymentsEnabled === false;

  const number = (name, unit, more) => (
    <TextField
      key={name}
      label={t(`host.form.${name}`)}
      suffix={t(`host.unit.${unit}`)}
      inputMode="numeric"
      {...form.text(name)}
      {...more}
    />
  );
  const seats = name => number(name, 'people');
  const fee = (name, more) => {
    const feeKrw = readWon(values[name]);
    const needsReadingBack =
      feeKrw !== null && formatNumber(feeKrw) !== values[name];
    const hint = needsReadingBack ? formatFee(feeKrw) : t('host.form.feeHint');
    return number(name, 'won', {hint, ...more});
  };
  const toggle = name => (
    <Toggle
      label={t(`host.form.${name}`)}
      value={values[name]}
      onChange={value => form.setFieldValue(name, value)}
    />
  );

  return (
    <>
      {toggle('splitSeats')}
      {values.splitSeats ? (
        <Pair>{GENDERS.map(gender => seats(`${gender}Seats`))}</Pair>
      ) : (
        seats('capacity')
      )}
      {toggle('splitFees')}
      {values.splitFees ? (
        <Pair>{GENDERS.map(gender => fee(`${gender}Fee`))}</Pair>
      ) : (
        fee('feeKrw', {label: t('host.form.fee')})
      )}
      <Notice
        tone="warning"
        text={paymentsOff && t('host.errors.payments_unavailable')}
      />
    </>
  );
}
