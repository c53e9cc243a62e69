import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {isActive} from '../../../../rules/application.js';
import {AfterFirstPaint, Card, Icon, Text} from '../index';
import {go} from '../../navigation/go';
import {colors, space} from '../../theme';
import {formatDayTime} from '../../utils/format';
import {placeName} from '../../utils/places';
import Conditions from './Conditions';
import Gallery from './Gallery';
import HostLine from './HostLine';
import IconLine from './IconLine';
import OtherDates from './OtherDates';
import Overview from './Overview';
import RefundSteps from './RefundSteps';

function Sections({event, preview}) {
  const {t} = useTranslation();
  const {business, myFeeKrw, otherDates = []} = event;
  const openBusiness = () => go('Business', {businessId: business.id});
  return (
    <>
      {event.photoIds.length > 0 && <Gallery photoIds={event.photoIds} />}
      <Card onPress={preview ? undefined : openBusiness} style={styles.host}>
        <HostLine event={event}>
          {!preview && <Icon name="chevron-forward" />}
        </HostLine>
      </Card>
      <Conditions event={event} preview={preview} />
      {Boolean(event.description) && (
        <Card title={t('event.about')}>
          <Text selectable>{event.description}</Text>
        </Card>
      )}
      {myFeeKrw > 0 && (
        <Card title={t('event.refund.title')}>
          <RefundSteps {...event} feeKrw={myFeeKrw} />
          <Text variant="caption" tone="muted">
            {t('event.refund.full', {when: formatDayTime(event.answerBy)})}
          </Text>
          {isActive(event.myApplication) && (
            <Text variant="caption" tone="muted">
              {t('event.refund.frozen')}
            </Text>
          )}
        </Card>
      )}
      <Card title={t('event.venue.title')}>
        <IconLine icon="location" color={colors.place} selectable>
          {`${event.venueName} · ${placeName(event)}`}
        </IconLine>
        {event.address && !preview ? (
          <IconLine icon="navigate" selectable>
            {event.address}
          </IconLine>
        ) : (
          <IconLine icon="lock-closed" tone="muted">
            {t('event.venue.afterApproval')}
          </IconLine>
        )}
      </Card>
      {otherDates.length > 0 && <OtherDates events={otherDates} />}
    </>
  );
}

/** The cards of an event's page, with `notices` under the first. A `preview` has no links and no verdict. */
export default function EventBody({event, preview, notices}) {
  return (
    <>
      <Overview event={event} preview={preview} />
      {notices}
      <AfterFirstPaint>
        <Sections event={event} preview={preview} />
      </AfterFirstPaint>
    </>
  );
}

const styles = StyleSheet.create({host: {paddingVertical: space.ms}});
