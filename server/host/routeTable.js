import {idParams} from '../http/paging.js';

/**
 * Adds routes given as `{'METHOD /path': {handler, answer?, doorStaff?, ...schema}}`.
 * They are for managers, unless `doorStaff` opens one to all staff.
 */
export function addStaffRoutes(app, table) {
  for (const [route, entry] of Object.entries(table)) {
    const [method, url] = route.split(' ');
    const {doorStaff, answer, handler, ...schema} = entry;
    app.route({
      method,
      url,
      config: {access: 'staff', doorStaff},
      schema: {
        ...schema,
        ...(url.includes(':id') && {params: idParams}),
        ...(answer && {response: {200: answer}}),
      },
      handler,
    });
  }
}
