import {roundCoordinate} from './distance.js';
import {ruleOf} from './eventFields.js';
import {foldText} from './text.js';

const DEGREES =
  /(\d{2,3}) ?[°도] ?(\d\d?(?:\.\d+)?) ?['′’분] ?(?:(\d\d?(?:\.\d+)?) ?["′'”초])?/g;
// A Google link names the middle of the view first, and the pin after it.
const PIN = /!3d[\d.]+!4d[\d.]+(?!.*!3d)/;
// Degrees between two mentions of one place. Further apart, the link is a route.
const SAME_PLACE = 0.02;

function onlyValueFor(field, numbers) {
  const {minimum, maximum} = ruleOf(field);
  const fitting = numbers.filter(each => each >= minimum && each <= maximum);
  return fitting.length > 0 &&
    fitting.every(each => Math.abs(each - fitting[0]) < SAME_PLACE)
    ? roundCoordinate(fitting[0])
    : null;
}

/**
 * The rounded `{lat, lng}` in pasted coordinates or a map link that holds them, or null.
 * Korea's latitudes and longitudes do not overlap, so their order and labels do not matter.
 */
export function readPoint(typed) {
  const text = foldText(typed)
    .replace(/%[0-9a-f]{2}/g, ' ')
    // A street view's field of view, heading and tilt, and the height of a satellite view.
    .replace(/,[\d.]+[yhtm]\b/g, ' ')
    .replace(
      DEGREES,
      (all, degrees, minutes, seconds = 0) =>
        ` ${(Number(degrees) + minutes / 60 + seconds / 3600).toFixed(5)} `,
    );
  const numbers = ((PIN.exec(text)?.[0] ?? text).match(/\d+\.\d+/g) ?? []).map(
    Number,
  );
  const lat = onlyValueFor('approxLat', numbers);
  const lng = onlyValueFor('approxLng', numbers);
  return lat && lng ? {lat, lng} : null;
}
