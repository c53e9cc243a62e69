import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  MAX_BULK_DECISIONS,
  hostReason,
} from '../../../../../rules/application.js';
import {toMs} from '../../../../../rules/koreaTime.js';
import {refundableKrw} from '../../../../../rules/refund.js';
import {toast, toastError} from '../../../components';
import useWrite from '../../../hooks/useWrite';
import {applicantWrite, eventWrite} from '../../../store/hostApi';
import {formatWon} from '../../../utils/format';
import {nameOf} from '../../../utils/people';
import useReasonSheet from '../useReasonSheet';
import OutcomeSheet from './OutcomeSheet';

const firstComeFirst = applicants =>
  [...applicants].sort((a, b) => toMs(a.createdAt) - toMs(b.createdAt));

const refundOf = applicants =>
  applicants.reduce((sum, {payment}) => sum + refundableKrw(payment), 0);

/** Approving and declining. The screen draws `sheets`. */
export default function useDecisions() {
  const {t} = useTranslation();
  const [decidingIds, setDecidingIds] = useState([]);
  const [outcome, setOutcome] = useState(null);
  const approval = useWrite(description => description);
  const reasons = useReasonSheet();

  const askToDecline = (about, title, refundKrw, submit, done) =>
    reasons.ask({
      words: 'decline',
      about,
      title,
      text: t(`host.decide.${refundKrw ? 'rejectPaidHint' : 'rejectHint'}`, {
        amount: formatWon(refundKrw),
      }),
      rule: hostReason,
      optional: true,
      submit,
      done,
    });

  async function decideOne(run, decision, applicant, data) {
    const {id} = applicant;
    setDecidingIds(ids => [...ids, id]);
    const result = await run(applicantWrite(applicant, decision, data));
    const name = nameOf(applicant.guest);
    if (result.ok) toast(t(`host.decide.${decision}Done`, {name}), 'success');
    else setDecidingIds(ids => ids.filter(other => other !== id));
    return result;
  }

  async function decideTicked(run, edit, data) {
    const applicants = firstComeFirst(edit.ticked);
    const results = [];
    let result = {ok: true};
    while (results.length < applicants.length) {
      const some = applicants
        .slice(results.length)
        .slice(0, MAX_BULK_DECISIONS);
      const applicationIds = some.map(({id}) => id);
      result = await run(
        eventWrite(some[0].eventId, 'decisions', {...data, applicationIds}),
      );
      if (!result.ok) break;
      results.push(
        ...result.data.results.map((each, at) => ({
          ...each,
          applicant: some[at],
        })),
      );
    }
    if (results.length > 0) setOutcome({decision: data.decision, results});
    if (result.ok) edit.stop();
    return result;
  }

  const sayIfRefused = ({error}) => toastError(error, 'host');

  return {
    busy: approval.busy,
    isDeciding: ({id}) => decidingIds.includes(id),
    approveOne: applicant =>
      decideOne(approval.run, 'approve', applicant).then(sayIfRefused),
    approveTicked: edit =>
      decideTicked(approval.run, edit, {decision: 'approve'}).then(
        sayIfRefused,
      ),
    rejectOne: applicant =>
      askToDecline(
        applicant.id,
        t('host.decide.rejectOne', {name: nameOf(applicant.guest)}),
        refundOf([applicant]),
        (run, reason) => decideOne(run, 'reject', applicant, {reason}),
      ),
    rejectTicked: edit =>
      askToDecline(
        'ticked',
        t('host.decide.rejectMany', {count: edit.ticked.length}),
        refundOf(edit.ticked),
        (run, reason) => decideTicked(run, edit, {decision: 'reject', reason}),
      ),
    declineRest: ({id, counts}) =>
      askToDecline(
        'rest',
        t('host.decide.rejectRest', {count: counts.pending}),
        counts.pendingPaidKrw,
        (run, reason) =>
          run(
            eventWrite(id, 'decline-rest', {
              expectedCount: counts.pending,
              reason,
            }),
          ),
        ({declinedCount}) =>
          t('host.decide.rejectCount', {count: declinedCount}),
      ),
    sheets: (
      <>
        {reasons.sheet}
        {outcome && (
          <OutcomeSheet {...outcome} onClose={() => setOutcome(null)} />
        )}
      </>
    ),
  };
}
