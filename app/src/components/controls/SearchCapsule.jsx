import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import usePalette from '../../hooks/usePalette';
import {colors, radius, space} from '../../theme';
import Icon from '../content/Icon';
import IconButton from './IconButton';
import Text from '../content/Text';
import Touchable from './Touchable';

/** With `onPress` it is a button that opens a search; otherwise it is the search field. */
export default function SearchCapsule({
  placeholder,
  label = placeholder,
  value,
  onPress,
  onClear,
  style,
  ...inputProps
}) {
  const {t} = useTranslation();
  const palette = usePalette();
  return (
    <View style={[styles.capsule, {backgroundColor: palette.input}, style]}>
      {onPress ? (
        <Touchable label={label} onPress={onPress} style={styles.inner}>
          <Icon name="search-outline" />
          <Text
            tone={value ? 'ink' : 'muted'}
            numberOfLines={1}
            style={styles.shown}>
            {value || placeholder}
          </Text>
        </Touchable>
      ) : (
        <View style={styles.inner}>
          <Icon name="search-outline" />
          <TextInput
            role="searchbox"
            aria-label={label}
            placeholder={placeholder}
            placeholderTextColor={palette.muted}
            value={value}
            returnKeyType="search"
            autoCapitalize="none"
            autoCorrect={false}
            style={[styles.input, {color: palette.ink}]}
            {...inputProps}
          />
        </View>
      )}
      {Boolean(value && onClear) && (
        <IconButton
          icon="close-circle"
          label={t('common.clearText')}
          onPress={onClear}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.round,
  },
  inner: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  shown: {flex: 1},
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  clear: {backgroundColor: colors.clear, marginRight: space.xs},
});
