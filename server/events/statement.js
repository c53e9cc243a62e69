import {refuseSignedOut} from '../auth/tokens.js';
import {REPORTED_EVENTS} from './conditions.js';

const names = new Map();

function nameOf(text) {
  if (!names.has(text)) {
    names.set(text, `finding-${names.size}`);
  }
  return names.get(text);
}

/**
 * Runs `select(bind)` as a named prepared statement, with the session's viewer as `v`.
 * It must give at least one row when there is a viewer. Values go through
 * `bind(value, type)`, so there is one statement for each combination of filters.
 */
export async function selectForViewer({pool}, sessionId, select) {
  const values = [sessionId];
  // The subquery hides the value from the planner, which then keeps one plan
  // instead of spending longer on planning each request than on running it.
  const bind = (value, type) => `(select $${values.push(value)}::${type})`;
  const text = `
    with v as materialized (
      select id, gender = 'female' as is_female, gender, birth_year, business_id,
        array(${REPORTED_EVENTS} and reporter_id = viewers.id) as reported_events
      from viewers where session_id = $1
    )
    ${select(bind)}`;
  const {rows} = await pool.query({name: nameOf(text), text, values});
  return rows.length > 0 ? rows : refuseSignedOut();
}
