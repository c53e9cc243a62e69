// A page is `{view, load(ctx, call)}`, where a call is `{params, query, typed, now}`.
import {takeTurns} from '../db/takeTurns.js';
import {digest} from '../digest.js';
import {Refusal, refuse} from '../http/errors.js';
import {settleRefunds} from '../payments/refunds.js';
import {record} from './audit.js';
import {readMultipart, storeUpload} from './pictures.js';
import {render} from './render.js';
import {leaveNotice} from './sessions.js';

const refuseUnreadable = () =>
  refuse(400, 'invalid_input', 'The form could not be read.');

/** A hook that leaves a form's text in `request.body`, and its file in `request.upload`. */
export async function readBody(request) {
  const {fields, upload} = request.isMultipart?.()
    ? await readMultipart(request).catch(refuseUnreadable)
    : {fields: request.body ?? {}};
  request.upload = upload;
  request.body = Object.fromEntries(
    Object.entries(fields).filter(([, value]) => typeof value === 'string'),
  );
}

export const callOf = ({params, query, body, server}) => ({
  params,
  query,
  typed: body,
  now: server.ctx.clock.now(),
});

async function renderPage({view, load}, request, reply, more) {
  const data = await load(request.server.ctx, callOf(request));
  return render(request, reply, view, {...data, ...more});
}

export const show = page => (request, reply) =>
  renderPage(page, request, reply);

/** When `handler` refuses, shows `page` with the cause and what was typed. */
export const orShowAgain = (page, handler) => async (request, reply) => {
  try {
    return await handler(request, reply);
  } catch (error) {
    if (!(error instanceof Refusal)) {
      throw error;
    }
    return renderPage(page, request, reply.code(error.status), {
      typed: request.method === 'POST' ? request.body : request.query,
      refusal: error.body,
    });
  }
};

async function decideOnce(tx, request, submission, decide) {
  await takeTurns(tx, submission);
  const earlier = await tx.db
    .selectFrom('auditEntries')
    .select(['id', 'subjectId'])
    .where('submission', '=', submission)
    .executeTakeFirst();
  if (earlier) {
    return {entry: earlier};
  }
  const {operator} = request;
  const {refundIds, invite, ...done} = await decide(tx, callOf(request));
  const entry = await record(tx, {
    ...done,
    submission,
    operatorId: operator.id,
  });
  await leaveNotice(tx, operator, {id: entry.id, action: done.action, invite});
  return {entry, refundIds};
}

/**
 * A form's handler. `decide(tx, call)` gives its audit entry, with any `refundIds` and
 * `invite`, and both are committed together. `pathAfter(subjectId, params)` is where the
 * operator goes next, and `page` is where the form is.
 */
export const act = (page, decide, pathAfter) =>
  orShowAgain(page, async (request, reply) => {
    const {ctx} = request.server;
    const {url, body, upload, params} = request;
    // The CSRF token differs each time a page is drawn, so only a true repeat matches.
    const submission = digest(
      JSON.stringify([url, body, upload && digest(upload.bytes)]),
    );
    if (upload) {
      body.newPhotoId = await storeUpload(ctx, upload, ctx.clock.now());
      delete body.removePicture;
    }
    const {entry, refundIds = []} = await ctx.transaction(tx =>
      decideOnce(tx, request, submission, decide),
    );
    await settleRefunds(ctx, refundIds);
    const path = pathAfter(entry.subjectId, params);
    return reply.redirect(`/office/${path}?done=${entry.id}`, 303);
  });
