import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {REGION_IDS} from '../../../../rules/fields.js';
import {districtById, regionById} from '../../../../rules/regions.js';
import {Icon, Text, Touchable} from '../../components';
import {colors, size, space} from '../../theme';
import {districtName, regionName} from '../../utils/places';
import CountedChoice from './CountedChoice';
import {districtToggled, regionToggled} from './filters';

/** Regions down the left, and the open one's districts beside them, busiest first. */
export default function RegionChoices({draft, counts, onEdit}) {
  const {t} = useTranslation();
  const {region = [], district = []} = draft;
  const chosenIn = [...region, ...district.map(id => districtById(id).region)];
  const [openId, setOpenId] = useState(chosenIn[0] ?? REGION_IDS[0]);
  const countOf = id => counts && (counts.districts[id] ?? 0);
  const districtIds = regionById(openId)
    .districts.map(({id}) => id)
    .sort((a, b) => (counts ? countOf(b) - countOf(a) : 0));

  return (
    <View style={styles.columns}>
      <ScrollView role="tablist" style={styles.regions}>
        {REGION_IDS.map(id => (
          <Touchable
            key={id}
            role="tab"
            aria-selected={id === openId}
            onPress={() => setOpenId(id)}
            style={[styles.region, id === openId && styles.open]}>
            <Text bold={id === openId} style={styles.name}>
              {regionName(id)}
            </Text>
            {chosenIn.includes(id) && <Icon name="checkmark" size={14} />}
            <Text variant="caption" tone="muted" style={styles.count}>
              {counts?.regions[id]}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
      <ScrollView
        key={openId}
        style={styles.districts}
        contentContainerStyle={styles.choices}>
        <CountedChoice
          title={t('explore.region.whole', {region: regionName(openId)})}
          count={counts?.regions[openId]}
          checked={region.includes(openId)}
          onPress={() => onEdit(regionToggled(draft, openId))}
        />
        {districtIds.map(id => (
          <CountedChoice
            key={id}
            title={districtName(id)}
            count={countOf(id)}
            checked={district.includes(id)}
            onPress={() => onEdit(districtToggled(draft, id))}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: {height: 460, flexShrink: 1, flexDirection: 'row'},
  regions: {
    flexGrow: 0,
    flexShrink: 0,
    width: '36%',
    backgroundColor: colors.input,
  },
  region: {
    minHeight: size.touch + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: space.ms,
  },
  open: {backgroundColor: colors.white},
  name: {flexShrink: 1},
  count: {marginLeft: 'auto'},
  districts: {flex: 1},
  choices: {padding: space.sm, gap: 2},
});
