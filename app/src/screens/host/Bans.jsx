import {useTranslation} from 'react-i18next';
import {Avatar, Button, Page, PagedList, Row} from '../../components';
import useOnline from '../../hooks/useOnline';
import {useBansInfiniteQuery} from '../../store/hostApi';
import {formatDate} from '../../utils/format';
import {describeGuest, nameOf} from '../../utils/people';
import useBans from './useBans';

export default function Bans() {
  const {t} = useTranslation();
  const online = useOnline();
  const {unban} = useBans();
  return (
    <Page back scroll={false} title={t('host.bans.title')}>
      <PagedList
        query={useBansInfiniteQuery()}
        skeleton="row"
        renderItem={({item}) => (
          <Row
            left={<Avatar name={item.nickname} size={40} />}
            title={nameOf(item)}
            subtitle={[
              describeGuest(item),
              formatDate(item.createdAt),
              item.reason,
            ]
              .filter(Boolean)
              .join('\n')}
            right={
              <Button
                small
                variant="secondary"
                title={t('host.unban.action')}
                label={`${nameOf(item)} ${t('host.unban.action')}`}
                disabled={!online}
                onPress={() => unban(item)}
              />
            }
          />
        )}
        empty={{
          icon: 'ban-outline',
          title: t('host.bans.empty'),
          hint: t('host.bans.emptyHint'),
        }}
      />
    </Page>
  );
}
