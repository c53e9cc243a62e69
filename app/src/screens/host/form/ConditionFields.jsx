import {useTranslation} from 'react-i18next';
import {ruleOf} from '../../../../../rules/eventFields.js';
import {GENDERS} from '../../../../../rules/fields.js';
import {TextField} from '../../../components';
import Pair from './Pair';
import Switch from './Switch';

const EXAMPLES = {bornFrom: '1992', bornTo: '2000'};

export default function ConditionFields({form}) {
  const {t} = useTranslation();
  return (
    <>
      <Switch form={form} name="limitYears" />
      {form.values.limitYears &&
        GENDERS.map(gender => (
          <Pair key={gender}>
            {Object.entries(EXAMPLES).map(([bound, example]) => (
              <TextField
                key={bound}
                label={t(`host.form.genders.${gender}.${bound}`)}
                placeholder={t('host.form.example', {example})}
                inputMode="numeric"
                {...form.text(`genders.${gender}.${bound}`)}
              />
            ))}
          </Pair>
        ))}
      <TextField
        multiline
        label={t('host.form.conditions')}
        placeholder={t('host.form.conditionsExample')}
        hint={t('host.form.conditionsHint')}
        limit={ruleOf('conditions').maxLength}
        {...form.text('conditions')}
      />
    </>
  );
}
