import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  Card,
  Fact,
  Icon,
  Page,
  PagedList,
  StatusPill,
  Text,
} from '../../components';
import {go} from '../../navigation/go';
import {useMyPaymentsInfiniteQuery} from '../../store/applicationsApi';
import {itemsOf} from '../../store/paging';
import {colors} from '../../theme';
import {formatWon} from '../../utils/format';
import {
  ReceiptSheet,
  RefundLines,
  stamp,
} from '../../components/application/Receipt';

const TONES = {
  authorized: 'warning',
  captured: 'success',
  failed: 'danger',
  refunding: 'warning',
};

const openApplication = ({applicationId}) => go('Application', {applicationId});

function PaymentTile({payment, onPress}) {
  const {t} = useTranslation();
  const {status, paidAt, createdAt, amountKrw, refundOwedKrw} = payment;
  const state = refundOwedKrw > 0 ? 'refunding' : status;
  return (
    <Card onPress={onPress}>
      <View style={styles.top}>
        <StatusPill
          tone={TONES[state]}
          label={t([`myEvents.state.${state}`, `me.payments.${state}`])}
        />
        <Icon name="chevron-forward" size={18} color={colors.muted} />
      </View>
      <Text variant="section" numberOfLines={2}>
        {payment.eventTitle}
      </Text>
      <Fact
        label={t(`myEvents.history.${paidAt ? 'captured' : status}`)}
        hint={stamp(paidAt ?? createdAt)}
        value={formatWon(amountKrw)}
      />
      <RefundLines refunds={payment.refunds} />
    </Card>
  );
}

export default function Payments() {
  const {t} = useTranslation();
  const query = useMyPaymentsInfiniteQuery();
  const [openId, setOpenId] = useState(null);
  const opened = itemsOf(query.currentData).find(({id}) => id === openId);
  return (
    <Page back title={t('me.payments.title')} scroll={false}>
      <PagedList
        query={query}
        skeleton="row"
        renderItem={({item}) => (
          <PaymentTile
            payment={item}
            onPress={() =>
              item.paidAt ? setOpenId(item.id) : openApplication(item)
            }
          />
        )}
        empty={{
          icon: 'receipt-outline',
          title: t('me.payments.empty'),
          hint: t('myEvents.history.emptyHint'),
          action: {title: t('common.findEvents'), onPress: () => go('Explore')},
        }}
      />
      {opened && (
        <ReceiptSheet
          payment={opened}
          onClose={() => setOpenId(null)}
          footer={
            <Button
              title={t('ticket.toApplication')}
              onPress={() => openApplication(opened)}
            />
          }
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
