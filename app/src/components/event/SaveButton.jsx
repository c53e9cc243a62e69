import {useTranslation} from 'react-i18next';
import {IconButton} from '../index';
import useServerSwitch from '../../hooks/useServerSwitch';
import {saveWrite} from '../../store/eventApi';

export default function SaveButton({event: {id, title, saved}, style}) {
  const {t} = useTranslation();
  const [isOn, flip] = useServerSwitch(saved, wanted => saveWrite(id, wanted));
  return (
    <IconButton
      role="switch"
      aria-checked={isOn}
      icon={isOn ? 'bookmark' : 'bookmark-outline'}
      label={t('event.save', {title})}
      onPress={flip}
      style={style}
    />
  );
}
