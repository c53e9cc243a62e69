import {
  BAND_LIMITS_KM,
  KM_PER_DEGREE,
  longitudeScale,
} from '../../rules/distance.js';
import {allOf} from './conditions.js';
import {earliest, earliestOfEach, ROWS_WANTED} from './earliest.js';

export const LAST_BAND = BAND_LIMITS_KM.length;

// The grid of listings.cell. Wider bands cover too many cells to visit one by one.
const CELLS_PER_DEGREE = 20;
const CELLS_PER_ROW = 10_000;
const WIDEST_BAND_BY_CELL = 2;

function cellsAcross(centre, reachDegrees) {
  const first = Math.floor((centre - reachDegrees) * CELLS_PER_DEGREE);
  const last = Math.floor((centre + reachDegrees) * CELLS_PER_DEGREE);
  return Array.from({length: last - first + 1}, (_, step) => first + step);
}

function cellsWithin({lat, lng}, km) {
  const reach = km / KM_PER_DEGREE;
  // Capped for positions near a pole, where no event is near and a degree has no width.
  const scale = Math.max(longitudeScale(Math.abs(lat) + reach), 0.5);
  const columns = cellsAcross(lng, reach / scale);
  return cellsAcross(lat, reach).flatMap(row =>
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
 * The page as `band, id, starts_at`, from `firstBand` outwards. `where(band)` gives the
 * other conditions. A band is not searched at all once nearer ones fill the page.
 */
export function nearestFirst(bind, position, firstBand, where) {
  const km = distanceFrom(bind, position);
  const steps = [];
  for (let band = firstBand; band <= LAST_BAND; band++) {
    const [innerKm, outerKm] = [BAND_LIMITS_KM[band - 1], BAND_LIMITS_KM[band]];
    const inBand = allOf(
      where(band),
      outerKm && `${km} <= ${outerKm}`,
      innerKm && `${km} > ${innerKm}`,
    );
    const found =
      band > WIDEST_BAND_BY_CELL
        ? earliest(inBand)
        : earliestOfEach(
            'cell',
            bind(cellsWithin(position, outerKm), 'integer[]'),
            inBand,
          );
    const nearer = band > firstBand && `within_${band - 1}`;
    steps.push(`within_${band} as materialized (
      ${nearer ? `select * from ${nearer} union all` : ''}
      (select ${band} as band, found.* from (${found}) found order by starts_at, id
        limit ${ROWS_WANTED} ${nearer ? `- (select count(*) from ${nearer})` : ''}))`);
  }
  return `with ${steps.join(', ')} select * from within_${LAST_BAND} limit ${ROWS_WANTED}`;
}
