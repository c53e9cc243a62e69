import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {hasTicket, hostReason} from '../../../../../rules/application.js';
import {waitingNoticeText} from '../../../../../rules/hosting.js';
import {refundableKrw} from '../../../../../rules/refund.js';
import {chooseAction} from '../../../components';
import {applicantWrite, eventWrite} from '../../../store/hostApi';
import {formatWon} from '../../../utils/format';
import {nameOf} from '../../../utils/people';
import RefundSheet from '../money/RefundSheet';
import useBans from '../useBans';
import useReasonSheet from '../useReasonSheet';
import useDecisions from './useDecisions';

/** All that a manager can do to the listed `applicants`. The screen draws `sheets`. */
export default function useApplicantActions(applicants) {
  const {t} = useTranslation();
  const decisions = useDecisions();
  const bans = useBans();
  const reasons = useReasonSheet();
  const [refundingId, setRefundingId] = useState(null);
  const refunding = applicants.find(({id}) => id === refundingId);
  if (refundingId && !refunding) setRefundingId(null);

  function remove(applicant) {
    const name = nameOf(applicant.guest);
    const refundKrw = refundableKrw(applicant.payment);
    reasons.ask({
      words: 'remove',
      about: applicant.id,
      title: t('host.remove.question', {name}),
      text: t(`host.remove.${refundKrw ? 'paidHint' : 'hint'}`, {
        amount: formatWon(refundKrw),
      }),
      rule: hostReason,
      submit: (run, reason) =>
        run(applicantWrite(applicant, 'remove', {reason})),
      done: () => t('host.remove.done', {name}),
    });
  }

  async function openMenu(applicant) {
    const {guest, banned} = applicant;
    const option = (value, icon, danger) => ({
      value,
      icon,
      danger,
      label: t(`host.${value}.action`),
    });
    const choice = await chooseAction({
      title: nameOf(guest),
      options: [
        hasTicket(applicant) && option('remove', 'person-remove-outline', true),
        banned
          ? option('unban', 'lock-open-outline')
          : option('ban', 'ban-outline', true),
      ].filter(Boolean),
    });
    if (choice === 'remove') remove(applicant);
    else if (choice) await bans[choice](guest);
  }

  const writeToWaiting = ({id, counts}) =>
    reasons.ask({
      words: 'notice',
      about: id,
      title: t('host.notice.title'),
      text: t('host.notice.hint', {count: counts.pending}),
      rule: waitingNoticeText,
      variant: 'primary',
      submit: (run, text) => run(eventWrite(id, 'notice', {text})),
      done: ({recipientCount}) =>
        t('host.notice.done', {count: recipientCount}),
    });

  return {
    ...decisions,
    openMenu,
    writeToWaiting,
    refund: ({id}) => setRefundingId(id),
    sheets: (
      <>
        {decisions.sheets}
        {bans.sheet}
        {reasons.sheet}
        {refunding && (
          <RefundSheet
            applicant={refunding}
            onClose={() => setRefundingId(null)}
          />
        )}
      </>
    ),
  };
}
