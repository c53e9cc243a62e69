import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Badge, Icon, Text, Touchable} from '../components';
import Dock from '../components/pages/Dock';
import {colors, radius, shadow, size} from '../theme';
import {TAB_ICONS} from './tabs';

const CROWDED_TAB_WIDTH = 65;
const useNoBadge = () => 0;

function Tab({name, selected, crowded, useBadge = useNoBadge, onPress}) {
  const {t} = useTranslation();
  const count = useBadge();
  const title = t(`common.tabs.${name}`);
  const color = selected ? colors.white : colors.brand;
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      label={count ? t('common.withNew', {title, count}) : title}
      onPress={onPress}
      style={[
        styles.tab,
        crowded && styles.crowded,
        selected && styles.selected,
      ]}>
      <View>
        <Icon
          name={selected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
          size={23}
          color={color}
        />
        <Badge count={count} style={styles.badge} />
      </View>
      <Text
        variant="pill"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}>
        {title}
      </Text>
    </Touchable>
  );
}

export default function TabBar({state, descriptors, navigation}) {
  const {width} = useWindowDimensions();
  const press = (route, selected) => {
    // Lists listen for this, to scroll to the top.
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!selected) navigation.navigate(route.name, route.params);
  };
  return (
    <Dock>
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            name={route.name}
            crowded={width / state.routes.length < CROWDED_TAB_WIDTH}
            selected={index === state.index}
            useBadge={descriptors[route.key].options.useBadge}
            onPress={() => press(route, index === state.index)}
          />
        ))}
      </View>
    </Dock>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: size.tabBar,
    flexDirection: 'row',
    borderRadius: radius.round,
    backgroundColor: colors.pill,
    ...shadow.card,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    minWidth: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.round,
  },
  // Equal shares of a narrow phone are too small for the longest label.
  crowded: {flexBasis: 'auto'},
  selected: {backgroundColor: colors.brand},
  badge: {position: 'absolute', top: -6, left: 14},
});
