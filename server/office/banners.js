import {EVENT_TYPES, REGION_IDS} from '../../rules/fields.js';
import {DATE_PRESETS, MAX_SEARCH_LENGTH} from '../../rules/finding.js';
import {addDays, koreaDay, koreaInstant} from '../../rules/koreaTime.js';
import {readDay, readWholeNumber} from '../../rules/typed.js';
import {asJson} from '../db/json.js';
import {takeTurns} from '../db/takeTurns.js';
import {notFound} from '../http/errors.js';
import {pageByTime} from '../http/paging.js';
import {
  changedFields,
  choice,
  findId,
  line,
  optional,
  readForm,
  refuseFields,
  typedAs,
} from './forms.js';
import {chosenPhoto} from './pictures.js';
import {refuseIfChanged, seenOf} from './staleForms.js';

const MAX_POSITION = 999;
const USUAL_DAYS = 14;

function readPosition(typed) {
  const position = readWholeNumber(typed);
  return position > MAX_POSITION ? null : position;
}

const FORM = {
  title: line(40),
  subtitle: optional(line(60)),
  titleEn: optional(line(60)),
  subtitleEn: optional(line(90)),
  firstDay: typedAs('day', readDay),
  lastDay: typedAs('day', readDay),
  position: typedAs('position', readPosition),
  link: optional(typedAs('link', findId)),
  type: optional(choice(EVENT_TYPES)),
  region: optional(choice(REGION_IDS)),
  when: optional(choice(DATE_PRESETS)),
  search: optional(line(MAX_SEARCH_LENGTH)),
};

const toForm = ({target, ...banner}) => ({
  ...banner,
  ...target,
  link: target.eventId ?? target.businessId,
  firstDay: koreaDay(banner.startsAt),
  lastDay: koreaDay(banner.endsAt - 1),
});

const stateOf = ({startsAt, endsAt}, now) =>
  endsAt <= now ? 'ended' : startsAt > now ? 'scheduled' : 'running';

export const bannersPage = {
  view: 'banners',
  async load({db}, {query: {cursor}, now}) {
    const {items, nextCursor} = await pageByTime(
      db.selectFrom('banners').selectAll(),
      {cursor, by: ['endsAt', 'id']},
    );
    const shown = items.map(row => ({
      ...toForm(row),
      state: stateOf(row, now),
    }));
    return {page: {items: shown, nextCursor}};
  },
};

export const newBannerPage = {
  view: 'banner',
  load: (ctx, {now}) => ({
    form: FORM,
    saved: {
      firstDay: koreaDay(now),
      lastDay: addDays(koreaDay(now), USUAL_DAYS - 1),
      position: 0,
    },
  }),
};

async function findBanner({db}, id) {
  const banner = await db
    .selectFrom('banners')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  return banner ?? notFound('banner');
}

export const bannerPage = {
  view: 'banner',
  async load(ctx, {params}) {
    const saved = toForm(await findBanner(ctx, params.id));
    return {form: FORM, saved, seen: seenOf(FORM, saved)};
  },
};

async function targetOf({db}, link, filters) {
  const chosen = Object.entries(filters).filter(([, value]) => value);
  if (!link) {
    return {screen: 'Explore', ...Object.fromEntries(chosen)};
  }
  if (chosen.length > 0) {
    refuseFields({link: {rule: 'link_or_filters'}});
  }
  const isIn = rows =>
    rows.select('id').where('id', '=', link).executeTakeFirst();
  if (await isIn(db.selectFrom('events').where('status', '<>', 'draft'))) {
    return {screen: 'Event', eventId: link};
  }
  return (await isIn(db.selectFrom('businesses')))
    ? {screen: 'Business', businessId: link}
    : refuseFields({link: {rule: 'link'}});
}

async function readBanner(tx, typed) {
  const {firstDay, lastDay, link, type, region, when, search, ...values} =
    readForm(FORM, typed);
  if (lastDay < firstDay) {
    refuseFields({lastDay: {rule: 'before_first_day'}});
  }
  return {
    ...values,
    startsAt: koreaInstant(firstDay),
    endsAt: koreaInstant(addDays(lastDay, 1)),
    target: await targetOf(tx, link, {type, region, when, search}),
    photoId: await chosenPhoto(tx, typed),
  };
}

// The title is kept, since a deleted banner has no row to look it up in.
const entry = (action, {id, title}, details) => ({
  action,
  subjectType: 'banner',
  subjectId: id,
  details: {title, ...details},
});

export async function addBanner(tx, {typed, now}) {
  const values = await readBanner(tx, typed);
  const banner = await tx.db
    .insertInto('banners')
    .values({...values, target: asJson(values.target), createdAt: now})
    .returningAll()
    .executeTakeFirstOrThrow();
  return entry('banner_added', banner);
}

export async function editBanner(tx, {params: {id}, typed}) {
  await takeTurns(tx, id);
  const before = await findBanner(tx, id);
  const values = await readBanner(tx, typed);
  refuseIfChanged(FORM, toForm(before), typed);
  await tx.db
    .updateTable('banners')
    .set({...values, target: asJson(values.target)})
    .where('id', '=', id)
    .execute();
  const fields = changedFields(before, values);
  return entry('banner_edited', {id, ...values}, {fields});
}

export async function deleteBanner(tx, {params: {id}}) {
  const banner = await findBanner(tx, id);
  await tx.db.deleteFrom('banners').where('id', '=', id).execute();
  return entry('banner_deleted', banner);
}
