import {listOf, shape} from '../../rules/fields.js';
import {applicationSchema} from '../applications/schema.js';
import {read} from '../http/route.js';
import {notificationSchema} from '../notifications/routes.js';
import {catchUp} from './catchUp.js';

export default function catchUpRoutes(app) {
  app.post('/auth/catch-up', {
    config: {access: 'public'},
    schema: {
      summary: 'What a closed app has missed, without rotating its token',
      body: shape({refreshToken: {type: 'string', maxLength: 200}}),
      response: {
        200: shape({
          notifications: listOf(notificationSchema),
          upcoming: listOf(applicationSchema),
        }),
      },
    },
    handler: read(catchUp),
  });
}
