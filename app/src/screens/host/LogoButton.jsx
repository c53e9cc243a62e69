import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {
  Avatar,
  Icon,
  Touchable,
  chooseAction,
  toast,
  toastError,
} from '../../components';
import useWrite from '../../hooks/useWrite';
import {colors, radius} from '../../theme';
import photoUrl from '../../utils/photoUrl';
import usePhotoUpload from './usePhotoUpload';

export default function LogoButton({desk}) {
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
    <Touchable
      label={t('host.logo.change')}
      disabled={busy}
      onPress={desk.logoPhotoId ? changeLogo : pickLogo}>
      <Avatar name={desk.name} uri={photoUrl(desk.logoPhotoId)} />
      <View style={styles.mark}>
        <Icon name="camera" size={12} color={colors.brand} />
      </View>
      {busy && (
        <ActivityIndicator
          aria-label={t('host.form.uploading')}
          color={colors.white}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    right: -3,
    bottom: -3,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: colors.white,
  },
});
