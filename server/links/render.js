import fs from 'node:fs';
import {fileURLToPath} from 'node:url';
import {Eta} from 'eta';
import {coverSvg} from '../../rules/covers/index.js';
import {saleNotice} from '../../rules/legal.js';
import {wordsIn} from '../../rules/wording/index.js';
import {asRefusal, sendError} from '../http/errors.js';
import {operatorOf} from '../pages/operator.js';
import {languageOf, LOOK, sendPage} from '../pages/shared.js';
import en from './en.js';
import ko from './ko.js';

const eta = new Eta({
  views: fileURLToPath(new URL('views', import.meta.url)),
  cache: true,
});
const style =
  LOOK + fs.readFileSync(new URL('views/links.css', import.meta.url), 'utf8');

const WORDS = {
  ko: {...ko, facts: wordsIn('ko')},
  en: {...en, facts: wordsIn('en')},
};

// An address that cannot be decoded has no query.
export const wordsFor = ({headers, query}) =>
  WORDS[languageOf({headers, query: query ?? {}})];

export function sendView(reply, view, data) {
  const words = wordsFor(reply.request);
  return sendPage(
    reply,
    eta.render(view, {
      ...data,
      words,
      style,
      coverSvg,
      legal: saleNotice(words.code, operatorOf(reply.server.ctx.settings)),
      // A language chosen by hand follows the reader from page to page.
      keepLanguage: reply.request.query?.lang ? `?lang=${words.code}` : '',
    }),
  );
}

/** To its reader, a mistyped link is the same as a missing page. */
export function sendErrorPage(error, request, reply) {
  const {status} = asRefusal(error, request.log);
  const isMissing = [400, 404, 414].includes(status);
  return sendView(reply.code(isMissing ? 404 : status), 'trouble', {
    kind: isMissing ? 'missing' : 'failed',
  });
}

/** For an address that no route has: a page for a browser, and JSON for a program. */
export const sendUnrouted = (error, request, reply) =>
  request.headers.accept?.includes('text/html')
    ? sendErrorPage(error, request, reply)
    : sendError(error, request, reply);
