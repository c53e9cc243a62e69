import {useTranslation} from 'react-i18next';
import {Icon, PagedList, Row} from '../../components';
import {lookOf, titleOf} from '../../components/door/verdicts';
import {useScanLogInfiniteQuery} from '../../store/doorApi';
import {space, tones} from '../../theme';
import {formatMoment} from '../../utils/format';
import {nameOf, numberedName} from '../../utils/people';

function Entry({
  result,
  method,
  offline,
  happenedAt,
  guest,
  guestNumber,
  staff,
}) {
  const {t} = useTranslation();
  const verdict = {code: result};
  const {tone, icon} = lookOf(verdict);
  const how = [
    nameOf(staff),
    t(`door.log.${method}`),
    offline && t('door.log.offline'),
  ];
  return (
    <Row
      left={<Icon name={icon} size={24} color={tones[tone].text} />}
      title={[guest && numberedName({...guest, guestNumber}), titleOf(verdict)]
        .filter(Boolean)
        .join(' · ')}
      subtitle={how.filter(Boolean).join(' · ')}
      value={formatMoment(happenedAt)}
    />
  );
}

/** Every staff phone's scans and undos, newest first. */
export default function ScanLog({eventId, header}) {
  const {t} = useTranslation();
  return (
    <PagedList
      query={useScanLogInfiniteQuery(eventId)}
      header={header}
      gap={space.sm}
      skeleton="row"
      empty={{
        icon: 'scan-outline',
        title: t('door.log.empty'),
        hint: t('door.log.emptyHint'),
      }}
      renderItem={({item}) => <Entry {...item} />}
    />
  );
}
