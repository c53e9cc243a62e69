// What the public pages and the back office have in common.
import fs from 'node:fs';
import Negotiator from 'negotiator';

const LANGUAGES = ['ko', 'en'];

export const LOOK = fs.readFileSync(
  new URL('look.css', import.meta.url),
  'utf8',
);

/** `?lang=`, or else the browser's choice. Korean if it states none, English if it reads neither. */
export const languageOf = request =>
  LANGUAGES.find(language => language === request.query.lang) ??
  new Negotiator(request).language(LANGUAGES) ??
  'en';

export const sendPage = (reply, html) =>
  reply.type('text/html; charset=utf-8').send(html);
