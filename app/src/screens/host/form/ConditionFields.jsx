import {useTranslation} from 'react-i18next';
import {GENDERS} from '../../../../../rules/fields.js';
import {TextField, Toggle} from '../../../components';
import {FIELDS} from './formRules';
import Pair from './Pair';

const EXAMPLES = {BornFrom: '1992', BornTo: '2000'};

export default function ConditionFields({form}) {
  const {t} = useTranslation();
  return (
    <>
      <Toggle
        label={t('host.form.limitYears')}
        hint={t('host.form.limitYearsHint')}
        {...form.choice('limitYears')}
      />
      {form.values.limitYears &&
        GENDERS.map(gender => (
          <Pair key={gender}>
            {Object.entries(EXAMPLES).map(([bound, example]) => (
              <TextField
                key={bound}
                label={t(`host.form.${gender}${bound}`)}
                placeholder={t('host.form.example', {example})}
                inputMode="numeric"
                {...form.text(gender + bound)}
              />
            ))}
          </Pair>
        ))}
      <TextField
        multiline
        label={t('host.form.conditions')}
        placeholder={t('host.form.conditionsExample')}
        hint={t('host.form.conditionsHint')}
        limit={FIELDS.conditions.maxLength}
        {...form.text('conditions')}
      />
    </>
  );
}
