import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Avatar, Button, Row, toast, toastError} from '../index';
import useOnline from '../../hooks/useOnline';
import useWrite from '../../hooks/useWrite';
import {blockWrite} from '../../store/safetyApi';
import {formatDate} from '../../utils/format';
import {nameOf} from '../../utils/people';
import report from './report';

export default function BlockedPerson({item}) {
  const {t} = useTranslation();
  const online = useOnline();
  const unblock = useWrite(() => blockWrite('DELETE', item.blockedId));
  const name = nameOf(item);

  async function release() {
    const {ok, error} = await unblock.run();
    if (ok) toast(t('safety.blocks.released', {name}), 'success');
    toastError(error);
  }

  return (
    <Row
      left={<Avatar name={item.nickname} size={40} />}
      title={name}
      subtitle={formatDate(item.createdAt)}
      right={
        <View style={styles.actions}>
          <Button
            small
            round
            variant="secondary"
            title={t('safety.blocks.release')}
            label={t('safety.blocks.releaseName', {name})}
            busy={unblock.busy}
            disabled={!online}
            onPress={release}
          />
          <Button
            small
            variant="text"
            title={t('safety.report.action')}
            label={t('safety.report.actionName', {name})}
            onPress={() =>
              report({targetType: 'user', targetId: item.blockedId})
            }
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({actions: {maxWidth: '45%'}});
