import {StyleSheet, View} from 'react-native';
import {Avatar, Icon, Text} from '../index';
import {colors, eventTypeLooks, space} from '../../theme';
import photoUrl from '../../utils/photoUrl';
import {ratingText} from './wording';

/** The hosting business with its rating. `children` end the line. */
export default function HostLine({event: {business, type}, children}) {
  return (
    <View style={styles.line}>
      <Avatar
        uri={photoUrl(business.logoPhotoId)}
        {...eventTypeLooks[type]}
        size={42}
      />
      <View style={styles.words}>
        <Text variant="label" numberOfLines={2}>
          {business.name}
        </Text>
        <View style={styles.rating}>
          {business.reviewCount > 0 && (
            <Icon name="star" size={12} color={colors.star} />
          )}
          <Text variant="caption" tone="muted" style={styles.words}>
            {ratingText(business)}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: 10},
  words: {flex: 1},
  rating: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
});
