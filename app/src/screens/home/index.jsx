import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  IconButton,
  LastUpdated,
  Page,
  QueryView,
  SearchCapsule,
} from '../../components';
import {go} from '../../navigation/go';
import {ANSWER_ONLY} from '../../store/api';
import {useHomeQuery} from '../../store/homeApi';
import NotificationBell from '../../components/account/NotificationBell';
import Banners from './Banners';
import Categories from './Categories';
import NextTicket from './NextTicket';
import Upcoming from './Upcoming';

export default function Home() {
  const {t} = useTranslation();
  const query = useHomeQuery(undefined, ANSWER_ONLY);
  return (
    <Page
      title="OFFLINE PARTY"
      titleStyle={styles.brand}
      left={
        <IconButton
          icon="bookmark-outline"
          label={t('explore.saved.title')}
          onPress={() => go('Saved')}
        />
      }
      right={<NotificationBell />}
      headerContent={
        <SearchCapsule
          label={t('explore.search.label')}
          placeholder={t('explore.search.placeholder')}
          onPress={() => go('Search')}
        />
      }
      onRefresh={query.refetch}>
      <LastUpdated query={query} />
      <QueryView query={query}>
        {({nextTicket, banners, categories, events, tonightCount}) => (
          <>
            {nextTicket && <NextTicket ticket={nextTicket} />}
            {banners.length > 0 && <Banners banners={banners} />}
            <Categories categories={categories} />
            <Upcoming events={events} tonightCount={tonightCount} />
          </>
        )}
      </QueryView>
    </Page>
  );
}

const styles = StyleSheet.create({brand: {fontSize: 19, letterSpacing: 2}});
