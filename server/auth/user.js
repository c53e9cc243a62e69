import {
  day,
  gender,
  id,
  instant,
  oneOf,
  orNull,
  shape,
  string,
} from '../../rules/fields.js';
import {staffRole} from '../../rules/staff.js';

/** A person as shown to themselves. */
export const userSchema = shape({
  id,
  nickname: string,
  birthDate: day,
  gender,
  role: oneOf(['participant', 'host']),
  businessId: orNull(id),
  staffRole: orNull(staffRole),
  createdAt: instant,
});

export const toUser = row => ({
  id: row.id,
  nickname: row.nickname,
  birthDate: row.birthDate,
  gender: row.gender,
  role: row.businessId ? 'host' : 'participant',
  businessId: row.businessId,
  staffRole: row.staffRole,
  createdAt: row.createdAt,
});

export const loadUser = async ({db}, userId) =>
  toUser(
    await db
      .selectFrom('users')
      .selectAll()
      .where('id', '=', userId)
      .executeTakeFirstOrThrow(),
  );
