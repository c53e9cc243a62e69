import {idParams} from '../http/paging.js';
import {read} from '../http/route.js';
import {businessSchema, loadBusiness} from './business.js';

export default function businessRoutes(app) {
  app.get('/businesses/:id', {
    schema: {
      summary: "A business's profile, rating and legal details",
      params: idParams,
      response: {200: businessSchema},
    },
    handler: read((ctx, {params}) => loadBusiness(ctx, params.id)),
  });
}
