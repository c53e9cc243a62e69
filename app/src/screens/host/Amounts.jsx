import {StyleSheet, View} from 'react-native';
import {Text} from '../../components';
import {space} from '../../theme';
import {formatWon} from '../../utils/format';

/** Lines of a small account: {label, amountKrw, total?}. */
export default function Amounts({lines}) {
  return lines.map(({label, amountKrw, total}) => (
    <View key={label} accessible style={styles.line}>
      <Text
        variant={total ? 'section' : 'body'}
        tone={total ? 'ink' : 'muted'}
        style={styles.label}>
        {label}
      </Text>
      <Text variant={total ? 'card' : 'label'}>{formatWon(amountKrw)}</Text>
    </View>
  ));
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  label: {flex: 1},
});
