import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {handOverUrl} from '../../../../rules/inAppBrowsers.js';
import Text from '../../components/content/Text';
import Button from '../../components/controls/Button';
import Notice from '../../components/feedback/Notice';
import {copyText} from '../../services/otherApps/clipboard';

/** Takes the place of Google's button inside `app`: leaves for the system's browser, or shows how. */
export default function InAppBrowser({app}) {
  const {t} = useTranslation();
  const {href} = window.location;
  const handOver = handOverUrl(navigator.userAgent, href);
  const [copy, setCopy] = useState(null);
  useEffect(() => {
    // An intent needs a tap, and without one its fallback would load this page for ever.
    if (app === 'kakaotalk') window.location.assign(handOver);
  }, [app, handOver]);

  return (
    <>
      <Notice text={`${t('auth.inApp.why')} ${t(`auth.inApp.how.${app}`)}`} />
      {Boolean(handOver) && (
        <Button
          icon="open-outline"
          title={t('auth.inApp.open')}
          onPress={() => window.location.assign(handOver)}
        />
      )}
      <Button
        variant="secondary"
        icon={copy === 'done' ? 'checkmark' : 'copy-outline'}
        title={t(copy === 'done' ? 'common.copied' : 'auth.inApp.copy')}
        onPress={() =>
          copyText(href).then(
            () => setCopy('done'),
            () => setCopy('refused'),
          )
        }
      />
      {copy === 'refused' && <Text selectable>{href}</Text>}
    </>
  );
}
