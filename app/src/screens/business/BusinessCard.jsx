import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {isStaffOf} from '../../../../rules/staff.js';
import {Avatar, Button, Card, Pill, Text} from '../../components';
import useUser from '../../hooks/useUser';
import {colors, space} from '../../theme';
import photoUrl from '../../utils/photoUrl';
import {regionName} from '../../utils/places';
import FollowButton from '../../components/event/FollowButton';
import {ratingText} from '../../components/event/wording';

const AVATAR_SIZE = 100;
const LEGAL_FIELDS = [
  'legalName',
  'representative',
  'registrationNumber',
  'mailOrderNumber',
  'address',
  'phone',
  'email',
];

export default function BusinessCard({business}) {
  const {t} = useTranslation();
  const [showsLegal, setShowsLegal] = useState(false);
  const isOwn = isStaffOf(useUser(), {businessId: business.id});
  const {name, description, logoPhotoId} = business;
  const legalFields = LEGAL_FIELDS.filter(field => business[field]);
  return (
    <Card style={styles.card}>
      <Avatar
        name={name}
        uri={photoUrl(logoPhotoId)}
        size={AVATAR_SIZE}
        style={styles.avatar}
      />
      <Text variant="card" heading center>
        {name}
      </Text>
      <View style={styles.pills}>
        <Pill
          icon="location"
          iconColor={colors.place}
          label={regionName(business.region)}
        />
        <Pill
          icon="star"
          iconColor={colors.star}
          label={ratingText(business)}
        />
      </View>
      {Boolean(description) && (
        <Text tone="muted" center>
          {description}
        </Text>
      )}
      {!isOwn && <FollowButton business={business} style={styles.follow} />}
      {legalFields.length > 0 && (
        <Button
          small
          variant="text"
          icon={showsLegal ? 'chevron-up' : 'chevron-down'}
          title={t('business.legal.title')}
          aria-expanded={showsLegal}
          onPress={() => setShowsLegal(!showsLegal)}
          style={styles.toggle}
        />
      )}
      {showsLegal &&
        legalFields.map(field => (
          <View key={field} style={styles.fact}>
            <Text variant="caption" tone="muted" style={styles.factName}>
              {t(`business.legal.${field}`)}
            </Text>
            <Text variant="caption" selectable style={styles.factValue}>
              {business[field]}
            </Text>
          </View>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {marginTop: AVATAR_SIZE / 2, paddingTop: 0},
  avatar: {
    alignSelf: 'center',
    marginTop: -AVATAR_SIZE / 2,
    borderWidth: 4,
    borderColor: colors.white,
  },
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 6,
  },
  follow: {alignSelf: 'center', minWidth: 140},
  toggle: {marginVertical: -space.xs},
  fact: {flexDirection: 'row', gap: space.sm},
  factName: {flex: 2},
  factValue: {flex: 3},
});
