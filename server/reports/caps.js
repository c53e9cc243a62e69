import {DAY_MS} from '../../rules/koreaTime.js';
import {
  MAX_OPEN_PUBLIC_REPORTS,
  MAX_REPORTS_A_DAY,
  PUBLIC_TARGETS,
} from '../../rules/report.js';
import {refuse} from '../http/errors.js';

async function requireFewerThan(limit, reports, code, what) {
  if ((await reports.limit(limit).execute()).length === limit) {
    refuse(409, code, `One person may have ${limit} ${what}.`, {limit});
  }
}

export async function requireRoomToReport({db}, reporterId, targetType, now) {
  const own = db
    .selectFrom('reports')
    .select('id')
    .where('reporterId', '=', reporterId);
  await requireFewerThan(
    MAX_REPORTS_A_DAY,
    own.where('createdAt', '>', new Date(now - DAY_MS)),
    'too_many_reports',
    'reports in 24 hours',
  );
  if (PUBLIC_TARGETS.includes(targetType)) {
    await requireFewerThan(
      MAX_OPEN_PUBLIC_REPORTS,
      own
        .where('status', '=', 'open')
        .where('targetType', 'in', PUBLIC_TARGETS),
      'too_many_open_reports',
      'open reports on events and reviews',
    );
  }
}
