import {columnsOf} from '../../rules/eventColumns.js';
import {fieldNames} from '../../rules/eventFields.js';
import {asJson} from '../db/json.js';

const JSON_FIELDS = fieldNames(field => field.isJson);

/** The values to write to the columns that a host edits, from a whole event. */
export const toColumns = event => ({
  ...columnsOf(event),
  ...Object.fromEntries(JSON_FIELDS.map(name => [name, asJson(event[name])])),
  address: event.address || null,
});
