// Second guesses for a search that found nothing: the wrong keyboard layout, as in rkdska
// for 강남, and initial consonants, as in ㄱㄴ.
import {
  convertHangulToQwerty,
  convertQwertyToHangul,
  disassemble,
  getChoseong,
} from 'es-hangul';
import {MAX_SEARCH_WORDS} from './finding.js';
import {searchForm} from './search.js';
import {lookUp, vocabulary} from './searchWords.js';

const INITIALS = /^[ㄱ-ㅎ]{2,}$/;
const LONE_LETTER = /[ㄱ-ㅣ]/;
const DAY_WORDS = ['오늘', '내일', '주말'];
const MAX_GUESSES = 40;

function toHangul(keys) {
  try {
    return convertQwertyToHangul(keys);
  } catch {
    // The library throws when the keys make no syllables.
    return keys;
  }
}

// A capital is another letter on the Korean layout, unless a phone or Caps Lock added it.
const onKoreanLayout = word =>
  [word, word[0].toLowerCase() + word.slice(1), word.toLowerCase()].map(keys =>
    keys.replace(/[a-z]+/gi, toHangul),
  );

const onOtherLayout = word =>
  LONE_LETTER.test(word) ? [convertHangulToQwerty(word)] : onKoreanLayout(word);

const withInitials = (initials, words) =>
  [...new Set(words)]
    .filter(word => word.length === initials.length)
    .filter(word => getChoseong(word) === initials)
    .slice(0, MAX_GUESSES);

// Places come last in the vocabulary, and are the likeliest to be meant. Their other
// names are left out, or 한담 would rival 홍대.
const knownNames = () =>
  [...vocabulary()]
    .filter(
      ([
        name,
        {
          meanings,
          spellings: [mainName = name],
        },
      ]) => meanings[0]?.kind !== 'time' && mainName.startsWith(name),
    )
    .map(([name]) => name)
    .concat(DAY_WORDS)
    .reverse();

function mostFound(guesses, countOf) {
  const counts = guesses.map(guess => countOf(guess));
  return guesses[counts.indexOf(Math.max(1, ...counts))];
}

function fromInitials(initials, {countOf, readTexts}) {
  const best = words => mostFound(withInitials(initials, words), countOf);
  const wordStart = new RegExp(`(?<![가-힣])[가-힣]{${initials.length}}`, 'g');
  return (
    best(knownNames()) ??
    best([...new Set(readTexts())].join(' ').match(wordStart))
  );
}

/**
 * The search that was probably meant, or null. Of the `catalogue`, `countOf(words)` is how
 * many events they find, and `readTexts()` gives what hosts have written.
 */
export function withoutSlips(typed, now, catalogue) {
  const makesSense = word =>
    lookUp(searchForm(word), now) || catalogue.countOf(word) > 0;
  const isSlip = word => /[a-z]{2}|[ㄱ-ㅣ]/i.test(word) && !makesSense(word);
  const words = typed
    .split(/[\s,#]+/)
    .filter(Boolean)
    .slice(0, MAX_SEARCH_WORDS);
  const sound = words.filter(word => !isSlip(word));
  // ㅎㅈ is 합정 beside 서울, and 협재 beside 제주.
  const countOf = guess => catalogue.countOf([...sound, guess].join(' '));
  function mend(word) {
    const letters = disassemble(word);
    const named =
      INITIALS.test(letters) && fromInitials(letters, {...catalogue, countOf});
    return named || onOtherLayout(word).find(makesSense);
  }
  const mended = [];
  for (const word of words) {
    const meant = sound.includes(word) ? word : mend(word);
    if (!meant) {
      return null;
    }
    mended.push(meant);
  }
  return sound.length < words.length ? mended.join(' ') : null;
}
