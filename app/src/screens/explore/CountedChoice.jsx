import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Icon, Row} from '../../components';
import {colors, size, space} from '../../theme';

/** A row to tick, with the number of events that it would give. */
export default function CountedChoice({title, count, checked, ...rowProps}) {
  const {t} = useTranslation();
  const counted = count === undefined ? [] : [t('explore.count', {count})];
  return (
    <Row
      role="checkbox"
      aria-checked={checked}
      label={[title, ...counted].join(', ')}
      title={title}
      value={count}
      right={
        <Icon
          name={checked ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={checked ? colors.brand : colors.outline}
        />
      }
      style={[styles.row, checked && styles.checked]}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  row: {minHeight: size.touch, gap: space.sm, paddingHorizontal: space.sm},
  checked: {backgroundColor: colors.accent},
});
