// Second guesses for a search that found nothing: the wrong keyboard layout, as in rkdska
// for 강남, and initial consonants, as in ㄱㄴ.
import {
  convertHangulToQwerty,
  convertQwertyToHangul,
  disassemble,
  getChoseong,
} from 'es-hangul';
import {searchForm} from './search.js';
import {lookUp, vocabulary} from './searchWords.js';

const INITIALS = /^[ㄱ-ㅎ]{2,}$/;
const LONE_LETTER = /[ㄱ-ㅣ]/;
const DAY_WORDS = ['오늘', '내일', '주말'];
const MAX_GUESSES = 40;

// A capital is another letter on the Korean layout, unless a phone or Caps Lock added it.
const onKoreanLayout = word =>
  [word, word[0].toLowerCase() + word.slice(1), word.toLowerCase()].map(keys =>
    keys.replace(/[a-z]+/gi, letters => convertQwertyToHangul(letters)),
  );

const onOtherLayout = word =>
  LONE_LETTER.test(word) ? [convertHangulToQwerty(word)] : onKoreanLayout(word);

const withInitials = (initials, words) =>
  [...new Set(words)]
    .filter(word => word.length === initials.length)
    .filter(word => getChoseong(word) === initials)
    .slice(0, MAX_GUESSES);

// Places come last in the vocabulary, and are the likeliest to be meant.
const knownNames = () =>
  [...vocabulary()]
    .filter(([, {meanings}]) => meanings[0]?.kind !== 'time')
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
  return best(knownNames()) ?? best(readTexts().join(' ').match(wordStart));
}

/**
 * The search that was probably meant, or null. Of the `catalogue`, `countOf(words)` is how
 * many events they find, and `readTexts()` gives what hosts have written.
 */
export function withoutSlips(typed, now, catalogue) {
  const makesSense = word =>
    lookUp(searchForm(word), now) || catalogue.countOf(word) > 0;
  function mend(word) {
    const letters = disassemble(word);
    const guesses = onOtherLayout(word).filter(guess => guess !== word);
    if (letters.length < 2 || guesses.length === 0 || makesSense(word)) {
      return word;
    }
    const named = INITIALS.test(letters) && fromInitials(letters, catalogue);
    return named || (guesses.find(makesSense) ?? word);
  }
  const words = typed.split(/[\s,#]+/).filter(Boolean);
  const mended = words.map(mend).join(' ');
  return mended === words.join(' ') ? null : mended;
}
