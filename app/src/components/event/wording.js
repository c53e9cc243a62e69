import {isActive} from '../../../../rules/application.js';
import {closedReason} from '../../../../rules/eligibility.js';
import i18n from '../../locales';
import {formatNumber} from '../../utils/format';

const APPLICATION_TONES = {
  pending_payment: 'warning',
  pending_review: 'info',
  approved: 'success',
};

const shortYear = year => String(year).slice(2);

/** 92–00년생 · Born 1992–2000, from one gender's terms. Null when any year may join. */
export function bornRange({bornFrom, bornTo}) {
  if (!bornFrom && !bornTo) return null;
  const open = bornFrom ? 'from' : 'to';
  const year = i18n.language === 'ko' ? shortYear : String;
  return i18n.t(`event.born.${bornFrom && bornTo ? 'between' : open}`, {
    from: year(bornFrom),
    to: year(bornTo),
  });
}

export const ratingText = ({ratingAvg, reviewCount}) =>
  i18n.t(reviewCount ? 'event.rating' : 'event.noRating', {
    rating: ratingAvg.toFixed(1),
    count: reviewCount,
    shown: formatNumber(reviewCount),
  });

export const seatsText = left =>
  i18n.t(left > 0 ? 'event.seats.left' : 'event.seats.full', {count: left});

/** The one mark of an event, as StatusPill's props: my application, or why nobody can apply. */
export function markOf(event, now) {
  const closed = closedReason(event, now);
  const {status} = event.myApplication ?? {};
  if (isActive(event.myApplication) && closed !== 'event_ended')
    return {
      label: i18n.t(`event.mine.${status}.title`),
      tone: APPLICATION_TONES[status],
    };
  const code = closed ?? (event.seatsLeft <= 0 && 'event_full');
  if (!code) return null;
  return {
    label: i18n.t(`event.why.${code}`),
    tone: code === 'event_cancelled' ? 'danger' : 'neutral',
  };
}
