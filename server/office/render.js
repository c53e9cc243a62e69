import fs from 'node:fs';
import {fileURLToPath} from 'node:url';
import {Eta} from 'eta';
import {inKorea} from '../../rules/koreaTime.js';
import {REGIONS} from '../../rules/regions.js';
import {asRefusal} from '../http/errors.js';
import {languageOf, LOOK, sendPage} from '../pages/shared.js';
import {csrfOwnerOf} from './sessions.js';
import en from './words/en.js';
import ko from './words/ko.js';

const eta = new Eta({
  views: fileURLToPath(new URL('views', import.meta.url)),
  cache: true,
});
const readStyle = file => fs.readFileSync(new URL(file, import.meta.url));
const STYLE = LOOK + readStyle('office.css') + readStyle('narrow.css');

const worded = (wording, details) =>
  typeof wording === 'function' ? wording(details) : wording;

function toolsFor(language, words) {
  const regions = REGIONS.map(region => [region.id, region[language]]);
  return {
    language,
    words,
    optionNames: {
      ...Object.fromEntries(regions),
      ...words.eventTypes,
      ...words.genders,
      ...words.datePresets,
    },
    day: instant => inKorea(instant).format('YYYY-MM-DD'),
    time: instant => inKorea(instant).format('YYYY-MM-DD HH:mm'),
    won: amount => words.won(amount.toLocaleString(language)),
    nameOf: nickname => nickname ?? words.deletedUser,
    explain: refusal =>
      worded(words.errors[refusal.code] ?? words.errors.other, refusal),
    describe: problem => worded(words.problems[problem.rule], problem),
  };
}

const TOOLS = {ko: toolsFor('ko', ko), en: toolsFor('en', en)};

export function render(request, reply, view, data) {
  const {operator, query} = request;
  const notice = operator?.notice;
  const html = eta.render(view, {
    ...TOOLS[languageOf(request)],
    ...data,
    style: STYLE,
    operator,
    query,
    section: request.routeOptions.url?.split('/')[2],
    notice: notice?.id === query.done && notice,
    // Not for a visitor's error, which can come before the cookies are read.
    csrfToken:
      (operator || view !== 'error') &&
      reply.generateCsrf({userInfo: csrfOwnerOf(request)}),
  });
  return sendPage(reply, html);
}

export function renderError(error, request, reply) {
  const {status, body} = asRefusal(error, request.log);
  return render(request, reply.code(status), 'error', {refusal: body});
}
