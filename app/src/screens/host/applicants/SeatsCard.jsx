import {useTranslation} from 'react-i18next';
import {Button, Card, Text} from '../../../components';
import useOnline from '../../../hooks/useOnline';
import EventSummary from '../EventSummary';
import SeatBalance from '../SeatBalance';
import {dueText} from './applicantWords';

/** The seats that the applicants are after. With `whole`, under the event's own heading. */
export default function SeatsCard({event, actions, whole}) {
  const {t} = useTranslation();
  const online = useOnline();
  return (
    <Card>
      {whole ? <EventSummary event={event} /> : <SeatBalance event={event} />}
      {event.counts.toAnswer > 0 && (
        <Text variant="caption" tone="muted">
          {t('host.applicants.answerBy', {when: dueText(event.answerBy)})}
        </Text>
      )}
      {event.counts.pending > 0 && (
        <Button
          small
          variant="secondary"
          icon="megaphone-outline"
          title={t('host.notice.title')}
          disabled={!online}
          onPress={() => actions.writeToWaiting(event)}
        />
      )}
    </Card>
  );
}
