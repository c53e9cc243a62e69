import {sql} from 'kysely';
import {
  businessDescription,
  hasRightCheckDigit,
  readEmail,
  readPhone,
  readRegistrationNumber,
} from '../../rules/business.js';
import {REGION_IDS} from '../../rules/fields.js';
import {createInvite, isOpenInvite} from '../staff/invites.js';
import {listStaff, removeStaff} from '../staff/team.js';
import {loadBusiness} from '../businesses/business.js';
import {takeTurns} from '../db/takeTurns.js';
import {pageByTime} from '../http/paging.js';
import {nameHolds} from '../nameSearch.js';
import {
  changedFields,
  choice,
  line,
  optional,
  paragraphs,
  readForm,
  refuseFields,
  typedAs,
} from './forms.js';
import {chosenPhoto} from './pictures.js';
import {refuseIfChanged, seenOf} from './staleForms.js';

const FORM = {
  name: line(60),
  region: choice(REGION_IDS),
  description: optional(paragraphs(businessDescription.maxLength)),
  legalName: line(100),
  representative: line(60),
  registrationNumber: typedAs('registration_number', readRegistrationNumber),
  // Small sellers are exempt from this filing.
  mailOrderNumber: optional(line(60)),
  phone: typedAs('phone', readPhone),
  email: typedAs('email', readEmail),
  address: line(200),
};

/** A page of the businesses whose name holds `q`, newest first, with any `columns` more. */
export const pageOfBusinesses = (db, {q, cursor}, columns = []) =>
  pageByTime(
    db
      .selectFrom('businesses as b')
      .select(['b.id', 'b.name', 'b.region', 'b.registrationNumber'])
      .select(columns)
      .$if(Boolean(q), named => named.where(nameHolds('b.name', q))),
    {cursor, by: ['b.createdAt', 'b.id']},
  );

export const businessesPage = {
  view: 'businesses',
  load: async ({db}, {query}) => ({
    page: await pageOfBusinesses(db, query, [
      sql`(select count(*) from users where business_id = b.id)`.as(
        'staffCount',
      ),
    ]),
  }),
};

export const newBusinessPage = {view: 'business', load: () => ({form: FORM})};

export const businessPage = {
  view: 'business',
  async load(ctx, {params: {id}, query: {cursor}, now}) {
    const {inviteCount} = await ctx.db
      .selectFrom('staffInvites')
      .select(sql`count(*)`.as('inviteCount'))
      .where('businessId', '=', id)
      .where(isOpenInvite(now))
      .executeTakeFirstOrThrow();
    const saved = await loadBusiness(ctx, id);
    return {
      form: FORM,
      saved,
      seen: seenOf(FORM, saved),
      inviteCount,
      page: await listStaff(ctx, id, cursor),
    };
  },
};

const entry = (action, subjectId, details) => ({
  action,
  subjectType: 'business',
  subjectId,
  details,
});

function readBusiness(typed) {
  const values = readForm(FORM, typed);
  if (!hasRightCheckDigit(values.registrationNumber)) {
    refuseFields({registrationNumber: {rule: 'check_digit'}});
  }
  return {...values, description: values.description ?? ''};
}

async function save(tx, id, values, typed) {
  const changes = {...values, logoPhotoId: await chosenPhoto(tx, typed, id)};
  await tx.db
    .updateTable('businesses')
    .set(changes)
    .where('id', '=', id)
    .execute();
  return changes;
}

export async function registerBusiness(tx, {typed, now}) {
  const values = readBusiness(typed);
  const {id} = await tx.db
    .insertInto('businesses')
    .values({name: values.name, region: values.region, createdAt: now})
    .returning('id')
    .executeTakeFirstOrThrow();
  // The logo belongs to the business, so the row has to come first.
  await save(tx, id, values, typed);
  return entry('business_registered', id);
}

export async function editBusiness(tx, {params: {id}, typed}) {
  await takeTurns(tx, id);
  const before = await loadBusiness(tx, id);
  const values = readBusiness(typed);
  refuseIfChanged(FORM, before, typed);
  const changes = await save(tx, id, values, typed);
  return entry('business_edited', id, {fields: changedFields(before, changes)});
}

export async function inviteStaff(tx, {params: {id}, now}) {
  await loadBusiness(tx, id);
  const invite = await createInvite(tx, id, now);
  return {...entry('staff_invited', id), invite};
}

export async function withdrawInvites(tx, {params: {id}}) {
  await loadBusiness(tx, id);
  await tx.db
    .deleteFrom('staffInvites')
    .where('businessId', '=', id)
    .where('usedBy', 'is', null)
    .execute();
  return entry('invites_withdrawn', id);
}

export async function dismissStaff(tx, {params: {id, userId}}) {
  await removeStaff(tx, {userId, businessId: id});
  return entry('staff_removed', id, {userId});
}
