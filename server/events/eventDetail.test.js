import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {PUBLIC_FIELDS} from '../../rules/eventFields.js';
import {asJson} from '../db/json.js';
import {hoursAfter} from '../testkit/client.js';
import {startServer, TEST_START} from '../testkit/server.js';
import {allPages} from './finding.testkit.js';

const server = await startServer();
after(server.close);

const statusOf = async (person, {id}) =>
  (await person.send('GET', `/events/${id}`)).status;
const isListedFor = async (person, {id, businessId}) => {
  const lists = [
    await allPages(person, {}),
    await allPages(person, {}, `/businesses/${businessId}/events`),
  ];
  return lists.map(list => list.some(event => event.id === id));
};
const change = (table, id, values) =>
  server.db.updateTable(table).set(values).where('id', '=', id).execute();

test("the detail has the viewer's own fee, seats, application and the other dates", async () => {
  const [host, woman, man] = [
    await server.host(),
    await server.guest(),
    await server.guest({gender: 'male'}),
  ];
  const genders = {
    female: {capacity: 8, feeKrw: 0},
    male: {capacity: 12, bornFrom: 1990},
  };
  const event = await server.event(host, {feeKrw: 30000, genders});
  const later = await server.event(host, {
    startsAt: hoursAfter(TEST_START, 200),
  });
  const sooner = await server.event(host, {
    startsAt: hoursAfter(TEST_START, 50),
  });
  await server.event(host, {status: 'draft'});
  const ticket = await server.ticket(host, woman, event);
  await host.patch(`/host/events/${event.id}`, {
    conditions: '새 조건',
    refundRules: [],
  });

  const hers = await woman.get(`/events/${event.id}`);
  assert.deepEqual(
    [hers.myFeeKrw, hers.seatsLeft, hers.business.name],
    [0, 19, '달빛살롱'],
  );
  assert.deepEqual(hers.genders, {
    female: {...genders.female, approvedCount: 1},
    male: {...genders.male, approvedCount: 0},
  });
  assert.deepEqual(hers.myApplication, {
    id: ticket.id,
    status: 'approved',
    endReason: null,
    feeKrw: 0,
    doorFeeKrw: 0,
    conditions: event.conditions,
    refundRules: event.refundRules,
    refundInReview: false,
    fullRefundOffered: false,
    heldUntil: null,
    waitUntil: null,
    payment: null,
  });
  assert.deepEqual(
    hers.otherDates.map(({id}) => id),
    [sooner.id, later.id],
  );
  const his = await man.get(`/events/${event.id}`);
  assert.deepEqual([his.myFeeKrw, his.myApplication], [30000, null]);
});

test('a list, like the detail, has every public field, the held seats and nothing undeclared', async () => {
  const [host, guest] = [await server.host(), await server.guest()];
  const terms = {approval: 'instant', feeKrw: 10000, doorFeeKrw: 5000};
  const {id, businessId} = await server.event(host, terms);
  const {heldUntil} = await guest.post('/applications', {
    eventId: id,
    conditionsAccepted: true,
  });
  const detail = await guest.get(`/events/${id}`);
  const {index} = server.ctx.listings;
  index.withIds([id]).forEach(slot => (index.at(slot).event.secret = 1));
  const {items} = await guest.get(`/businesses/${businessId}/events`);
  for (const event of [detail, items[0]]) {
    assert.deepEqual(
      [...PUBLIC_FIELDS, 'secret'].filter(name => !(name in event)),
      ['secret'],
    );
    assert.deepEqual(
      [
        event.myPriceKrw,
        event.seatsLeft,
        event.myApplication.heldUntil,
        event.shareUrl,
      ],
      [15000, 19, heldUntil, `${server.url}/e/${id}`],
    );
  }
});

test('the address reaches staff and approved guests, and nobody else', async () => {
  const [host, guest] = [await server.host(), await server.guest()];
  const event = await server.event(host, {address: '비밀길 7'});
  const sibling = await server.event(host);
  const seesIt = async person => {
    const paths = [
      `/events/${event.id}`,
      `/events/${sibling.id}`,
      '/events',
      '/home',
      `/businesses/${host.business.id}/events`,
    ];
    return JSON.stringify(
      await Promise.all(paths.map(path => person.get(path))),
    ).includes('비밀길');
  };
  assert.equal(await seesIt(host), true);
  assert.equal(await seesIt(await server.host()), false);
  const {id} = await server.apply(guest, event);
  assert.equal(await seesIt(guest), false);
  await host.post(`/host/applications/${id}/approve`);
  assert.equal(await seesIt(guest), true);
  await guest.post(`/applications/${id}/cancel`, {});
  assert.equal(await seesIt(guest), false);
  assert.deepEqual(await allPages(guest, {q: '비밀길'}), []);
  await host.patch(`/host/events/${event.id}`, {addressPublic: true});
  assert.equal(await seesIt(guest), true);
});

test('a draft is for its staff, and a hidden event also for its applicants', async () => {
  const [host, applicant, other] = [
    await server.host(),
    await server.guest(),
    await server.guest(),
  ];
  const draft = await server.event(host, {status: 'draft'});
  assert.deepEqual(
    [await statusOf(host, draft), await statusOf(other, draft)],
    [200, 404],
  );
  assert.deepEqual(await isListedFor(other, draft), [false, false]);

  const event = await server.event(host);
  await server.apply(applicant, event);
  await change('events', event.id, {hidden: true});
  assert.deepEqual(
    await Promise.all(
      [host, applicant, other].map(one => statusOf(one, event)),
    ),
    [200, 200, 404],
  );
  assert.deepEqual(await isListedFor(applicant, event), [false, false]);
  await change('events', event.id, {hidden: false});
  assert.deepEqual(await isListedFor(other, event), [true, true]);
});

test('a report hides an event from its reporter until it is dismissed', async () => {
  const [host, reporter, holder] = [
    await server.host(),
    await server.guest(),
    await server.guest(),
  ];
  const event = await server.event(host);
  await server.ticket(host, holder, event);
  const form = {targetType: 'event', targetId: event.id, reason: 'spam'};
  const report = await reporter.post('/reports', form);
  assert.deepEqual(await isListedFor(reporter, event), [false, false]);
  assert.deepEqual(await isListedFor(holder, event), [true, true]);
  await holder.post('/reports', form);
  assert.deepEqual(
    [await statusOf(reporter, event), await statusOf(holder, event)],
    [404, 200],
  );
  await change('reports', report.id, {status: 'dismissed'});
  assert.deepEqual(await isListedFor(reporter, event), [true, true]);
  assert.equal(await statusOf(reporter, event), 200);
});

test('a full event stays listed, and can be joined again once a seat is freed', async () => {
  const [host, holder, other] = [
    await server.host(),
    await server.guest(),
    await server.guest(),
  ];
  const event = await server.event(host, {title: '한자리', capacity: 1});
  const seats = async query =>
    (await allPages(other, {q: '한자리', ...query})).map(one => one.seatsLeft);
  const ticket = await server.ticket(host, holder, event);
  assert.deepEqual([await seats(), await seats({joinable: true})], [[0], []]);
  await holder.post(`/applications/${ticket.id}/cancel`, {});
  assert.deepEqual(await seats({joinable: true}), [1]);
});

test('Home shows the banners that are in their dates and lead somewhere', async () => {
  const [host, guest] = [await server.host(), await server.guest()];
  const [open, closed] = [await server.event(host), await server.event(host)];
  await change('events', closed.id, {status: 'closed'});
  const explore = {screen: 'Explore', type: 'solo_bar'};
  const rows = [
    ['second', 0, 1, {screen: 'Event', eventId: open.id}],
    ['first', -1, 1, explore],
    ['over', -1, 0, explore],
    ['early', 1, 2, explore],
    ['dead end', -1, 1, {screen: 'Event', eventId: closed.id}],
  ].map(([title, fromHours, toHours, target], at) => ({
    title,
    target: asJson(target),
    position: -at,
    startsAt: hoursAfter(TEST_START, fromHours),
    endsAt: hoursAfter(TEST_START, toHours),
    createdAt: TEST_START,
  }));
  await server.db.insertInto('banners').values(rows).execute();
  const {banners} = await guest.get('/home');
  assert.deepEqual(
    banners.map(({title, target}) => [title, target]),
    [
      ['first', explore],
      ['second', {screen: 'Event', eventId: open.id}],
    ],
  );
});

test("Home counts each type, and has the guest's ticket from its day until it ends", async () => {
  const [host, guest] = [await server.host(), await server.guest()];
  const startsAt = '2027-03-02T19:00:00+09:00';
  const event = await server.event(host, {type: 'rotation_date', startsAt});
  const ticket = await server.ticket(host, guest, event);
  async function homeAt(time) {
    await server.setClock(`2027-03-${time}:00+09:00`);
    return guest.get('/home');
  }
  assert.equal((await homeAt('01T23:59')).nextTicket, null);
  assert.equal((await homeAt('02T00:00')).nextTicket.applicationId, ticket.id);
  const home = await homeAt('02T12:00');
  assert.deepEqual(home.categories[1], {
    type: 'rotation_date',
    count: 1,
    tonightCount: 1,
  });
  assert.deepEqual(
    home.events,
    (await guest.get('/events')).items.slice(0, 10),
  );
  assert.equal((await homeAt('02T21:59')).nextTicket.event.id, event.id);
  assert.equal((await homeAt('02T22:01')).nextTicket, null);
  assert.equal((await guest.get(`/events/${event.id}`)).status, 'finished');
});
