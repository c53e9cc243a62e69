import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {foldText} from '../../../../../rules/text.js';
import {Notice, Page, SearchCapsule} from '../../../components';
import useStoredValue from '../../../hooks/useStoredValue';
import {go} from '../../../navigation/go';
import {changed, searchProblem, tidySearch} from '../filters';
import useSavedFilters from '../useSavedFilters';
import BusiestPlaces from './BusiestPlaces';
import Reading from './Reading';
import RecentSearches from './RecentSearches';
import Suggestions from './Suggestions';
import useSettled from './useSettled';

const MAX_RECENT = 10;

/**
 * From Explore, typed words narrow the filters in force; from Home they start afresh.
 * A suggestion always starts afresh, so that it finds as many events as it says.
 */
export default function Search({route}) {
  const {t} = useTranslation();
  const [saved, save] = useSavedFilters();
  const [recent, setRecent] = useStoredValue('explore:recent', []);
  const [base, setBase] = useState(route.params?.within ? saved : {});
  const [typed, setTyped] = useState(base.q ?? '');
  const term = tidySearch(typed);
  const problem = searchProblem(term);
  const settledTerm = useSettled(problem ? '' : term);

  function explore(filters) {
    const {q} = filters;
    const isOther = each => foldText(each) !== foldText(q);
    if (q) setRecent(last => [q, ...last.filter(isOther)].slice(0, MAX_RECENT));
    save(filters);
    go('Explore');
  }
  const search = q => explore(changed(base, {q}));

  return (
    <Page
      back
      middle={
        <SearchCapsule
          autoFocus
          label={t('explore.search.label')}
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
        <>
          <Reading
            filters={changed(base, {q: term})}
            isSettled={term === settledTerm}
            onRetype={setTyped}
            onLoosen={change => setBase(changed(base, change))}
            onSearch={() => search(term)}
          />
          {Boolean(settledTerm) && (
            <Suggestions term={settledTerm} onExplore={explore} />
          )}
        </>
      )}
      <RecentSearches terms={recent} onSearch={search} onChange={setRecent} />
      {!term && <BusiestPlaces onExplore={explore} />}
    </Page>
  );
}
