// Numbers in digits, in Korean words, or in both. The text given here is already folded.

const DIGIT_WORDS = '영일이삼사오육칠팔구';
const POWERS = [
  ['만', 10_000],
  ['천', 1000],
  ['백', 100],
  ['십', 10],
];
const NATIVE_TENS = [
  '열',
  '스물|스무',
  '서른',
  '마흔',
  '쉰',
  '예순',
  '일흔',
  '여든',
  '아흔',
];
const NATIVE_ONES = [
  '하나|한',
  '둘|두',
  '셋|세',
  '넷|네',
  '다섯',
  '여섯',
  '일곱',
  '여덟',
  '아홉',
];
const NATIVE = new RegExp(
  `^(${NATIVE_TENS.join('|')})? ?(${NATIVE_ONES.join('|')})?$`,
);

const rankOf = (word, spellings) =>
  spellings.findIndex(each => each.split('|').includes(word)) + 1;

// 스물다섯, as people and hours are counted.
function nativeNumber(text) {
  const [, tens, ones] = NATIVE.exec(text) ?? [];
  return rankOf(tens, NATIVE_TENS) * 10 + rankOf(ones, NATIVE_ONES) || NaN;
}

function plainNumber(text) {
  if (/^(\d{1,12}|\d{1,3}([, ]\d{3}){1,3})$/.test(text)) {
    return Number(text.replace(/\D/g, ''));
  }
  const digit = [...DIGIT_WORDS].indexOf(text);
  return digit < 0 ? NaN : digit;
}

// 3만 5천 is (3 × 만) + (5 × 천), and either side may be written the same way.
function composedNumber(text, [power, ...smaller]) {
  if (!power) {
    return plainNumber(text);
  }
  const [word, size] = power;
  const [head, tail, extra] = text.split(word).map(part => part.trim());
  if (tail === undefined) {
    return composedNumber(text, smaller);
  }
  const rest = tail ? composedNumber(tail, smaller) : 0;
  // 3만5 is 35,000 to some people and 30,005 to others.
  const isClipped = size >= 1000 && plainNumber(tail) < 100;
  if (extra !== undefined || isClipped || rest >= size) {
    return NaN;
  }
  const isDecimal = size >= 1000 && /^\d{1,4}\.\d{1,3}$/.test(head);
  const times = isDecimal ? Number(head) : composedNumber(head || '1', smaller);
  return Math.round(times * size) + rest;
}

/** 1200, 1,200, 1.2천, 1천2백, 천이백 or 열둘, with no unit. Otherwise null. */
export function numberIn(text) {
  const number = nativeNumber(text) || composedNumber(text, POWERS);
  return Number.isNaN(number) ? null : number;
}
