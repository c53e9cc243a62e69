// React Native's Modal, under iOS's rule: one presentation at a time, and a dismissal that
// ends a moment after it is asked for. Android has neither, and never calls onDismiss.
import {createElement, useEffect, useEffectEvent} from 'react';
import {Platform} from 'react-native';

const DISMISSAL_MS = 50;

let presented = null;

/** What iOS would have dropped. A test fails unless this ends empty. */
export const refusedPresentations = [];

/** A system screen that opens, and that the person closes with `answer`. */
export async function presentSystemScreen(name, answer) {
  if (presented) refusedPresentations.push(name);
  return answer;
}

function Presentation({onDismiss, ...props}) {
  const tellDismissed = useEffectEvent(() => onDismiss?.());
  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    if (presented && !presented.isLeaving)
      refusedPresentations.push('a second modal');
    const own = (presented = {});
    return () => {
      own.isLeaving = true;
      setTimeout(() => {
        if (presented === own) presented = null;
        tellDismissed();
      }, DISMISSAL_MS);
    };
  }, []);
  return createElement('Modal', props);
}

export default function Modal(props) {
  return props.visible ? <Presentation {...props} /> : null;
}
