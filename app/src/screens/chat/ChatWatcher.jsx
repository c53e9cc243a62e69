import {useDispatch} from 'react-redux';
import useLiveEvent from '../../hooks/useLiveEvent';
import useUser from '../../hooks/useUser';
import {api} from '../../store/api';
import {
  CHAT_LIST,
  previewMessage,
  reviseRoom,
  roomTag,
} from '../../store/chatApi';

/** Keeps the chat list, and so the tab's count, current while someone is signed in. */
export default function ChatWatcher() {
  const dispatch = useDispatch();
  const viewerId = useUser()?.id;
  const refresh = ({eventId}) =>
    dispatch(api.util.invalidateTags([CHAT_LIST, roomTag(eventId)]));

  useLiveEvent('message:new', message =>
    dispatch(previewMessage(message, viewerId)),
  );
  useLiveEvent('application:changed', refresh);
  useLiveEvent('event:changed', refresh);
  useLiveEvent('chat:changed', ({roomId}) => dispatch(reviseRoom(roomId)));
  useLiveEvent('account:changed', () =>
    dispatch(api.util.invalidateTags(['Chats'])),
  );
  return null;
}
