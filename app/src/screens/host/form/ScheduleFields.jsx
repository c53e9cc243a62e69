import {useTranslation} from 'react-i18next';
import {HOUR_MS, koreaDay} from '../../../../../rules/koreaTime.js';
import {Choice, Text, TextField} from '../../../components';
import MonthCalendar from '../../../components/controls/MonthCalendar';
import useNow from '../../../hooks/useNow';
import {formatDayLong, formatDayTime, formatTime} from '../../../utils/format';
import {UNTIL_END, scheduleOf} from './formValues';
import Pair from './Pair';
import PickerField from './PickerField';

const LEADS_MS = {
  applyUntil: [0, HOUR_MS, 24 * HOUR_MS, UNTIL_END],
  answerBy: [0, 3 * HOUR_MS, 24 * HOUR_MS, 48 * HOUR_MS],
};

function Deadline({form, name, schedule}) {
  const {t} = useTranslation();
  const usual = LEADS_MS[name];
  const labelOf = lead => {
    if (!usual.includes(lead)) return t('host.form.lead.kept');
    if (lead === UNTIL_END) return t('host.form.lead.end');
    return lead
      ? t('host.form.lead.hours', {count: lead / HOUR_MS})
      : t('host.form.lead.start');
  };
  return (
    <Choice
      label={t(`host.form.${name}`)}
      hint={[
        schedule && formatDayTime(schedule[name]),
        t(`host.form.${name}Hint`),
      ]
        .filter(Boolean)
        .join(' · ')}
      options={[...new Set([...usual, form.initialValues[name]])].map(
        value => ({
          value,
          label: labelOf(value),
        }),
      )}
      {...form.choice(name)}
    />
  );
}

export default function ScheduleFields({form}) {
  const {t} = useTranslation();
  const today = koreaDay(useNow());
  const {day} = form.values;
  const schedule = scheduleOf(form.values);
  const endsLater = schedule && koreaDay(schedule.endsAt) !== day;
  return (
    <>
      <PickerField
        label={t('host.form.day')}
        icon="calendar-outline"
        shown={day && formatDayLong(day)}
        error={form.errorOf('day')}>
        {close => (
          <MonthCalendar
            minDay={today}
            from={day}
            onPick={picked => {
              form.setFieldValue('day', picked);
              close();
            }}
          />
        )}
      </PickerField>
      <Pair>
        <TextField
          label={t('host.form.startTime')}
          placeholder={t('host.form.example', {example: '1930'})}
          inputMode="numeric"
          {...form.text('startTime')}
        />
        <TextField
          label={t('host.form.endTime')}
          placeholder={t('host.form.example', {example: '2200'})}
          inputMode="numeric"
          {...form.text('endTime')}
        />
      </Pair>
      <Text variant="caption" tone="muted" aria-live="polite">
        {schedule
          ? t('host.form.scheduleRead', {
              from: formatDayTime(schedule.startsAt),
              to: (endsLater ? formatDayTime : formatTime)(schedule.endsAt),
            })
          : t('host.form.timesHint')}
      </Text>
      <Deadline form={form} name="applyUntil" schedule={schedule} />
      <Deadline form={form} name="answerBy" schedule={schedule} />
    </>
  );
}
