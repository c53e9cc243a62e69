import {optionalEventFields, requiredEventFields} from '../../rules/event.js';
import {shape} from '../../rules/fields.js';
import {write} from '../http/route.js';
import {createEvent} from './createEvent.js';

export default function hostRoutes(app) {
  app.post('/host/events', {
    config: {access: 'staff'},
    schema: {
      summary: 'Create an event',
      body: shape(requiredEventFields, optionalEventFields),
    },
    handler: write(createEvent),
  });
}
