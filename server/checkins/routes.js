import {loadViewer, refuseNonStaff} from '../auth/viewer.js';
import {RATE_LIMITS} from '../http/limits.js';
import {idParams, pageQuery, pageSchema} from '../http/paging.js';
import {contextOf, read, write} from '../http/route.js';
import {checkIn} from './checkIn.js';
import {listDoorEvents, loadDoorEvent} from './doorEvents.js';
import {loadGuestList} from './guestList.js';
import {submitOfflineScans} from './offlineScans.js';
import {answerScan} from './refusals.js';
import {listScans} from './scanLog.js';
import * as schemas from './schemas.js';
import {undoCheckIn} from './undo.js';
import {approveAndAdmit, listDoorApplicants} from './walkIns.js';

const config = {access: 'staff', doorStaff: true};

// A scan is one atomic statement, so only an Idempotency-Key needs a transaction.
async function scan(request) {
  const ctx = contextOf(request);
  const {sessionId, body, headers} = request;
  const decide = scope =>
    checkIn(scope, {sessionId, body, now: ctx.clock.now()});
  if (headers['idempotency-key'] === undefined) {
    return answerScan(await decide(ctx));
  }
  request.viewer = await loadViewer(ctx, sessionId);
  // Checked before a stored answer is replayed, since staff can leave or move.
  if (!request.viewer.businessId) {
    refuseNonStaff();
  }
  await loadDoorEvent(ctx, {
    viewer: request.viewer,
    params: {id: body.eventId},
  });
  return answerScan(await write(decide)(request));
}

export default function checkInRoutes(app) {
  app.post('/checkins', {
    // The scan's own statement checks for staff, so the staff's allowance has to be named.
    config: {access: 'session', doorStaff: true, rateLimit: RATE_LIMITS.staff},
    schema: {
      summary: 'Check a guest in by QR, typed code or application id (staff)',
      body: schemas.scanBody,
      response: {200: schemas.admission},
    },
    handler: scan,
  });

  app.delete('/checkins/:id', {
    config,
    schema: {
      summary: "Undo an application's check-in",
      params: idParams,
      response: {200: schemas.undone},
    },
    handler: write(undoCheckIn),
  });

  app.get('/host/doors', {
    config,
    schema: {
      summary: "The business's next 20 events that have not ended",
      response: {200: pageSchema(schemas.doorEvent)},
    },
    handler: read(listDoorEvents),
  });

  app.get('/host/events/:id/door', {
    config,
    schema: {
      summary: 'The guest list, with arrivals and hashes of the codes',
      params: idParams,
      response: {200: schemas.guestList},
    },
    handler: read(loadGuestList),
  });

  app.get('/host/events/:id/door/applicants', {
    config,
    schema: {
      summary: 'The newest 100 applicants who await an answer',
      params: idParams,
      response: {200: pageSchema(schemas.applicant)},
    },
    handler: read(listDoorApplicants),
  });

  app.post('/host/applications/:id/admit', {
    config,
    schema: {
      summary:
        "Approve and check in. A manager's `addSeat` adds one if none is left",
      params: idParams,
      body: schemas.admitBody,
      response: {200: schemas.admission},
    },
    handler: write(approveAndAdmit),
  });

  app.get('/host/events/:id/scans', {
    config,
    schema: {
      summary: 'Scans and undos, newest first',
      params: idParams,
      querystring: pageQuery,
      response: {200: pageSchema(schemas.logEntry)},
    },
    handler: read(listScans),
  });

  app.post('/host/events/:id/scans', {
    config,
    schema: {
      summary: 'Submit the scans that a phone made with no signal',
      params: idParams,
      body: schemas.offlineScansBody,
      response: {200: schemas.submitted},
    },
    handler: write(submitOfflineScans),
  });
}
