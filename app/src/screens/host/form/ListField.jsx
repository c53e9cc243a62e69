import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ruleOf} from '../../../../../rules/eventFields.js';
import {Button, IconButton} from '../../../components';
import {space} from '../../../theme';

/** The rows of the list `name`, each drawn by `children(path, number)`. A new one starts as `blank`. */
export default function ListField({form, name, blank, children}) {
  const {t} = useTranslation();
  const items = form.values[name];
  const setItems = next => form.setFieldValue(name, next);
  return (
    <>
      {items.map((item, index) => (
        <View key={index} style={styles.row}>
          {children(`${name}.${index}`, index + 1)}
          <IconButton
            icon="trash-outline"
            label={t(`host.form.remove.${name}`, {number: index + 1})}
            onPress={() => setItems(items.filter((other, at) => at !== index))}
            style={styles.remove}
          />
        </View>
      ))}
      {items.length < ruleOf(name).maxItems && (
        <Button
          small
          variant="outline"
          icon="add"
          title={t(`host.form.add.${name}`)}
          onPress={() => setItems([...items, blank])}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: space.sm},
  remove: {marginTop: 30},
});
