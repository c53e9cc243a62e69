import {sql} from 'kysely';

export const up = db =>
  sql`
    -- They are few, so a chat reads them all once where it would look up each sender.
    create index hidden_users on users (id) where hidden;
    create index on follows (user_id, created_at, business_id);
  `.execute(db);
