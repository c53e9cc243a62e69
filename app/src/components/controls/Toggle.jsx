import {StyleSheet, View} from 'react-native';
import usePalette from '../../hooks/usePalette';
import {radius} from '../../theme';
import Row from './Row';

/** A switch whose whole row is the touch target. */
export default function Toggle({label, hint, value, onChange, ...rowProps}) {
  const palette = usePalette();
  return (
    <Row
      role="switch"
      label={label}
      aria-checked={Boolean(value)}
      title={label}
      subtitle={hint}
      onPress={() => onChange(!value)}
      right={
        <View
          style={[
            styles.track,
            value && styles.on,
            {
              backgroundColor: value ? palette.brand : palette.input,
              borderColor: value ? palette.brand : palette.outline,
            },
          ]}>
          <View
            style={[
              styles.thumb,
              {backgroundColor: value ? palette.onBrand : palette.outline},
            ]}
          />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: {width: 48, padding: 3, borderRadius: radius.round, borderWidth: 1.5},
  on: {alignItems: 'flex-end'},
  thumb: {width: 20, height: 20, borderRadius: radius.round},
});
