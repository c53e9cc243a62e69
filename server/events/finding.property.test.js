// The server's answers against a plain filter and sort over the same events.
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import fc from 'fast-check';
import {distanceBand, distanceKm} from '../../rules/distance.js';
import {closedReason, eligibility, feeFor} from '../../rules/eligibility.js';
import {EVENT_TYPES} from '../../rules/fields.js';
import {presetFilter, tonightEndsAt} from '../../rules/finding.js';
import {addDays, koreaDay} from '../../rules/koreaTime.js';
import {districtById, regionById} from '../../rules/regions.js';
import {asJson} from '../db/json.js';
import {hoursAfter} from '../testkit/client.js';
import {startServer, TEST_START} from '../testkit/server.js';
import {allPages} from './finding.testkit.js';
import {loadEvents} from './loadEvents.js';

const SEED = 20270301;
const now = new Date(TEST_START);
const server = await startServer();
after(server.close);

const hosts = [
  await server.host({name: '달빛'}),
  await server.host({name: 'Blue Moon', gender: 'male'}),
];
const people = [
  {...(await server.guest()), gender: 'female', birthYear: 1996},
  {
    ...(await server.guest({gender: 'male', birthDate: '1990-12-31'})),
    gender: 'male',
    birthYear: 1990,
  },
  {
    ...hosts[0],
    gender: 'female',
    birthYear: 1996,
    businessId: hosts[0].business.id,
  },
];

const DISTRICT_IDS = [
  'seoul-gangnam',
  'seoul-seocho',
  'seoul-mapo',
  'gyeonggi-suwon',
  'busan-haeundae',
];
const between = (min, max) => fc.noBias(fc.integer({min, max}));
const among = (...values) => fc.noBias(fc.constantFrom(...values));
const perhaps = (value, oneIn = 3) =>
  fc
    .tuple(between(1, oneIn), value)
    .map(([roll, one]) => (roll === 1 ? one : null));
const place = fc
  .tuple(among(...DISTRICT_IDS), between(-3, 3), between(-3, 3))
  .map(([id, north, east]) => {
    const {region, lat, lng} = districtById(id);
    const moved = (degrees, steps) => Math.round(degrees * 100 + steps) / 100;
    return {
      region,
      district: id,
      approxLat: moved(lat, north),
      approxLng: moved(lng, east),
    };
  });

const eventRow = fc.record({
  place,
  hours: between(-1, 30).map(steps => steps * 6),
  closesAfterHours: among(0, 0, -6, 7),
  seats: fc.record({
    split: fc.boolean(),
    female: between(0, 2),
    male: between(1, 2),
    taken: fc.tuple(between(0, 2), between(0, 2)),
  }),
  plain: fc.record({
    businessId: among(...hosts.map(host => host.business.id)),
    title: among('와인 파티', 'Wine Night', '보드게임 파티'),
    venueArea: among('홍대입구', '역삼동'),
    type: among(...EVENT_TYPES),
    status: among(...Array(12).fill('open'), 'draft', 'closed', 'cancelled'),
    hidden: between(1, 15).map(roll => roll === 1),
    feeKrw: among(0, 30000),
    femaleFeeKrw: perhaps(among(0, 10000)),
    maleFeeKrw: perhaps(among(0, 40000)),
    femaleBornFrom: perhaps(between(1995, 1997)),
    femaleBornTo: perhaps(between(1995, 1997)),
    maleBornFrom: perhaps(between(1989, 1991)),
    maleBornTo: perhaps(between(1989, 1991)),
  }),
});

// Seats are taken after the event is made, as approvals take them.
async function addEvent({place: where, hours, closesAfterHours, seats, plain}) {
  const startsAt = hoursAfter(now, hours);
  const {id} = await server.db
    .insertInto('events')
    .values({
      ...plain,
      ...where,
      venueName: '라운지',
      conditions: '없음',
      refundRules: asJson([]),
      startsAt,
      answerBy: startsAt,
      endsAt: hoursAfter(startsAt, 8),
      applyUntil: hoursAfter(startsAt, closesAfterHours),
      capacity: seats.female + seats.male,
      ...(seats.split && {
        femaleCapacity: seats.female,
        maleCapacity: seats.male,
      }),
      createdAt: now,
    })
    .returning('id')
    .executeTakeFirst();
  const femaleApproved = Math.min(seats.taken[0], seats.female);
  const maleApproved = Math.min(seats.taken[1], seats.male);
  await server.db
    .updateTable('events')
    .set({
      femaleApproved,
      maleApproved,
      approvedCount: femaleApproved + maleApproved,
    })
    .where('id', '=', id)
    .execute();
  return id;
}

const ids = [];
for (const row of fc.sample(eventRow, {seed: SEED, numRuns: 200})) {
  ids.push(await addEvent(row));
}
for (const person of people) {
  const seen = () => loadEvents(server.ctx, {viewer: person, now}, ids);
  const [reported, declined] = (await seen()).filter(
    event =>
      !eligibility(event, person, now) &&
      event.businessId === hosts[1].business.id &&
      event.myFeeKrw === 0,
  );
  await person.post('/reports', {
    targetType: 'event',
    targetId: reported.id,
    reason: 'spam',
  });
  const application = await server.apply(person, declined);
  await hosts[1].post(`/host/applications/${application.id}/reject`);
  person.events = (await seen()).filter(event => event.id !== reported.id);
}

function hasWord(event, word) {
  const places = [districtById(event.district), regionById(event.region)];
  const texts = [
    event.title,
    event.business.name,
    event.venueName,
    event.venueArea,
  ];
  return (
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
        (!query.free || feeFor(event, person.gender) === 0) &&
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
  await forAll(searches(4), 80, async (person, query) => {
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
    check(counts.joinable, {joinable: true});
    check(counts.free, {free: true});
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
