// `businessId` is a value or an expression, such as `sql.ref('events.businessId')`.
import {sql} from 'kysely';

export const activeManagers = businessId => sql`
  select manager.id from users manager
  where manager.business_id = ${businessId}
    and manager.staff_role = 'manager' and manager.suspended_at is null`;

/** A business without one takes no applications or payments. */
export const hasActiveManager = businessId =>
  sql`exists (${activeManagers(businessId)})`;

export const hasOtherActiveManager = ({id, businessId}) =>
  sql`exists (${activeManagers(businessId)} and manager.id <> ${id})`;

/** Their ids, as one JSON array. */
export const activeManagerIds = businessId =>
  sql`to_json(array(${activeManagers(businessId)}))`;
