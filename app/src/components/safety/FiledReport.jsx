import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, Row, StatusPill} from '../index';
import {formatDate} from '../../utils/format';
import {shownName} from '../../utils/people';
import block from './block';

const TONES = {open: 'warning', actioned: 'success', dismissed: 'neutral'};

export default function FiledReport({item}) {
  const {t} = useTranslation();
  const name = shownName(item.targetName);
  return (
    <Row
      title={t(`safety.target.${item.targetType}`, {name})}
      subtitle={`${t(`safety.reason.${item.reason}`)} · ${formatDate(item.createdAt)}`}
      right={
        <View style={styles.aside}>
          <StatusPill
            tone={TONES[item.status]}
            label={t(`safety.status.${item.status}`)}
          />
          {Boolean(item.authorId && !item.authorBlocked) && (
            <Button
              small
              variant="text"
              title={t('safety.block.action')}
              label={t('safety.block.actionName', {name})}
              onPress={() =>
                block({id: item.authorId, nickname: item.targetName})
              }
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  aside: {maxWidth: '45%'},
});
