import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, Touchable} from '../../components';
import {colors, size} from '../../theme';

const RATINGS = [1, 2, 3, 4, 5];

/** A rating to read, or with `onChange` one to choose. */
export default function Stars({value, label, onChange}) {
  const {t} = useTranslation();
  const words = count => t('business.stars', {count});
  const star = (rating, starSize) => (
    <Icon
      key={rating}
      name={rating <= value ? 'star' : 'star-outline'}
      size={starSize}
      color={colors.star}
    />
  );
  if (!onChange)
    return (
      <View accessible role="img" aria-label={words(value)} style={styles.row}>
        {RATINGS.map(rating => star(rating, 14))}
      </View>
    );
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {RATINGS.map(rating => (
        <Touchable
          key={rating}
          role="radio"
          aria-checked={rating === value}
          label={words(rating)}
          onPress={() => onChange(rating)}
          style={styles.choice}>
          {star(rating, 36)}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 2},
  choice: {
    width: size.touch + 4,
    height: size.touch + 4,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
