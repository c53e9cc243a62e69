import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, Icon, Row, Sheet, Text} from '../index';
import {colors} from '../../theme';
import {formatMoment, formatWon} from '../../utils/format';
import {numberedName} from '../../utils/people';
import {detailOf, lookOf, titleOf} from './verdicts';

export default function ConflictSheet({conflicts, onDismiss, onClose}) {
  const {t} = useTranslation();
  return (
    <Sheet
      title={t('door.conflicts.count', {count: conflicts.length})}
      onClose={onClose}
      footer={
        <Button title={t('door.conflicts.dismiss')} onPress={onDismiss} />
      }>
      <Text tone="muted">{t('door.conflicts.hint')}</Text>
      {conflicts.map(conflict => {
        const {scanId, guest, code, refundKrw} = conflict;
        const title = t(`door.conflicts.${code}`, {
          defaultValue: titleOf(conflict),
        });
        const lines = [
          t('door.conflicts.scannedAt', {
            time: formatMoment(conflict.scannedAt),
          }),
          detailOf(conflict),
          refundKrw > 0 &&
            t('door.conflicts.refunded', {amount: formatWon(refundKrw)}),
        ];
        return (
          <Row
            key={scanId}
            left={
              <Icon
                name={lookOf(conflict).icon}
                size={24}
                color={colors.danger}
              />
            }
            title={guest ? `${numberedName(guest)} · ${title}` : title}
            subtitle={lines.filter(Boolean).join('\n')}
            style={styles.conflict}
          />
        );
      })}
    </Sheet>
  );
}

const styles = StyleSheet.create({conflict: {backgroundColor: colors.input}});
