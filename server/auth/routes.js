import cookie from '@fastify/cookie';
import {
  flag,
  gender,
  nickname,
  oneOf,
  orNull,
  shape,
  string,
  text,
} from '../../rules/fields.js';
import {OPERATOR_DETAILS} from '../../rules/legal.js';
import {operatorOf} from '../pages/operator.js';
import {
  clearRefreshCookie,
  handOver,
  presentedRefreshToken,
} from './refreshCookie.js';
import {endSession, refreshSession} from './sessions.js';
import {signIn, signUp} from './signIn.js';
import {userSchema} from './user.js';

const config = {access: 'public'};
const token = text(1, 4096);
const refreshBody = shape({}, {refreshToken: token});
const issued = {user: userSchema, accessToken: string, refreshToken: string};

export default async function authRoutes(app, ctx) {
  await app.register(cookie);

  app.get('/auth/options', {
    config,
    schema: {
      summary: 'What this server offers at sign-in',
      response: {
        200: shape({
          demo: flag,
          googleWebClientId: orNull(string),
          paymentsEnabled: flag,
          operator: shape(
            {},
            Object.fromEntries(OPERATOR_DETAILS.map(key => [key, string])),
          ),
        }),
      },
    },
    handler: async () => {
      const demo = ctx.settings.mode === 'demo';
      return {
        demo,
        googleWebClientId: demo ? null : ctx.settings.googleClientIds[0],
        paymentsEnabled: Boolean(ctx.gateway),
        operator: operatorOf(ctx.settings),
      };
    },
  });

  app.post('/auth/google', {
    config,
    schema: {
      summary: 'Sign in with a Google ID token',
      body: shape({idToken: token}),
      response: {
        200: shape(
          {status: oneOf(['signed_in', 'needs_signup'])},
          {...issued, signupToken: string},
        ),
      },
    },
    handler: async ({body}, reply) =>
      handOver(reply, await signIn(ctx, body.idToken)),
  });

  app.post('/auth/signup', {
    config,
    schema: {
      summary: 'Create the account of someone aged 19 or over',
      body: shape({
        signupToken: token,
        birthDate: text(1, 40),
        nickname,
        gender,
        termsAccepted: flag,
      }),
      response: {200: shape({}, issued)},
    },
    handler: async ({body}, reply) =>
      handOver(reply, await signUp(ctx, body, ctx.clock.now())),
  });

  app.post('/auth/refresh', {
    config,
    schema: {
      summary: 'Exchange a refresh token for new tokens',
      body: refreshBody,
      response: {200: shape({accessToken: string}, {refreshToken: string})},
    },
    handler: async (request, reply) =>
      handOver(
        reply,
        await refreshSession(ctx, presentedRefreshToken(request)),
      ),
  });

  app.post('/auth/logout', {
    config,
    schema: {
      summary: 'End this sign-in',
      body: refreshBody,
      response: {200: shape({})},
    },
    handler: async (request, reply) => {
      await endSession(ctx, presentedRefreshToken(request));
      clearRefreshCookie(reply);
      return {};
    },
  });
}
