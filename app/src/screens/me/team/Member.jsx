import {useTranslation} from 'react-i18next';
import {STAFF_ROLES} from '../../../../../rules/staff.js';
import {
  chooseAction,
  confirm,
  Row,
  toast,
  toastError,
} from '../../../components';
import useOnline from '../../../hooks/useOnline';
import useUser from '../../../hooks/useUser';
import useWrite from '../../../hooks/useWrite';

const ROLE_ICONS = {manager: 'briefcase-outline', door: 'qr-code-outline'};

export default function Member({member}) {
  const {t} = useTranslation();
  const online = useOnline();
  const isMe = useUser().id === member.id;
  const otherRole = STAFF_ROLES.find(role => role !== member.staffRole);
  const removal = isMe ? 'leave' : 'remove';
  const change = useWrite(action => ({
    url: `/host/staff/${member.id}`,
    ...(action === removal
      ? {method: 'DELETE'}
      : {method: 'PATCH', data: {staffRole: action}}),
    invalidates: ['Business', 'Me'],
  }));

  async function offerChanges() {
    const word = (action, part) =>
      t(`me.team.changes.${action}.${part}`, {name: member.nickname});
    const action = await chooseAction({
      title: member.nickname,
      options: [
        {
          value: otherRole,
          label: word(otherRole, 'action'),
          icon: 'swap-horizontal',
        },
        {
          value: removal,
          label: word(removal, 'action'),
          icon: 'person-remove-outline',
          danger: true,
        },
      ],
    });
    const agreed =
      action &&
      (await confirm({
        title: word(action, 'question'),
        text: t(
          action === removal
            ? 'me.team.removalEffect'
            : `me.team.rights.${action}`,
        ),
        confirmTitle:
          action === removal ? word(action, 'action') : t('me.team.change'),
        destructive: action === removal,
      }));
    if (!agreed) return;
    const {ok, error} = await change.run(action);
    if (ok) toast(word(action, 'done'), 'success');
    toastError(error);
  }

  const facts = [
    t(`me.roles.${member.staffRole}`),
    isMe && t('me.team.me'),
    member.suspended && t('me.team.suspended'),
  ];
  return (
    <Row
      icon={ROLE_ICONS[member.staffRole]}
      title={member.nickname}
      subtitle={facts.filter(Boolean).join(' · ')}
      disabled={!online || change.busy}
      onPress={offerChanges}
    />
  );
}
