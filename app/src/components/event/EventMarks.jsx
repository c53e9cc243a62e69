import {StyleSheet, View} from 'react-native';
import {isInstant} from '../../../../rules/eligibility.js';
import {Pill, StatusPill} from '../index';
import {space} from '../../theme';
import {words} from '../../utils/format';
import InstantMark from './InstantMark';

/** The first line of a card, clear of the button in its corner. `state` is StatusPill's props. */
export default function EventMarks({event, state}) {
  return (
    <View style={styles.marks}>
      <Pill
        tone="info"
        label={words().eventType(event.type)}
        style={styles.mark}
      />
      {state ? (
        <StatusPill {...state} style={styles.mark} />
      ) : (
        isInstant(event) && <InstantMark style={styles.mark} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.xs,
    paddingRight: space.lg,
  },
  mark: {paddingHorizontal: space.sm, paddingVertical: 3, gap: 2},
});
