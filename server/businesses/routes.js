import {businessDescription, businessPhone} from '../../rules/business.js';
import {orNull, shape, string} from '../../rules/fields.js';
import {idParams} from '../http/paging.js';
import {read, write} from '../http/route.js';
import {loadProfile, profileSchema} from './business.js';
import {editOwnBusiness} from './edit.js';

export default function businessRoutes(app) {
  app.get('/businesses/:id', {
    schema: {
      summary: "A business's profile, rating and legal details",
      params: idParams,
      response: {200: profileSchema},
    },
    handler: read(loadProfile),
  });

  app.patch('/host/business', {
    config: {access: 'staff'},
    schema: {
      summary: "Change the business's description or phone",
      body: shape({}, {description: businessDescription, phone: businessPhone}),
      response: {200: shape({description: string, phone: orNull(string)})},
    },
    handler: write(editOwnBusiness),
  });
}
