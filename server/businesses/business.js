import {
  id,
  integer,
  number,
  orNull,
  region,
  shape,
  string,
} from '../../rules/fields.js';
import {notFound} from '../http/errors.js';

export const businessSchema = shape({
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
