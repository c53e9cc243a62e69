import {useTranslation} from 'react-i18next';
import {Page, PagedList} from '../../../components';
import useLiveEvent from '../../../hooks/useLiveEvent';
import {useTeamInfiniteQuery} from '../../../store/meApi';
import {space} from '../../../theme';
import InviteButton from './InviteButton';
import Member from './Member';
import OpenInvites from './OpenInvites';

export default function Team() {
  const {t} = useTranslation();
  const query = useTeamInfiniteQuery();
  useLiveEvent('team:changed', query.refetch);
  return (
    <Page
      back
      navy
      scroll={false}
      title={t('me.team.title')}
      footer={<InviteButton />}>
      <PagedList
        query={query}
        skeleton="row"
        gap={space.sm}
        renderItem={({item}) => <Member key={item.id} member={item} />}
        footer={<OpenInvites invites={query.currentData?.pages[0].invites} />}
      />
    </Page>
  );
}
