import {StyleSheet, View} from 'react-native';
import {space} from '../../theme';
import Chip from './Chip';
import Field from '../forms/Field';
import Icon from '../content/Icon';
import Row from './Row';

/** One of `options` ({value, label, icon?, hint?}): wrapping chips, equal chips (`fill`) or `rows`. */
export default function Choice({
  label,
  options,
  value,
  onChange,
  error,
  hint,
  fill,
  rows,
  style,
}) {
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.group, !rows && styles.chips]}>
        {options.map(option => {
          const selected = option.value === value;
          const shared = {
            role: 'radio',
            title: option.label,
            icon: option.icon,
            disabled: option.disabled,
            onPress: () => onChange(option.value),
          };
          return rows ? (
            <Row
              key={option.value}
              aria-checked={selected}
              subtitle={option.hint}
              right={
                <Icon
                  name={selected ? 'radio-button-on' : 'radio-button-off'}
                  size={22}
                />
              }
              {...shared}
            />
          ) : (
            <Chip
              key={option.value}
              selected={selected}
              style={fill && styles.fill}
              {...shared}
            />
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  group: {gap: space.sm},
  chips: {flexDirection: 'row', flexWrap: 'wrap'},
  fill: {flex: 1},
});
