import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton, Page, SearchCapsule} from '../../components';
import {go} from '../../navigation/go';
import FilterPills from './FilterPills';
import {ANYWHERE} from './filters';
import FilterSheet from './FilterSheet';
import FoundEvents from './FoundEvents';
import useFilters from './useFilters';
import useNearMe from './useNearMe';

export default function Explore({route, navigation}) {
  const {t} = useTranslation();
  const [filters, change] = useFilters(route, navigation);
  const [sheet, setSheet] = useState(null);
  const nearMe = useNearMe();

  // Near me and a choice of places replace each other.
  const hasPlace = Boolean(filters.region || filters.district);
  const {turnOff} = nearMe;
  useEffect(() => {
    if (hasPlace) turnOff();
  }, [hasPlace, turnOff]);
  function toggleNear() {
    if (nearMe.isOn) return turnOff();
    change(ANYWHERE);
    nearMe.turnOn();
  }

  return (
    <Page
      scroll={false}
      right={
        <IconButton
          icon="bookmark-outline"
          label={t('explore.saved.title')}
          onPress={() => go('Saved')}
        />
      }
      middle={
        <SearchCapsule
          label={t('explore.search.label')}
          placeholder={t('explore.search.placeholder')}
          value={filters.q}
          onPress={() => go('Search', {within: 'filters'})}
          onClear={() => change({q: null})}
        />
      }>
      <FilterPills
        filters={filters}
        nearMe={nearMe}
        onOpen={setSheet}
        onToggleNear={toggleNear}
      />
      <FoundEvents
        filters={filters}
        near={hasPlace ? undefined : nearMe.near}
        onChange={change}
        onOpen={setSheet}
      />
      {sheet && (
        <FilterSheet
          kind={sheet}
          filters={filters}
          onApply={change}
          onClose={() => setSheet(null)}
        />
      )}
    </Page>
  );
}
