import {id, orNull, shape} from '../../rules/fields.js';
import {
  reportDetail,
  reportReason,
  reportTargetType,
} from '../../rules/report.js';
import {pageQuery, pageSchema} from '../http/paging.js';
import {read, write} from '../http/route.js';
import {fileReport, listReports, reportSchema} from './reports.js';

export default function reportRoutes(app) {
  app.get('/reports', {
    schema: {
      summary: "One's own reports, newest first",
      querystring: pageQuery,
      response: {200: pageSchema(reportSchema)},
    },
    handler: read((ctx, {viewer, query}) =>
      listReports(ctx, viewer.id, query.cursor),
    ),
  });

  app.post('/reports', {
    schema: {
      summary: 'Report a person, message, review or event',
      body: shape(
        {targetType: reportTargetType, targetId: id, reason: reportReason},
        {detail: orNull(reportDetail)},
      ),
      response: {200: reportSchema},
    },
    handler: write(fileReport),
  });
}
