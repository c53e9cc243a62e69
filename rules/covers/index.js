import {PALETTES} from './palettes.js';
import {SCENES} from './scenes.js';

export const COVER_SIZE = {width: 240, height: 126};

/** The attributes of the <svg> that holds a cover: it fills any shape, and is cut evenly. */
export const COVER_FRAME = {
  viewBox: `0 0 ${COVER_SIZE.width} ${COVER_SIZE.height}`,
  preserveAspectRatio: 'xMidYMid slice',
};

const numberOf = text =>
  [...text].reduce(
    (sum, letter) => (sum * 33 + letter.charCodeAt(0)) % 9973,
    0,
  );

/**
 * The picture of an event that has no photo: its type's scene in its business's colours.
 * `sky` is a gradient's two ends, and `paths` are painted over it in order.
 */
export function coverOf({type, businessId}) {
  const palettes = PALETTES[type];
  const inks = palettes[numberOf(businessId ?? '') % palettes.length];
  return {
    sky: [inks.top, inks.bottom],
    paths: SCENES[type].map(({d, ink, opacity, width = 0}) => ({
      d,
      opacity,
      fill: width ? 'none' : inks[ink],
      stroke: width ? inks[ink] : 'none',
      strokeWidth: width,
    })),
  };
}

/** A cover as an SVG document, for a web page or for sharp. It holds nobody's text. */
export function coverSvg(event, {width = 1200, height = 630} = {}) {
  const {sky, paths} = coverOf(event);
  const skyId = `sky${sky.join('').replaceAll('#', '')}`;
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" aria-hidden="true" width="${width}" height="${height}"`,
    ` viewBox="${COVER_FRAME.viewBox}" preserveAspectRatio="${COVER_FRAME.preserveAspectRatio}"`,
    ' stroke-linecap="round" stroke-linejoin="round">',
    `<linearGradient id="${skyId}" x2="0" y2="1"><stop stop-color="${sky[0]}"/><stop offset="1" stop-color="${sky[1]}"/></linearGradient>`,
    `<rect width="${COVER_SIZE.width}" height="${COVER_SIZE.height}" fill="url(#${skyId})"/>`,
    ...paths.map(
      ({d, opacity, fill, stroke, strokeWidth}) =>
        `<path d="${d}" opacity="${opacity}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`,
    ),
    '</svg>',
  ].join('');
}
