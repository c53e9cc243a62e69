import {useTranslation} from 'react-i18next';
import {Avatar, Button, Row, toast, toastError} from '../index';
import useOnline from '../../hooks/useOnline';
import useWrite from '../../hooks/useWrite';
import {blockWrite} from '../../store/safetyApi';
import {formatDate} from '../../utils/format';
import {nameOf} from '../../utils/people';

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
      }
    />
  );
}
