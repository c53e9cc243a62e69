import {useTranslation} from 'react-i18next';
import {isStaffOf} from '../../../../rules/staff.js';
import {IconButton, chooseAction} from '../index';
import useUser from '../../hooks/useUser';
import {report} from '../safety';
import {shareEvent} from './share';

export default function EventMenu({event}) {
  const {t} = useTranslation();
  const isOwn = isStaffOf(useUser(), event);

  async function open() {
    const choice = await chooseAction({
      title: event.title,
      options: [
        {value: 'share', label: t('event.share.action'), icon: 'share-outline'},
        !isOwn && {
          value: 'report',
          label: t('safety.report.action'),
          icon: 'flag-outline',
          danger: true,
        },
      ].filter(Boolean),
    });
    if (choice === 'share') await shareEvent(event);
    if (choice === 'report')
      await report({targetType: 'event', targetId: event.id});
  }

  return (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('event.menu')}
      onPress={open}
    />
  );
}
