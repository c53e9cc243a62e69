import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  answerDueAt,
  applicationAnswer,
  applicationMessage,
  HOLD_MINUTES,
} from '../../../../rules/application.js';
import {doorFeeFor, isInstant} from '../../../../rules/eligibility.js';
import {
  Card,
  Checkbox,
  Fact,
  Notice,
  Page,
  QueryView,
  SubmitFooter,
  Text,
  TextField,
} from '../../components';
import {RefundPolicy} from '../../components/application/Money';
import useNow from '../../hooks/useNow';
import useUser from '../../hooks/useUser';
import {useApplicationQuery} from '../../store/applicationsApi';
import {useEventQuery} from '../../store/eventApi';
import {formatDayTime} from '../../utils/format';
import {changedTerms} from './changedTerms';
import Consent from './Consent';
import Line from './Line';
import Order from './Order';
import Refusal from './Refusal';
import useApplyForm, {answerName} from './useApplyForm';
import useWayIn from './useWayIn';
import WaitCard from './WaitCard';

/** What an application would freeze. */
const termsOf = (event, {gender}) => ({
  event,
  feeKrw: event.myFeeKrw,
  doorFeeKrw: doorFeeFor(event, gender),
  refundRules: event.refundRules,
  refundInReview: event.refundInReview,
});

function submitKey(event, wait) {
  if (event.myFeeKrw > 0) return wait ? 'submitPaidWait' : 'submitPaid';
  if (wait) return 'submitWait';
  return isInstant(event) ? 'submitInstant' : 'submitFree';
}

function Submit({event, way: {refusal, wait}, form: {write, ticks, submit}}) {
  const {t} = useTranslation();
  if (refusal && !write.busy)
    return (
      <Refusal
        code={refusal}
        eventId={event.id}
        applicationId={event.myApplication?.id}
      />
    );
  // Once the new terms have arrived, the notice above them says more than this refusal.
  const isExplained = write.error?.termsVersion <= event.termsVersion;
  return (
    <>
      <Checkbox
        inBar
        label={t(event.myFeeKrw > 0 ? 'apply.agreePaid' : 'apply.agreeFree')}
        {...ticks.both}
      />
      <SubmitFooter
        round
        title={t(`apply.${submitKey(event, wait)}`)}
        write={isExplained ? {} : write}
        feature="event"
        offlineText={t('event.offline')}
        onPress={submit}
      />
    </>
  );
}

function ApplyForm({event, earlier}) {
  const {t} = useTranslation();
  const scroll = useRef(null);
  const terms = termsOf(event, useUser());
  const [firstRead] = useState(terms);
  const way = useWayIn(event, earlier);
  const form = useApplyForm(event, earlier, way.wait?.value);
  const when = formatDayTime(answerDueAt(event, useNow()));
  const {termsVersion, conditions, questions} = event;
  const waits = Boolean(way.wait);
  const waitUntil = way.wait?.value ?? earlier?.waitUntil;
  const isAtOnce = isInstant(event) && !waitUntil;
  const goesToHost = !isInstant(event) && !waitUntil;

  // Either changes what the button means, and is explained at the top.
  useEffect(() => {
    scroll.current?.scrollTo({y: 0});
  }, [termsVersion, waits]);

  return (
    <Page
      back
      title={t(waits ? 'apply.waitTitle' : 'apply.title')}
      scrollRef={scroll}
      footer={<Submit event={event} way={way} form={form} />}>
      {termsVersion !== firstRead.event.termsVersion && (
        <Notice
          tone="danger"
          text={[
            t('apply.errors.terms_changed'),
            ...changedTerms(firstRead, terms),
          ].join('\n')}
        />
      )}
      <Order terms={terms}>
        {goesToHost && (
          <Fact label={t('apply.answer')} value={t('apply.by', {when})} />
        )}
      </Order>
      {waits && <WaitCard event={event} {...way.wait} />}
      {!way.refusal && !isAtOnce && <Line event={event} />}
      {!way.refusal && isAtOnce && (
        <Notice
          tone="success"
          icon="flash"
          text={t(`apply.instant.${terms.feeKrw > 0 ? 'paid' : 'free'}`, {
            minutes: HOLD_MINUTES,
          })}
        />
      )}
      {questions?.length > 0 && (
        <Card title={t('apply.questions')}>
          {questions.map((question, index) => (
            <TextField
              key={index}
              label={question}
              limit={applicationAnswer.maxLength}
              {...form.text(answerName(index))}
            />
          ))}
        </Card>
      )}
      {Boolean(conditions) && (
        <Card title={t('event.conditions.title')}>
          <Text selectable>{conditions}</Text>
        </Card>
      )}
      {terms.feeKrw > 0 && (
        <RefundPolicy
          terms={{...terms, waitUntil}}
          note={t(goesToHost ? 'event.refund.full' : 'apply.ifCalledOff', {
            when,
          })}
        />
      )}
      <Card>
        <TextField
          multiline
          label={t('apply.message')}
          placeholder={t('apply.messageHint')}
          limit={applicationMessage.maxLength}
          {...form.text('message')}
        />
      </Card>
      <Consent event={event} ticks={form.ticks} />
    </Page>
  );
}

/** With an `applicationId`, that unpaid application takes up new terms or joins the line. */
export default function Apply({route: {params}}) {
  const {t} = useTranslation();
  const {eventId, applicationId} = params;
  const event = useEventQuery(eventId);
  const earlier = useApplicationQuery(applicationId, {skip: !applicationId});
  const loading = (applicationId ? [event, earlier] : [event]).find(
    query => !query.currentData,
  );
  return loading ? (
    <Page back title={t('apply.title')}>
      <QueryView query={loading} />
    </Page>
  ) : (
    <ApplyForm event={event.currentData} earlier={earlier.currentData} />
  );
}
