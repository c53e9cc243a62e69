export const KM_PER_DEGREE = 111.195;

/** The outer edge of each distance band but the last, which has none. */
export const BAND_LIMITS_KM = [2, 5, 15, 50];

/** Two decimals, about 1 km: all of a position that is ever sent or used. */
export const roundCoordinate = degrees => Math.round(degrees * 100) / 100;

/** How long a degree of longitude is at a latitude, against one of latitude. */
const longitudeScale = lat => Math.cos((lat * Math.PI) / 180);

/** Between two `{lat, lng}`, on a flat map, which is close enough for bands. */
export const distanceKm = (from, to) =>
  KM_PER_DEGREE *
  Math.hypot(
    to.lat - from.lat,
    (to.lng - from.lng) * longitudeScale((to.lat + from.lat) / 2),
  );

/** 0 to 4. A distance exactly on an edge belongs to the nearer band. */
export const distanceBand = km =>
  BAND_LIMITS_KM.filter(limitKm => km > limitKm).length;
