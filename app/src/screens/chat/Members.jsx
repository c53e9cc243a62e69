import {useTranslation} from 'react-i18next';
import {Avatar, IconButton, Page, PagedList, Row} from '../../components';
import useUser from '../../hooks/useUser';
import {useMembersInfiniteQuery} from '../../store/chatApi';
import {space} from '../../theme';
import {openMemberMenu} from './menus';

export default function Members({route}) {
  const {t} = useTranslation();
  const viewerId = useUser()?.id;
  const query = useMembersInfiniteQuery(route.params.roomId);

  function renderItem({item: member}) {
    const isMe = member.id === viewerId;
    const roles = [member.isStaff && t('chat.staff'), isMe && t('chat.me')];
    return (
      <Row
        left={<Avatar name={member.nickname} />}
        title={member.nickname}
        subtitle={roles.filter(Boolean).join(' · ')}
        right={
          !isMe && (
            <IconButton
              icon="ellipsis-horizontal"
              label={t('chat.menuOf', {name: member.nickname})}
              onPress={() => openMemberMenu(member)}
            />
          )
        }
      />
    );
  }

  return (
    <Page back scroll={false} title={t('chat.members')}>
      <PagedList
        query={query}
        renderItem={renderItem}
        gap={space.sm}
        skeleton="row"
      />
    </Page>
  );
}
