import {useTranslation} from 'react-i18next';
import {Chip, toast} from '../index';
import useServerSwitch from '../../hooks/useServerSwitch';
import {askToNotify} from '../../services/notifications/PushService';
import {followWrite} from '../../store/businessApi';

export default function FollowButton({
  business: {id, name, following},
  ...chipProps
}) {
  const {t} = useTranslation();
  const [isOn, flip] = useServerSwitch(following, wanted =>
    followWrite(id, wanted),
  );
  async function press() {
    if (!(await flip()) || isOn) return;
    toast(t('business.follow.done'), 'success');
    askToNotify();
  }
  const title = t(isOn ? 'business.follow.on' : 'business.follow.off');
  return (
    <Chip
      role="switch"
      selected={isOn}
      icon={isOn ? 'checkmark' : 'add'}
      title={title}
      label={`${name}, ${title}`}
      onPress={press}
      {...chipProps}
    />
  );
}
