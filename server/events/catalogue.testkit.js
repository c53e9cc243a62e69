import fc from 'fast-check';
import {eligibility} from '../../rules/eligibility.js';
import {EVENT_TYPES} from '../../rules/fields.js';
import {districtById} from '../../rules/regions.js';
import {asJson} from '../db/json.js';
import {hoursAfter} from '../testkit/client.js';
import {TEST_START} from '../testkit/server.js';
import {loadEvents} from './loadEvents.js';

export const SEED = 20270301;
const now = new Date(TEST_START);

export const DISTRICT_IDS = [
  'seoul-gangnam',
  'seoul-seocho',
  'seoul-mapo',
  'gyeonggi-suwon',
  'busan-haeundae',
];
export const between = (min, max) => fc.noBias(fc.integer({min, max}));
export const among = (...values) => fc.noBias(fc.constantFrom(...values));
export const perhaps = (value, oneIn = 3) =>
  fc
    .tuple(between(1, oneIn), value)
    .map(([roll, one]) => (roll === 1 ? one : null));
export const place = fc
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

const eventRow = hosts =>
  fc.record({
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
      doorFeeKrw: among(0, 0, 15000),
      maleDoorFeeKrw: perhaps(among(0, 20000)),
      approval: among('review', 'instant'),
      femaleFeeKrw: perhaps(among(0, 10000)),
      maleFeeKrw: perhaps(among(0, 40000)),
      femaleBornFrom: perhaps(between(1995, 1997)),
      femaleBornTo: perhaps(between(1995, 1997)),
      maleBornFrom: perhaps(between(1989, 1991)),
      maleBornTo: perhaps(between(1989, 1991)),
    }),
  });

// Seats are taken after the event is made, as approvals take them.
async function addEvent(
  server,
  {place: where, hours, closesAfterHours, seats, plain},
) {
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

/** Stores 200 random events, and gives three people, each with the `events` as they see them. */
export async function randomCatalogue(server) {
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

  const ids = [];
  for (const row of fc.sample(eventRow(hosts), {seed: SEED, numRuns: 200})) {
    ids.push(await addEvent(server, row));
  }
  for (const person of people) {
    const seen = () => loadEvents(server.ctx, {viewer: person, now}, ids);
    const [reported, declined] = (await seen()).filter(
      event =>
        !eligibility(event, person, now) &&
        event.businessId === hosts[1].business.id &&
        event.approval === 'review' &&
        event.myFeeKrw === 0,
    );
    await person.post('/reports', {
      targetType: 'event',
      targetId: reported.id,
      reason: 'spam',
    });
    const application = await server.apply(person, declined);
    await hosts[1].post(`/host/applications/${application.id}/reject`);
    const saved = fc.sample(fc.noBias(fc.subarray(ids, {minLength: 80})), {
      seed: person.birthYear,
      numRuns: 1,
    })[0];
    await server.db
      .insertInto('savedEvents')
      .values(saved.map(eventId => ({eventId, userId: person.id})))
      .execute();
    person.events = (await seen()).filter(event => event.id !== reported.id);
  }

  return people;
}
