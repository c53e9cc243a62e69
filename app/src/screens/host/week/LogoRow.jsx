import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {
  Avatar,
  Row,
  chooseAction,
  toast,
  toastError,
} from '../../../components';
import useWrite from '../../../hooks/useWrite';
import {colors} from '../../../theme';
import photoUrl from '../../../utils/photoUrl';
import usePhotoUpload from '../usePhotoUpload';

export default function LogoRow({desk}) {
  const {t} = useTranslation();
  const upload = usePhotoUpload();
  const save = useWrite(photoId => ({
    method: 'PUT',
    url: '/host/logo',
    data: {photoId},
    invalidates: ['HostEvents', 'Business', 'Event', 'Events', 'Home'],
  }));
  const busy = upload.busy || save.busy;

  async function setLogo(photoId) {
    const {ok, error} = await save.run(photoId);
    if (ok) toast(t(`host.logo.${photoId ? 'set' : 'removed'}`), 'success');
    toastError(error, 'host');
  }

  async function pickLogo() {
    const {photoIds, error} = await upload.pick(1);
    if (photoIds.length > 0) await setLogo(photoIds[0]);
    else toastError(error, 'host');
  }

  async function changeLogo() {
    const choice = await chooseAction({
      title: t('host.logo.title'),
      options: [
        {value: 'pick', label: t('host.logo.pick'), icon: 'image-outline'},
        {
          value: 'remove',
          label: t('host.logo.remove'),
          icon: 'trash-outline',
          danger: true,
        },
      ],
    });
    if (choice === 'pick') await pickLogo();
    if (choice === 'remove') await setLogo(null);
  }

  return (
    <Row
      icon="image-outline"
      title={t('host.logo.change')}
      label={t('host.logo.change')}
      disabled={busy}
      onPress={desk.logoPhotoId ? changeLogo : pickLogo}
      right={
        busy ? (
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={colors.brand}
          />
        ) : (
          <Avatar name={desk.name} uri={photoUrl(desk.logoPhotoId)} size={32} />
        )
      }
    />
  );
}
