import {useTranslation} from 'react-i18next';
import {Row} from '../../components';
import {go} from '../../navigation/go';
import {formatDate, formatWon} from '../../utils/format';

export default function PaymentLine({item}) {
  const {t} = useTranslation();
  const refund = (key, amountKrw) =>
    amountKrw > 0 && t(`me.payments.${key}`, {amount: formatWon(amountKrw)});
  const facts = [
    formatDate(item.createdAt),
    !item.paidAt && t(`me.payments.${item.status}`),
    refund('refunded', item.refundedKrw),
    refund('refundOwed', item.refundOwedKrw),
  ];
  return (
    <Row
      title={item.eventTitle}
      subtitle={facts.filter(Boolean).join(' · ')}
      value={formatWon(item.amountKrw)}
      onPress={() => go('Application', {applicationId: item.applicationId})}
    />
  );
}
