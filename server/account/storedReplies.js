import {sql} from 'kysely';
import {asJson} from '../db/json.js';

const PERSONAL_FIELDS = new Set([
  'nickname',
  'birthDate',
  'birthYear',
  'gender',
  'message',
  'answers',
  'hostReason',
]);

// A refusal's own `message`, beside its `code`, is the server's wording and stays.
function withoutPeople(key, value) {
  const isWording = key === 'message' && 'code' in this;
  return PERSONAL_FIELDS.has(key) && !isWording ? null : value;
}

/**
 * Other people's stored replies are blanked and not deleted: without its row, a retried
 * refund would be paid again.
 */
export async function scrubStoredReplies({db}, userId) {
  await db.deleteFrom('idempotencyKeys').where('userId', '=', userId).execute();
  const mentions = await db
    .selectFrom('idempotencyKeys')
    .select(['userId', 'key', 'outcome'])
    .where('namedIds', '@>', asJson([userId]))
    .forUpdate()
    .execute();
  await sql`
    update idempotency_keys k set outcome = s.outcome
    from jsonb_to_recordset(${JSON.stringify(mentions, withoutPeople)}::text::jsonb)
      as s("userId" uuid, key text, outcome jsonb)
    where k.user_id = s."userId" and k.key = s.key`.execute(db);
}
