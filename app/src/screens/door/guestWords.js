import {confirm} from '../../components';
import i18n from '../../locales';
import {formatWon} from '../../utils/format';
import {describeGuest, numberedName} from '../../utils/people';

const NO_BREAK_SPACE = '\u00a0';

/** 여성 · 1996년생 · 현장 결제 15,000원 */
export const describeAtDoor = guest =>
  [
    describeGuest(guest),
    guest.doorFeeKrw > 0 &&
      i18n
        .t('ticket.doorFee', {amount: formatWon(guest.doorFeeKrw)})
        .replace(/ /g, NO_BREAK_SPACE),
  ]
    .filter(Boolean)
    .join(' · ');

/** Rows move as people arrive, so whatever is done from one first names its guest. */
export const askAbout = (action, guest) =>
  confirm({
    title: i18n.t(`door.${action}.title`, {name: numberedName(guest)}),
    text: i18n.t(`door.${action}.text`, {about: describeAtDoor(guest)}),
    confirmTitle: i18n.t(`door.${action}.button`),
    cancelTitle: i18n.t('common.close'),
    destructive: action === 'undo',
  });
