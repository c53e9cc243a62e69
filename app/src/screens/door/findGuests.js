import {disassemble, getChoseong} from 'es-hangul';

// Letter by letter, so that a syllable still being typed (봄나) already finds its name (봄날).
const spell = text =>
  disassemble(text.normalize('NFC'))
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\s/g, '');

/** The guests whose nickname holds `search`, whole or as initial consonants, in name order. */
export function findGuests(guests, search) {
  const wanted = spell(search);
  const matches = name =>
    spell(name).includes(wanted) || spell(getChoseong(name)).includes(wanted);
  return guests
    .filter(guest => !wanted || matches(guest.nickname ?? ''))
    .sort((a, b) => ((a.nickname ?? '') < (b.nickname ?? '') ? -1 : 1));
}
