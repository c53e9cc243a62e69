// People cannot edit their profile in the app, so they ask the operator.
import {birthDateProblem, birthYearOf} from '../../rules/age.js';
import {ACTIVE_STATUSES} from '../../rules/application.js';
import {hasEnded} from '../../rules/event.js';
import {GENDERS, nickname} from '../../rules/fields.js';
import {nicknameProblem} from '../../rules/nickname.js';
import {textLength} from '../../rules/text.js';
import {readDay} from '../../rules/typed.js';
import {announceChangedMessages} from '../chat/announce.js';
import {notFound} from '../http/errors.js';
import {
  changedFields,
  choice,
  readForm,
  refuseFields,
  typedAs,
} from './forms.js';
import {refuseIfChanged} from './staleForms.js';

const readNickname = text =>
  textLength(text) < nickname.minLength || nicknameProblem(text) ? null : text;

export const PROFILE_FORM = {
  nickname: {
    ...typedAs('nickname', readNickname),
    maxLength: nickname.maxLength,
  },
  birthDate: typedAs('day', readDay),
  gender: choice(GENDERS),
};

// Its lock holds off applying, which checks the profile, and deletion.
async function lockProfile({db}, id) {
  const profile = await db
    .selectFrom('users')
    .select(Object.keys(PROFILE_FORM))
    .where('id', '=', id)
    .where('deletedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return profile ?? notFound('user');
}

async function refuseIfReliedOn({db}, id, before, after, now) {
  const applications = await db
    .selectFrom('applications as a')
    .innerJoin('events as e', 'e.id', 'a.eventId')
    .select('e.endsAt')
    .where('a.userId', '=', id)
    .where('a.status', 'in', ACTIVE_STATUSES)
    .execute();
  if (after.gender !== before.gender && applications.length > 0) {
    // Even after its event, a refunded seat is given back by the holder's gender.
    refuseFields({gender: {rule: 'seats_counted'}});
  }
  if (
    birthYearOf(after.birthDate) !== birthYearOf(before.birthDate) &&
    applications.some(({endsAt}) => !hasEnded({endsAt}, now))
  ) {
    refuseFields({birthDate: {rule: 'has_applied'}});
  }
}

export async function correctProfile(tx, {params: {id}, typed, now}) {
  const before = await lockProfile(tx, id);
  const after = readForm(PROFILE_FORM, typed);
  if (birthDateProblem(after.birthDate, now)) {
    refuseFields({birthDate: {rule: 'age'}});
  }
  refuseIfChanged(PROFILE_FORM, before, typed);
  await refuseIfReliedOn(tx, id, before, after, now);
  await announceChangedMessages(tx, 'senderId', id);
  await tx.db.updateTable('users').set(after).where('id', '=', id).execute();
  tx.live.toUsers([id], 'account:changed', {});
  return {
    action: 'profile_corrected',
    subjectType: 'user',
    subjectId: id,
    details: {fields: changedFields(before, after)},
  };
}
