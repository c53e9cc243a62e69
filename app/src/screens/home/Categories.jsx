import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, Text, Touchable} from '../../components';
import {go} from '../../navigation/go';
import {colors, eventTypeLooks, radius, size, space} from '../../theme';

export default function Categories({categories}) {
  const {t} = useTranslation();
  return (
    <View style={styles.grid}>
      {categories.map(({type, count}) => {
        const name = t(`common.eventType.${type}`);
        return (
          <Touchable
            key={type}
            label={`${name}, ${t('explore.count', {count})}`}
            onPress={() => go('Explore', {type})}
            style={styles.chip}>
            <Icon
              name={eventTypeLooks[type].icon}
              color={eventTypeLooks[type].color}
              size={18}
            />
            <Text variant="label" style={styles.name}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  chip: {
    flexGrow: 1,
    flexBasis: '45%',
    minHeight: size.touch + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 14,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.white,
  },
  name: {flex: 1},
});
