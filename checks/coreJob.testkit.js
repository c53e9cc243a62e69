import assert from 'node:assert/strict';

const HOUR_MS = 3_600_000;
const DAY = '2031-03-07';
const STARTS_AT_MS = Date.parse(`${DAY}T19:30:00+09:00`);
const hoursFromStart = hours =>
  new Date(STARTS_AT_MS + hours * HOUR_MS).toISOString();

function client(origin, accessToken) {
  return async (method, route, body, refusal) => {
    const reply = await fetch(origin + route, {
      method,
      headers: {
        ...(body && {'content-type': 'application/json'}),
        ...(accessToken && {authorization: `Bearer ${accessToken}`}),
      },
      body: body && JSON.stringify(body),
    });
    const text = await reply.text();
    assert.ok(
      refusal ? reply.status === refusal : reply.ok,
      `${method} ${route}: ${reply.status} ${text}`,
    );
    return text && JSON.parse(text);
  };
}

async function signUp(origin, nickname) {
  const visitor = client(origin);
  const {idToken} = await visitor('POST', '/demo/id-token', {
    subject: `package-${nickname}`,
  });
  const {signupToken} = await visitor('POST', '/auth/google', {idToken});
  const {accessToken} = await visitor('POST', '/auth/signup', {
    signupToken,
    birthDate: '1996-03-05',
    nickname,
    gender: 'female',
    termsAccepted: true,
  });
  return client(origin, accessToken);
}

/** A host publishes an event; a guest finds it, applies, is approved and is checked in once. */
export async function runCoreJob(origin) {
  const visitor = client(origin);
  await visitor('PUT', '/demo/clock', {now: hoursFromStart(-1)});
  const {inviteCode} = await visitor('POST', '/demo/businesses', {
    name: '달빛살롱',
    region: 'seoul',
  });
  const host = await signUp(origin, 'moonlight');
  await host('POST', '/me/business', {inviteCode});
  const event = await host('POST', '/host/events', {
    title: '금요일 밤 솔로 파티',
    type: 'solo_party',
    region: 'seoul',
    venueName: '라운지 달빛',
    venueArea: '역삼동',
    approxLat: 37.5,
    approxLng: 127.04,
    startsAt: hoursFromStart(0),
    endsAt: hoursFromStart(3),
    conditions: '신분증을 가져오세요',
    capacity: 20,
    feeKrw: 0,
    refundRules: [],
    status: 'open',
  });

  const guest = await signUp(origin, 'springbear');
  const {items} = await guest(
    'GET',
    `/events?region=seoul&type=solo_party&dateFrom=${DAY}&dateTo=${DAY}`,
  );
  assert.ok(
    items.some(item => item.id === event.id),
    'the guest finds the event',
  );
  const {id, status} = await guest('POST', '/applications', {
    eventId: event.id,
    conditionsAccepted: true,
  });
  assert.equal(status, 'pending_review');
  await host('POST', `/host/applications/${id}/approve`);

  const {qr} = await guest('GET', `/applications/${id}`);
  const scan = {eventId: event.id, qr};
  const first = await host('POST', '/checkins', scan);
  const second = await host('POST', '/checkins', scan, 409);
  assert.ok(first.checkedInAt);
  assert.deepEqual(
    [second.code, second.checkedInAt],
    ['already_checked_in', first.checkedInAt],
  );
}
