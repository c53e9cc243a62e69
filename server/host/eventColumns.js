import {
  genderFields,
  optionalEventFields,
  requiredEventFields,
} from '../../rules/event.js';
import {GENDERS} from '../../rules/fields.js';
import {asJson} from '../db/json.js';

const PLAIN_FIELDS = Object.keys({
  ...requiredEventFields,
  ...optionalEventFields,
}).filter(field => field !== 'genders');

const columnOf = (gender, field) =>
  gender + field[0].toUpperCase() + field.slice(1);

/** The columns that a host edits, from a whole event. */
export const toColumns = event => ({
  ...Object.fromEntries([
    ...PLAIN_FIELDS.map(field => [field, event[field]]),
    ...GENDERS.flatMap(gender =>
      Object.keys(genderFields).map(field => [
        columnOf(gender, field),
        event.genders[gender]?.[field] ?? null,
      ]),
    ),
  ]),
  address: event.address || null,
  refundRules: asJson(event.refundRules),
});
