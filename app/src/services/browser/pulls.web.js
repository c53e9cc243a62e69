const TOUCH_PULL_PX = 90;
const WHEEL_PULL_PX = 300;
// A wheel has no release, so a pause ends its gesture.
const WHEEL_PAUSE_MS = 200;

/**
 * Follows a finger or a wheel that pulls `scroller` past its top; `onProgress` gets 0 to 1.
 * Only a gesture that began at the top counts, so that scrolling back up reloads nothing.
 */
export default function watchPulls(scroller, {onProgress, onPulled}) {
  const listening = new AbortController();
  const on = (name, listener) =>
    scroller.addEventListener(name, listener, {
      passive: true,
      signal: listening.signal,
    });
  let gesture = null;
  let pause;

  const begin = start => ({
    ...start,
    progress: 0,
    atTop: scroller.scrollTop <= 0,
  });
  function move(progress) {
    if (scroller.scrollTop > 0) gesture.atTop = false;
    gesture.progress = gesture.atTop ? Math.max(0, Math.min(1, progress)) : 0;
    onProgress(gesture.progress);
  }
  function cancel() {
    gesture = null;
    onProgress(0);
  }
  function release() {
    if (gesture?.progress === 1) onPulled();
    cancel();
  }

  on('touchstart', ({touches}) => {
    gesture = begin({fromY: touches[0].clientY});
  });
  on('touchmove', ({touches}) => {
    if (gesture) move((touches[0].clientY - gesture.fromY) / TOUCH_PULL_PX);
  });
  on('touchend', release);
  on('touchcancel', cancel);

  // The scrolling that a wheel causes may be reported after the wheel itself.
  on('scroll', () => {
    if (!gesture || gesture.fromY) return;
    gesture.atTop = false;
    move(0);
  });
  on('wheel', ({deltaY}) => {
    gesture ??= begin();
    move(gesture.progress - deltaY / WHEEL_PULL_PX);
    clearTimeout(pause);
    pause = setTimeout(release, WHEEL_PAUSE_MS);
  });

  // Otherwise a phone's browser reloads the whole page on the same gesture.
  scroller.style.overscrollBehaviorY = 'contain';
  return () => {
    listening.abort();
    clearTimeout(pause);
  };
}
