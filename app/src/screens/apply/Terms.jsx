import {useTranslation} from 'react-i18next';
import {birthYearOf} from '../../../../rules/age.js';
import {answerDueAt} from '../../../../rules/application.js';
import {Card, Fact, Text} from '../../components';
import useNow from '../../hooks/useNow';
import useUser from '../../hooks/useUser';
import {formatDayTime, formatFee} from '../../utils/format';
import {describeGuest} from '../../utils/people';
import RefundSteps from '../../components/event/RefundSteps';
import Heading from '../../components/application/Heading';

/** What a guest agrees to by applying, and what the host learns of them. */
export default function Terms({event}) {
  const {t} = useTranslation();
  const user = useUser();
  const birthYear = birthYearOf(user.birthDate);
  const when = formatDayTime(answerDueAt(event, useNow()));
  const {myFeeKrw, conditions} = event;
  return (
    <>
      <Card>
        <Heading event={event} />
        <Fact total label={t('apply.fee')} value={formatFee(myFeeKrw)} />
        <Fact label={t('apply.answer')} value={t('apply.by', {when})} />
      </Card>
      {Boolean(conditions) && (
        <Card title={t('event.conditions.title')}>
          <Text selectable>{conditions}</Text>
        </Card>
      )}
      {myFeeKrw > 0 && (
        <Card title={t('event.refund.title')}>
          <RefundSteps {...event} feeKrw={myFeeKrw} />
          <Text variant="caption" tone="muted">
            {t('event.refund.full', {when})}
          </Text>
        </Card>
      )}
      <Card title={t('apply.shared.title')}>
        <Text variant="label">
          {`${user.nickname} · ${describeGuest({gender: user.gender, birthYear})}`}
        </Text>
        <Text variant="caption" tone="muted">
          {t('apply.shared.hint')}
        </Text>
      </Card>
    </>
  );
}
