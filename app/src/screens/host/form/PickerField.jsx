import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import {Field, Row, Sheet} from '../../../components';
import usePalette from '../../../hooks/usePalette';

/** A field whose value is chosen in a sheet, which `children(close)` fills. */
export default function PickerField({label, shown, icon, error, children}) {
  const {t} = useTranslation();
  const palette = usePalette();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const title = shown || t('host.form.choose');
  return (
    <Field label={label} error={error}>
      <Row
        icon={icon}
        title={title}
        label={`${label}: ${title}`}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
        style={[
          styles.row,
          {borderColor: error ? palette.danger : palette.row},
        ]}
      />
      {open && (
        <Sheet title={label} onClose={close}>
          {children(close)}
        </Sheet>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 51,
    paddingLeft: 14,
    paddingRight: 6,
    gap: 6,
    borderWidth: 1.5,
  },
});
