import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, Text} from '../../components';
import {go} from '../../navigation/go';
import {space} from '../../theme';
import Section from './Section';

const SHOWN = 3;

/** The newest few of a list, with the way to the `screen` that has them all. */
export default function Recent({title, emptyText, items, Item, screen}) {
  const {t} = useTranslation();
  const seeAll = items.length > 0 && (
    <Button
      small
      variant="text"
      title={t('me.seeAll')}
      label={t('me.seeAllOf', {title})}
      onPress={() => go(screen)}
    />
  );
  return (
    <Section title={title} action={seeAll}>
      {items.slice(0, SHOWN).map(item => (
        <Item key={item.id} item={item} />
      ))}
      {items.length === 0 && (
        <Text tone="muted" style={styles.empty}>
          {emptyText}
        </Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  empty: {paddingHorizontal: space.md, paddingVertical: space.ms},
});
