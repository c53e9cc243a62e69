import {randomUUID} from 'expo-crypto';
import {useState} from 'react';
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
  const [id] = useState(() => event?.id ?? randomUUID());
  const write = useWrite((method, data) => ({
    method,
    url: method === 'PATCH' ? hostEventUrl(id) : '/host/events',
    data,
    invalidates: saved => changedEventTags(saved.id),
  }));

  /** Resolves what to add to the edit, or null if the host backs out. */
  async function askAboutMove({stake, mayBeRewording, cannotCancelCount}) {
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
    const sentences = [
      t(stake.totalKrw ? 'host.move.paid' : 'host.move.free', {
        count: stake.applicantCount,
        amount: formatWon(stake.totalKrw),
      }),
      cannotCancelCount > 0 &&
        t('host.move.cannotCancel', {count: cannotCancelCount}),
    ];
    const agreed = await confirm({
      title: t('host.move.question'),
      text: sentences.filter(Boolean).join(' '),
      confirmTitle: t('host.move.action'),
      destructive: true,
    });
    return agreed ? {expectedStake: stake} : null;
  }

  async function edit(data) {
    const result = await write.run('PATCH', {
      expectedStake: NOTHING_AT_STAKE,
      ...data,
    });
    if (result.error?.code !== 'stake_changed') return result;
    const answer = await askAboutMove(result.error);
    return answer ? edit({...data, ...answer}) : {ok: false};
  }

  async function create({status, ...body}) {
    const result = await write.run('POST', {...body, status, id});
    if (result.error?.code !== 'event_exists') return result;
    // An earlier try went through unheard. If it was published, it stays so.
    return edit({...body, ...(status === 'open' && {status})});
  }

  const save = body =>
    event ? edit({...body, version: event.version}) : create(body);

  return {save, busy: write.busy};
}
