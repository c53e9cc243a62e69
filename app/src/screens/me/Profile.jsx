import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {isManager, isStaff} from '../../../../rules/staff.js';
import {Avatar, Pill, Text} from '../../components';
import useUser from '../../hooks/useUser';
import {colors, space} from '../../theme';
import {formatDate} from '../../utils/format';

export default function Profile() {
  const {t} = useTranslation();
  const user = useUser();
  return (
    <View style={styles.profile}>
      <Avatar name={user.nickname} size={72} style={styles.avatar} />
      <View style={styles.texts}>
        <Text variant="card" heading>
          {user.nickname}
        </Text>
        <Text tone="muted">
          {`${t(`common.person.${user.gender}`)} · ${formatDate(user.birthDate)}`}
        </Text>
        {isStaff(user) && (
          <Pill
            tone="info"
            icon="storefront"
            label={t(isManager(user) ? 'me.roles.manager' : 'me.roles.door')}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  profile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.sm,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  avatar: {borderWidth: 3, borderColor: colors.white},
  texts: {flex: 1, gap: 2},
});
