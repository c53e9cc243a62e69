// Between an event's row and the fields that a host edits.
import {genderFields} from '../../rules/event.js';
import {GENDERS} from '../../rules/fields.js';
import {asJson} from '../db/json.js';

const GENDER_FIELDS = Object.keys(genderFields);

const columnOf = (gender, field) =>
  gender + field[0].toUpperCase() + field.slice(1);

export const toColumns = ({genders, refundRules, ...plain}) => ({
  ...plain,
  refundRules: asJson(refundRules),
  ...Object.fromEntries(
    GENDERS.flatMap(gender =>
      GENDER_FIELDS.map(field => [
        columnOf(gender, field),
        genders[gender]?.[field] ?? null,
      ]),
    ),
  ),
});
