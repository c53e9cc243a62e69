import {Pressable, StyleSheet} from 'react-native';

/** The base of every control: a role, a label, and pressed and disabled looks. */
export default function Touchable({
  role = 'button',
  label,
  disabled,
  style,
  ...pressableProps
}) {
  // Browsers press only real buttons on Space, and keyboard users expect it of ticks too.
  const pressOnSpace = event => {
    if (event.key === ' ' && !disabled) {
      event.preventDefault();
      pressableProps.onPress?.(event);
    }
  };
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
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
