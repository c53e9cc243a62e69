import {fileURLToPath} from 'node:url';
import {Eta} from 'eta';
import en from './en.js';
import ko from './ko.js';

const PAGES = ['terms', 'privacy', 'contact', 'delete-account'];
const eta = new Eta({views: fileURLToPath(new URL('.', import.meta.url))});

export default function pageRoutes(app, {settings}) {
  const operator = Object.entries({
    name: settings.operatorName,
    email: settings.operatorEmail,
    phone: settings.operatorPhone,
    address: settings.operatorAddress,
  }).filter(([, value]) => value);

  for (const page of PAGES) {
    app.get(`/${page}`, {
      config: {access: 'public'},
      schema: {hide: true},
      handler: async (request, reply) => {
        reply.type('text/html; charset=utf-8');
        return eta.render('page', {page, operator, languages: [ko, en]});
      },
    });
  }
}
