import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  AfterFirstPaint,
  Button,
  Chip,
  EmptyState,
  Text,
} from '../../components';
import {go} from '../../navigation/go';
import {colors, size, space} from '../../theme';
import EventTile from '../../components/event/EventTile';

// No phone has room for more under the banners.
const TILES_IN_VIEW = 3;

const drawTile = event => <EventTile key={event.id} event={event} />;

export default function Upcoming({events, tonightCount}) {
  const {t} = useTranslation();
  if (events.length === 0)
    return (
      <EmptyState title={t('home.empty.title')} hint={t('home.empty.hint')} />
    );
  return (
    <>
      <View style={styles.head}>
        <Text variant="section" heading style={styles.title}>
          {t('home.upcoming')}
        </Text>
        {tonightCount > 0 && (
          <Chip
            small
            icon="moon"
            iconColor={colors.date}
            title={t('home.tonight', {count: tonightCount})}
            onPress={() => go('Explore', {when: 'tonight'})}
          />
        )}
      </View>
      {events.slice(0, TILES_IN_VIEW).map(drawTile)}
      <AfterFirstPaint>
        {events.slice(TILES_IN_VIEW).map(drawTile)}
        <Button
          variant="outline"
          title={t('home.seeAll')}
          onPress={() => go('Explore', {all: true})}
        />
      </AfterFirstPaint>
    </>
  );
}

const styles = StyleSheet.create({
  head: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -space.xs,
    marginBottom: -space.sm,
  },
  title: {flex: 1},
});
