import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {hasTicket, isActive} from '../../../../rules/application.js';
import {isInstant} from '../../../../rules/eligibility.js';
import {AfterFirstPaint, Card, Icon, Text} from '../index';
import useUser from '../../hooks/useUser';
import {go} from '../../navigation/go';
import {space} from '../../theme';
import {formatDayTime} from '../../utils/format';
import {RefundPolicy} from '../application/Money';
import Booking from './Booking';
import Conditions from './Conditions';
import HostLine from './HostLine';
import IconLine from './IconLine';
import OtherDates from './OtherDates';
import Overview from './Overview';
import {termsFor} from './terms';

function refundNote(event) {
  if (isActive(event.myApplication)) return 'event.refund.frozen';
  return isInstant(event) ? 'apply.ifCalledOff' : 'event.refund.full';
}

function Address({event: {address, addressPublic, myApplication}}) {
  const {t} = useTranslation();
  if (address)
    return (
      <IconLine icon="navigate" selectable>
        {address}
      </IconLine>
    );
  if (addressPublic || hasTicket(myApplication)) return null;
  return (
    <IconLine icon="lock-closed" tone="muted">
      {t('event.venue.afterApproval')}
    </IconLine>
  );
}

function Sections({event, preview}) {
  const {t} = useTranslation();
  const {business, otherDates = []} = event;
  const terms = termsFor(event, useUser()?.gender);
  const openBusiness = () => go('Business', {businessId: business.id});
  return (
    <>
      <Card onPress={preview ? undefined : openBusiness} style={styles.host}>
        <HostLine event={event}>
          {!preview && <Icon name="chevron-forward" />}
        </HostLine>
      </Card>
      <Conditions event={event} terms={terms} preview={preview} />
      {Boolean(event.description) && (
        <Card title={t('event.about')}>
          <Text selectable>{event.description}</Text>
        </Card>
      )}
      {terms && <Booking event={event} terms={terms} />}
      {terms?.feeKrw > 0 && (
        <RefundPolicy
          terms={{...terms, event}}
          note={t(refundNote(event), {when: formatDayTime(event.answerBy)})}
        />
      )}
      <Card title={t('event.venue.title')}>
        <IconLine icon="storefront" selectable>
          {event.venueName}
        </IconLine>
        <Address event={event} />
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
