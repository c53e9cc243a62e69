import {fileURLToPath} from 'node:url';
import {Eta} from 'eta';
import {saleNotice} from '../../rules/legal.js';
import en from './en.js';
import ko from './ko.js';
import {operatorOf} from './operator.js';
import {languageOf, LOOK, sendPage} from './shared.js';

const eta = new Eta({
  views: fileURLToPath(new URL('.', import.meta.url)),
  cache: true,
});

export default function pageRoutes(app, {settings}) {
  for (const page of Object.keys(ko.pages)) {
    app.get(`/${page}`, {
      config: {access: 'public'},
      async handler(request, reply) {
        const [words, other] =
          languageOf(request) === 'ko' ? [ko, en] : [en, ko];
        const notice = saleNotice(words.code, operatorOf(settings));
        const data = {page, notice, words, other, style: LOOK};
        return sendPage(reply, eta.render('page', data));
      },
    });
  }
}
