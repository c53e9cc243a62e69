import {StyleSheet, View} from 'react-native';

export default function ChipRow(viewProps) {
  return <View style={styles.row} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 6},
});
