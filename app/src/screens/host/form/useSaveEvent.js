import {useTranslation} from 'react-i18next';
import {chooseAction, confirm} from '../../../components';
import useWrite from '../../../hooks/useWrite';
import {changedEventTags, hostEventUrl} from '../../../store/hostApi';
import {formatWon} from '../../../utils/format';

const NOTHING_AT_STAKE = {applicantCount: 0, totalKrw: 0};

/**
 * `save(body)` creates an event, or edits `event`. An edit first claims that nothing is at stake;
 * if the server knows better, the host is shown its figures and asked.
 */
export default function useSaveEvent(event) {
  const {t} = useTranslation();
  const write = useWrite(data => ({
    method: event ? 'PATCH' : 'POST',
    url: event ? hostEventUrl(event.id) : '/host/events',
    data,
    invalidates: saved => changedEventTags(saved.id),
  }));

  /** Resolves what to add to the edit, or null if the host backs out. */
  async function askAboutMove({stake, mayBeRewording}) {
    const kind = mayBeRewording
      ? await chooseAction({
          title: t('host.move.whichTitle'),
          options: ['moved', 'reworded'].map(value => ({
            value,
            label: t(`host.move.${value}`),
            hint: t(`host.move.${value}Hint`),
          })),
        })
      : 'moved';
    if (kind !== 'moved') return kind && {venueReworded: true};
    const agreed = await confirm({
      title: t('host.move.question'),
      text: t(stake.totalKrw ? 'host.move.paid' : 'host.move.free', {
        count: stake.applicantCount,
        amount: formatWon(stake.totalKrw),
      }),
      confirmTitle: t('host.move.action'),
      destructive: true,
    });
    return agreed ? {expectedStake: stake} : null;
  }

  async function edit(data) {
    const result = await write.run(data);
    if (result.error?.code !== 'stake_changed') return result;
    const answer = await askAboutMove(result.error);
    return answer ? edit({...data, ...answer}) : {ok: false};
  }

  const save = body =>
    event
      ? edit({...body, version: event.version, expectedStake: NOTHING_AT_STAKE})
      : write.run(body);

  return {save, busy: write.busy};
}
