import {listOf, orNull, shape, string} from '../../rules/fields.js';
import {loadUser, userSchema} from '../auth/user.js';
import {blockSchema, listBlocks} from '../blocks/blocks.js';
import {paymentSchema, paymentsPage} from '../payments/history.js';
import {listReports, reportSchema} from '../reports/reports.js';

const cursor = orNull(string);

/** Each list is its first page; `nextCursors` continue at /payments, /blocks and /reports. */
export const myPageSchema = shape({
  user: userSchema,
  payments: listOf(paymentSchema),
  blocks: listOf(blockSchema),
  reports: listOf(reportSchema),
  nextCursors: shape({payments: cursor, blocks: cursor, reports: cursor}),
});

export async function loadMyPage(ctx, {viewer}) {
  const [user, payments, blocks, reports] = await Promise.all(
    [loadUser, paymentsPage, listBlocks, listReports].map(load =>
      load(ctx, viewer.id),
    ),
  );
  return {
    user,
    payments: payments.items,
    blocks: blocks.items,
    reports: reports.items,
    nextCursors: {
      payments: payments.nextCursor,
      blocks: blocks.nextCursor,
      reports: reports.nextCursor,
    },
  };
}
