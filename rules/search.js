// Reads a typed search as terms. An event is found when it matches every term, by the
// term's letters or by one of its meanings.
import {districtsStartingWith} from './regions.js';
import {joinChoices} from './searchChoices.js';
import {lookUp, unknownWord} from './searchWords.js';
import {foldText} from './text.js';

const LONGEST_KNOWN_WORD = 24;

// The lone consonant of 홍ㄷ, which a keyboard shows on the way to 홍대.
const UNFINISHED_SYLLABLE = /([가-힣] ?)[\u1100-\u1112]$/;
const THOUSANDS_COMMA = /(\d),(?=\d{3})/g;
const ACCENTS_QUOTES_AND_SPACES = /[\u0300-\u036f]|[ '"`‘’“”ʼ′]/g;

/** Text without its width, case, accents, quotation marks and spaces. */
export const searchForm = text =>
  foldText(text)
    .normalize('NFD')
    .replace(ACCENTS_QUOTES_AND_SPACES, '')
    .normalize('NFC')
    .replace(/[‐–—−]/g, '-')
    .replace(/ς/g, 'σ');

export const typedWords = typed =>
  foldText(typed)
    .replace(UNFINISHED_SYLLABLE, '$1')
    .split(/[ ,]/)
    .filter(Boolean);

/** The smallest pieces that a term may start or end at, each `{text, isFirst, isLast}` in its word. */
function piecesOf(word) {
  const texts =
    districtsStartingWith(word).length > 0
      ? [word]
      : word.match(/[a-z]+|\d+|[^]/gu);
  return texts.map((text, at) => ({
    text,
    isFirst: at === 0,
    isLast: at === texts.length - 1 || '.!?'.includes(texts[at + 1]),
  }));
}

/**
 * How unlikely it is that `text`, from piece `first` to piece `last`, is one term, given
 * the term after it. Few terms are likelier than many, and known ones than unknown.
 */
function costOf({text, spaced, known, first, last}, next) {
  const isFragment = !(first.isFirst && last.isLast) && /^\p{L}$/u.test(text);
  if (!known) {
    return isFragment ? Infinity : 3 + 4 * text.length;
  }
  // An ending is not taken from the start of the next word, as in 강남구 도곡동.
  if (known.hasEnding && text !== spaced && !last.isLast) {
    return Infinity;
  }
  if (known.isTail) {
    // A particle is dearer than a name's own first letter, as in 세종나성동.
    const cost = known.hasEnding ? 3 : 1;
    return last.isLast || next?.known ? cost : Infinity;
  }
  return isFragment ? Infinity : 2;
}

/** The cheapest way to cut the pieces into terms, worked out from the last piece back. */
function cutIntoTerms(pieces, now) {
  const best = [];
  best[pieces.length] = {cost: 0, terms: []};
  for (let from = pieces.length - 1; from >= 0; from--) {
    best[from] = {cost: Infinity, terms: []};
    let [text, spaced] = ['', ''];
    for (let to = from; to < pieces.length; to++) {
      const last = pieces[to];
      spaced += text && last.isFirst ? ` ${last.text}` : last.text;
      text += last.text;
      const known = text.length <= LONGEST_KNOWN_WORD && lookUp(text, now);
      const term = {text, spaced, known, first: pieces[from], last};
      const rest = best[to + 1];
      const cost = costOf(term, rest.terms[0]) + rest.cost;
      if (cost < best[from].cost && (known || text === spaced)) {
        best[from] = {cost, terms: [term, ...rest.terms]};
      }
    }
  }
  return best[0].terms;
}

/**
 * The terms of a search, each `{text, meanings, spellings, isChoice}`: the words as typed, what
 * they may mean, and other letters to look for. Filler is left out, unless it is all there is.
 */
export function readSearch(typed, now) {
  const listed = typed.replace(THOUSANDS_COMMA, '$1').replace(/,/g, ' | ');
  const pieces = typedWords(listed)
    .flatMap(word => word.split(/#+(?=.)/))
    .map(searchForm)
    .filter(Boolean)
    .flatMap(piecesOf);
  const terms = joinChoices(cutIntoTerms(pieces, now));
  const telling = terms.filter(
    ({known}) => !known || known.meanings.length > 0,
  );
  return (telling.length > 0 ? telling : terms).map(term => {
    const {text, spaced, known, isChoice} = term;
    const {meanings, spellings} = known || unknownWord(text);
    return {
      text: spaced,
      meanings,
      spellings: spellings.filter(other => !other.includes(text)),
      isChoice,
    };
  });
}

function startOfDistrict(text) {
  const ids = districtsStartingWith(text).map(({id}) => id);
  return ids.length > 0 ? [{kind: 'district', ids}] : [];
}

// Saturday 00:30 is 금요일 밤, and also 토요일 새벽.
const namesNight = ({text, meanings}) =>
  !text.startsWith('새벽') && meanings.some(({id}) => id === 'late');

const daysAsNights = terms =>
  terms.some(namesNight)
    ? terms.map(term => ({
        ...term,
        meanings: term.meanings.map(each => ({...each, isNight: true})),
      }))
    : terms;

/**
 * The lists of terms to look for, of which an event must match one: the search as it is
 * understood, and word by word as typed, so that no understanding hides a plain match.
 */
export function readingsOf(typed, now) {
  const understood = daysAsNights(readSearch(typed, now)).map(term =>
    term.meanings.length > 0
      ? {...term, text: searchForm(term.text)}
      : {...term, meanings: startOfDistrict(term.text)},
  );
  const asTyped = typedWords(typed)
    .map(word => ({
      text: searchForm(word),
      meanings: startOfDistrict(word),
      spellings: (lookUp(word, now) || unknownWord(word)).spellings,
    }))
    .filter(term => term.text !== '');
  return JSON.stringify(understood) === JSON.stringify(asTyped)
    ? [understood]
    : [understood, asTyped];
}

/**
 * What to show as understood: `{kind, text, ...}` for each term. One that could mean several
 * things of a kind, as 파티 does, is shown as its text.
 */
export const meaningsOf = (typed, now) =>
  readSearch(typed, now).map(({text, isChoice, meanings: [first, second]}) => ({
    text,
    ...(first && !isChoice && first.kind !== second?.kind
      ? first
      : {kind: 'text'}),
  }));
