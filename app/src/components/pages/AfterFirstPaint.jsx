import {useDeferredValue} from 'react';

/** Mounts its children a moment later, so that the rest of the screen is painted without waiting. */
export default function AfterFirstPaint({children}) {
  return useDeferredValue(true, false) ? children : null;
}
