import {useTranslation} from 'react-i18next';
import {PAYMENT_METHODS} from '../../../../rules/application.js';
import {Button, Choice, Sheet, Text} from '../../components';
import useStoredValue from '../../hooks/useStoredValue';
import {formatWon} from '../../utils/format';

const ICONS = {card: 'card-outline', wallet: 'wallet-outline'};

export default function MethodSheet({amountKrw, onPay, ...sheetProps}) {
  const {t} = useTranslation();
  const [method, setMethod] = useStoredValue('paymentMethod', 'card');
  return (
    <Sheet
      title={t('myEvents.receipt.method')}
      footer={
        <Button
          title={t('apply.pay.amount', {amount: formatWon(amountKrw)})}
          onPress={() => onPay(method)}
        />
      }
      {...sheetProps}>
      <Choice
        rows
        value={method}
        onChange={setMethod}
        options={PAYMENT_METHODS.map(value => ({
          value,
          icon: ICONS[value],
          label: t(`apply.methods.${value}`),
        }))}
      />
      <Text variant="caption" tone="muted">
        {t('apply.pay.safe')}
      </Text>
    </Sheet>
  );
}
