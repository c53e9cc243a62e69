// The server's answers against a plain filter and sort over the same events.
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import fc from 'fast-check';
import {distanceBand, distanceKm} from '../../rules/distance.js';
import {closedReason, eligibility, priceFor} from '../../rules/eligibility.js';
import {EVENT_TYPES} from '../../rules/fields.js';
import {
  presetFilter,
  timeOfDay,
  TIMES_OF_DAY,
  tonightEndsAt,
} from '../../rules/finding.js';
import {addDays, koreaDay} from '../../rules/koreaTime.js';
import {placeOfEvent} from '../../rules/places.js';
import {districtById, regionById} from '../../rules/regions.js';
import {startServer, TEST_START} from '../testkit/server.js';
import {
  among,
  between,
  DISTRICT_IDS,
  perhaps,
  place,
  randomCatalogue,
  SEED,
} from './catalogue.testkit.js';
import {allPages} from './finding.testkit.js';

const now = new Date(TEST_START);
const server = await startServer();
after(server.close);

const people = await randomCatalogue(server);

const MEANT_BY = {
  파티: event => ['solo_party', 'guesthouse'].includes(event.type),
  홍대: event => placeOfEvent(event)?.id === 'seoul-hongdae',
  gangnam: event => placeOfEvent(event)?.id === 'seoul-gangnam-station',
};

function hasWord(event, word) {
  const places = [districtById(event.district), regionById(event.region)];
  const texts = [
    event.title,
    event.business.name,
    event.venueName,
    event.venueArea,
  ];
  return (
    MEANT_BY[word]?.(event) ||
    texts.some(text => text.toLowerCase().includes(word)) ||
    places.some(
      ({ko, en}) => ko.startsWith(word) || en.toLowerCase().startsWith(word),
    )
  );
}

function expected(person, query) {
  const {region, district, type, dateFrom, dateTo, lat, lng} = query;
  const bandOf = event =>
    lat
      ? distanceBand(
          distanceKm({lat, lng}, {lat: event.approxLat, lng: event.approxLng}),
        )
      : undefined;
  return person.events
    .filter(
      event =>
        !closedReason(event, now) &&
        (lat ||
          (!region && !district) ||
          region?.includes(event.region) ||
          district?.includes(event.district)) &&
        (!type || type.includes(event.type)) &&
        (!dateFrom || koreaDay(event.startsAt) >= dateFrom) &&
        (!dateTo || koreaDay(event.startsAt) <= dateTo) &&
        (!query.when || event.startsAt < tonightEndsAt(now)) &&
        (!query.joinable || !eligibility(event, person, now)) &&
        (!query.free || priceFor(event, person.gender) === 0) &&
        (!query.maxPriceKrw ||
          priceFor(event, person.gender) <= query.maxPriceKrw) &&
        (!query.timeOfDay ||
          query.timeOfDay.includes(timeOfDay(event.startsAt))) &&
        (!query.instant || event.approval === 'instant') &&
        (!query.saved || event.saved) &&
        (!query.q || query.q.split(' ').every(word => hasWord(event, word))),
    )
    .map(event => ({...event, distanceBand: bandOf(event)}))
    .sort(
      (a, b) =>
        a.distanceBand - b.distanceBand ||
        a.startsAt - b.startsAt ||
        (a.id < b.id ? -1 : 1),
    )
    .map(event => [event.id, event.distanceBand]);
}

const someOf = values => fc.subarray(values, {minLength: 1, maxLength: 2});
const dayIn = (min, max) =>
  between(min, max).map(days => addDays(koreaDay(now), days));
const searches = oneIn =>
  fc
    .record({
      region: perhaps(someOf(['seoul', 'busan', 'gyeonggi', 'jeju']), oneIn),
      district: perhaps(someOf(DISTRICT_IDS), oneIn),
      type: perhaps(someOf(EVENT_TYPES), oneIn),
      dateFrom: perhaps(dayIn(-1, 3), oneIn),
      dateTo: perhaps(dayIn(3, 8), oneIn),
      when: perhaps(fc.constant('tonight'), oneIn * 3),
      joinable: perhaps(fc.constant(true), oneIn),
      free: perhaps(fc.constant(true), oneIn),
      maxPriceKrw: perhaps(among(10000, 15000, 44999), oneIn * 2),
      timeOfDay: perhaps(someOf(TIMES_OF_DAY), oneIn * 2),
      instant: perhaps(fc.constant(true), oneIn * 2),
      saved: perhaps(fc.constant(true), oneIn * 2),
      q: perhaps(
        someOf(['파티', 'wine', 'moon', '홍대', 'gangnam', '서울']).map(words =>
          words.join(' '),
        ),
        oneIn,
      ),
      position: perhaps(place),
    })
    .map(({position, ...query}) => ({
      ...query,
      lat: position?.approxLat,
      lng: position?.approxLng,
    }));

const toParameters = query =>
  new URLSearchParams(Object.entries(query).filter(([, value]) => value));

const forAll = (search, numRuns, check) =>
  fc.assert(
    fc.asyncProperty(between(0, people.length - 1), search, (at, query) =>
      check(people[at], query),
    ),
    {seed: SEED, numRuns, endOnFailure: true},
  );

test('the pages joined together equal a plain filter and sort', async () => {
  let longAcrossBands = 0;
  await forAll(searches(5), 100, async (person, query) => {
    const found = await allPages(person, toParameters(query));
    assert.deepEqual(
      found.map(event => [event.id, event.distanceBand]),
      expected(person, query),
    );
    longAcrossBands += found.length > 40 && found.at(-1).distanceBand > 0;
  });
  assert.ok(longAcrossBands >= 3, 'some searches must page across bands');
});

test('every count equals the length of the list that it promises', async () => {
  const kindsSeen = new Set();
  await forAll(searches(2), 80, async (person, query) => {
    const counts = await person.get(`/events/counts?${toParameters(query)}`);
    const check = (count, change) =>
      assert.equal(
        count ?? 0,
        expected(person, {...query, ...change}).length,
        JSON.stringify(change),
      );
    const anywhere = {region: null, district: null, lat: null};
    const anyDate = {when: null, dateFrom: null, dateTo: null};
    check(counts.total, {});
    for (const name of ['joinable', 'free', 'instant', 'saved']) {
      check(counts[name], {[name]: true});
    }
    for (const [maxPriceKrw, count] of Object.entries(counts.prices)) {
      check(count, {maxPriceKrw});
    }
    TIMES_OF_DAY.forEach(time =>
      check(counts.timesOfDay[time], {timeOfDay: [time]}),
    );
    const page = await person.get(`/events?counts=true&${toParameters(query)}`);
    assert.deepEqual(page.counts, counts);
    for (const [region, count] of Object.entries(counts.regions)) {
      check(count, {...anywhere, region: [region]});
    }
    DISTRICT_IDS.forEach(id =>
      check(counts.districts[id], {...anywhere, district: [id]}),
    );
    EVENT_TYPES.forEach(type => check(counts.types[type], {type: [type]}));
    for (let days = -1; days < 10; days++) {
      const day = addDays(koreaDay(now), days);
      check(counts.days[day], {...anyDate, dateFrom: day, dateTo: day});
    }
    for (const [preset, count] of Object.entries(counts.presets)) {
      check(count, {...anyDate, ...presetFilter(preset, now)});
    }
    assert.equal(counts.loosenings.length > 0, counts.total === 0);
    for (const {kind, count, change} of counts.loosenings) {
      assert.ok(count > 0);
      check(count, change);
      kindsSeen.add(kind);
    }
  });
  assert.ok(kindsSeen.size >= 8, `too few kinds were tried: ${[...kindsSeen]}`);
});
