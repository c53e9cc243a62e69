import {StyleSheet, View} from 'react-native';
import {colors, space} from '../../theme';
import Text from './Text';

/** A label and its value on one line. A `total` is ruled off and larger. */
export default function Fact({label, hint, value, total}) {
  return (
    <View style={[styles.line, total && styles.total]}>
      <View style={!total && styles.label}>
        <Text variant={total ? 'label' : 'body'} tone={total ? 'ink' : 'muted'}>
          {label}
        </Text>
        {Boolean(hint) && (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        )}
      </View>
      <Text
        selectable
        variant={total ? 'bar' : 'label'}
        style={total ? styles.sum : styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    gap: space.md,
  },
  total: {
    flexWrap: 'wrap',
    rowGap: 0,
    alignItems: 'center',
    marginTop: space.xs,
    paddingTop: space.ms,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  sum: {marginLeft: 'auto'},
  label: {flex: 1},
  value: {maxWidth: '65%', textAlign: 'right'},
});
