import {StyleSheet, View} from 'react-native';
import usePalette from '../../hooks/usePalette';
import {radius, size, space} from '../../theme';
import Text from '../content/Text';
import Touchable from './Touchable';

/** `options` are {value, label, count?}. */
export default function Segments({options, value, onChange, style}) {
  const palette = usePalette();
  return (
    <View
      role="tablist"
      style={[styles.track, {backgroundColor: palette.soft}, style]}>
      {options.map(option => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              selected && {backgroundColor: palette.brand},
            ]}>
            <Text
              variant="label"
              center
              color={selected ? palette.onBrand : palette.muted}>
              {option.count === undefined
                ? option.label
                : `${option.label} ${option.count}`}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {flexDirection: 'row', borderRadius: radius.pill},
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
});
