// Terms that are offered as alternatives, as in 강남이나 성수, become one that either satisfies.
import {placeById} from './places.js';

const OR_WORD = /^(?:[/|·&]|또는|혹은|아니면|or|and)$/;
const OR_PARTICLE = /(?:[나랑와과]|하고)$/;

function sortOf(term) {
  const kind = term?.known?.meanings?.[0]?.kind;
  return kind === 'district' ? 'place' : kind;
}

// "Hongdae, Mapo-gu" is an address.
const liesIn = (inner, outer) =>
  inner.known.meanings.some(({id}) =>
    outer.known.meanings.some(({ids}) =>
      ids?.includes(placeById(id)?.district),
    ),
  );

const areAlternatives = (a, b) =>
  sortOf(a) && sortOf(a) === sortOf(b) && !liesIn(a, b) && !liesIn(b, a);

// Nothing is on both days of 오늘 내일.
const endsBefore = (a, b) =>
  a?.known?.meanings?.[0]?.dateTo < b.known?.meanings?.[0]?.dateFrom;

const either = (a, b) => ({
  text: `${a.text}|${b.text}`,
  spaced: `${a.spaced}, ${b.spaced}`,
  isChoice: true,
  known: {
    meanings: [a, b].flatMap(({known}) => known.meanings),
    spellings: [a, b]
      .flatMap(({text, known}) => [text, ...known.spellings])
      .filter(letters => letters.length > 1),
    hasEnding: b.known.hasEnding,
  },
});

/** Takes and gives the terms that a search is cut into. */
export function joinChoices(terms) {
  const joined = [];
  for (const term of terms) {
    const last = joined.at(-1);
    const isOrWord = OR_WORD.test(last?.text);
    const from = isOrWord ? -2 : -1;
    const isOffered =
      isOrWord ||
      endsBefore(last, term) ||
      (last?.known?.hasEnding && OR_PARTICLE.test(last.text));
    joined.push(
      isOffered && areAlternatives(joined.at(from), term)
        ? either(joined.splice(from)[0], term)
        : term,
    );
  }
  return joined;
}
