import {sql} from 'kysely';
import {foldText} from '../rules/text.js';

// Stored names keep these, and `foldText` drops them from what was typed.
const EMOJI_JOINERS = '\u200d\ufe0f';

/** Whether the name in `column` holds what was typed, whatever its width, case, accents and spaces. */
export const nameHolds = (column, typed) =>
  sql`strpos(search_form(translate(${sql.ref(column)}, ${EMOJI_JOINERS}, '')), search_form(${foldText(typed)})) > 0`;

/** Likewise for the whole name, which an index can answer. */
export const nameIs = (column, typed) =>
  sql`search_form(${sql.ref(column)}) in (search_form(${typed}), search_form(${foldText(typed)}))`;
