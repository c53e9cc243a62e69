import {sql} from 'kysely';
import {id, instant, orNull, shape, string, text} from '../../rules/fields.js';
import {invalidInput} from './errors.js';
import {compileCheck} from './validation.js';

export const PAGE_SIZE = 20;

export const idParams = shape({id});
export const cursorField = text(0, 400);
export const pageQuery = shape({}, {cursor: cursorField});

/** The response schema of a list, with any `extra` fields beside the items. */
export const pageSchema = (item, extra) =>
  shape(
    {items: {type: 'array', items: item}, nextCursor: orNull(string)},
    extra,
  );

/** A reader for cursors that hold one value for each rule. No cursor gives null. */
export function cursorReader(...rules) {
  const check = compileCheck({
    type: 'array',
    items: rules,
    minItems: rules.length,
    additionalItems: false,
  });
  return cursor => {
    try {
      return cursor
        ? check(JSON.parse(Buffer.from(cursor, 'base64url')))
        : null;
    } catch {
      return invalidInput('cursor', 'format', 'did not come from this list');
    }
  };
}

/** Makes a page from rows fetched with a limit of one more than the page size. */
export function toPage(rows, positionOf, size = PAGE_SIZE) {
  const items = rows.slice(0, size);
  const nextCursor =
    rows.length > size
      ? Buffer.from(JSON.stringify(positionOf(items.at(-1)))).toString(
          'base64url',
        )
      : null;
  return {items, nextCursor};
}

const readTimeCursor = cursorReader(instant, id);

/** One page of a Kysely query, ordered by a time column and then an id column. */
export async function pageByTime(query, {cursor, by, direction = 'desc'}) {
  const [time, key] = by.map(column => sql.ref(column));
  const position = readTimeCursor(cursor);
  const beyond = sql.raw(direction === 'desc' ? '<' : '>');
  const rows = await query
    .select([time.as('pageTime'), key.as('pageId')])
    .$if(position !== null, rest =>
      rest.where(
        sql`(${time}, ${key}) ${beyond} (${new Date(position[0])}, ${position[1]})`,
      ),
    )
    .orderBy(time, direction)
    .orderBy(key, direction)
    // Were the limit plain, a list thought to fit one page would be read whole and then sorted.
    .limit(sql`(select ${sql.lit(PAGE_SIZE + 1)})`)
    .execute();
  return toPage(rows, row => [row.pageTime, row.pageId]);
}
