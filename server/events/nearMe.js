import {
  BAND_LIMITS_KM,
  KM_PER_DEGREE,
  longitudeScale,
} from '../../rules/distance.js';
import {allOf} from './conditions.js';
import {earliest, earliestOfEach, ROWS_WANTED} from './earliest.js';

export const LAST_BAND = BAND_LIMITS_KM.length;

// The grid by which each band is searched. The last band is most of the country, and has none.
const FINE_GRID = {column: 'cell', cellsPerDegree: 20};
const WIDE_GRID = {column: 'wide_cell', cellsPerDegree: 4};
const BAND_GRIDS = [FINE_GRID, FINE_GRID, FINE_GRID, WIDE_GRID];
const CELLS_PER_ROW = 10_000;

/** The cells of the square that holds a circle. */
function cellsAround({lat, lng}, km, {cellsPerDegree}) {
  function across(centre, reachDegrees) {
    const first = Math.floor((centre - reachDegrees) * cellsPerDegree);
    const last = Math.floor((centre + reachDegrees) * cellsPerDegree);
    return Array.from({length: last - first + 1}, (_, step) => first + step);
  }
  const reach = km / KM_PER_DEGREE;
  // Capped for positions near a pole, where no event is near and a degree has no width.
  const scale = Math.max(longitudeScale(Math.abs(lat) + reach), 0.5);
  const columns = across(lng, reach / scale);
  return across(lat, reach).flatMap(row =>
    columns.map(column => row * CELLS_PER_ROW + column),
  );
}

/** distanceKm of rules/distance.js, as SQL. */
function distanceFrom(bind, position) {
  const [lat, lng] = [position.lat, position.lng].map(value =>
    bind(value, 'float8'),
  );
  return `${KM_PER_DEGREE} * sqrt(
    (l.lat - ${lat}) ^ 2 + ((l.lng - ${lng}) * cos(radians((l.lat + ${lat}) / 2))) ^ 2)`;
}

/**
 * The page as `band, id, starts_at`, from `firstBand` outwards. `where(band, inBand)` adds
 * the other conditions. A band is not searched at all once nearer ones fill the page.
 */
export function nearestFirst(bind, position, firstBand, where) {
  const km = distanceFrom(bind, position);
  const steps = [];
  for (let band = firstBand; band <= LAST_BAND; band++) {
    const [innerKm, outerKm] = [BAND_LIMITS_KM[band - 1], BAND_LIMITS_KM[band]];
    const wanted = where(
      band,
      allOf(outerKm && `${km} <= ${outerKm}`, innerKm && `${km} > ${innerKm}`),
    );
    const grid = BAND_GRIDS[band];
    const cells =
      grid && bind(cellsAround(position, outerKm, grid), 'integer[]');
    const found = grid
      ? earliestOfEach(grid.column, cells, wanted)
      : earliest(wanted);
    const nearer = band > firstBand && `within_${band - 1}`;
    steps.push(`within_${band} as materialized (
      ${nearer ? `select * from ${nearer} union all` : ''}
      (select ${band} as band, found.* from (${found}) found order by starts_at, id
        limit ${ROWS_WANTED} ${nearer ? `- (select count(*) from ${nearer})` : ''}))`);
  }
  return `with ${steps.join(', ')} select * from within_${LAST_BAND} limit ${ROWS_WANTED}`;
}
