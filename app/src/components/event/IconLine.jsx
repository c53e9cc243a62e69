import {StyleSheet, View} from 'react-native';
import {Icon, Text} from '../index';
import {colors, space} from '../../theme';

export default function IconLine({icon, color = colors.navyRow, ...textProps}) {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={16} color={color} style={styles.icon} />
      <Text style={styles.text} {...textProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', gap: space.sm},
  icon: {marginTop: 2},
  text: {flex: 1},
});
