import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Card,
  DetailPage,
  IconButton,
  PagedList,
  QueryView,
  Segments,
} from '../../components';
import {
  useBusinessEventsInfiniteQuery,
  useBusinessQuery,
  useBusinessReviewsInfiniteQuery,
} from '../../store/businessApi';
import {space} from '../../theme';
import EventTile from '../../components/event/EventTile';
import {shareBusiness} from '../../components/event/share';
import BusinessCard from './BusinessCard';
import Review from './Review';

const TABS = {
  events: {icon: 'calendar-outline', draw: item => <EventTile event={item} />},
  reviews: {icon: 'star-outline', draw: item => <Review review={item} />},
};

export default function Business({route: {params}, navigation}) {
  const {t} = useTranslation();
  const profile = useBusinessQuery(params.businessId);
  const lists = {
    events: useBusinessEventsInfiniteQuery(params.businessId),
    reviews: useBusinessReviewsInfiniteQuery(params.businessId),
  };
  const tab = params.tab === 'reviews' ? 'reviews' : 'events';
  const otherList = tab === 'events' ? lists.reviews : lists.events;

  if (!profile.currentData)
    return (
      <DetailPage>
        <Card>
          <QueryView query={profile} />
        </Card>
      </DetailPage>
    );

  const header = (
    <View style={styles.header}>
      <BusinessCard business={profile.currentData} />
      <Segments
        options={Object.keys(TABS).map(value => ({
          value,
          label: t(`business.${value}.title`),
        }))}
        value={tab}
        onChange={value => navigation.setParams({tab: value})}
      />
    </View>
  );

  return (
    <DetailPage
      scrolledTitle={profile.currentData.name}
      right={
        <IconButton
          icon="share-outline"
          label={t('event.share.action')}
          onPress={() => shareBusiness(profile.currentData)}
        />
      }>
      {({top, onScroll}) => (
        <PagedList
          query={lists[tab]}
          header={
            <>
              {top}
              {header}
            </>
          }
          onScroll={onScroll}
          renderItem={({item}) => TABS[tab].draw(item)}
          getItemType={() => tab}
          onRefresh={() =>
            Promise.all([profile.refetch(), otherList.refetch()])
          }
          empty={{
            icon: TABS[tab].icon,
            title: t(`business.${tab}.empty`),
            hint: t(`business.${tab}.emptyHint`),
          }}
        />
      )}
    </DetailPage>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: space.md, paddingBottom: space.md, gap: space.md},
});
