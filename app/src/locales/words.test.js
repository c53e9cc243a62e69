import {nickname, won} from '../../../rules/fields.js';
import {readWon} from '../../../rules/typed.js';
import {withoutQueries} from '../services/device/crashReports';
import {errorText, fieldErrors} from '../utils/errors';
import {
  formatDay,
  formatDayRange,
  formatFee,
  formatRecent,
  formatSchedule,
  formatStart,
  formatWon,
} from '../utils/format';
import yupFrom from '../utils/yupFrom';
import en from './en';
import i18n, {withBarePlurals} from './index';
import ko from './ko';

const keysOf = (words, path = []) =>
  typeof words === 'object'
    ? Object.entries(words).flatMap(([key, inner]) =>
        keysOf(inner, [...path, key]),
      )
    : [path.join('.').replace(/_(one|other)$/, '')];

beforeEach(() => i18n.changeLanguage('ko'));

test('Korean and English have the same keys', () => {
  const [korean, english] = [ko, en].map(words => new Set(keysOf(words)));
  expect([...korean].filter(key => !english.has(key))).toEqual([]);
  expect([...english].filter(key => !korean.has(key))).toEqual([]);
});

test('plurals work without Intl.PluralRules, as on Hermes', () => {
  const hermes = jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('undefined cannot be used as a constructor');
  });
  i18n.services.pluralResolver.clearCache();
  i18n.addResourceBundle(
    'ko',
    'plurals',
    withBarePlurals({seat_other: '{{count}}자리'}),
  );
  i18n.addResourceBundle(
    'en',
    'plurals',
    withBarePlurals({seat_one: 'one seat', seat_other: '{{count}} seats'}),
  );
  const words = ['ko', 'en'].flatMap(lng =>
    [1, 2].map(count => i18n.t('plurals:seat', {lng, count})),
  );
  expect(hermes).toHaveBeenCalled();
  hermes.mockRestore();
  expect(words).toEqual(['1자리', '2자리', 'one seat', '2 seats']);
});

test('days and times read in Korea time', () => {
  const afterMidnight = '2027-03-05T15:30:00Z';
  expect(formatDay(afterMidnight)).toBe('3월 6일 (토)');
  expect(formatDay('2027-03-06')).toBe('3월 6일 (토)');
  expect(formatDayRange('2027-01-08', '2027-01-10')).toBe('1/8–1/10');
  expect(formatSchedule('2027-03-05T21:00:00Z', '2027-03-05T23:00:00Z')).toBe(
    '3월 6일 (토) 06:00–08:00',
  );
  expect(formatRecent('2027-03-05T14:59:00Z', afterMidnight)).toBe('어제');
  expect([formatWon(1234567), formatFee(0)]).toEqual(['1,234,567원', '무료']);
  i18n.changeLanguage('en');
  expect(formatStart(afterMidnight)).toBe('Sat 00:30 (Fri night)');
});

test("an error is worded by its code, never by the server's own text", () => {
  expect(errorText({code: 'under_age'})).toBe(ko.auth.errors.under_age);
  expect(errorText({code: 'new_code', httpStatus: 502, message: 'raw'})).toBe(
    ko.common.errors.server,
  );
  expect(
    fieldErrors({
      code: 'invalid_input',
      field: 'title',
      rule: 'maxLength',
      limit: 60,
    }),
  ).toEqual({title: '60자까지 입력할 수 있어요.'});
});

test('a form counts and reads text as the server does', () => {
  const accepts = (schema, values) =>
    values.map(value => schema.isValidSync(value));
  const decomposed = '가'.repeat(12).normalize('NFD');
  expect(
    accepts(yupFrom(nickname), [
      '😀'.repeat(12),
      decomposed,
      '😀',
      ' 가 ',
      '가'.repeat(13),
      '',
    ]),
  ).toEqual([true, true, false, false, false, false]);
  expect(
    accepts(yupFrom(won, {read: readWon, optional: true}), [
      '₩30,000',
      '',
      '많이',
      '99999999',
    ]),
  ).toEqual([true, true, false, false]);
});

test('a crash report carries no query string', () => {
  const event = {
    request: {
      url: 'https://party.test/events?lat=37.57&lng=126.98',
      query_string: 'lat=37.57',
    },
    breadcrumbs: [{message: 'Why? GET /events?q=홍대 failed'}],
  };
  expect(withoutQueries(event)).toEqual({
    request: {url: 'https://party.test/events'},
    breadcrumbs: [{message: 'Why? GET /events failed'}],
  });
});
