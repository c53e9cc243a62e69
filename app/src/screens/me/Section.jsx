import {StyleSheet, View} from 'react-native';
import {Text} from '../../components';
import {colors, radius, shadow, size, space} from '../../theme';

export default function Section({title, action, children}) {
  return (
    <View>
      <View style={styles.bar}>
        <Text variant="section" heading style={styles.title}>
          {title}
        </Text>
        {action}
      </View>
      <View style={styles.rows}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', alignItems: 'center', minHeight: size.touch},
  title: {flex: 1, paddingLeft: space.xs},
  rows: {
    paddingVertical: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.white,
    ...shadow.card,
  },
});
