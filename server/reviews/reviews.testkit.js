import {hoursAfter} from '../testkit/client.js';

export const REVIEW_TEXT = '분위기가 좋아서 다음에 또 가고 싶어요';

/** An event an hour from now, with each of `people` approved and checked in. */
export async function attendedEvent(server, staff, people, changes) {
  const startsAt = hoursAfter(await server.now(), 1);
  const event = await server.event(staff, {startsAt, ...changes});
  const tickets = [];
  for (const person of people) {
    const ticket = await server.ticket(staff, person, event);
    await staff.post('/checkins', {eventId: event.id, qr: ticket.qr});
    tickets.push(ticket);
  }
  return {event, tickets};
}

/** A new business with one review for each rating. Moves the clock to the event's end. */
export async function reviewedBusiness(server, ratings) {
  const staff = await server.host();
  const authors = [];
  for (const index of ratings.keys()) {
    authors.push(await server.guest({nickname: `손님${index + 1}`}));
  }
  const {event, tickets} = await attendedEvent(server, staff, authors, {
    capacity: 50,
  });
  await server.setClock(event.endsAt);
  const reviews = [];
  for (const [index, author] of authors.entries()) {
    reviews.push(
      await author.post('/reviews', {
        applicationId: tickets[index].id,
        rating: ratings[index],
        text: REVIEW_TEXT,
      }),
    );
  }
  return {staff, authors, reviews, path: `/businesses/${staff.business.id}`};
}
