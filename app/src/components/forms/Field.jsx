import {StyleSheet, View} from 'react-native';
import {space} from '../../theme';
import Text from '../content/Text';

/** The label above a control, and its error or hint and counter below. */
export default function Field({label, hint, error, counter, style, children}) {
  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && <Text variant="label">{label}</Text>}
      {children}
      {Boolean(error || hint || counter) && (
        <View style={styles.foot}>
          <Text
            key={error ? 'error' : 'hint'}
            variant="caption"
            role={error ? 'alert' : undefined}
            tone={error ? 'danger' : 'muted'}
            style={styles.note}>
            {error || hint}
          </Text>
          {counter}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  foot: {flexDirection: 'row', gap: space.sm},
  note: {flex: 1},
});
