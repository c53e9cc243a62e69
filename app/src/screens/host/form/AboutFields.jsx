import {useTranslation} from 'react-i18next';
import {ruleOf} from '../../../../../rules/eventFields.js';
import {EVENT_TYPES} from '../../../../../rules/fields.js';
import {Choice, TextField} from '../../../components';
import {eventTypeLooks} from '../../../theme';
import PhotoField from './PhotoField';

export default function AboutFields({form, upload}) {
  const {t} = useTranslation();
  return (
    <>
      <TextField
        label={t('host.form.title')}
        placeholder={t('host.form.titleExample')}
        limit={ruleOf('title').maxLength}
        {...form.text('title')}
      />
      <Choice
        label={t('host.form.type')}
        options={EVENT_TYPES.map(value => ({
          value,
          label: t(`common.eventType.${value}`),
          icon: eventTypeLooks[value].icon,
        }))}
        {...form.choice('type')}
      />
      <TextField
        multiline
        label={t('host.form.description')}
        placeholder={t('host.form.descriptionExample')}
        hint={t('host.form.optional')}
        limit={ruleOf('description').maxLength}
        {...form.text('description')}
      />
      <PhotoField form={form} upload={upload} />
    </>
  );
}
