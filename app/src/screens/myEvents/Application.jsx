import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {hasTicket} from '../../../../rules/application.js';
import {
  ActionCapsule,
  Card,
  DetailPage,
  LastUpdated,
  Notice,
  QueryView,
  Row,
  Text,
} from '../../components';
import useNow from '../../hooks/useNow';
import useOnline from '../../hooks/useOnline';
import {go} from '../../navigation/go';
import Venue from '../../components/application/Venue';
import CancelControl from './CancelControl';
import Heading from '../../components/application/Heading';
import {PaymentSummary, RefundTerms} from '../../components/application/Money';
import Progress from './Progress';
import {
  hasRefundOffer,
  isOver,
  mainActionOf,
  markOf,
  outlookOf,
  refundsOf,
} from '../../components/application/stage';
import useApplication from './useApplication';

function Summary({application, now}) {
  const {t} = useTranslation();
  const {event, feeKrw, refundOwedKrw, endReason, hostReason} = application;
  const calledOff = endReason === 'event_cancelled' ? 'why' : 'later';
  const mark = markOf(application, now);
  const refunds = refundsOf(application);
  return (
    <Card>
      <Heading event={event} mark={mark} heading />
      <Text>{outlookOf(application, now)}</Text>
      {Boolean(hostReason) && (
        <Text selectable tone="muted">
          {t('myEvents.hostSays', {reason: hostReason})}
        </Text>
      )}
      {Boolean(event.cancelReason) && (
        <Text selectable tone="muted">
          {t(`myEvents.calledOff.${calledOff}`, {reason: event.cancelReason})}
        </Text>
      )}
      {hasRefundOffer(application, now) && (
        <Notice
          tone="warning"
          text={t(`myEvents.moved.${feeKrw > 0 ? 'paid' : 'free'}`)}
        />
      )}
      <Notice
        tone={refundOwedKrw > 0 ? 'warning' : 'success'}
        text={
          refundOwedKrw > 0
            ? `${refunds}\n${t('myEvents.receipt.owedNote')}`
            : refunds
        }
      />
    </Card>
  );
}

function Answers({application: {questions, answers}}) {
  const {t} = useTranslation();
  if (!answers?.length) return null;
  return (
    <Card title={t('apply.questions')}>
      {answers.map((answer, index) => (
        <View key={index}>
          <Text variant="caption" tone="muted">
            {questions[index]}
          </Text>
          <Text selectable>{answer}</Text>
        </View>
      ))}
    </Card>
  );
}

function Sections({application, query, now}) {
  const {t} = useTranslation();
  const {event, feeKrw, conditions, message} = application;
  const isApproved = hasTicket(application);
  const quote = (title, text) =>
    Boolean(text) && (
      <Card title={title}>
        <Text selectable>{text}</Text>
      </Card>
    );
  return (
    <>
      <Summary application={application} now={now} />
      <LastUpdated query={query} />
      <Progress application={application} />
      {isApproved && !isOver(application, now) && (
        <Card>
          <Venue event={event} />
        </Card>
      )}
      <PaymentSummary application={application} />
      {feeKrw > 0 && <RefundTerms application={application} />}
      {quote(t('myEvents.agreed'), conditions)}
      <Answers application={application} />
      {quote(t('myEvents.message'), message)}
      {isApproved && (
        <Row
          icon="chatbubbles-outline"
          title={t('myEvents.toChat')}
          onPress={() => go('Room', {roomId: event.id})}
        />
      )}
      <Row
        icon="sparkles-outline"
        title={t('myEvents.toEvent')}
        onPress={() => go('Event', {eventId: event.id})}
      />
      <CancelControl application={application} refetch={query.refetch} />
    </>
  );
}

export default function Application({route: {params}}) {
  const {t} = useTranslation();
  const now = useNow();
  const online = useOnline();
  const query = useApplication(params.applicationId);
  const application = query.currentData;
  const action = application && mainActionOf(application, now, online);
  return (
    <DetailPage
      title={t('myEvents.application')}
      onRefresh={query.refetch}
      action={
        action && (
          <ActionCapsule
            title={markOf(application, now).label}
            action={{...action, icon: undefined}}
          />
        )
      }>
      {application ? (
        <Sections application={application} query={query} now={now} />
      ) : (
        <Card>
          <QueryView query={query} />
        </Card>
      )}
    </DetailPage>
  );
}
