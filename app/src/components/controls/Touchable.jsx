import {Pressable, StyleSheet} from 'react-native';
import {shieldSpotOf} from './TouchableShield';

/**
 * The base of every control: a role, a label, and pressed and disabled looks.
 * A double tap is one press, unless the control `repeats`, as an arrow through pages does.
 */
export default function Touchable({
  role = 'button',
  label,
  disabled,
  repeats = role === 'tab',
  onPress,
  style,
  ...pressableProps
}) {
  // Browsers press only real buttons on Space, and keyboard users expect it of ticks too.
  const pressOnSpace = event => {
    if (event.key === ' ' && !disabled) {
      event.preventDefault();
      onPress?.(event);
    }
  };
  const press = event => {
    if (!repeats) shieldSpotOf(event);
    return onPress?.(event);
  };
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={press}
      onKeyDown={role === 'button' ? undefined : pressOnSpace}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.7},
  disabled: {opacity: 0.45},
});
