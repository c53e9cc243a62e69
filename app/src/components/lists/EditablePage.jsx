import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {confirm} from '../modals/ask';
import Button from '../controls/Button';
import Page from '../pages/Page';
import SelectAll from './SelectAll';

/**
 * A list page with an edit mode; `edit` comes from useEditMode. `question(count)` gives the
 * confirmation's {title, text}, and `onDelete(items)` resolves whether they are gone.
 */
export default function EditablePage({
  edit,
  title,
  back,
  question,
  onDelete,
  deleteDisabled,
  children,
}) {
  const {t} = useTranslation();
  const [deleting, setDeleting] = useState(false);
  const count = edit.ticked.length;

  async function deleteTicked() {
    const agreed = await confirm({
      ...question(count),
      icon: 'trash-outline',
      confirmTitle: t('common.delete'),
      destructive: true,
    });
    if (!agreed) return;
    setDeleting(true);
    if (await onDelete(edit.ticked)) edit.stop();
    setDeleting(false);
  }

  return (
    <Page
      scroll={false}
      title={edit.editing ? t('common.edit.selected', {count}) : title}
      back={back && !edit.editing}
      left={edit.editing && <SelectAll edit={edit} />}
      right={
        (edit.editing || edit.canEdit) && (
          <Button
            small
            variant="text"
            title={t(edit.editing ? 'common.done' : 'common.edit.start')}
            onPress={edit.editing ? edit.stop : edit.start}
            style={styles.switch}
          />
        )
      }
      footer={
        edit.editing && (
          <Button
            variant="danger"
            title={t('common.delete')}
            busy={deleting}
            disabled={count === 0 || edit.loadingAll || deleteDisabled}
            onPress={deleteTicked}
          />
        )
      }>
      {children}
    </Page>
  );
}

const styles = StyleSheet.create({
  switch: {paddingHorizontal: 0},
});
