import {foldText} from '../../rules/text.js';

const ACCENTS_AND_SPACES = /[\u0300-\u036f ]/g;

/** Text without its width, case, accents and spaces. */
export const searchForm = text =>
  foldText(text)
    .normalize('NFD')
    .replace(ACCENTS_AND_SPACES, '')
    .normalize('NFC')
    .replaceAll('ς', 'σ');

// A search word holds no space, so it cannot match across two fields.
export const searchTextOf = ({title, business, venueName, venueArea}) =>
  [title, business.name, venueName, venueArea].map(searchForm).join(' ');

/** A bit for each character. A text that lacks one of a word's bits need not be searched. */
export function letterBitsOf(text) {
  let bits = 0;
  for (let at = 0; at < text.length; at++) {
    bits |= 1 << (text.charCodeAt(at) % 31);
  }
  return bits;
}
