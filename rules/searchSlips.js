// Second guesses for a search that found nothing: the wrong keyboard layout, as in rkdska
// for 강남, initial consonants, as in ㄱㄴ, and a slightly wider search.
import {
  convertHangulToQwerty,
  convertQwertyToHangul,
  disassemble,
  getChoseong,
} from 'es-hangul';
import {MAX_SEARCH_WORDS} from './finding.js';
import {placeById, placesAround} from './places.js';
import {readSearch, searchForm, typedWords} from './search.js';
import {lookUp, vocabulary} from './searchWords.js';

const INITIALS = /^[ㄱ-ㅎ]{2,}$/;
const LONE_LETTER = /[ㄱ-ㅣ]/;
const DAY_WORDS = ['오늘', '내일', '주말'];
const MAX_GUESSES = 40;
// Verbs and adverbs end so, and few nouns do: 퇴근하고, 가서, 조용한, 갈.
const LIKE_A_VERB =
  /^[가-힣]$|[가-힣][고서는은운한할게요까죠데면러랑쪽]$|[^마가노]을$/;
// Without its verb, 홍대 말고 would mean the opposite.
const NEGATION = /말고|빼고|제외|없|^[안못]$/;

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

const twoWithInitials = (initials, words) =>
  [...initials]
    .flatMap((_, cut) =>
      withInitials(initials.slice(0, cut), words).flatMap(first =>
        withInitials(initials.slice(cut), words).map(
          next => `${first} ${next}`,
        ),
      ),
    )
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
      ]) =>
        meanings.some(({kind}) => kind !== 'time') && mainName.startsWith(name),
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
  const names = knownNames();
  return (
    best(names) ??
    best([...new Set(readTexts())].join(' ').match(wordStart)) ??
    mostFound(twoWithInitials(initials, names), countOf)
  );
}

/**
 * The search that was probably meant, or null. Of the `catalogue`, `countOf(words, beside)` is how
 * many events match both, and `readTexts()` gives what hosts have written.
 */
export function withoutSlips(typed, now, catalogue) {
  const makesSense = word =>
    lookUp(searchForm(word), now) || catalogue.countOf(word) > 0;
  const isSlip = word => /[a-z]{2}|[ㄱ-ㅣ]/i.test(word) && !makesSense(word);
  const words = typed
    .replace(/([가-힣])(?=[ㄱ-ㅎ]{2})|([ㄱ-ㅎ]{2})(?=[가-힣]{2})/g, '$& ')
    .split(/[\s,#]+/)
    .filter(Boolean)
    .slice(0, MAX_SEARCH_WORDS);
  const sound = words.filter(word => !isSlip(word));
  // ㅎㅈ is 합정 beside 서울, and 협재 beside 제주.
  const countOf = guess => catalogue.countOf(guess, sound.join(' '));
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

/** The same search at the nearest place that has something, as 잠실 for 석촌호수. */
function nextDoor(terms, countOf) {
  // 송정 or 효자동 could be in several towns.
  const named = terms.find(
    ({meanings}) => meanings.length === 1 && meanings[0].kind === 'place',
  );
  if (!named) {
    return null;
  }
  const searchAt = name =>
    terms.map(term => (term === named ? name : term.text)).join(' ');
  const place = placeById(named.meanings[0].id);
  // Within the region, since the letters of 명동 are in Gwangju's 동명동 too.
  const nearest = placesAround(place)
    .map(({ko, en}) => (/[가-힣]/.test(named.text) ? ko : en))
    .find(name => countOf(name, searchAt(place.region)) > 0);
  return nearest ? searchAt(nearest) : null;
}

const isVerb = ({text, meanings}, typed) =>
  meanings.length === 0 &&
  typedWords(typed).includes(text) &&
  LIKE_A_VERB.test(text) &&
  !NEGATION.test(text);
const textsOf = terms => terms.map(({text}) => text);

/**
 * A slightly wider search that finds something, or null: without its verbs, with either of
 * two terms of a kind (홍대 이태원), or next door.
 */
export function widened(typed, now, {countOf}) {
  const typedTerms = readSearch(typed, now);
  const terms = typedTerms.filter(term => !isVerb(term, typed));
  const guesses = [
    terms.length < typedTerms.length && textsOf(terms).join(' '),
    terms.length > 1 && textsOf(terms).join(', '),
  ];
  return (
    guesses.find(guess => guess && countOf(guess) > 0) ??
    nextDoor(terms, countOf)
  );
}
