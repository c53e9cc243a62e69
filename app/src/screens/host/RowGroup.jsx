import {StyleSheet} from 'react-native';
import {Card} from '../../components';
import {space} from '../../theme';

export default function RowGroup({style, children}) {
  return <Card style={[styles.group, style]}>{children}</Card>;
}

const styles = StyleSheet.create({
  group: {paddingHorizontal: 0, paddingVertical: space.sm, gap: 0},
});
