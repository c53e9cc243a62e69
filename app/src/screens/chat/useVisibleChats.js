import {useMemo} from 'react';
import useStoredValue from '../../hooks/useStoredValue';
import {useChatsInfiniteQuery, useUnreadChatsQuery} from '../../store/chatApi';
import {itemsOf} from '../../store/paging';

const stateOf = room => ({
  seq: room.lastMessage?.seq ?? 0,
  joinedAt: room.joinedAt,
});

const isHidden = ({seq, joinedAt}, whenDeleted) =>
  joinedAt === whenDeleted?.joinedAt && seq <= whenDeleted.seq;

const useDeletedChats = () => useStoredValue('deletedChats', {});

const latestFirst = (a, b) => Date.parse(b.activeAt) - Date.parse(a.activeAt);

/** A deleted chat is hidden on this device until its next message, or a new approval. */
export default function useVisibleChats() {
  const query = useChatsInfiniteQuery();
  const [deleted, setDeleted] = useDeletedChats();
  const rooms = useMemo(
    () =>
      itemsOf(query.currentData)
        .filter(room => !isHidden(stateOf(room), deleted[room.id]))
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
  const {query, rooms} = useVisibleChats();
  const [deleted] = useDeletedChats();
  const {currentData} = useUnreadChatsQuery(undefined, {
    skip: !query.hasNextPage,
  });
  // Loaded chats count for themselves, because live messages keep them current.
  const loadedIds = new Set(itemsOf(query.currentData).map(({id}) => id));
  const notLoaded = (currentData?.items ?? []).filter(
    ({id, newestSeq: seq, joinedAt}) =>
      !loadedIds.has(id) && !isHidden({seq, joinedAt}, deleted[id]),
  );
  return [...rooms, ...notLoaded].reduce(
    (sum, room) => sum + room.unreadCount,
    0,
  );
}
