import {useTranslation} from 'react-i18next';
import {LONGEST_EVENT_MS} from '../../../../../rules/event.js';
import {
  DAY_MS,
  HOUR_MS,
  addDays,
  koreaDay,
} from '../../../../../rules/koreaTime.js';
import {Choice, Notice, Text, TextField} from '../../../components';
import MonthCalendar from '../../../components/controls/MonthCalendar';
import useNow from '../../../hooks/useNow';
import {formatDay, formatDayLong, formatDayTime} from '../../../utils/format';
import {leadWords, scheduleWords} from './formWords';
import Pair from './Pair';
import PickerField from './PickerField';
import {UNTIL_END, lengthMinutes, scheduleOf} from './scheduleValues';

const LEADS_MS = {
  applyUntil: [0, HOUR_MS, 24 * HOUR_MS, UNTIL_END],
  answerBy: [0, 3 * HOUR_MS, 24 * HOUR_MS, 48 * HOUR_MS],
};

function Deadline({form, name, schedule}) {
  const {t} = useTranslation();
  const leads = new Set([
    ...LEADS_MS[name],
    form.initialValues[name],
    form.values[name],
  ]);
  return (
    <Choice
      label={t(`host.form.${name}`)}
      hint={[
        schedule && formatDayTime(schedule[name]),
        t(`host.form.${name}Hint`),
      ]
        .filter(Boolean)
        .join(' · ')}
      options={[...leads].map(value => ({
        value,
        label: leadWords(value),
      }))}
      {...form.choice(name)}
    />
  );
}

const NIGHTS = [...Array(LONGEST_EVENT_MS / DAY_MS + 1).keys()];

function LastDay({form}) {
  const {t} = useTranslation();
  const {day, nights} = form.values;
  const labelOf = count =>
    count === 0
      ? t('host.form.noNights')
      : [t('host.form.nights', {count}), day && formatDay(addDays(day, count))]
          .filter(Boolean)
          .join(' · ');
  return (
    <PickerField
      label={t('host.form.lastDay')}
      icon="moon-outline"
      shown={labelOf(nights)}>
      {close => (
        <Choice
          rows
          options={NIGHTS.map(value => ({value, label: labelOf(value)}))}
          value={nights}
          onChange={value => {
            form.setFieldValue('nights', value);
            close();
          }}
        />
      )}
    </PickerField>
  );
}

export default function ScheduleFields({form}) {
  const {t} = useTranslation();
  const today = koreaDay(useNow());
  const {day} = form.values;
  const schedule = scheduleOf(form.values);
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
      <LastDay form={form} />
      {schedule && lengthMinutes(schedule) > 0 ? (
        <Notice icon="time-outline" text={scheduleWords(schedule)} />
      ) : (
        <Text variant="caption" tone="muted">
          {t('host.form.timesHint')}
        </Text>
      )}
      <Deadline form={form} name="applyUntil" schedule={schedule} />
      <Deadline form={form} name="answerBy" schedule={schedule} />
    </>
  );
}
