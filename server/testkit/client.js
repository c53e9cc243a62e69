// Drives a running demo server through its public calls, as any client would.
import {randomUUID} from 'node:crypto';
import {HOUR_MS, toMs} from '../../rules/koreaTime.js';

/**
 * `get`, `post`, `put`, `patch` and `delete` give the body and throw on a refusal.
 * `send(method, path, body, headers)` gives `{status, body, headers}` whatever happens.
 */
export function caller(url, accessToken) {
  async function send(method, path, body, headers) {
    const response = await fetch(url + path, {
      method,
      redirect: 'manual',
      body: body === undefined ? undefined : JSON.stringify(body),
      headers: {
        ...(body !== undefined && {'content-type': 'application/json'}),
        ...(accessToken && {authorization: `Bearer ${accessToken}`}),
        ...headers,
      },
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: await (isJson ? response.json() : response.text()),
    };
  }
  const succeed =
    method =>
    async (path, ...rest) => {
      const {status, body} = await send(method, path, ...rest);
      if (status >= 400) {
        throw new Error(`${method} ${path}: ${status} ${JSON.stringify(body)}`);
      }
      return body;
    };
  return {
    send,
    get: succeed('GET'),
    post: succeed('POST'),
    put: succeed('PUT'),
    patch: succeed('PATCH'),
    delete: succeed('DELETE'),
  };
}

/** The status and code of a reply, for comparing in one assertion. */
export const verdict = ({status, body}) => [status, body.code];

export const hoursAfter = (instant, hours) =>
  new Date(toMs(instant) + hours * HOUR_MS).toISOString();

/** The body of a valid free event, three hours long. */
export const eventBody = ({startsAt, ...changes}) => ({
  title: '금요일 밤 솔로 파티',
  type: 'solo_party',
  region: 'seoul',
  ...(!changes.district && {approxLat: 37.5, approxLng: 127.04}),
  venueName: '라운지 달빛',
  venueArea: '역삼동',
  startsAt,
  endsAt: hoursAfter(startsAt, 3),
  conditions: '신분증을 가져오세요',
  capacity: 20,
  feeKrw: 0,
  refundRules: [
    {hoursBeforeStart: 72, percent: 100},
    {hoursBeforeStart: 24, percent: 50},
  ],
  status: 'open',
  ...changes,
});

export function demoClient(url) {
  const visitor = caller(url);
  const now = async () => (await visitor.get('/demo/clock')).now;

  async function beginSignIn(subject) {
    const {idToken} = await visitor.post('/demo/id-token', {subject});
    return visitor.post('/auth/google', {idToken});
  }

  /** A signed-in person, signed up first if the subject is new. */
  async function guest({subject = randomUUID(), ...profile} = {}) {
    const begun = await beginSignIn(subject);
    const session = begun.user
      ? begun
      : await visitor.post('/auth/signup', {
          signupToken: begun.signupToken,
          birthDate: '1996-03-05',
          nickname: '봄날',
          gender: 'female',
          termsAccepted: true,
          ...profile,
        });
    return {
      ...session,
      ...caller(url, session.accessToken),
      id: session.user.id,
      subject,
    };
  }

  /** The first staff member of a new business. */
  async function host({name = '달빛살롱', region = 'seoul', ...profile} = {}) {
    const {business, inviteCode} = await visitor.post('/demo/businesses', {
      name,
      region,
    });
    const person = await guest({nickname: '달빛지기', ...profile});
    const {user} = await person.post('/me/business', {inviteCode});
    return {...person, user, business};
  }

  /** A new member of a manager's staff, as 'manager' or 'door'. */
  async function colleague(manager, staffRole, profile) {
    const {inviteCode} = await manager.post('/host/invites', {staffRole});
    const person = await guest({nickname: '새벽별', ...profile});
    const {user} = await person.post('/me/business', {inviteCode});
    return {...person, user, business: manager.business};
  }

  /** Publishes an event, by default 100 hours from now. */
  const event = async (staff, changes) =>
    staff.post(
      '/host/events',
      eventBody({startsAt: hoursAfter(await now(), 100), ...changes}),
    );

  /** Applies, and pays if there is a fee, which leaves the application in review. */
  async function apply(person, {id: eventId}, form) {
    const {id, status} = await person.post('/applications', {
      eventId,
      conditionsAccepted: true,
      ...form,
    });
    if (status === 'pending_payment') {
      await person.post('/payments', {
        applicationId: id,
        methodToken: 'sandbox-ok',
      });
    }
    return person.get(`/applications/${id}`);
  }

  /** Takes a person all the way to an approved application. */
  async function ticket(staff, person, forEvent) {
    const {id} = await apply(person, forEvent);
    await staff.post(`/host/applications/${id}/approve`);
    return person.get(`/applications/${id}`);
  }

  const setClock = (instant, frozen = true) =>
    visitor.put('/demo/clock', {now: instant, frozen});

  return {
    url,
    visitor,
    now,
    setClock,
    beginSignIn,
    guest,
    host,
    colleague,
    event,
    apply,
    ticket,
  };
}
