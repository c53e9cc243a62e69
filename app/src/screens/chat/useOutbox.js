import {randomUUID} from 'expo-crypto';
import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import {toastError} from '../../components';
import useRefresh from '../../hooks/useRefresh';
import useStoredValue from '../../hooks/useStoredValue';
import {emitLive} from '../../services/connection/live';
import {roomTag} from '../../store/chatApi';
import {addMessages} from '../../store/chatUpdates';

export const OUTBOX_KEY = 'unsentMessages';

/**
 * The viewer's messages that the server has not confirmed, newest first. They stay on the
 * device until they arrive or are discarded, and only the person sends one again.
 */
export default function useOutbox(roomId, messages, viewerId) {
  const dispatch = useDispatch();
  const refresh = useRefresh();
  const [outbox, setOutbox] = useStoredValue(OUTBOX_KEY, []);
  const [inFlight, setInFlight] = useState([]);

  const discard = ({clientId}) =>
    setOutbox(all => all.filter(each => each.clientId !== clientId));

  async function deliver(draft) {
    const {clientId, text} = draft;
    setInFlight(ids => [...ids, clientId]);
    const reply = await emitLive('message:send', {roomId, text, clientId});
    if (reply.ok) {
      await dispatch(addMessages(roomId, [reply.message]));
      discard(draft);
    } else if (reply.code !== 'network') {
      toastError(reply, 'chat');
      refresh(roomTag(roomId));
    }
    setInFlight(ids => ids.filter(id => id !== clientId));
  }

  function send(text) {
    const draft = {roomId, text, clientId: randomUUID()};
    setOutbox(all => [draft, ...all]);
    deliver(draft);
  }

  // A message can arrive although its acknowledgement was lost.
  const hasArrived = ({clientId}) =>
    messages.some(
      message => message.clientId === clientId && message.senderId === viewerId,
    );
  const drafts = outbox.filter(draft => draft.roomId === roomId);
  useEffect(() => {
    drafts.filter(hasArrived).forEach(discard);
  });

  const unsent = drafts
    .filter(draft => !hasArrived(draft))
    .map(draft => ({
      ...draft,
      senderId: viewerId,
      delivery: inFlight.includes(draft.clientId) ? 'sending' : 'failed',
    }));
  return {unsent, send, retry: deliver, discard};
}
