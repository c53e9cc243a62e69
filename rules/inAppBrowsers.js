// Google refuses sign-in inside another app's own browser, so people must leave it first.

const SIGNS = {
  kakaotalk: /KAKAOTALK/i,
  instagram: /Instagram/,
  naver: /NAVER\(inapp/,
  other:
    /FBAN|FBAV|\bBarcelona\b|\bLine\/|DaumApps|\bBAND\/|everytimeApp|; wv\)/,
};

/** The app whose browser this is, or undefined in an ordinary browser. */
export const inAppBrowserOf = (userAgent = '') =>
  Object.keys(SIGNS).find(app => SIGNS[app].test(userAgent));

/** An address that opens `url` in the system's browser, or null where the app offers none. */
export function handOverUrl(userAgent, url) {
  const app = inAppBrowserOf(userAgent);
  const escaped = encodeURIComponent(url);
  if (app === 'kakaotalk') {
    return `kakaotalk://web/openExternal?url=${escaped}`;
  }
  if (!app || !userAgent.includes('Android')) {
    return null;
  }
  const [, scheme, rest] = /^(\w+):\/\/([^#]*)/.exec(url);
  return `intent://${rest}#Intent;scheme=${scheme};S.browser_fallback_url=${escaped};end`;
}
