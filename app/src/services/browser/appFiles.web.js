import loadScript from './loadScript';

/** The second download, which every later chunk builds on. scripts/webBuild.js names its files. */
export const loadSecondDownload = () =>
  Promise.all(
    [...document.querySelectorAll('meta[name="second-download"]')].map(
      ({content}) => loadScript(content),
    ),
  );

/** For after the first screen: the other screens, then a copy of everything for offline use. */
export async function fetchRestOfApp() {
  try {
    await loadSecondDownload();
    // In-app browsers and plain HTTP have no service workers.
    const worker = await navigator.serviceWorker?.register('/sw.js');
    // The server may have been away for an upgrade.
    await worker?.update();
  } catch {
    // A screen that needs what is missing says so, and the next connection tries again.
  }
}

/** Otherwise a browser that is short of room may drop tickets and unsent scans. */
export function askToKeepStorage() {
  navigator.storage?.persist?.();
}

export const reloadApp = () => window.location.reload();
