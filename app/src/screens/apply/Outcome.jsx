import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Icon, Text} from '../../components';
import {colors, space, tones} from '../../theme';
import toneIcons from '../../components/feedback/toneIcons';

/** The headline of a payment. Without a `tone` it is still under way, and spins. */
export default function Outcome({tone, title, text}) {
  return (
    <View role="status" style={styles.outcome}>
      {tone ? (
        <Icon name={toneIcons[tone]} size={56} color={tones[tone].text} />
      ) : (
        <ActivityIndicator aria-hidden size="large" color={colors.brand} />
      )}
      <Text variant="card" heading center>
        {title}
      </Text>
      <Text tone="muted" center>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  outcome: {alignItems: 'center', gap: space.sm, paddingVertical: space.md},
});
