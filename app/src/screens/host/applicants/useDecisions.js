import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_BULK_DECISIONS} from '../../../../../rules/application.js';
import {refundableKrw} from '../../../../../rules/refund.js';
import {confirm, toast, toastError} from '../../../components';
import useWrite from '../../../hooks/useWrite';
import {changedEventTags, hostEventUrl} from '../../../store/hostApi';
import {formatWon} from '../../../utils/format';
import {nameOf} from '../../../utils/people';

/** Approving and declining. After a bulk decision, `outcome` holds {decision, results}. */
export default function useDecisions(eventId) {
  const {t} = useTranslation();
  const [decidingIds, setDecidingIds] = useState([]);
  const [outcome, setOutcome] = useState(null);
  const write = useWrite((url, data) => ({
    url,
    data,
    invalidates: changedEventTags(eventId),
  }));

  const confirmDecline = (title, refundKrw) =>
    confirm({
      title,
      text: t(`host.decide.${refundKrw ? 'rejectPaidHint' : 'rejectHint'}`, {
        amount: formatWon(refundKrw),
      }),
      confirmTitle: t('host.decide.reject'),
      destructive: true,
    });

  async function decideOne(decision, applicant) {
    const {id} = applicant;
    setDecidingIds(ids => [...ids, id]);
    const {ok, error} = await write.run(`/host/applications/${id}/${decision}`);
    if (ok) {
      const name = nameOf(applicant.guest);
      toast(t(`host.decide.${decision}Done`, {name}), 'success');
    } else {
      setDecidingIds(ids => ids.filter(other => other !== id));
      toastError(error, 'host');
    }
  }

  async function rejectOne(applicant) {
    const title = t('host.decide.rejectOne', {name: nameOf(applicant.guest)});
    if (await confirmDecline(title, refundableKrw(applicant.payment)))
      await decideOne('reject', applicant);
  }

  /** Resolves whether every person has a result. */
  async function decideMany(decision, applicants) {
    const refundKrw = applicants.reduce(
      (sum, {payment}) => sum + refundableKrw(payment),
      0,
    );
    const title = t('host.decide.rejectMany', {count: applicants.length});
    if (decision === 'reject' && !(await confirmDecline(title, refundKrw)))
      return false;
    const results = [];
    while (results.length < applicants.length) {
      const some = applicants
        .slice(results.length)
        .slice(0, MAX_BULK_DECISIONS);
      const {ok, data, error} = await write.run(
        `${hostEventUrl(eventId)}/decisions`,
        {decision, applicationIds: some.map(({id}) => id)},
      );
      toastError(error, 'host');
      if (!ok) break;
      results.push(
        ...data.results.map((result, at) => ({...result, applicant: some[at]})),
      );
    }
    if (results.length > 0) setOutcome({decision, results});
    return results.length === applicants.length;
  }

  async function declineRest({pending, pendingPaidKrw}) {
    const title = t('host.decide.rejectRest', {count: pending});
    if (!(await confirmDecline(title, pendingPaidKrw))) return;
    const {ok, data, error} = await write.run(
      `${hostEventUrl(eventId)}/decline-rest`,
      {expectedCount: pending},
    );
    if (ok)
      toast(
        t('host.decide.rejectCount', {count: data.declinedCount}),
        'success',
      );
    toastError(error, 'host');
  }

  return {
    busy: write.busy,
    isDeciding: ({id}) => decidingIds.includes(id),
    approveOne: applicant => decideOne('approve', applicant),
    rejectOne,
    decideMany,
    declineRest,
    outcome,
    dismissOutcome: () => setOutcome(null),
  };
}
