import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {districtsStartingWith} from '../../../../rules/regions.js';
import {foldText} from '../../../../rules/text.js';
import {Notice, Page, Row, SearchCapsule} from '../../components';
import useStoredValue from '../../hooks/useStoredValue';
import {go} from '../../navigation/go';
import {ANYWHERE, changed, searchProblem, tidySearch} from './filters';
import RecentSearches from './RecentSearches';
import useSavedFilters from './useSavedFilters';
import {districtInRegion} from './wording';

const MAX_RECENT = 10;
const MAX_PLACES = 5;

/** From Explore a search narrows the filters in force; from Home it starts afresh. */
export default function Search({route}) {
  const {t} = useTranslation();
  const [saved, save] = useSavedFilters();
  const [recent, setRecent] = useStoredValue('explore:recent', []);
  const base = route.params?.within ? saved : {};
  const [typed, setTyped] = useState(base.q ?? '');
  const term = tidySearch(typed);
  const problem = searchProblem(term);

  function explore(change) {
    save(changed(base, change));
    go('Explore');
  }

  function search(q) {
    const others = recent.filter(each => foldText(each) !== foldText(q));
    if (q) setRecent([q, ...others].slice(0, MAX_RECENT));
    explore({q});
  }

  return (
    <Page
      back
      title={t('explore.search.title')}
      headerContent={
        <SearchCapsule
          autoFocus
          placeholder={t('explore.search.placeholder')}
          value={typed}
          onChangeText={setTyped}
          onClear={() => setTyped('')}
          onSubmitEditing={() => !problem && search(term)}
        />
      }>
      {problem && (
        <Notice
          tone="danger"
          text={t(`explore.search.${problem.rule}`, {limit: problem.limit})}
        />
      )}
      {Boolean(term) && !problem && (
        <Row
          icon="search-outline"
          title={t('explore.search.submit', {term})}
          onPress={() => search(term)}
        />
      )}
      {districtsStartingWith(term)
        .slice(0, MAX_PLACES)
        .map(({id}) => (
          <Row
            key={id}
            icon="location-outline"
            title={districtInRegion(id)}
            subtitle={t('explore.search.inPlace')}
            onPress={() => explore({...ANYWHERE, district: [id], q: null})}
          />
        ))}
      {(!term || recent.length > 0) && (
        <RecentSearches terms={recent} onSearch={search} onChange={setRecent} />
      )}
    </Page>
  );
}
