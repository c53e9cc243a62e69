import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Avatar, Page, PagedList, Row, Segments} from '../../components';
import EventTile from '../../components/event/EventTile';
import FollowButton from '../../components/event/FollowButton';
import {dotted, starredRating} from '../../components/event/wording';
import {go} from '../../navigation/go';
import {useFollowsInfiniteQuery} from '../../store/businessApi';
import {useSavedEventsInfiniteQuery} from '../../store/eventApi';
import {colors, radius, space} from '../../theme';
import photoUrl from '../../utils/photoUrl';
import {regionName} from '../../utils/places';

function useEmpty(name, icon) {
  const {t} = useTranslation();
  return {
    icon,
    title: t(`explore.saved.${name}.empty`),
    hint: t(`explore.saved.${name}.hint`),
    action: {title: t('explore.saved.browse'), onPress: () => go('Explore')},
  };
}

function SavedEvents() {
  return (
    <PagedList
      query={useSavedEventsInfiniteQuery()}
      renderItem={({item}) => <EventTile event={item} />}
      empty={useEmpty('events', 'bookmark-outline')}
    />
  );
}

function Follows() {
  return (
    <PagedList
      query={useFollowsInfiniteQuery()}
      renderItem={({item}) => (
        <View key={item.id} style={styles.followed}>
          <Row
            left={<Avatar name={item.name} uri={photoUrl(item.logoPhotoId)} />}
            title={item.name}
            subtitle={dotted(regionName(item.region), starredRating(item))}
            right={null}
            onPress={() => go('Business', {businessId: item.id})}
            style={styles.business}
          />
          <FollowButton small business={{following: true, ...item}} />
        </View>
      )}
      empty={useEmpty('follows', 'storefront-outline')}
    />
  );
}

/** My saved events, and the businesses that I follow. */
export default function Saved({route, navigation}) {
  const {t} = useTranslation();
  const tab = route.params?.tab === 'follows' ? 'follows' : 'events';
  return (
    <Page back scroll={false} title={t('explore.saved.title')}>
      <Segments
        options={['events', 'follows'].map(value => ({
          value,
          label: t(`explore.saved.${value}.title`),
        }))}
        value={tab}
        onChange={value => navigation.setParams({tab: value})}
        style={styles.segments}
      />
      {tab === 'events' ? <SavedEvents /> : <Follows />}
    </Page>
  );
}

const styles = StyleSheet.create({
  segments: {marginHorizontal: space.md, marginTop: space.ms},
  followed: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingRight: space.ms,
    borderRadius: radius.row,
    backgroundColor: colors.white,
  },
  business: {flexGrow: 1, flexBasis: 160, paddingRight: space.xs},
});
