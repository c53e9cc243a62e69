import {sql} from 'kysely';
import {
  flag,
  id,
  instant,
  integer,
  orNull,
  shape,
  string,
} from '../../rules/fields.js';
import {REVIEW_DAYS, reviewProblem} from '../../rules/review.js';
import {hasBlocked, hasReported, viewerRow} from '../blocks/shutOut.js';
import {loadBusiness} from '../businesses/business.js';
import {notFound, refuse} from '../http/errors.js';
import {pageByTime} from '../http/paging.js';

/** `nickname` is null once the author has deleted their account. */
export const reviewSchema = shape({
  id,
  eventId: id,
  eventTitle: string,
  businessId: id,
  userId: id,
  nickname: orNull(string),
  rating: integer,
  text: string,
  createdAt: instant,
  hidden: flag,
});

const PROBLEMS = {
  not_checked_in: [403, 'Only guests who checked in can review an event.'],
  event_not_ended: [409, 'The event has not ended yet.'],
  review_too_late: [409, `Reviews close ${REVIEW_DAYS} days after the event.`],
  already_reviewed: [409, 'This application already has a review.'],
};

function refuseReview(code) {
  const [status, message] = PROBLEMS[code];
  refuse(status, code, message);
}

export async function writeReview({db}, {viewer, now, body}) {
  const visit = await db
    .selectFrom('applications as a')
    .innerJoin('events as e', 'e.id', 'a.eventId')
    .leftJoin('reviews as r', 'r.applicationId', 'a.id')
    .select(['a.eventId', 'a.checkedInAt', 'r.id as reviewed'])
    .select(['e.businessId', 'e.endsAt', 'e.title'])
    .where('a.id', '=', body.applicationId)
    .where('a.userId', '=', viewer.id)
    .executeTakeFirst();
  const problem = reviewProblem(visit ?? notFound('application'), now);
  if (problem) {
    refuseReview(problem);
  }
  const review = await db
    .insertInto('reviews')
    .values({
      ...body,
      eventId: visit.eventId,
      businessId: visit.businessId,
      userId: viewer.id,
      createdAt: now,
    })
    .onConflict(conflict => conflict.column('applicationId').doNothing())
    .returningAll()
    .executeTakeFirst();
  return review
    ? {...review, eventTitle: visit.title, nickname: viewer.nickname}
    : refuseReview('already_reviewed');
}

const IS_SHOWN = sql.raw(`r.visible and not (
  ${hasBlocked('viewer_id', 'r.user_id')}
  or ${hasReported('viewer_id', 'user', 'r.user_id')}
  or ${hasReported('viewer_id', 'review', 'r.id')})`);

export async function listReviews(ctx, {viewer, params, query}) {
  const page = await pageByTime(
    ctx.db
      .selectFrom('reviews as r')
      .innerJoin('users as u', 'u.id', 'r.userId')
      .innerJoin('events as e', 'e.id', 'r.eventId')
      .crossJoin(viewerRow(viewer))
      .selectAll('r')
      .select(['u.nickname', 'e.title as eventTitle'])
      .where('r.businessId', '=', params.id)
      .where(IS_SHOWN),
    {cursor: query.cursor, by: ['r.createdAt', 'r.id']},
  );
  if (page.items.length === 0) {
    // Tells a business without reviews from one that does not exist.
    await loadBusiness(ctx, params.id);
  }
  return page;
}
