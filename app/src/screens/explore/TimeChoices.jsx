import {useTranslation} from 'react-i18next';
import {TIMES_OF_DAY} from '../../../../rules/finding.js';
import CountedChoice from './CountedChoice';
import {toggled} from './filters';

const ICONS = {
  day: 'sunny-outline',
  evening: 'partly-sunny-outline',
  late: 'moon-outline',
};

export default function TimeChoices({draft, counts, onEdit}) {
  const {t} = useTranslation();
  return TIMES_OF_DAY.map(time => (
    <CountedChoice
      key={time}
      icon={ICONS[time]}
      title={t(`explore.time.names.${time}`)}
      subtitle={t(`explore.time.hints.${time}`)}
      count={counts?.timesOfDay[time]}
      checked={Boolean(draft.timeOfDay?.includes(time))}
      onPress={() => onEdit({timeOfDay: toggled(draft.timeOfDay, time)})}
    />
  ));
}
