import {
  flag,
  id,
  integer,
  number,
  orNull,
  region,
  shape,
  string,
} from '../../rules/fields.js';
import {notFound} from '../http/errors.js';
import {businessUrl} from '../links/addresses.js';

const businessSchema = shape({
  id,
  name: string,
  description: string,
  region,
  ratingAvg: number,
  reviewCount: integer,
  logoPhotoId: orNull(id),
  legalName: orNull(string),
  representative: orNull(string),
  registrationNumber: orNull(string),
  mailOrderNumber: orNull(string),
  address: orNull(string),
  phone: orNull(string),
  email: orNull(string),
});

export async function loadBusiness({db}, businessId) {
  const business = await db
    .selectFrom('businesses')
    .select(businessSchema.required)
    .where('id', '=', businessId)
    .executeTakeFirst();
  return business ?? notFound('business');
}

export const profileSchema = shape({
  ...businessSchema.properties,
  shareUrl: string,
  following: flag,
});

/** A business as a signed-in viewer sees it. */
export async function loadProfile(ctx, {viewer, params, origin}) {
  const business = await loadBusiness(ctx, params.id);
  const follow = await ctx.db
    .selectFrom('follows')
    .select('userId')
    .where('userId', '=', viewer.id)
    .where('businessId', '=', business.id)
    .executeTakeFirst();
  const shareUrl = businessUrl(origin, business.id);
  return {...business, shareUrl, following: Boolean(follow)};
}
