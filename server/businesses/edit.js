import {readPhone} from '../../rules/business.js';
import {takeTurns} from '../db/takeTurns.js';
import {invalidInput} from '../http/errors.js';
import {loadBusiness} from './business.js';

const checkedPhone = typed =>
  readPhone(typed) ??
  invalidInput(
    'phone',
    'format',
    'must be a Korean phone number with its area code',
  );

/** What managers may change themselves. The registered details stay the operator's. */
export async function editOwnBusiness(ctx, {viewer: {businessId}, body}) {
  await takeTurns(ctx, businessId);
  const before = await loadBusiness(ctx, businessId);
  return ctx.db
    .updateTable('businesses')
    .set({
      description: body.description ?? before.description,
      phone: body.phone ? checkedPhone(body.phone) : before.phone,
    })
    .where('id', '=', businessId)
    .returning(['description', 'phone'])
    .executeTakeFirst();
}
