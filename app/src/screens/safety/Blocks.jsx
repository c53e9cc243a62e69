import {useTranslation} from 'react-i18next';
import {
  Avatar,
  Button,
  Page,
  PagedList,
  Row,
  toast,
  toastError,
} from '../../components';
import useOnline from '../../hooks/useOnline';
import useWrite from '../../hooks/useWrite';
import {blockWrite, useBlocksInfiniteQuery} from '../../store/safetyApi';
import {formatDate} from '../../utils/format';

export default function Blocks() {
  const {t} = useTranslation();
  const online = useOnline();
  const query = useBlocksInfiniteQuery();
  const unblock = useWrite(userId => blockWrite('DELETE', userId));

  async function release(userId, name) {
    const {ok, error} = await unblock.run(userId);
    if (ok) toast(t('safety.blocks.released', {name}), 'success');
    toastError(error);
  }

  function renderItem({item}) {
    const name = item.nickname ?? t('common.deletedUser');
    return (
      <Row
        left={<Avatar name={item.nickname} />}
        title={name}
        subtitle={formatDate(item.createdAt)}
        right={
          <Button
            small
            round
            variant="secondary"
            title={t('safety.blocks.release')}
            label={t('safety.blocks.releaseName', {name})}
            disabled={!online}
            onPress={() => release(item.blockedId, name)}
          />
        }
      />
    );
  }

  return (
    <Page back scroll={false} title={t('safety.blocks.title')}>
      <PagedList
        query={query}
        skeleton="row"
        renderItem={renderItem}
        empty={{
          icon: 'ban-outline',
          title: t('safety.blocks.empty'),
          hint: t('safety.blocks.emptyHint'),
        }}
      />
    </Page>
  );
}
