import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ruleOf} from '../../../../../rules/eventFields.js';
import {Choice, Field, TextField} from '../../../components';
import ListField from './ListField';
import Switch from './Switch';

export default function BookingFields({form}) {
  const {t} = useTranslation();
  return (
    <>
      <Choice
        rows
        label={t('host.form.approval')}
        options={ruleOf('approval').enum.map(value => ({
          value,
          label: t(`host.form.approvals.${value}`),
          hint: t(`host.form.approvals.${value}Hint`),
        }))}
        {...form.choice('approval')}
      />
      <Switch form={form} name="waitingList" />
      <Field
        hint={t('host.form.questionsHint', {
          limit: ruleOf('questions').maxItems,
        })}>
        <ListField form={form} name="questions" blank="">
          {(path, number) => (
            <TextField
              label={t('host.form.question', {number})}
              placeholder={t('host.form.questionExample')}
              limit={ruleOf('questions').items.maxLength}
              style={styles.question}
              {...form.text(path)}
            />
          )}
        </ListField>
      </Field>
    </>
  );
}

const styles = StyleSheet.create({question: {flex: 1}});
