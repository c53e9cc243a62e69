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
