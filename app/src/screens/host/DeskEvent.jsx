import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, Card, Touchable} from '../../components';
import useNow from '../../hooks/useNow';
import {go} from '../../navigation/go';
import {space} from '../../theme';
import EventSummary from './EventSummary';
import nextSteps from './nextSteps';

export default function DeskEvent({event}) {
  const {t} = useTranslation();
  const steps = nextSteps(event, useNow());
  return (
    <Card>
      <Touchable
        onPress={() => go('HostEvent', {eventId: event.id})}
        style={styles.summary}>
        <EventSummary event={event} numberOfLines={2} />
      </Touchable>
      <View style={styles.steps}>
        {steps.map(({name, urgent, ...step}) => (
          <Button
            key={name}
            small
            variant={urgent ? 'primary' : 'secondary'}
            title={t(`host.next.${name}`, {count: event.counts.toAnswer})}
            style={styles.step}
            {...step}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {gap: space.sm},
  steps: {flexDirection: 'row', gap: space.sm, marginTop: space.xs},
  step: {flex: 1},
});
