import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {pickFields} from '../../rules/eventFields.js';
import {addDays, koreaDay} from '../../rules/koreaTime.js';
import {newPhotoId} from '../photos/photos.testkit.js';
import {hoursAfter, verdict} from '../testkit/client.js';
import {startServer} from '../testkit/server.js';

const server = await startServer();
after(server.close);
const host = await server.host();
const march = (day, time) =>
  new Date(`2027-03-${day}T${time}+09:00`).toISOString();
const pathOf = event => `/host/events/${event.id}`;
const stored = event => host.get(pathOf(event));
const tryCopy = (event, days) =>
  host.send('POST', `${pathOf(event)}/copies`, {days, status: 'open'});

/** Four Fridays at 19:00. */
async function fridays(changes) {
  const first = await server.event(host, {
    startsAt: march('05', '19:00'),
    ...changes,
  });
  const {body} = await tryCopy(first, [
    '2027-03-12',
    '2027-03-19',
    '2027-03-26',
  ]);
  return [first, ...body.items];
}

test('a copy has every field of its event on another Korea day, and none of its guests', async () => {
  const event = await server.event(host, {
    startsAt: march('06', '00:30'),
    answerBy: march('05', '18:00'),
    photoIds: [await newPhotoId(server, host)],
    address: '예시로 1',
    doorFeeKrw: 5000,
    waitingList: true,
    genders: {male: {doorFeeKrw: 9000, bornFrom: 1990}},
  });
  await server.ticket(host, await server.guest(), event);
  const [copy] = (await tryCopy(event, ['2027-03-13'])).body.items;
  const weekLater = ['startsAt', 'endsAt', 'applyUntil', 'answerBy'].map(
    name => [name, hoursAfter(event[name], 168)],
  );
  assert.deepEqual(pickFields(copy), {
    ...pickFields(event),
    ...Object.fromEntries(weekLater),
  });
  assert.equal(copy.approvedCount, 0);
});

test('up to 60 days are copied, all or none, and a follower is told once', async () => {
  const event = await server.event(host);
  const follower = await server.guest();
  await follower.put(`/businesses/${host.business.id}/follow`);
  const days = Array.from({length: 61}, (_, n) => addDays('2027-03-10', n));
  for (const [refused, field] of [
    [days, 'days'],
    [[], 'days'],
    [[days[0], days[0]], 'days'],
    [[days[0], '2027-02-28'], 'days.1'],
    [[days[0], '2027-04-31'], 'days.1'],
  ]) {
    const {status, body} = await tryCopy(event, refused);
    assert.deepEqual([status, body.field], [400, field]);
  }
  await tryCopy(event, days.slice(1));
  const {items} = await host.get(`${pathOf(event)}/copies`);
  assert.deepEqual(
    items.map(({startsAt}) => koreaDay(startsAt)),
    days.slice(1),
  );
  const told = async () =>
    (await follower.get('/notifications')).items.map(({kind, data}) => [
      kind,
      data.count,
    ]);
  const draft = await server.event(host, {status: 'draft'});
  assert.deepEqual(await told(), [['new_dates', 60]]);
  for (const status of ['open', 'closed', 'open']) {
    await host.patch(pathOf(draft), {status});
  }
  assert.deepEqual(await told(), [['new_dates', 61]]);
});

test('a week is repeated around the dates that are there already', async () => {
  const [friday, , holiday] = await fridays({title: '금요 파티'});
  await host.post(`${pathOf(holiday)}/cancel`, {reason: '휴무'});
  const [saturday] = await Promise.all(
    ['06', '13'].map(day =>
      server.event(host, {title: '토요 파티', startsAt: march(day, '20:00')}),
    ),
  );
  const repeat = async () => {
    const {items} = await host.post('/host/copies', {
      eventIds: [saturday.id, friday.id],
      weeks: 4,
      status: 'open',
    });
    return items.map(({startsAt}) => koreaDay(startsAt).slice(5));
  };
  assert.deepEqual(await repeat(), ['04-02', '03-20', '03-27', '04-03']);
  assert.deepEqual(await repeat(), []);
});

test('an edit carries only what it changed, and only to later copies', async () => {
  const [first, second, third, fourth] = await fridays();
  await host.patch(pathOf(third), {
    title: '특집',
    status: 'closed',
    venueName: '옥상달',
    answerBy: march('18', '19:00'),
    genders: {female: {bornFrom: 1990}},
  });
  await host.patch(pathOf(second), {
    ...pickFields(second, ['title', 'venueName']),
    startsAt: march('12', '20:00'),
    address: '예시로 1',
    genders: {male: {doorFeeKrw: 5000}},
    laterCopies: true,
  });
  const facts = async event => {
    const {title, status, startsAt, answerBy, address, genders} =
      await stored(event);
    return [
      title,
      status,
      startsAt,
      answerBy,
      address ?? null,
      genders.female.bornFrom,
      genders.male.doorFeeKrw,
    ];
  };
  assert.equal((await stored(first)).version, 1);
  assert.deepEqual(await facts(third), [
    '특집',
    'closed',
    march('19', '20:00'),
    march('18', '20:00'),
    null,
    1990,
    5000,
  ]);
  assert.deepEqual(await facts(fourth), [
    first.title,
    'open',
    march('26', '20:00'),
    march('26', '20:00'),
    '예시로 1',
    undefined,
    5000,
  ]);
});

test('a carried move is confirmed for all dates together, and one refusal stops them all', async () => {
  const [first, second, third] = await fridays({feeKrw: 30000});
  const guest = await server.guest();
  await server.ticket(host, guest, second);
  await server.ticket(host, await server.guest(), third);
  const ticket = await server.ticket(host, guest, third);
  const carry = changes =>
    host.send('PATCH', pathOf(first), {...changes, laterCopies: true});

  const tooFew = await carry({capacity: 1});
  assert.deepEqual(verdict(tooFew), [409, 'below_approved']);
  assert.deepEqual(tooFew.body.copy, {id: third.id, startsAt: third.startsAt});
  const move = expectedStake => carry({type: 'solo_bar', expectedStake});
  const {stake} = (await move({applicantCount: 0, totalKrw: 0})).body;
  assert.deepEqual(stake, {applicantCount: 3, totalKrw: 90000});
  assert.equal((await stored(first)).version, 1);
  await move(stake);
  assert.ok((await guest.get(`/applications/${ticket.id}`)).fullRefundOffered);
});
