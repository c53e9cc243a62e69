import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

/** Whether this screen is on top and the app is in front. */
export default function useIsOnScreen() {
  const [inFront, setInFront] = useState(
    AppState.currentState !== 'background',
  );
  useEffect(() => {
    const listener = AppState.addEventListener('change', state =>
      setInFront(state === 'active'),
    );
    return () => listener.remove();
  }, []);
  return useIsFocused() && inFront;
}
