import {fileURLToPath} from 'node:url';
import {Eta} from 'eta';
import en from './en.js';
import ko from './ko.js';
import {languageOf, LOOK, sendPage} from './shared.js';

const eta = new Eta({
  views: fileURLToPath(new URL('.', import.meta.url)),
  cache: true,
});

export default function pageRoutes(app, {settings}) {
  const operator = [
    {key: 'name', value: settings.operatorName},
    {key: 'email', value: settings.operatorEmail, scheme: 'mailto'},
    {key: 'phone', value: settings.operatorPhone, scheme: 'tel'},
    {key: 'address', value: settings.operatorAddress},
  ].filter(({value}) => value);

  for (const page of Object.keys(ko.pages)) {
    app.get(`/${page}`, {
      config: {access: 'public'},
      async handler(request, reply) {
        const [words, other] =
          languageOf(request) === 'ko' ? [ko, en] : [en, ko];
        const data = {page, operator, words, other, style: LOOK};
        return sendPage(reply, eta.render('page', data));
      },
    });
  }
}
