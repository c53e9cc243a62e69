// Handlers get `(ctx, {viewer, sessionId, now, params, query, body, origin})` and return the answer.
import {originOf} from '../links/addresses.js';
import {runOnce} from './idempotency.js';

/** What door staff may call goes first, since a queue of guests is waiting on it. */
export const contextOf = ({server: {ctx}, routeOptions}) =>
  routeOptions.config.doorStaff ? ctx.atDoor : ctx;

const callOf = request => ({
  viewer: request.viewer,
  sessionId: request.sessionId,
  now: request.server.ctx.clock.now(),
  params: request.params,
  query: request.query,
  body: request.body,
  get origin() {
    return originOf(request);
  },
});

const hasKey = ({headers}) => headers['idempotency-key'] !== undefined;

export const read = answer => async request =>
  answer(contextOf(request), callOf(request));

/**
 * `decide` runs in one transaction, and its `ctx` is that transaction's.
 * `finish(ctx, decided, call)` is for work that no transaction may span, such as a
 * gateway call. It gives the answer and must be safe to run again, because a
 * retry resumes there with what `decide` returned, read back from JSON.
 */
export const write =
  (decide, {finish} = {}) =>
  async request => {
    const ctx = contextOf(request);
    const call = callOf(request);
    const steps = {
      decide: async tx => (await decide(tx, call)) ?? {},
      finish: finish && (decided => finish(ctx, decided, call)),
    };
    if (hasKey(request)) {
      return runOnce(ctx, request, steps);
    }
    const decided = await ctx.transaction(steps.decide);
    return finish ? steps.finish(decided) : decided;
  };

/** A write that is all `finish`: it has no transaction, and a retry that resumes runs all of it. */
export const repeatableWrite = answer => async request => {
  const finish = () => read(answer)(request);
  return hasKey(request)
    ? runOnce(contextOf(request), request, {finish})
    : finish();
};
