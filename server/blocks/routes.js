import {id, shape} from '../../rules/fields.js';
import {pageQuery, pageSchema} from '../http/paging.js';
import {read, write} from '../http/route.js';
import {block, blockSchema, listBlocks, unblock} from './blocks.js';

const onePerson = {params: shape({userId: id}), response: {200: shape({})}};

export default function blockRoutes(app) {
  app.get('/blocks', {
    schema: {
      summary: 'The people one has blocked, newest first',
      querystring: pageQuery,
      response: {200: pageSchema(blockSchema)},
    },
    handler: read((ctx, {viewer, query}) =>
      listBlocks(ctx, viewer.id, query.cursor),
    ),
  });

  app.put('/blocks/:userId', {
    schema: {summary: 'Block a person', ...onePerson},
    handler: write(block),
  });

  app.delete('/blocks/:userId', {
    schema: {summary: 'Unblock a person', ...onePerson},
    handler: write(unblock),
  });
}
