import {disassemble, getChoseong} from 'es-hangul';
import {readGuestNumber} from '../../../../rules/scan.js';
import {foldText} from '../../../../rules/text.js';

// Letter by letter, so that a syllable still being typed (봄나) already finds its name (봄날).
const spell = text =>
  foldText(disassemble(text.normalize('NFC')))
    .normalize('NFKD')
    .replace(/\s/g, '');

/** The guest of that number, then by name those whose nickname holds `search`, whole or as initial consonants. */
export function findGuests(guests, search) {
  const wanted = spell(search);
  const matches = name =>
    spell(name).includes(wanted) || spell(getChoseong(name)).includes(wanted);
  const number = readGuestNumber(search);
  const hasNumber = guest => Boolean(number) && guest.guestNumber === number;
  return guests
    .filter(
      guest => !wanted || hasNumber(guest) || matches(guest.nickname ?? ''),
    )
    .sort(
      (a, b) =>
        hasNumber(b) - hasNumber(a) ||
        ((a.nickname ?? '') < (b.nickname ?? '') ? -1 : 1),
    );
}
