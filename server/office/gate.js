// Who may come in: the cookies, the CSRF check, and signing in and out.
import cookie from '@fastify/cookie';
import csrfProtection from '@fastify/csrf-protection';
import {refuseSignedOut} from '../auth/tokens.js';
import {createLimiters, networkOf} from '../http/limits.js';
import {line, readForm, verbatim} from './forms.js';
import {orShowAgain, show} from './handlers.js';
import {MAX_PASSWORD_CHARS} from './passwords.js';
import {acceptCode, CODE_FORM, codePage} from './secondFactor.js';
import {
  csrfOwnerOf,
  findOperator,
  SESSION_LIFETIME_MS,
  SIGN_IN_LIMITS,
  signIn,
  signOut,
} from './sessions.js';

const SESSION_COOKIE = 'office';
const SIGN_IN_PATH = '/office/sign-in';
const SIGN_IN_FORM = {
  username: line(60),
  password: verbatim(MAX_PASSWORD_CHARS),
};
const signInPage = {view: 'signIn', load: () => ({form: SIGN_IN_FORM})};

const cookieOptions = ({settings}, more) => ({
  path: '/office',
  httpOnly: true,
  secure: settings.mode === 'production',
  ...more,
});

export async function protectForms(app, ctx) {
  app.decorateRequest('operator', null);
  await app.register(cookie);
  await app.register(csrfProtection, {
    cookieKey: 'office_csrf',
    // Were it strict, following a link here would replace it and void every open form.
    cookieOpts: cookieOptions(ctx, {sameSite: 'lax'}),
    getUserInfo: csrfOwnerOf,
    csrfOpts: {hmacKey: ctx.tokens.keyedHash('csrf')},
  });
  app.addHook('preHandler', (request, reply, done) =>
    request.method === 'POST' && !request.is404
      ? app.csrfProtection(request, reply, done)
      : done(),
  );
}

const sessionOf = (ctx, {cookies}) =>
  cookies[SESSION_COOKIE] ? findOperator(ctx, cookies[SESSION_COOKIE]) : null;

function codeRoutes(app, ctx, countTry) {
  const afterPassword = handlerFor => async (request, reply) => {
    const operator = await sessionOf(ctx, request);
    return operator && !operator.confirmed
      ? handlerFor(operator)(request, reply)
      : reply.redirect('/office', 303);
  };
  app.get(
    '/code',
    afterPassword(operator => show(codePage(operator))),
  );
  app.post(
    '/code',
    afterPassword(operator =>
      orShowAgain(codePage(operator), async (request, reply) => {
        const {code} = readForm(CODE_FORM, request.body);
        await countTry(`${operator.id}:${operator.totpSeed}`);
        await ctx.transaction(tx => acceptCode(tx, operator, code));
        return reply.redirect('/office/reports', 303);
      }),
    ),
  );
}

export function signInRoutes(app, ctx) {
  const limiter = createLimiters(ctx.settings, app.redis);
  const byAddress = limiter('office:address', SIGN_IN_LIMITS.address);
  const byAccount = limiter('office:account', SIGN_IN_LIMITS.account);

  codeRoutes(app, ctx, limiter('office:code', SIGN_IN_LIMITS.code));
  app.get('/sign-in', show(signInPage));
  app.post(
    '/sign-in',
    orShowAgain(signInPage, async (request, reply) => {
      await byAddress(networkOf(request.ip));
      const form = readForm(SIGN_IN_FORM, request.body);
      const token = await signIn(ctx, form, byAccount);
      const maxAge = SESSION_LIFETIME_MS / 1000;
      return reply
        .setCookie(
          SESSION_COOKIE,
          token,
          cookieOptions(ctx, {sameSite: 'strict', maxAge}),
        )
        .redirect('/office/code', 303);
    }),
  );
}

/** Closes every route of `app` to all but operators, before any body is read. */
export function requireOperator(app, ctx) {
  app.addHook('onRequest', async (request, reply) => {
    const operator = await sessionOf(ctx, request);
    if (operator?.confirmed) {
      request.operator = operator;
      return undefined;
    }
    // A redirect would throw the form away, while this page can send it again.
    return request.method === 'POST'
      ? refuseSignedOut()
      : reply.redirect(SIGN_IN_PATH, 303);
  });

  app.post('/sign-out', async (request, reply) => {
    await signOut(ctx, request.operator);
    return reply
      .clearCookie(SESSION_COOKIE, cookieOptions(ctx))
      .redirect(SIGN_IN_PATH, 303);
  });
}
