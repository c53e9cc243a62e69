import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Sheet} from '../../components';
import {countsOf, useFoundEventsInfiniteQuery} from '../../store/exploreApi';
import DateChoices from './DateChoices';
import {RESETS, changed} from './filters';
import PriceChoices from './PriceChoices';
import RegionChoices from './RegionChoices';
import TimeChoices from './TimeChoices';
import TypeChoices from './TypeChoices';
import {showText} from './wording';

const CHOICES = {
  region: RegionChoices,
  date: DateChoices,
  type: TypeChoices,
  time: TimeChoices,
  price: PriceChoices,
};

// A choice's count does not depend on the choices beside it, so the last answer holds meanwhile.
const COUNTS = {
  selectFromResult: ({currentData, data, isError}) => ({
    total: countsOf(currentData)?.total,
    counts: countsOf(isError ? currentData : data),
  }),
};

/** Edits a draft of the filters, which only its button applies. */
export default function FilterSheet({kind, filters, onApply, onClose}) {
  const {t} = useTranslation();
  const Choices = CHOICES[kind];
  const reset = RESETS[kind];
  const [draft, setDraft] = useState(filters);
  const edit = change => setDraft(current => changed(current, change));
  // The counts come with the list, which is then there when the button is pressed.
  const {total, counts} = useFoundEventsInfiniteQuery(draft, COUNTS);

  function apply() {
    onApply({...reset, ...draft});
    onClose();
  }

  return (
    <Sheet
      title={t(`explore.${kind}.title`)}
      scroll={kind !== 'region'}
      onClose={onClose}
      onReset={() => edit(reset)}
      footer={<Button title={showText(total)} onPress={apply} />}>
      <Choices draft={draft} counts={counts} onEdit={edit} />
    </Sheet>
  );
}
