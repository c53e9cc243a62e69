import {useMemo} from 'react';
import useStoredValue from '../../hooks/useStoredValue';
import {useChatsInfiniteQuery} from '../../store/chatApi';
import {itemsOf} from '../../store/paging';

const stateOf = room => ({
  seq: room.lastMessage?.seq ?? 0,
  joinedAt: room.joinedAt,
});

function isHidden(room, whenDeleted) {
  const {seq, joinedAt} = stateOf(room);
  return joinedAt === whenDeleted?.joinedAt && seq <= whenDeleted.seq;
}

const latestFirst = (a, b) => Date.parse(b.activeAt) - Date.parse(a.activeAt);

/** A deleted chat is hidden on this device until its next message, or a new approval. */
export default function useVisibleChats() {
  const query = useChatsInfiniteQuery();
  const [deleted, setDeleted] = useStoredValue('deletedChats', {});
  const rooms = useMemo(
    () =>
      itemsOf(query.currentData)
        .filter(room => !isHidden(room, deleted[room.id]))
        .sort(latestFirst),
    [query.currentData, deleted],
  );
  const hide = chosen =>
    setDeleted(earlier => ({
      ...earlier,
      ...Object.fromEntries(chosen.map(room => [room.id, stateOf(room)])),
    }));
  return {query, rooms, hide};
}

export function useUnreadMessageCount() {
  const {rooms} = useVisibleChats();
  return rooms.reduce((sum, room) => sum + room.unreadCount, 0);
}
