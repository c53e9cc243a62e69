import {placeById} from '../../../../../rules/places.js';
import {useSuggestionsQuery} from '../../../store/exploreApi';

/** The last answer stays while the next is on its way. A newer server may know places that this app does not. */
export default function useSuggestions(term) {
  const {data, isError} = useSuggestionsQuery(term);
  const items = data && !isError ? data.items : [];
  return items.filter(({kind, id}) => kind !== 'place' || placeById(id));
}
