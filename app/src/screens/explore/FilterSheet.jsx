import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Sheet} from '../../components';
import {useEventCountsQuery} from '../../store/exploreApi';
import DateChoices from './DateChoices';
import {ANYWHERE, ANY_DATE, ANY_KIND, changed} from './filters';
import RegionChoices from './RegionChoices';
import TypeChoices from './TypeChoices';

const KINDS = {
  region: {Choices: RegionChoices, reset: ANYWHERE, scroll: false},
  date: {Choices: DateChoices, reset: ANY_DATE},
  type: {Choices: TypeChoices, reset: ANY_KIND},
};

/** Edits a draft of the filters, which only its button applies. */
export default function FilterSheet({kind, filters, onApply, onClose}) {
  const {t} = useTranslation();
  const {Choices, reset, scroll} = KINDS[kind];
  const [draft, setDraft] = useState(filters);
  const edit = change => setDraft(current => changed(current, change));
  const {currentData, data, isFetching} = useEventCountsQuery(draft);
  // A choice's count does not depend on the choices beside it, so the last answer still holds.
  const counts = currentData ?? (isFetching ? data : undefined);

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
            currentData
              ? t('explore.show', {count: currentData.total})
              : t('explore.showUncounted')
          }
          onPress={apply}
        />
      }>
      <Choices draft={draft} counts={counts} onEdit={edit} />
    </Sheet>
  );
}
