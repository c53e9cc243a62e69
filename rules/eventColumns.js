// Between an event's fields and its row, in which `genders` is spread over columns.
import {
  PUBLIC_FIELDS,
  byGender,
  genderFields,
  pickFields,
} from './eventFields.js';
import {GENDERS} from './fields.js';

const GENDER_COLUMNS = byGender(gender =>
  Object.keys(genderFields).map(name => ({
    name,
    column: gender + name[0].toUpperCase() + name.slice(1),
  })),
);

/** The columns that publicFieldsOf reads, as the query builder names them. */
export const PUBLIC_COLUMNS = [
  ...PUBLIC_FIELDS,
  ...GENDERS.flatMap(gender => GENDER_COLUMNS[gender].map(each => each.column)),
];

/** An event's `genders`, holding only what the host has set. */
const gendersOf = row =>
  byGender(gender =>
    Object.fromEntries(
      GENDER_COLUMNS[gender]
        .filter(({column}) => row[column] != null)
        .map(({name, column}) => [name, row[column]]),
    ),
  );

export const publicFieldsOf = row => ({
  ...pickFields(row, PUBLIC_FIELDS),
  genders: gendersOf(row),
});

/** All that the host has said, from a whole row. */
export const fieldsOf = row => ({...pickFields(row), genders: gendersOf(row)});

export function columnsOf(event) {
  const {genders, ...columns} = pickFields(event);
  for (const gender of GENDERS) {
    for (const {name, column} of GENDER_COLUMNS[gender]) {
      columns[column] = genders[gender]?.[name] ?? null;
    }
  }
  return columns;
}
