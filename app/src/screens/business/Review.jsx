import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Avatar, Button, Text} from '../../components';
import useUser from '../../hooks/useUser';
import {colors, radius, space} from '../../theme';
import {formatDate} from '../../utils/format';
import {nameOf} from '../../utils/people';
import {report} from '../../components/safety';
import Stars from './Stars';

export default function Review({review}) {
  const {t} = useTranslation();
  const isMine = useUser().id === review.userId;
  const name = nameOf(review);
  return (
    <View style={styles.card}>
      <View style={styles.top}>
        <View style={styles.author}>
          <Avatar name={review.nickname} size={40} />
          <View style={styles.texts}>
            <Text variant="label">{name}</Text>
            <Stars value={review.rating} />
          </View>
        </View>
        <View style={styles.aside}>
          <Text variant="caption" tone="muted">
            {formatDate(review.createdAt)}
          </Text>
          {!isMine && (
            <Button
              small
              variant="text"
              title={t('safety.report.action')}
              label={t('business.reportReview', {name})}
              onPress={() =>
                report({targetType: 'review', targetId: review.id})
              }
              style={styles.report}
            />
          )}
        </View>
      </View>
      <Text>{review.text}</Text>
      <Text variant="caption" tone="muted" numberOfLines={1}>
        {review.eventTitle}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: space.md,
    gap: space.sm,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.white,
  },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.xs,
  },
  author: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space.sm,
  },
  texts: {flexShrink: 1, gap: 2},
  aside: {flexDirection: 'row', alignItems: 'center'},
  report: {paddingHorizontal: 6, marginRight: -space.sm},
});
