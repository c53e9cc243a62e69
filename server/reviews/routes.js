import {id, shape} from '../../rules/fields.js';
import {reviewRating, reviewText} from '../../rules/review.js';
import {idParams, pageQuery, pageSchema} from '../http/paging.js';
import {read, write} from '../http/route.js';
import {listReviews, reviewSchema, writeReview} from './reviews.js';

export default function reviewRoutes(app) {
  app.get('/businesses/:id/reviews', {
    schema: {
      summary: "A business's reviews, newest first",
      params: idParams,
      querystring: pageQuery,
      response: {200: pageSchema(reviewSchema)},
    },
    handler: read(listReviews),
  });

  app.post('/reviews', {
    schema: {
      summary: 'Review an event that one checked in to',
      body: shape({applicationId: id, rating: reviewRating, text: reviewText}),
      response: {200: reviewSchema},
    },
    handler: write(writeReview),
  });
}
