import {useTranslation} from 'react-i18next';
import {GENDERS} from '../../../../../rules/fields.js';
import {Sheet, Text} from '../../../components';
import EventBody from '../../../components/event/EventBody';
import EventTile from '../../../components/event/EventTile';
import {bodyOf} from './formValues';

/** The Event that guests would be sent if these values were published. */
function previewOf(values, saved, desk) {
  const body = bodyOf(values, saved);
  const approvedCount = saved?.approvedCount ?? 0;
  const withCount = gender => ({
    ...body.genders[gender],
    approvedCount: saved?.genders[gender].approvedCount ?? 0,
  });
  return {
    ...body,
    address: body.addressPublic ? body.address : undefined,
    status: 'open',
    approvedCount,
    seatsLeft: Math.max(body.capacity - approvedCount, 0),
    myFeeKrw: body.feeKrw,
    myApplication: null,
    genders: Object.fromEntries(
      GENDERS.map(gender => [gender, withCount(gender)]),
    ),
    business: {...desk, id: desk.businessId},
  };
}

export default function PreviewSheet({values, event, desk, onClose}) {
  const {t} = useTranslation();
  const preview = previewOf(values, event, desk);
  const caption = name => (
    <Text variant="label" tone="muted">
      {t(`host.form.${name}`)}
    </Text>
  );
  return (
    <Sheet title={t('host.form.preview')} onClose={onClose}>
      {caption('previewList')}
      <EventTile preview event={preview} />
      {caption('previewDetail')}
      <EventBody preview event={preview} />
    </Sheet>
  );
}
