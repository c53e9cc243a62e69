import {useEffect, useEffectEvent, useMemo, useState} from 'react';
import {useDispatch} from 'react-redux';
import {isReadOnly} from '../../../../rules/chat.js';
import useLiveEvent from '../../hooks/useLiveEvent';
import useNow from '../../hooks/useNow';
import {emitLive} from '../../services/connection/live';
import {
  useChatsInfiniteQuery,
  useMessagesInfiniteQuery,
  useRoomQuery,
} from '../../store/chatApi';
import {addMessages, catchUpRoom} from '../../store/chatUpdates';
import {itemsOf} from '../../store/paging';
import {isMissing} from '../../utils/errors';

// Catching up by number replaces these refreshes, which would move the rows being read.
const STEADY = {refetchOnFocus: false, refetchOnReconnect: false};

/** A room and its messages, newest first. `closed` is why nothing can be sent, or null. */
export default function useRoom(roomId) {
  const dispatch = useDispatch();
  const now = useNow();
  const {data: ownAnswer, error} = useRoomQuery(roomId);
  // The chat list's row names the room at once, and with no signal.
  const listed = useChatsInfiniteQuery(undefined, {
    selectFromResult: ({data}) => ({
      room: itemsOf(data).find(({id}) => id === roomId),
    }),
    refetchOnMountOrArgChange: false,
  });
  const room = ownAnswer ?? listed.room;
  const history = useMessagesInfiniteQuery(roomId, STEADY);
  const [joinRefused, setJoinRefused] = useState(false);

  async function join() {
    const {ok, code} = await emitLive('room:join', {roomId});
    if (ok || code === 'not_found') setJoinRefused(!ok);
  }
  const joinAgain = useEffectEvent(join);
  useEffect(() => {
    joinAgain();
  }, [room?.joinedAt]);

  useLiveEvent('connect', () => {
    join();
    dispatch(catchUpRoom(roomId));
  });
  useLiveEvent('message:new', message => {
    if (message.roomId === roomId) dispatch(addMessages(roomId, [message]));
  });

  const messages = useMemo(
    () => itemsOf(history.currentData).sort((a, b) => b.seq - a.seq),
    [history.currentData],
  );

  let closed = null;
  if (joinRefused || isMissing(error)) closed = 'notMember';
  else if (room && isReadOnly(room, now))
    closed = room.eventCancelled ? 'cancelled' : 'ended';

  return {room, history, messages, closed};
}
