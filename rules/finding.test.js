import assert from 'node:assert/strict';
import {test} from 'node:test';
import {distanceBand, distanceKm, roundCoordinate} from './distance.js';
import {districtAt, mayLieIn} from './eventPlace.js';
import {nightLabelDay, presetFilter, tonightEndsAt} from './finding.js';
import {koreaInstant} from './koreaTime.js';
import {districtById, DISTRICTS, findDistrict} from './regions.js';

test('a night lasts until 06:00 in Korea', () => {
  const saturday = time => koreaInstant('2027-03-06', time);
  assert.equal(nightLabelDay(saturday('00:30')), '2027-03-05');
  assert.equal(nightLabelDay(saturday('06:00')), null);
  assert.deepEqual(tonightEndsAt(saturday('05:59')), saturday('06:00'));
  assert.deepEqual(
    tonightEndsAt(saturday('06:00')),
    koreaInstant('2027-03-07', '06:00'),
  );
});

test('presets count Korea days, and the weekend is what is left of it', () => {
  for (const [preset, today, from, to] of [
    ['tomorrow', '03-31', '04-01', '04-01'],
    ['weekend', '03-01', '03-06', '03-07'],
    ['weekend', '03-06', '03-06', '03-07'],
    ['weekend', '03-07', '03-07', '03-07'],
    ['week', '03-01', '03-01', '03-07'],
    ['month', '03-01', '03-01', '03-30'],
  ]) {
    assert.deepEqual(
      presetFilter(preset, koreaInstant(`2027-${today}`, '07:00')),
      {dateFrom: `2027-${from}`, dateTo: `2027-${to}`},
    );
  }
});

test('positions are rounded to two decimals and distances fall into bands', () => {
  assert.deepEqual([37.56649, 126.97812].map(roundCoordinate), [37.57, 126.98]);
  assert.deepEqual(
    [0, 2, 2.01, 5, 15, 50, 51].map(distanceBand),
    [0, 0, 1, 1, 2, 3, 4],
  );
  const seoulToBusanKm = distanceKm(
    {lat: 37.57, lng: 126.98},
    {lat: 35.18, lng: 129.08},
  );
  assert.equal(Math.round(seoulToBusanKm), 326);
});

test('a district is found by its id or any usual spelling, within its region', () => {
  for (const typed of [
    'seoul-gangnam',
    '강남구',
    '강남',
    '강남'.normalize('NFD'),
    'gangnam',
    'Gangnam-gu',
    ' GANGNAM GU ',
  ]) {
    assert.equal(findDistrict('seoul', typed).id, 'seoul-gangnam', typed);
  }
  assert.equal(findDistrict('busan', '중구').id, 'busan-jung');
  assert.equal(findDistrict('busan', 'seoul-gangnam'), null);
  assert.equal(findDistrict('seoul', ''), null);
});

test('every district has an id, names and a centre of its own', () => {
  for (const district of DISTRICTS) {
    assert.equal(districtById(district.id), district);
    assert.equal(findDistrict(district.region, district.ko), district);
    assert.equal(findDistrict(district.region, district.en), district);
    assert.ok(mayLieIn(district, district.id));
  }
  assert.equal(
    districtAt(districtById('seoul-gangnam'), 'gyeonggi').region,
    'gyeonggi',
  );
});
