import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {saleNotice} from '../../../../rules/legal.js';
import useServerOptions from '../../hooks/useServerOptions';
import {space} from '../../theme';
import Text from '../content/Text';

/** The small print before a payment: the withdrawal terms, and who only brokers the sale. */
export default function SaleNotice() {
  const {language} = useTranslation().i18n;
  const notice = saleNotice(language, useServerOptions()?.operator);
  const operator = notice.operator
    .map(({label, value}) => `${label} ${value}`)
    .join(' · ');
  const paragraphs = [...notice.withdrawal, notice.intermediary, operator];
  return (
    <View style={styles.print}>
      <Text variant="caption" bold heading>
        {notice.withdrawalTitle}
      </Text>
      {paragraphs.filter(Boolean).map(paragraph => (
        <Text key={paragraph} variant="caption" tone="muted">
          {paragraph}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({print: {gap: space.xs}});
