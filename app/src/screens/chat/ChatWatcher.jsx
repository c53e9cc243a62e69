import {useDispatch} from 'react-redux';
import useLiveEvent from '../../hooks/useLiveEvent';
import useRefresh from '../../hooks/useRefresh';
import useUser from '../../hooks/useUser';
import {CHAT_LIST, roomTag} from '../../store/chatApi';
import {previewMessage, reviseRoom} from '../../store/chatUpdates';

/** Keeps the chat list, and so the tab's count, current while someone is signed in. */
export default function ChatWatcher() {
  const dispatch = useDispatch();
  const refresh = useRefresh();
  const viewerId = useUser()?.id;
  const refreshRoom = ({eventId}) => refresh(CHAT_LIST, roomTag(eventId));

  useLiveEvent('message:new', message =>
    dispatch(previewMessage(message, viewerId)),
  );
  useLiveEvent('application:changed', refreshRoom);
  useLiveEvent('event:changed', refreshRoom);
  useLiveEvent('chat:changed', ({roomId}) => dispatch(reviseRoom(roomId)));
  useLiveEvent('account:changed', () => refresh('Chats'));
  return null;
}
