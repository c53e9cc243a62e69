import {getIn} from 'formik';
import {useTranslation} from 'react-i18next';
import {readWon} from '../../../../../rules/typed.js';
import {Field, Notice, TextField} from '../../../components';
import useServerOptions from '../../../hooks/useServerOptions';
import {formatNumber, formatWon} from '../../../utils/format';
import {feePaths, genderPaths} from './genderValues';
import Pair from './Pair';
import Switch from './Switch';

export default function SeatFields({form}) {
  const {t} = useTranslation();
  const {values, initialValues} = form;
  const paymentsOff = useServerOptions()?.paymentsEnabled === false;
  // A fee set while there was a gateway stays in view, so that it can be taken off.
  const hadFee = feePaths(initialValues, 'feeKrw').some(path =>
    readWon(getIn(initialValues, path)),
  );

  const numbers = (paths, unit, hintOf) => (
    <Pair>
      {paths.map(path => (
        <TextField
          key={path}
          label={t(`host.form.${path}`)}
          suffix={t(`host.unit.${unit}`)}
          hint={hintOf?.(getIn(values, path))}
          inputMode="numeric"
          {...form.text(path)}
        />
      ))}
    </Pair>
  );
  const readBack = typed => {
    const feeKrw = readWon(typed);
    return (
      feeKrw !== null && formatNumber(feeKrw) !== typed && formatWon(feeKrw)
    );
  };
  const fee = name => (
    <Field hint={t(`host.form.${name}Hint`)}>
      {numbers(feePaths(values, name), 'won', readBack)}
    </Field>
  );

  return (
    <>
      <Switch form={form} name="splitSeats" />
      {numbers(
        values.splitSeats ? genderPaths('capacity') : ['capacity'],
        'people',
      )}
      <Switch form={form} name="splitFees" />
      <Notice text={paymentsOff && t('host.errors.payments_unavailable')} />
      {(!paymentsOff || hadFee) && fee('feeKrw')}
      {fee('doorFeeKrw')}
    </>
  );
}
