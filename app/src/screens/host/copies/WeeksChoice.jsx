import {useTranslation} from 'react-i18next';
import {Choice} from '../../../components';

export const USUAL_WEEKS = 4;

export default function WeeksChoice(choiceProps) {
  const {t} = useTranslation();
  return (
    <Choice
      label={t('host.copies.howLong')}
      options={[1, 2, USUAL_WEEKS, 8].map(count => ({
        value: count,
        label: t('host.copies.weeks', {count}),
      }))}
      {...choiceProps}
    />
  );
}
