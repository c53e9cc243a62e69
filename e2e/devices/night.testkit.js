import {chatter} from '../../server/chat/chat.testkit.js';
import {hoursAfter} from '../../server/testkit/client.js';
import {TEST_START} from '../../server/testkit/server.js';

export const UNSENT_MESSAGE = '조금 늦어요';
const OWN_TITLE = '오늘 밤 하이볼';
const OTHER_TITLE = '옥상 바비큐';
const GREETING = '곧 만나요';

/** One person who works tonight's door for two `tickets`, and holds a paid ticket elsewhere. */
export async function stageNight(server) {
  const person = await server.host();
  const own = await server.event(person, {
    title: OWN_TITLE,
    startsAt: hoursAfter(TEST_START, 1),
    feeKrw: 20_000,
  });
  const tickets = [];
  for (const nickname of ['봄날', '새벽산책']) {
    tickets.push(
      await server.ticket(person, await server.guest({nickname}), own),
    );
  }
  const applicant = await server.apply(
    await server.guest({nickname: '여름밤'}),
    own,
  );
  const neighbour = await chatter(server, await server.host({name: '옥상달'}));
  const other = await server.event(neighbour, {
    title: OTHER_TITLE,
    feeKrw: 30_000,
  });
  const held = await server.ticket(neighbour, person, other);
  await neighbour.say(other.id, GREETING);
  return {
    person,
    own,
    tickets,
    // In one order at every staging, so that a device saved at one can be given to another.
    ids: [
      person,
      person.business,
      own,
      ...tickets,
      applicant,
      neighbour,
      neighbour.business,
      other,
      held,
    ].map(({id}) => id),
    doorPath: `/app/door/${own.id}`,
    roomPath: `/app/chats/${other.id}`,
    // Each screen, words that it shows once it has its answer, and any release that had no such answer.
    screens: [
      ['/', OTHER_TITLE],
      ['/app/explore?region=seoul', OTHER_TITLE],
      [`/app/events/${other.id}`, '라운지 달빛'],
      [`/app/businesses/${neighbour.business.id}`, OTHER_TITLE],
      ['/app/my-events', OTHER_TITLE],
      [`/app/applications/${held.id}`, '30,000원'],
      [`/app/tickets/${held.id}`, OTHER_TITLE],
      ['/app/payments', '30,000원'],
      ['/app/notifications', OTHER_TITLE],
      ['/app/me', '달빛지기'],
      ['/app/host', OWN_TITLE, '0.1.0'],
      ['/app/host/events', OWN_TITLE],
      [`/app/host/events/${own.id}`, OWN_TITLE],
      [`/app/host/events/${own.id}/takings`, '60,000원'],
      [`/app/host/events/${own.id}/applicants`, '여름밤'],
      [`/app/door/${own.id}/guests`, '새벽산책'],
      ['/app/chats', GREETING],
      [`/app/chats/${other.id}`, GREETING],
    ],
  };
}
