import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {STAFF_ROLES} from '../../../../../rules/staff.js';
import {
  Button,
  chooseAction,
  Sheet,
  SubmitFooter,
  Text,
  toast,
  toastError,
} from '../../../components';
import useWrite from '../../../hooks/useWrite';
import {copyText} from '../../../services/otherApps/clipboard';
import {formatDayTime} from '../../../utils/format';

function InviteSheet({invite, onClose}) {
  const {t} = useTranslation();
  const copy = () =>
    copyText(invite.inviteCode).then(
      () => toast(t('common.copied'), 'success'),
      toastError,
    );
  return (
    <Sheet
      title={t(`me.team.inviteFor.${invite.staffRole}`)}
      onClose={onClose}
      footer={<Button title={t('me.team.copy')} onPress={copy} />}>
      <Text variant="screen" center selectable>
        {invite.inviteCode}
      </Text>
      <Text>{t('me.team.howToJoin')}</Text>
      <Text tone="muted">
        {t('me.team.codeLimits', {until: formatDayTime(invite.expiresAt)})}
      </Text>
    </Sheet>
  );
}

export default function InviteButton() {
  const {t} = useTranslation();
  const [invite, setInvite] = useState(null);
  const create = useWrite(staffRole => ({
    url: '/host/invites',
    data: {staffRole},
    invalidates: ['Business'],
  }));

  async function chooseRole() {
    const staffRole = await chooseAction({
      title: t('me.team.chooseRole'),
      options: STAFF_ROLES.map(value => ({
        value,
        label: t(`me.roles.${value}`),
        hint: t(`me.team.rights.${value}`),
      })),
    });
    if (!staffRole) return;
    const {ok, data} = await create.run(staffRole);
    if (ok) setInvite({...data, staffRole});
  }

  return (
    <>
      <SubmitFooter
        title={t('me.team.invite')}
        write={create}
        onPress={chooseRole}
      />
      {invite && (
        <InviteSheet invite={invite} onClose={() => setInvite(null)} />
      )}
    </>
  );
}
