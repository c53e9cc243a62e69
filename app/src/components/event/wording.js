import {isActive} from '../../../../rules/application.js';
import {closedReason, seatsLeftFor} from '../../../../rules/eligibility.js';
import i18n from '../../locales';
import {formatNumber} from '../../utils/format';
import {regionName} from '../../utils/places';
import {activeMarkOf} from '../application/stage';

const t = (key, values) => i18n.t(`event.${key}`, values);

export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

/** 강원 교동: many towns have an area of the same name. */
export function areaText({region, venueArea}) {
  const name = regionName(region);
  return venueArea.startsWith(name) ? venueArea : `${name} ${venueArea}`;
}

export const ratingText = ({ratingAvg, reviewCount}) =>
  t(reviewCount ? 'rating' : 'noRating', {
    rating: ratingAvg.toFixed(1),
    count: reviewCount,
    shown: formatNumber(reviewCount),
  });

/** The same where no star is drawn beside it. */
export const starredRating = business =>
  `${business.reviewCount ? '★' : ''}${ratingText(business)}`;

/** 여 14 : 남 16, once anyone is coming. */
export const balanceText = ({approvedCount, genders: {female, male}}) =>
  approvedCount > 0 &&
  t('balance', {female: female.approvedCount, male: male.approvedCount});

/** The seats open to someone of this gender. */
export function seatsText(event, gender, length = 'long') {
  const {capacity} = event.genders[gender] ?? {};
  const count = seatsLeftFor(event, gender);
  const values = {
    count,
    context: typeof capacity === 'number' ? gender : undefined,
  };
  if (capacity === 0) return t(`seats.noneFor.${gender}`);
  if (count > 0) return t(`seats.${length}`, values);
  return event.waitingList ? t('seats.waiting') : t('seats.full', values);
}

export function seatSummary(event, gender) {
  const balance = balanceText(event);
  return dotted(balance, seatsText(event, gender, balance ? 'short' : 'long'));
}

/** The one mark of an event, as StatusPill's props: my application, or why nobody can apply. */
export function markOf(event, now) {
  const closed = closedReason(event, now);
  const {myApplication} = event;
  if (isActive(myApplication) && closed !== 'event_ended')
    return activeMarkOf(myApplication);
  return (
    closed && {
      label: t(`why.${closed}`),
      tone: closed === 'event_cancelled' ? 'danger' : 'neutral',
    }
  );
}
