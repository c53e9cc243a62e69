import {useTranslation} from 'react-i18next';
import {toMs} from '../../../../rules/koreaTime.js';
import {Card, Choice, Notice, Text} from '../../components';
import {formatDayTime, formatTime} from '../../utils/format';

export default function WaitCard({event, choices, value, onChange}) {
  const {t} = useTranslation();
  const labelOf = ({hoursBefore = 'last', atMs}) =>
    t([`apply.wait.before.${hoursBefore}`, 'apply.wait.at'], {
      time: formatTime(atMs),
    });
  return (
    <Card title={t('apply.wait.title')}>
      <Text tone="muted">{t(`apply.wait.how.${event.approval}`)}</Text>
      <Choice
        label={t('apply.wait.until')}
        hint={t('apply.wait.ends', {when: formatDayTime(value)})}
        value={value}
        onChange={onChange}
        options={choices.map(choice => ({
          value: choice.atMs,
          label: labelOf(choice),
        }))}
      />
      {event.myFeeKrw > 0 && value > toMs(event.startsAt) && (
        <Notice tone="warning" text={t('apply.wait.afterStart')} />
      )}
    </Card>
  );
}
