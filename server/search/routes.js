import {
  integer,
  listOf,
  number,
  oneOf,
  region,
  shape,
  string,
} from '../../rules/fields.js';
import {placesStartingWith} from '../../rules/places.js';
import {whileBrowsing} from '../events/browsing.js';
import {filterFields} from '../events/filters.js';
import {sharedSchema} from '../events/schema.js';
import {PAGE_SIZE, pageSchema} from '../http/paging.js';
import {read} from '../http/route.js';
import {suggest} from './suggestions.js';

const querystring = shape({}, {q: filterFields.q});

const suggestion = shape(
  {
    kind: oneOf(['region', 'place', 'district', 'business']),
    count: integer,
  },
  {...sharedSchema.properties.business.properties, id: string},
);

const place = shape({
  id: string,
  name: string,
  nameEn: string,
  region,
  district: string,
  lat: number,
  lng: number,
});

const findPlaces = (ctx, {query: {q = ''}}) => ({
  items: placesStartingWith(q)
    .slice(0, PAGE_SIZE)
    .map(each => ({...each, name: each.ko, nameEn: each.en})),
  nextCursor: null,
});

export default function searchRoutes(app) {
  app.get('/search/suggestions', {
    config: {access: 'session'},
    schema: {
      summary: "Places and businesses for typed words, or the week's busiest",
      querystring,
      response: {200: shape({items: listOf(suggestion)})},
    },
    handler: read(whileBrowsing(suggest)),
  });

  app.get('/places', {
    schema: {
      summary: 'The places that a name may mean, best first',
      querystring,
      response: {200: pageSchema(place)},
    },
    handler: read(findPlaces),
  });
}
