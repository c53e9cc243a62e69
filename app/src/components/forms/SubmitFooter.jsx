import {useTranslation} from 'react-i18next';
import useOnline from '../../hooks/useOnline';
import {errorText, isOutcomeUnknown} from '../../utils/errors';
import Button from '../controls/Button';
import Notice from '../feedback/Notice';
import OfflineBanner from '../feedback/OfflineBanner';

/**
 * A form's button for a useWrite: off while offline, "Checking" after a lost reply, and Retry after
 * a failure worth retrying. `feature` names the locale file whose wording of an error comes first.
 */
export default function SubmitFooter({
  title,
  write: {busy, checking, error},
  feature,
  offlineText,
  disabled,
  ...buttonProps
}) {
  const {t} = useTranslation();
  const online = useOnline();
  const idleTitle =
    error && isOutcomeUnknown(error) ? t('common.retry') : title;
  return (
    <>
      <OfflineBanner
        text={checking ? t('common.write.offline') : offlineText}
      />
      <Notice tone="danger" text={online && errorText(error, feature)} />
      <Button
        title={checking ? t('common.write.checking') : idleTitle}
        busy={busy}
        disabled={disabled || !online}
        {...buttonProps}
      />
    </>
  );
}
