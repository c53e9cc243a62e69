import {useTranslation} from 'react-i18next';
import {Button, Card, Fact, Notice, Text} from '../../../components';
import useOnline from '../../../hooks/useOnline';
import {formatWon} from '../../../utils/format';

/** An event's or a month's money. `sheet` is useCsvExport's result. */
export default function Totals({totals, sheet, style}) {
  const {t} = useTranslation();
  const online = useOnline();
  const line = (name, sign = 1) => (
    <Fact
      label={t(`host.takings.${name}`)}
      value={formatWon(sign * totals[`${name}Krw`])}
      total={name === 'net' || name === 'door'}
    />
  );
  return (
    <Card style={style}>
      {line('charged')}
      {line('refunded', -1)}
      {line('owed', -1)}
      {line('net')}
      <Text variant="caption" tone="muted">
        {t('host.takings.note', {count: totals.paymentCount})}
      </Text>
      {totals.doorKrw > 0 && (
        <>
          {line('door')}
          <Text variant="caption" tone="muted">
            {t('host.takings.doorNote')}
          </Text>
        </>
      )}
      <Notice
        tone="warning"
        text={totals.owedKrw > 0 && t('host.takings.owedHint')}
      />
      <Button
        small
        variant="secondary"
        icon="download-outline"
        title={t('host.takings.export')}
        busy={sheet.busy}
        disabled={!online}
        onPress={sheet.run}
      />
    </Card>
  );
}
