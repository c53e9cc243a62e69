import './coveredScreens.css';

export function setPageLanguage(language) {
  document.documentElement.lang = language;
}

export function resetPageAddress() {
  window.history.replaceState(null, '', '/');
}

/** Tabs share one cookie and one store, so a tab must not outlive the sign-in it shows. */
export function reloadWhenOtherTabChanges(key) {
  const check = event => {
    const idOf = json => JSON.parse(json)?.id;
    if (
      event.key === `device:${key}` &&
      idOf(event.oldValue) !== idOf(event.newValue)
    )
      window.location.reload();
  };
  window.addEventListener('storage', check);
  return () => window.removeEventListener('storage', check);
}

export function askBeforeUnload(shouldAsk) {
  const ask = event => shouldAsk() && event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}

/** Enter on a real keyboard, unless Shift asks for a new line or it only completes a syllable. */
export const isSendKey = ({key, shiftKey, isComposing, keyCode}) =>
  key === 'Enter' &&
  !shiftKey &&
  // Safari has ended the composition by now, and marks its key with this code instead.
  !isComposing &&
  keyCode !== 229 &&
  window.matchMedia('(pointer: fine)').matches;
