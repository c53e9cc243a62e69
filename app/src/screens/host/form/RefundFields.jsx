import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ruleOf} from '../../../../../rules/eventFields.js';
import {Button, Choice, IconButton, Text, TextField} from '../../../components';
import {space} from '../../../theme';
import {refundWords} from './formParts';
import {REFUND_PRESETS, isFree, refundRulesOf, typedRules} from './formValues';

const PRESET_NAMES = Object.keys(REFUND_PRESETS);
const UNITS = {hoursBeforeStart: 'hours', percent: 'percent'};

function OwnRules({form, onFocus}) {
  const {t} = useTranslation();
  const rules = form.values.refundRules;
  const setRules = next => form.setFieldValue('refundRules', next);
  return (
    <>
      {rules.map((rule, index) => (
        <View key={index} style={styles.rule}>
          {Object.entries(UNITS).map(([name, unit]) => (
            <TextField
              key={name}
              label={t(`host.form.${name}`, {number: index + 1})}
              suffix={t(`host.unit.${unit}`)}
              inputMode="numeric"
              style={styles.number}
              onFocus={onFocus}
              {...form.text(`refundRules.${index}.${name}`)}
            />
          ))}
          <IconButton
            icon="trash-outline"
            label={t('host.form.removeRule', {number: index + 1})}
            onPress={() => setRules(rules.filter(other => other !== rule))}
            style={styles.remove}
          />
        </View>
      ))}
      {rules.length < ruleOf('refundRules').maxItems && (
        <Button
          small
          variant="outline"
          icon="add"
          title={t('host.form.addRule')}
          onPress={() =>
            setRules([...rules, {hoursBeforeStart: '', percent: ''}])
          }
        />
      )}
    </>
  );
}

export default function RefundFields({form}) {
  const {t} = useTranslation();
  const [wantsOwn, setWantsOwn] = useState(false);
  if (isFree(form.values))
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
    </>
  );
}

const styles = StyleSheet.create({
  rule: {flexDirection: 'row', gap: space.sm},
  number: {flex: 1},
  remove: {marginTop: 30},
});
