import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Choice, Field, Text, TextField} from '../../../components';
import {REFUND_PRESETS, refundRulesOf, typedRules} from './formValues';
import {refundWords} from './formWords';
import {chargesInApp} from './genderValues';
import ListField from './ListField';
import Pair from './Pair';
import Switch from './Switch';

const PRESET_NAMES = Object.keys(REFUND_PRESETS);
const UNITS = {hoursBeforeStart: 'hours', percent: 'percent'};

function OwnRules({form, onFocus}) {
  const {t} = useTranslation();
  const rules = refundRulesOf(form.values);
  const isRead = rules.every(rule => !Object.values(rule).includes(null));
  return (
    <Field hint={isRead && refundWords(rules)}>
      <ListField
        form={form}
        name="refundRules"
        blank={{hoursBeforeStart: '', percent: ''}}>
        {(path, number) => (
          <Pair style={styles.step}>
            {Object.entries(UNITS).map(([name, unit]) => {
              const bound = form.text(`${path}.${name}`);
              return (
                <TextField
                  key={name}
                  label={t(`host.form.${name}`, {number})}
                  // 3일 brings its own unit.
                  suffix={/^\d*$/.test(bound.value) && t(`host.unit.${unit}`)}
                  inputMode="numeric"
                  onFocus={onFocus}
                  {...bound}
                />
              );
            })}
          </Pair>
        )}
      </ListField>
    </Field>
  );
}

export default function RefundFields({form}) {
  const {t} = useTranslation();
  const [wantsOwn, setWantsOwn] = useState(false);
  if (!chargesInApp(form.values))
    return <Text tone="muted">{t('host.form.freeRefunds')}</Text>;

  const typed = JSON.stringify(refundRulesOf(form.values));
  const matching = PRESET_NAMES.find(
    name => JSON.stringify(REFUND_PRESETS[name]) === typed,
  );
  const chosen = (!wantsOwn && matching) || 'own';
  return (
    <>
      <Choice
        rows
        value={chosen}
        options={[...PRESET_NAMES, 'own'].map(value => ({
          value,
          label: t(`host.form.presets.${value}`),
          hint: value !== 'own' && refundWords(REFUND_PRESETS[value]),
        }))}
        onChange={name => {
          setWantsOwn(name === 'own');
          if (name !== 'own')
            form.setFieldValue('refundRules', typedRules(REFUND_PRESETS[name]));
        }}
      />
      {chosen === 'own' && (
        // Typing through a preset's numbers must not fold the fields away.
        <OwnRules form={form} onFocus={() => setWantsOwn(true)} />
      )}
      <Text variant="caption" tone="muted">
        {t('host.form.refundsHint')}
      </Text>
      {form.values.approval === 'review' && (
        <Switch form={form} name="refundInReview" />
      )}
    </>
  );
}

const styles = StyleSheet.create({step: {flex: 1}});
