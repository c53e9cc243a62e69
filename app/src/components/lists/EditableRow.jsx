import {StyleSheet} from 'react-native';
import {colors, space} from '../../theme';
import Icon from '../content/Icon';
import Touchable from '../controls/Touchable';

/** A row of an EditablePage: a button, and in edit mode one large checkbox. */
export default function EditableRow({edit, id, onPress, style, children}) {
  const ticked = edit.isTicked(id);
  const behaviour = edit.editing
    ? {role: 'checkbox', 'aria-checked': ticked, onPress: () => edit.toggle(id)}
    : {onPress};
  return (
    <Touchable style={[styles.row, style]} {...behaviour}>
      {edit.editing && (
        <Icon
          name={ticked ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={ticked ? colors.brand : colors.outline}
        />
      )}
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.ms},
});
