import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Sheet} from '../../components';
import {
  useEventCountsQuery,
  useFoundEventsInfiniteQuery,
} from '../../store/exploreApi';
import DateChoices from './DateChoices';
import {ANYWHERE, ANY_DATE, ANY_KIND, changed} from './filters';
import RegionChoices from './RegionChoices';
import TypeChoices from './TypeChoices';

const KINDS = {
  region: {Choices: RegionChoices, reset: ANYWHERE, scroll: false},
  date: {Choices: DateChoices, reset: ANY_DATE},
  type: {Choices: TypeChoices, reset: ANY_KIND},
};

// A choice's count does not depend on the choices beside it, so the last answer holds meanwhile.
const COUNTS = {
  selectFromResult: ({currentData, data, isError}) => ({
    total: currentData?.total,
    counts: isError ? currentData : data,
  }),
};
const UNWATCHED = {
  selectFromResult: () => ({}),
  refetchOnMountOrArgChange: false,
};

/** Edits a draft of the filters, which only its button applies. */
export default function FilterSheet({kind, filters, onApply, onClose}) {
  const {t} = useTranslation();
  const {Choices, reset, scroll} = KINDS[kind];
  const [draft, setDraft] = useState(filters);
  const edit = change => setDraft(current => changed(current, change));
  const {total, counts} = useEventCountsQuery(draft, COUNTS);
  // Read ahead, so that the list is there when the button is pressed.
  useFoundEventsInfiniteQuery(draft, UNWATCHED);

  function apply() {
    onApply({...reset, ...draft});
    onClose();
  }

  return (
    <Sheet
      title={t(`explore.${kind}.title`)}
      scroll={scroll}
      onClose={onClose}
      onReset={() => edit(reset)}
      footer={
        <Button
          title={
            total !== undefined
              ? t('explore.show', {count: total})
              : t('explore.showUncounted')
          }
          onPress={apply}
        />
      }>
      <Choices draft={draft} counts={counts} onEdit={edit} />
    </Sheet>
  );
}
