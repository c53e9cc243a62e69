import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, confirm, Row, Text, toastError} from '../../../components';
import useOnline from '../../../hooks/useOnline';
import useWrite from '../../../hooks/useWrite';
import {space} from '../../../theme';
import {formatDayTime} from '../../../utils/format';

function OpenInvite({invite}) {
  const {t} = useTranslation();
  const online = useOnline();
  const withdrawal = useWrite(() => ({
    method: 'DELETE',
    url: `/host/invites/${invite.id}`,
    invalidates: ['Business'],
  }));

  async function withdraw() {
    const agreed = await confirm({
      title: t('me.team.withdrawQuestion'),
      text: t('me.team.withdrawEffect'),
      confirmTitle: t('common.delete'),
      destructive: true,
    });
    if (agreed) toastError((await withdrawal.run()).error);
  }

  return (
    <Row
      title={t(`me.team.inviteFor.${invite.staffRole}`)}
      subtitle={t('me.team.validUntil', {
        until: formatDayTime(invite.expiresAt),
      })}
      right={
        <Button
          small
          round
          variant="secondary"
          title={t('common.delete')}
          busy={withdrawal.busy}
          disabled={!online}
          onPress={withdraw}
        />
      }
    />
  );
}

export default function OpenInvites({invites = []}) {
  const {t} = useTranslation();
  if (invites.length === 0) return null;
  return (
    <View style={styles.invites}>
      <Text variant="section" heading>
        {t('me.team.openInvites')}
      </Text>
      {invites.map(invite => (
        <OpenInvite key={invite.id} invite={invite} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  invites: {gap: space.sm, paddingTop: space.md},
});
