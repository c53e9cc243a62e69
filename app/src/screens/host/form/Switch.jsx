import {useTranslation} from 'react-i18next';
import {Toggle} from '../../../components';

/** The form's flag `name`, with its words and any hint from the locale files. */
export default function Switch({form, name}) {
  const {t} = useTranslation();
  return (
    <Toggle
      label={t(`host.form.${name}`)}
      hint={t(`host.form.${name}Hint`, {defaultValue: ''})}
      value={form.values[name]}
      onChange={value => form.setFieldValue(name, value)}
    />
  );
}
