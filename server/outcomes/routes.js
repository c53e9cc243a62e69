// What a client may ask after a reply was lost, instead of sending the write again.
import {shape} from '../../rules/fields.js';
import {outcomeOfKey} from '../http/idempotency.js';

const STATES = ['unreceived', 'unfinished', 'done', 'refused'];
const anything = {type: 'object', additionalProperties: true};

const outcomeSchema = {
  type: 'object',
  required: ['state'],
  properties: {
    state: {type: 'string', enum: STATES},
    status: {type: 'integer'},
    body: anything,
  },
};

// An answer stored before an upgrade lacks the fields that have been added since.
const withNothingRequired = schema =>
  JSON.parse(JSON.stringify(schema), (key, value) =>
    key === 'required' && Array.isArray(value) ? undefined : value,
  );

/** Keeps the schemas by which stored answers are sent. Must run before any write's route is added. */
export function collectAnswerSchemas(app) {
  app.decorate('answerSchemas', new Map());
  app.decorateRequest('isReplay', false);
  app.addHook('onRoute', route => {
    const {method, url, schema} = route;
    if (['GET', 'HEAD'].includes(method) || !schema?.response?.[200]) {
      return;
    }
    const stored = withNothingRequired(schema.response[200]);
    app.answerSchemas.set(`${method} ${url}`, stored);
    route.preSerialization = async ({isReplay}, reply) => {
      if (isReplay && reply.statusCode === 200) {
        reply.serializer(reply.compileSerializationSchema(stored));
      }
    };
  });
}

export default function outcomeRoutes(app, ctx) {
  app.get('/writes/:key', {
    schema: {
      summary: 'What became of the write that carried this Idempotency-Key',
      params: shape({key: {type: 'string', pattern: '^[ -~]{1,200}$'}}),
      response: {200: outcomeSchema},
    },
    async handler({viewer, params}, reply) {
      const outcome = await outcomeOfKey(ctx, viewer, params.key);
      if (!outcome) {
        return {state: 'unreceived'};
      }
      if ('decided' in outcome) {
        return {state: 'unfinished'};
      }
      if (outcome.refusal) {
        return {state: 'refused', ...outcome.refusal};
      }
      // The stored answer may hold more than its route's schema lets out.
      const schema = app.answerSchemas.get(outcome.route) ?? {type: 'object'};
      const body = JSON.parse(reply.serializeInput(outcome.answer, schema));
      return {state: 'done', status: 200, body};
    },
  });

  app.get('/auth/ending', {
    config: {access: 'public'},
    schema: {
      summary: "Whether a refused access token's account has been deleted",
      response: {200: shape({accountDeleted: {type: 'boolean'}})},
    },
    async handler({headers}) {
      const bearer = ctx.tokens.bearerOf(headers.authorization?.split(' ')[1]);
      const deleted =
        bearer &&
        (await ctx.db
          .selectFrom('users')
          .select('id')
          .where('id', '=', bearer.userId)
          .where('deletedAt', 'is not', null)
          .executeTakeFirst());
      return {accountDeleted: Boolean(deleted)};
    },
  });
}
