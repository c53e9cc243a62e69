// The sets of listings that filters and search words share.
import {wasDeclined} from '../../rules/eligibility.js';
import {nightNumber} from '../../rules/finding.js';

export const among = ({listings}, facet, values) =>
  listings.where(facet, value => values.includes(value));

export const onDays = ({listings}, {dateFrom = '0', dateTo = '9'}) =>
  listings.where('day', day => day >= dateFrom && day <= dateTo);

export function tonight({listings, now}) {
  const thisNight = nightNumber(now);
  return listings.where('night', night => night <= thisNight);
}

export const upToPrice = ({listings, viewer}, maxPriceKrw) =>
  listings.where(`${viewer.gender}PriceKrw`, krw => krw <= maxPriceKrw);

export const hostedBy = ({listings, offered}, businessId) =>
  listings.withIds(listings.idsOfBusiness(businessId)).intersection(offered);

// Agrees with eligibility(), except that it keeps an event to which the viewer has applied.
export function joinable({listings, viewer, applications}) {
  const {gender, birthYear, businessId} = viewer;
  const barredIds = [
    ...listings.idsOfBusiness(businessId),
    ...[...applications.keys()].filter(id => wasDeclined(applications.get(id))),
  ];
  return listings
    .where(`${gender}HasSeat`, Boolean)
    .difference(listings.where(`${gender}BornFrom`, year => birthYear < year))
    .difference(listings.where(`${gender}BornTo`, year => birthYear > year))
    .difference(listings.withIds(barredIds));
}
