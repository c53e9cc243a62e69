// What a person has chosen not to see, as SQL. Arguments are SQL expressions, never people's input.
import {sql} from 'kysely';

export const hasReported = (viewerId, type, targetId) => `exists (
  select from reports report
  where report.reporter_id = ${viewerId} and report.target_type = '${type}'
    and report.target_id = ${targetId} and report.status <> 'dismissed')`;

export const hasBlocked = (viewerId, personId) => `exists (
  select from blocks b where b.blocker_id = ${viewerId} and b.blocked_id = ${personId})`;

/**
 * Cross-joined to a built query, it gives these the expression `viewer_id`. With a row's
 * column in its place, PostgreSQL may read all the viewer's blocks again for each row.
 */
export const viewerRow = viewer =>
  sql`(select ${viewer.id}::uuid as viewer_id)`.as('viewer');
