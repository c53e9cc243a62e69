import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {cancelProblem, isActive} from '../../../../rules/application.js';
import {Button, Text, toastError} from '../../components';
import useNow from '../../hooks/useNow';
import useOnline from '../../hooks/useOnline';
import {errorText} from '../../utils/errors';
import CancelSheet from './CancelSheet';
import {isOver} from '../../components/application/stage';

/** The way to cancel, or why there is none. The refund is asked of the server at the tap. */
export default function CancelControl({application, refetch}) {
  const {t} = useTranslation();
  const now = useNow();
  const online = useOnline();
  const [isQuoting, setQuoting] = useState(false);
  const [quoted, setQuoted] = useState(null);
  if (!isActive(application) || isOver(application, now)) return null;

  const code = cancelProblem(application, application.event, now);
  if (code)
    return (
      <Text variant="caption" tone="muted" center>
        {errorText({code}, 'myEvents')}
      </Text>
    );

  async function ask() {
    setQuoting(true);
    const {data, error} = await refetch();
    setQuoting(false);
    if (error) toastError(error);
    else setQuoted(data);
  }

  // A payment that lands while the sheet is open changes what cancelling costs.
  const isQuoteCurrent =
    quoted && quoted.payment?.paidAt === application.payment?.paidAt;
  return (
    <>
      <Button
        variant="dangerText"
        title={t('myEvents.cancel.open')}
        busy={isQuoting}
        disabled={!online}
        onPress={ask}
      />
      {isQuoteCurrent && (
        <CancelSheet
          application={application}
          quotedKrw={quoted.refundQuoteKrw}
          onClose={() => setQuoted(null)}
        />
      )}
    </>
  );
}
