import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Row, StatusPill} from '../index';
import {formatDate} from '../../utils/format';
import {shownName} from '../../utils/people';

const TONES = {open: 'warning', actioned: 'success', dismissed: 'neutral'};

export default function FiledReport({item}) {
  const {t} = useTranslation();
  return (
    <Row
      title={t(`safety.target.${item.targetType}`, {
        name: shownName(item.targetName),
      })}
      subtitle={`${t(`safety.reason.${item.reason}`)} · ${formatDate(item.createdAt)}`}
      right={
        <StatusPill
          tone={TONES[item.status]}
          label={t(`safety.status.${item.status}`)}
          style={styles.status}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  status: {alignSelf: 'center', maxWidth: '45%'},
});
