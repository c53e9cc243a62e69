import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {PAYMENT_METHODS} from '../../../../rules/application.js';
import {Choice, Row, Sheet, Text} from '../../components';
import {radius, shadow} from '../../theme';

const ICONS = {card: 'card-outline', wallet: 'wallet-outline'};

/** The way of paying, and the sheet that changes it. */
export default function Method({value, onChange}) {
  const {t} = useTranslation();
  const [isChoosing, setChoosing] = useState(false);
  const title = t('myEvents.receipt.method');
  return (
    <>
      <Row
        icon={ICONS[value]}
        title={title}
        subtitle={t(`apply.methods.${value}`)}
        onPress={() => setChoosing(true)}
        style={styles.row}
      />
      <Sheet
        visible={isChoosing}
        title={title}
        onClose={() => setChoosing(false)}>
        <Choice
          rows
          value={value}
          onChange={method => {
            onChange(method);
            setChoosing(false);
          }}
          options={PAYMENT_METHODS.map(method => ({
            value: method,
            icon: ICONS[method],
            label: t(`apply.methods.${method}`),
          }))}
        />
        <Text variant="caption" tone="muted">
          {t('apply.pay.safe')}
        </Text>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  row: {borderRadius: radius.card, ...shadow.card},
});
