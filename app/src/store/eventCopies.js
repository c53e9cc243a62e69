// An event is copied into every list that shows it. These keep the copies in step, on the device too.
import {api} from './api';

const pagesOf = ({pages}) => pages.map(page => page.items);

const ROWS_BY_ENDPOINT = {
  foundEvents: pagesOf,
  savedEvents: pagesOf,
  businessEvents: pagesOf,
  home: ({events}) => [events],
  event: ({otherDates = []}) => [otherDates],
};

/** Calls `edit(rows, index)` on each list with a row that `isMeant`. Tells whether there was one. */
const editRows = (isMeant, edit) => (dispatch, getState) => {
  let wasListed = false;
  for (const [name, listsOf] of Object.entries(ROWS_BY_ENDPOINT))
    for (const arg of api.util.selectCachedArgsForQuery(getState(), name)) {
      const {data} = api.endpoints[name].select(arg)(getState());
      if (!data || !listsOf(data).flat().some(isMeant)) continue;
      wasListed = true;
      dispatch(
        api.util.updateQueryData(name, arg, draft => {
          for (const rows of listsOf(draft))
            if (rows.some(isMeant)) edit(rows, rows.findIndex(isMeant));
        }),
      );
    }
  return wasListed;
};

/** Gives every row of the event these values. */
export const correctRows = values =>
  editRows(
    row =>
      row.id === values.id &&
      JSON.stringify(row) !== JSON.stringify({...row, ...values}),
    (rows, index) => Object.assign(rows[index], values),
  );

/** Takes the event out of every list, whose counts are then read again. */
export const unlistEvent = id => dispatch => {
  const wasListed = dispatch(
    editRows(
      row => row.id === id,
      (rows, index) => rows.splice(index, 1),
    ),
  );
  if (wasListed) dispatch(api.util.invalidateTags(['Events', 'Home']));
};
