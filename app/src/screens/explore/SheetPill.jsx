import {useTranslation} from 'react-i18next';
import {Chip} from '../../components';
import {pillValue} from './wording';

/** Opens a filter's sheet, and is the one place that shows its value. */
export default function SheetPill({kind, filters, onOpen, small}) {
  const name = useTranslation().t(`explore.${kind}.title`);
  const value = pillValue(kind, filters);
  return (
    <Chip
      fill
      small={small}
      title={value || name}
      label={value ? `${name}: ${value}` : name}
      selected={Boolean(value)}
      onPress={() => onOpen(kind)}
    />
  );
}
