// The key's row is written in the write's own transaction, so a crash keeps both or neither.
import {builtOnce} from '../db/builtOnce.js';
import {fromJsonText} from '../db/json.js';
import {digest} from '../digest.js';
import {invalidInput, Refusal, refuse} from './errors.js';

const KEY_FORMAT = /^[ -~]{1,200}$/;

const inKeyOrder = (_, value) =>
  value?.constructor === Object
    ? Object.fromEntries(
        Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)),
      )
    : value;

function fingerprintOf({method, url, body, viewer, routeOptions}) {
  // Staff who have moved to another business must not replay the first one's answers.
  const business = routeOptions.config.access === 'staff' && viewer.businessId;
  return digest(
    JSON.stringify([method, url, body ?? {}, business], inKeyOrder),
  );
}

// What lets the outcome be asked for later: its route, and for staff the post that they held.
const postOf = ({businessId, staffRole}) => `${businessId} ${staffRole}`;

function originOfWrite({method, routeOptions: {url, config}, viewer}) {
  const isOwn = (config.access ?? 'user') === 'user';
  return {route: `${method} ${url}`, post: isOwn ? null : postOf(viewer)};
}

const stored = ({origin, ...row}, outcome) => ({
  ...row,
  outcome: outcome ? JSON.stringify({...outcome, ...origin}) : null,
});

const isFinal = error =>
  error instanceof Refusal && error.status < 500 && error.status !== 429;

const outcomeOfRefusal = ({status, body}) => ({refusal: {status, body}});

const insertKey = builtOnce((db, {userId, key, fingerprint, outcome}) =>
  db
    .insertInto('idempotencyKeys')
    .values({userId, key, fingerprint, outcome: fromJsonText(outcome)})
    .onConflict(conflict =>
      conflict.columns(['userId', 'key']).doUpdateSet({key}),
    )
    .returning(['fingerprint', 'outcome']),
);

const updateKey = builtOnce((db, {userId, key, outcome}) =>
  db
    .updateTable('idempotencyKeys')
    .set({outcome: fromJsonText(outcome)})
    .where('userId', '=', userId)
    .where('key', '=', key),
);

/** Inserts the key, or waits for the request that holds it and returns that one's row. */
const claim = async (ctx, row, outcome) =>
  (await insertKey(ctx, stored(row, outcome)))[0];

const record = (ctx, row, outcome) => updateKey(ctx, stored(row, outcome));

async function decideOnce(ctx, row, {decide, finish}) {
  try {
    return await ctx.transaction(async tx => {
      const earlier = await claim(tx, row);
      if (earlier.outcome) {
        return earlier;
      }
      const outcome = {[finish ? 'decided' : 'answer']: await decide(tx)};
      await record(tx, row, outcome);
      return {...row, outcome, isFirst: true};
    });
  } catch (error) {
    if (!isFinal(error)) {
      throw error;
    }
    return claim(ctx, row, outcomeOfRefusal(error));
  }
}

async function finishOnce(ctx, row, finish, decided) {
  const outcome = await finish(decided).then(
    answer => ({answer}),
    error => (isFinal(error) ? outcomeOfRefusal(error) : Promise.reject(error)),
  );
  await record(ctx, row, outcome);
  return outcome;
}

/** Null if no such write has arrived. One that is being decided right now is waited for. */
export async function outcomeOfKey(ctx, viewer, key) {
  const userId = viewer.id;
  const outcome = await ctx.transaction(async tx => {
    const earlier = await claim(tx, {userId, key, fingerprint: ''});
    if (!earlier.outcome) {
      await tx.db
        .deleteFrom('idempotencyKeys')
        .where('userId', '=', userId)
        .where('key', '=', key)
        .execute();
    }
    return earlier.outcome;
  });
  if (outcome?.post && outcome.post !== postOf(viewer)) {
    refuse(403, 'forbidden', 'That write was made in another staff role.');
  }
  return outcome;
}

export async function runOnce(ctx, request, steps) {
  const key = request.headers['idempotency-key'];
  if (!KEY_FORMAT.test(key)) {
    invalidInput(
      'Idempotency-Key',
      'pattern',
      'must be 1 to 200 ASCII characters',
    );
  }
  const row = {
    userId: request.viewer.id,
    key,
    fingerprint: fingerprintOf(request),
    origin: originOfWrite(request),
  };
  const {fingerprint, outcome, isFirst} = steps.decide
    ? await decideOnce(ctx, row, steps)
    : await claim(ctx, row, {decided: {}});
  request.isReplay = !isFirst;
  if (fingerprint !== row.fingerprint) {
    refuse(
      409,
      'idempotency_key_reused',
      'That key was used for another request.',
    );
  }
  const {answer, refusal} =
    'decided' in outcome
      ? await finishOnce(ctx, row, steps.finish, outcome.decided)
      : outcome;
  if (refusal) {
    refuse(
      refusal.status,
      refusal.body.code,
      refusal.body.message,
      refusal.body,
    );
  }
  return answer;
}
