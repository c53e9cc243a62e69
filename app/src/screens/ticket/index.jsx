import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {hasTicket, isPending} from '../../../../rules/application.js';
import {hasDoorClosed} from '../../../../rules/scan.js';
import {
  Card,
  EmptyState,
  Icon,
  LastUpdated,
  Page,
  QueryView,
  Text,
} from '../../components';
import Venue from '../../components/application/Venue';
import HomeScreenOffer from '../../components/install/HomeScreenOffer';
import useIsOnScreen from '../../hooks/useIsOnScreen';
import useNow from '../../hooks/useNow';
import {go} from '../../navigation/go';
import {raiseBrightness} from '../../services/device/brightness';
import {keepAwake} from '../../services/device/keepAwake';
import {useTickets, useUnlistedTicketQuery} from '../../store/ticketApi';
import {colors, space} from '../../theme';
import SaveElsewhere from './SaveElsewhere';
import TicketCard from './TicketCard';

function useTicket(applicationId) {
  const tickets = useTickets();
  const listed = tickets.currentData?.find(({id}) => id === applicationId);
  const unlisted = useUnlistedTicketQuery(applicationId, {
    skip: Boolean(listed),
  });
  return listed ? {...tickets, currentData: listed, isListed: true} : unlisted;
}

function whyNoTicket(application, nowMs) {
  const {event, checkedInAt} = application;
  if (isPending(application)) return 'pending';
  if (event.status === 'cancelled') return 'eventCancelled';
  if (!hasTicket(application)) return 'cancelled';
  return hasDoorClosed(event, nowMs) && !checkedInAt ? 'ended' : null;
}

function ValidTicket({ticket, nowMs, isSaved}) {
  const {t} = useTranslation();
  const isHeldUp = useIsOnScreen() && !ticket.checkedInAt;
  useEffect(() => (isHeldUp ? raiseBrightness() : undefined), [isHeldUp]);
  useEffect(() => (isHeldUp ? keepAwake() : undefined), [isHeldUp]);
  return (
    <>
      <TicketCard ticket={ticket} nowMs={nowMs}>
        <Venue event={ticket.event} />
      </TicketCard>
      {!ticket.checkedInAt && <SaveElsewhere ticket={ticket} />}
      {isSaved && (
        <View style={styles.promise}>
          <Icon
            name="cloud-offline-outline"
            size={16}
            color={colors.navyMuted}
          />
          <Text tone="muted" style={styles.words}>
            {t('ticket.worksOffline')}
          </Text>
        </View>
      )}
      <HomeScreenOffer />
    </>
  );
}

export default function Ticket({route}) {
  const {t} = useTranslation();
  const {applicationId} = route.params;
  const query = useTicket(applicationId);
  const nowMs = useNow();
  return (
    <Page navy patterned back="close" title={t('ticket.title')}>
      <QueryView query={query}>
        {ticket => {
          const reason = whyNoTicket(ticket, nowMs);
          return reason ? (
            <Card>
              <EmptyState
                icon="ticket-outline"
                title={t(`ticket.none.${reason}`)}
                hint={[
                  ticket.event.title,
                  reason === 'pending' && ticket.event.address,
                ]
                  .filter(Boolean)
                  .join('\n')}
                action={{
                  title: t('ticket.toApplication'),
                  onPress: () => go('Application', {applicationId}),
                }}
              />
            </Card>
          ) : (
            <ValidTicket
              ticket={ticket}
              nowMs={nowMs}
              isSaved={query.isListed}
            />
          );
        }}
      </QueryView>
      <LastUpdated query={query} />
    </Page>
  );
}

const styles = StyleSheet.create({
  promise: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  words: {flexShrink: 1},
});
