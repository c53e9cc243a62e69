import formbody from '@fastify/formbody';
import multipart from '@fastify/multipart';
import {id, shape, string} from '../../rules/fields.js';
import {month} from '../../rules/hosting.js';
import {reportTargetType} from '../../rules/report.js';
import {notFound} from '../http/errors.js';
import {cursorField} from '../http/paging.js';
import {auditPage} from './audit.js';
import * as banners from './banners.js';
import * as businesses from './businesses.js';
import {correctProfile} from './corrections.js';
import {protectForms, requireOperator, signInRoutes} from './gate.js';
import {act, orShowAgain, readBody, show} from './handlers.js';
import * as people from './people.js';
import {UPLOAD_LIMITS} from './pictures.js';
import {recordPaidByHand, refundsPage, retryRefund} from './refunds.js';
import {renderError} from './render.js';
import {decideReports, queuePage, targetPage} from './reports.js';
import {downloadStatement, statementPage} from './statement.js';
import {totalsFilterPage, totalsPage} from './totals.js';

const schema = {
  params: shape({}, {id, userId: id, eventId: id, type: reportTargetType}),
  querystring: shape(
    {},
    {
      cursor: cursorField,
      done: string,
      q: string,
      firstDay: string,
      lastDay: string,
      month,
    },
  ),
};

function reportRoutes(app) {
  app.get('/reports', show(queuePage));
  app.get('/reports/:type/:id', show(targetPage));
  app.post(
    '/reports/:type/:id',
    act(targetPage, decideReports, () => 'reports'),
  );
}

function peopleRoutes(app) {
  const onPerson = decide =>
    act(people.personPage, decide, (_, params) => `people/${params.id}`);
  app.get('/people', show(people.peoplePage));
  app.get('/people/:id', show(people.personPage));
  app.post('/people/:id', onPerson(correctProfile));
  app.post('/people/:id/suspend', onPerson(people.suspend));
  app.post('/people/:id/reinstate', onPerson(people.reinstate));
  app.post('/people/:id/delete', onPerson(people.erase));
  app.post(
    '/people/:id/events/:eventId/cancel',
    onPerson(people.cancelHostedEvent),
  );
}

function businessRoutes(app) {
  const onBusiness = (decide, page = businesses.businessPage) =>
    act(page, decide, businessId => `businesses/${businessId}`);
  app.get('/businesses', show(businesses.businessesPage));
  app.get('/businesses/new', show(businesses.newBusinessPage));
  app.post(
    '/businesses/new',
    onBusiness(businesses.registerBusiness, businesses.newBusinessPage),
  );
  app.get('/businesses/:id', show(businesses.businessPage));
  app.post('/businesses/:id', onBusiness(businesses.editBusiness));
  app.post('/businesses/:id/invite', onBusiness(businesses.inviteStaff));
  app.post(
    '/businesses/:id/withdraw-invites',
    onBusiness(businesses.withdrawInvites),
  );
  app.post(
    '/businesses/:id/staff/:userId/remove',
    onBusiness(businesses.dismissStaff),
  );
}

function bannerRoutes(app) {
  const onBanner = (decide, page = banners.bannerPage) =>
    act(page, decide, () => 'banners');
  app.get('/banners', show(banners.bannersPage));
  app.get('/banners/new', show(banners.newBannerPage));
  app.post('/banners/new', onBanner(banners.addBanner, banners.newBannerPage));
  app.get('/banners/:id', show(banners.bannerPage));
  app.post('/banners/:id', onBanner(banners.editBanner));
  app.post('/banners/:id/delete', onBanner(banners.deleteBanner));
}

function moneyRoutes(app) {
  const onRefund = decide => act(refundsPage, decide, () => 'refunds');
  app.get('/refunds', show(refundsPage));
  app.post('/refunds/:id/retry', onRefund(retryRefund));
  app.post('/refunds/:id/paid', onRefund(recordPaidByHand));
  app.get('/businesses/:id/statement', show(statementPage));
  app.get('/businesses/:id/statement.csv', downloadStatement);
  app.get('/totals', orShowAgain(totalsFilterPage, show(totalsPage)));
}

async function operatorRoutes(app) {
  requireOperator(app, app.ctx);
  await app.register(multipart, {limits: UPLOAD_LIMITS});
  app.get('/', (request, reply) => reply.redirect('/office/reports', 303));
  reportRoutes(app);
  peopleRoutes(app);
  businessRoutes(app);
  bannerRoutes(app);
  moneyRoutes(app);
  app.get('/audit', show(auditPage));
}

async function officeScope(app) {
  // The app's tokens mean nothing here: gate.js has its own sign-in.
  app.addHook('onRoute', route => {
    route.config = {...route.config, access: 'public'};
    route.schema = schema;
  });
  app.removeAllContentTypeParsers();
  await app.register(formbody);
  app.decorateRequest('upload', null);
  app.addHook('preValidation', readBody);
  app.setErrorHandler(renderError);
  app.setNotFoundHandler(() => notFound('page'));
  await protectForms(app, app.ctx);
  signInRoutes(app, app.ctx);
  await app.register(operatorRoutes);
}

export default function officeRoutes(app) {
  app.register(officeScope, {prefix: '/office'});
}
