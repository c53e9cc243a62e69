// Changes to the chats that the device holds, made without reading them all again.
import {request} from '../services/signIn/session';
import {api, sendWrite} from './api';
import {CHAT_LIST, historyTag, roomTag} from './chatApi';
import {dropItems} from './paging';

const {updateQueryData, getRunningQueryThunk, invalidateTags} = api.util;

const itemsIn = ({pages}) => pages.flatMap(page => page.items);

const settled = (endpoint, arg) => async dispatch => {
  const running = () => dispatch(getRunningQueryThunk(endpoint, arg));
  for (let reply = running(); reply; reply = running()) await reply;
};

// A reply that is already on its way would overwrite the change, so the change waits for it.
const changeSaved = (endpoint, arg, change) => async dispatch => {
  await dispatch(settled(endpoint, arg));
  dispatch(updateQueryData(endpoint, arg, change));
};

/** `lastSeq` says that nothing up to that number is missing any more. */
export const addMessages = (roomId, messages, lastSeq = 0) =>
  changeSaved('messages', roomId, history => {
    const [newest] = history.pages;
    const known = new Set(newest.items.map(({id}) => id));
    newest.items.unshift(
      ...messages.filter(({id, seq}) => seq > newest.lastSeq && !known.has(id)),
    );
    newest.lastSeq = Math.max(newest.lastSeq, lastSeq);
  });

async function messagesAfter(roomId, after, cursor) {
  const page = await request({
    url: `/chats/${roomId}/messages`,
    params: {after, cursor},
  });
  if (!page.nextCursor) return page;
  const older = await messagesAfter(roomId, after, page.nextCursor);
  return {...page, items: [...page.items, ...older.items]};
}

/** Reads again as far back as the history goes, so that the rows being read stay in place. */
const reviseHistory = (roomId, held) => async dispatch => {
  const {nextCursor} = held.pages.at(-1);
  const oldestSeq = nextCursor ? itemsIn(held).at(-1)?.seq : null;
  const fresh = await messagesAfter(roomId, oldestSeq ? oldestSeq - 1 : 0);
  const isOlder = ({seq}) => seq < oldestSeq;
  await dispatch(
    changeSaved('messages', roomId, history => {
      if (history.pages[0].revision > fresh.revision) return;
      const items = itemsIn(history);
      history.pages = [
        {
          ...fresh,
          items: [
            ...items.filter(({seq}) => seq > fresh.lastSeq),
            ...fresh.items,
            ...items.filter(isOlder),
          ],
          nextCursor: oldestSeq ? history.pages.at(-1).nextCursor : null,
        },
      ];
      history.pageParams.length = 1;
    }),
  );
};

/** Brings a held history up to date, or failing that has all of it fetched again. */
export const catchUpRoom = roomId => async (dispatch, getState) => {
  await dispatch(settled('messages', roomId));
  const {data: held} = api.endpoints.messages.select(roomId)(getState());
  const refetch = () => dispatch(invalidateTags([historyTag(roomId)]));
  if (!held) return refetch();
  try {
    const {lastSeq, revision} = held.pages[0];
    const missed = await messagesAfter(roomId, lastSeq);
    await dispatch(
      missed.revision === revision
        ? addMessages(roomId, missed.items, missed.lastSeq)
        : reviseHistory(roomId, held),
    );
  } catch {
    refetch();
  }
};

/** After moderation or an account's deletion: mends the room's copies, open or only saved. */
export const reviseRoom = roomId => dispatch => {
  dispatch(invalidateTags([CHAT_LIST, roomTag(roomId)]));
  dispatch(
    updateQueryData('room', roomId, room => {
      room.lastMessage = null;
    }),
  );
  return dispatch(catchUpRoom(roomId));
};

/** Moves a chat's preview and count on without a request, when the chat is in the list. */
export const previewMessage = (message, viewerId) => async dispatch => {
  let room;
  await dispatch(
    changeSaved('chats', undefined, list => {
      room = itemsIn(list).find(({id}) => id === message.roomId);
      if (!room || room.lastMessage?.seq >= message.seq) return;
      room.lastMessage = message;
      room.activeAt = message.sentAt;
      if (message.senderId !== viewerId) room.unreadCount += 1;
    }),
  );
  if (!room) dispatch(invalidateTags([CHAT_LIST]));
};

export const markRoomRead = (roomId, seq) => async dispatch => {
  const {ok} = await dispatch(
    sendWrite({
      url: `/chats/${roomId}/read`,
      data: {seq},
      invalidates: () => ['Notifications'],
    }),
  );
  if (!ok) return;
  await dispatch(
    changeSaved('chats', undefined, list => {
      const room = itemsIn(list).find(({id}) => id === roomId);
      if (room?.lastMessage?.seq <= seq) room.unreadCount = 0;
    }),
  );
  await dispatch(
    changeSaved('unreadChats', undefined, unread => {
      unread.items = unread.items.filter(
        room => room.id !== roomId || room.newestSeq > seq,
      );
    }),
  );
};

/** Takes a blocked or reported person's messages, or one message, out of every saved chat. */
export const dropFromChats = isDropped => (dispatch, getState) => {
  const dropPreview = room => {
    if (room.lastMessage && isDropped(room.lastMessage))
      room.lastMessage = null;
  };
  dispatch(dropItems('messages', isDropped));
  for (const roomId of api.util.selectCachedArgsForQuery(getState(), 'room'))
    dispatch(updateQueryData('room', roomId, dropPreview));
  dispatch(
    updateQueryData('chats', undefined, list =>
      itemsIn(list).forEach(dropPreview),
    ),
  );
};
