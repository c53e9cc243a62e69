import {ADULT_AGE, birthDateProblem} from '../../rules/age.js';
import {nicknameProblem} from '../../rules/nickname.js';
import {readDay} from '../../rules/typed.js';
import {refuse} from '../http/errors.js';
import {verifiedSubject} from './google.js';
import {startSession} from './sessions.js';
import {toUser} from './user.js';

const PROBLEMS = {
  birth_date_invalid: [400, 'birthDate is not a day of the calendar.'],
  birth_date_in_future: [400, 'birthDate is in the future.'],
  birth_date_too_early: [400, 'birthDate is too long ago.'],
  under_age: [403, `Only people aged ${ADULT_AGE} or over can sign up.`],
  nickname_reserved: [400, 'That nickname is reserved.'],
  nickname_abusive: [400, 'nickname holds an offensive word.'],
  nickname_invisible: [400, 'nickname holds an invisible character.'],
  terms_not_accepted: [400, 'The terms and privacy notice must be accepted.'],
  suspended: [403, 'This account is suspended.'],
};

export function refuseSignUp(code) {
  const [status, message] = PROBLEMS[code];
  refuse(status, code, message);
}

/** What remains of a suspended account's Google id once the account is deleted. */
export const subjectHash = ({tokens}, subject) =>
  tokens.keyedHash('subject', subject);

async function requireNoKeptSuspension(ctx, subject) {
  const kept = await ctx.db
    .selectFrom('suspendedSubjects')
    .select('subjectHash')
    .where('subjectHash', '=', subjectHash(ctx, subject))
    .executeTakeFirst();
  if (kept) {
    refuseSignUp('suspended');
  }
}

async function admit(ctx, row) {
  if (row.suspendedAt) {
    refuseSignUp('suspended');
  }
  return {user: toUser(row), ...(await startSession(ctx, row.id))};
}

export async function signIn(ctx, idToken) {
  const subject = await verifiedSubject(ctx, idToken);
  const row = await ctx.db
    .selectFrom('users')
    .selectAll()
    .where('authSubject', '=', subject)
    .executeTakeFirst();
  if (row) {
    return {status: 'signed_in', ...(await admit(ctx, row))};
  }
  await requireNoKeptSuspension(ctx, subject);
  return {status: 'needs_signup', signupToken: ctx.tokens.forSignup(subject)};
}

export async function signUp(ctx, form, now) {
  const authSubject = ctx.tokens.subjectOf(form.signupToken);
  const birthDate = readDay(form.birthDate);
  const problem =
    (birthDate ? birthDateProblem(birthDate, now) : 'birth_date_invalid') ??
    nicknameProblem(form.nickname) ??
    (form.termsAccepted ? null : 'terms_not_accepted');
  if (problem) {
    refuseSignUp(problem);
  }
  await requireNoKeptSuspension(ctx, authSubject);
  const row = await ctx.db
    .insertInto('users')
    .values({
      authSubject,
      birthDate,
      nickname: form.nickname,
      gender: form.gender,
      termsAcceptedAt: now,
      createdAt: now,
    })
    // A sign-up sent again after a lost reply signs in to the account it made.
    .onConflict(conflict =>
      conflict.column('authSubject').doUpdateSet({authSubject}),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  return admit(ctx, row);
}
