import {useTranslation} from 'react-i18next';
import {meaningsOf} from '../../../../../rules/search.js';
import {Button, Card, Chip, Notice, Text} from '../../../components';
import useNow from '../../../hooks/useNow';
import {useEventCountsQuery} from '../../../store/exploreApi';
import {appliedFilters, showText} from '../wording';
import ChipRow from './ChipRow';
import {chipFor} from './meanings';

/** What the typed words were taken to mean, and the filters beside them. Each can be dropped. */
export default function Reading({
  filters,
  isSettled,
  onRetype,
  onLoosen,
  onSearch,
}) {
  const {t} = useTranslation();
  const counts = useEventCountsQuery(filters, {skip: !isSettled}).currentData;
  const instead = counts?.searchedInstead;
  const meanings = meaningsOf(instead ?? filters.q, useNow());
  const without = dropped =>
    meanings
      .filter(meaning => meaning !== dropped)
      .map(({text}) => text)
      .join(' ');
  const chips = [
    ...meanings.map(meaning => ({
      ...chipFor(meaning),
      onPress: () => onRetype(without(meaning)),
    })),
    ...appliedFilters(filters).map(({title, removal}) => ({
      title,
      icon: 'funnel-outline',
      onPress: () => onLoosen(removal),
    })),
  ];
  return (
    <Card>
      <Text variant="caption" tone="muted" aria-live="polite">
        {instead
          ? t('explore.search.instead', {typed: filters.q, instead})
          : t('explore.search.reading')}
      </Text>
      <ChipRow>
        {chips.map(({color, ...chip}, index) => (
          <Chip
            key={index}
            small
            removable
            iconColor={color}
            label={t('explore.remove', {title: chip.title})}
            {...chip}
          />
        ))}
      </ChipRow>
      <Notice
        tone="warning"
        text={counts?.total === 0 && t('explore.search.none')}
      />
      <Button title={showText(counts?.total)} onPress={onSearch} />
    </Card>
  );
}
