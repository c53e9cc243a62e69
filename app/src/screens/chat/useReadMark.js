import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef} from 'react';
import {AppState} from 'react-native';
import {useDispatch} from 'react-redux';
import useOnline from '../../hooks/useOnline';
import {currentUser} from '../../store/account';
import {markRoomRead} from '../../store/chatUpdates';

const INTERVAL_MS = 1000;

/** Tells the server how far a room on screen has been read, at most once a second. */
export default function useReadMark(roomId, newestSeq = 0) {
  const dispatch = useDispatch();
  const focused = useIsFocused();
  const online = useOnline();
  const markedSeq = useRef(0);

  const mark = useEffectEvent(() => {
    const away = AppState.currentState === 'background' || !currentUser();
    if (away || newestSeq <= markedSeq.current) return;
    markedSeq.current = newestSeq;
    dispatch(markRoomRead(roomId, newestSeq));
  });

  useEffect(() => {
    if (!focused || !online) return;
    markedSeq.current = 0;
    const timer = setInterval(() => mark(), INTERVAL_MS);
    return () => {
      clearInterval(timer);
      mark();
    };
  }, [focused, online]);
}
