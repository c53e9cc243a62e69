import {gender, oneOf, shape, text} from '../../rules/fields.js';
import {cursorField, idParams, pageQuery, pageSchema} from '../http/paging.js';
import {read} from '../http/route.js';
import {STATUS_FILTERS, listApplicants} from './applicants.js';
import {loadDesk} from './desk.js';
import {SEGMENTS, listHostEvents, loadHostEvent} from './hostEvents.js';
import {
  applicantSchema,
  deskSchema,
  hostEventSchema,
  takingsSchema,
} from './schema.js';
import {LANGUAGES, SHEETS, exportSheet} from './spreadsheets.js';
import {loadTakings} from './takings.js';

const firstByDefault = values => ({...oneOf(values), default: values[0]});

export default function hostRoutes(app) {
  const route = (method, url, {answer, ...schema}, handler) =>
    app.route({
      method,
      url,
      config: {access: 'staff'},
      schema: {
        ...schema,
        ...(url.includes(':id') && {params: idParams}),
        ...(answer && {response: {200: answer}}),
      },
      handler,
    });

  route(
    'GET',
    '/host/desk',
    {summary: 'My business and what is waiting', answer: deskSchema},
    read(loadDesk),
  );
  route(
    'GET',
    '/host/events',
    {
      summary: "My business's events",
      querystring: shape(
        {},
        {segment: firstByDefault(Object.keys(SEGMENTS)), cursor: cursorField},
      ),
      answer: pageSchema(hostEventSchema),
    },
    read(listHostEvents),
  );
  route(
    'GET',
    '/host/events/:id',
    {summary: 'One event with its counts', answer: hostEventSchema},
    read((ctx, call) => loadHostEvent(ctx, call, call.params.id)),
  );
  route(
    'GET',
    '/host/events/:id/applications',
    {
      summary: 'Applicants, first come first',
      querystring: shape(
        {},
        {
          status: oneOf(STATUS_FILTERS),
          gender,
          q: text(0, 100),
          cursor: cursorField,
        },
      ),
      answer: pageSchema(applicantSchema),
    },
    read(listApplicants),
  );
  route(
    'GET',
    '/host/events/:id/takings',
    {summary: 'Takings', querystring: pageQuery, answer: takingsSchema},
    read(loadTakings),
  );

  for (const name of Object.keys(SHEETS)) {
    const exportIt = read((ctx, call) => exportSheet(ctx, call, name));
    route(
      'GET',
      `/host/events/:id/${name}.csv`,
      {
        summary: `The ${name} as a spreadsheet`,
        querystring: shape({}, {lang: firstByDefault(LANGUAGES)}),
      },
      async (request, reply) => {
        const {fileName, csv} = await exportIt(request);
        return reply
          .type('text/csv; charset=utf-8')
          .header('content-disposition', `attachment; filename="${fileName}"`)
          .send(csv);
      },
    );
  }
}
