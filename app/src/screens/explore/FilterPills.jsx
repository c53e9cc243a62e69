import {useTranslation} from 'react-i18next';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';
import {Icon, Text, Touchable} from '../../components';
import {colors, radius, size, space} from '../../theme';
import {pillValues} from './wording';

// A longer value would be cut short, and the chips below repeat it anyway.
const roomForValue = width => (width < 375 ? 5 : 8);

function FilterPill({title, isSet, children, ...touchableProps}) {
  return (
    <Touchable style={[styles.pill, isSet && styles.set]} {...touchableProps}>
      {children}
      <Text
        variant="label"
        numberOfLines={1}
        color={isSet ? colors.white : colors.brand}
        style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

export default function FilterPills({filters, nearMe, onOpen, onToggleNear}) {
  const {t} = useTranslation();
  const room = roomForValue(useWindowDimensions().width);
  const isLocating = nearMe.isOn && !nearMe.near;
  return (
    <View style={styles.pills}>
      {Object.entries(pillValues(filters)).map(([kind, value]) => {
        const name = t(`explore.${kind}.title`);
        return (
          <FilterPill
            key={kind}
            title={value?.length <= room ? value : name}
            label={value ? `${name}: ${value}` : name}
            isSet={Boolean(value)}
            onPress={() => onOpen(kind)}
          />
        );
      })}
      <FilterPill
        role="switch"
        aria-checked={nearMe.isOn}
        aria-busy={isLocating}
        title={t('explore.near.title')}
        label={t('explore.near.title')}
        isSet={nearMe.isOn}
        onPress={onToggleNear}>
        {isLocating ? (
          <ActivityIndicator aria-hidden size={14} color={colors.white} />
        ) : (
          <Icon
            name="navigate"
            size={13}
            color={nearMe.isOn ? colors.white : colors.brand}
          />
        )}
      </FilterPill>
    </View>
  );
}

const styles = StyleSheet.create({
  pills: {
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: space.md,
    paddingTop: space.ms,
    paddingBottom: space.xs,
  },
  pill: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: size.touch,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingHorizontal: 6,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.pill,
  },
  set: {borderColor: colors.brand, backgroundColor: colors.brand},
  title: {flexShrink: 1},
});
