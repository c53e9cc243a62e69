// What only the host can decide while a save is under way. Backing out resolves null or false.
import {chooseAction, confirm} from '../../../components';
import i18n from '../../../locales';
import {formatDayRange, formatWon} from '../../../utils/format';

const t = (key, values) => i18n.t(`host.${key}`, values);

/** Resolves what to add to the edit. */
export async function askAboutMove({stake, mayBeRewording, cannotCancelCount}) {
  const kind = mayBeRewording
    ? await chooseAction({
        title: t('move.whichTitle'),
        options: ['moved', 'reworded'].map(value => ({
          value,
          label: t(`move.${value}`),
          hint: t(`move.${value}Hint`),
        })),
      })
    : 'moved';
  if (kind !== 'moved') return kind && {venueReworded: true};
  const sentences = [
    t(stake.totalKrw ? 'move.paid' : 'move.free', {
      count: stake.applicantCount,
      amount: formatWon(stake.totalKrw),
    }),
    cannotCancelCount > 0 && t('move.cannotCancel', {count: cannotCancelCount}),
  ];
  const agreed = await confirm({
    title: t('move.question'),
    text: sentences.filter(Boolean).join(' '),
    confirmTitle: t('move.action'),
    destructive: true,
  });
  return agreed ? {expectedStake: stake} : null;
}

/** Resolves what to add to the edit. */
export async function askAboutCopies(copies) {
  if (copies.length === 0) return {};
  const choice = await chooseAction({
    title: t('carry.question'),
    options: [
      {value: 'one', label: t('carry.one')},
      {
        value: 'later',
        label: t('carry.later', {count: copies.length}),
        hint: t('carry.laterHint', {
          days: formatDayRange(copies[0].startsAt, copies.at(-1).startsAt),
        }),
      },
    ],
  });
  return choice && {laterCopies: choice === 'later'};
}

export const askAboutAnother = () =>
  confirm({
    title: t('unsaved.exists'),
    text: t('unsaved.existsHint'),
    confirmTitle: t('unsaved.another'),
  });
