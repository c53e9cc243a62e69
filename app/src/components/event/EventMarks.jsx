import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Pill, StatusPill} from '../index';
import useNow from '../../hooks/useNow';
import {space} from '../../theme';
import {markOf} from './wording';

/** The first line of a card: the type and the state, clear of the button in the corner. */
export default function EventMarks({event, preview}) {
  const {t} = useTranslation();
  const now = useNow();
  const mark = !preview && markOf(event, now);
  return (
    <View style={styles.marks}>
      <Pill tone="info" label={t(`common.eventType.${event.type}`)} />
      {mark && <StatusPill {...mark} />}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    paddingRight: space.xl,
  },
});
