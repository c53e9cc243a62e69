import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {PagedList} from '../../components';
import EditablePage from '../../components/lists/EditablePage';
import useEditMode from '../../hooks/useEditMode';
import {go} from '../../navigation/go';
import {space} from '../../theme';
import RoomRow from './RoomRow';
import useVisibleChats from './useVisibleChats';

const ROWS_ON_A_SCREEN = 10;

export default function Chats() {
  const {t} = useTranslation();
  const {query, rooms, hide} = useVisibleChats();
  const edit = useEditMode(query, rooms);

  // Deleted chats can leave a page too short to scroll to the next.
  const {hasNextPage, isFetching, isError, fetchNextPage, currentData} = query;
  const isShort = rooms.length < ROWS_ON_A_SCREEN;
  useEffect(() => {
    if (isShort && hasNextPage && !isFetching && !isError) fetchNextPage();
  }, [isShort, hasNextPage, isFetching, isError, fetchNextPage, currentData]);

  async function remove(chosen) {
    await hide(chosen);
    return true;
  }

  return (
    <EditablePage
      title={t('common.tabs.Chats')}
      edit={edit}
      question={count => ({
        title: t('chat.delete.title', {count}),
        text: t('chat.delete.text'),
      })}
      onDelete={remove}>
      <PagedList
        query={query}
        rows={rooms}
        renderItem={({item}) => <RoomRow room={item} edit={edit} />}
        gap={space.sm}
        skeleton="row"
        empty={{
          icon: 'chatbubbles-outline',
          title: t('chat.empty.title'),
          hint: t('chat.empty.hint'),
          action: {title: t('common.findEvents'), onPress: () => go('Explore')},
        }}
      />
    </EditablePage>
  );
}
