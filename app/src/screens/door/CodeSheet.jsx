import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {readProof} from '../../../../rules/scan.js';
import {Button, OfflineBanner, Sheet, TextField} from '../../components';
import useOnline from '../../hooks/useOnline';
import {go} from '../../navigation/go';

// A Korean keyboard would otherwise open in Hangul.
const LATIN_KEYBOARD = Platform.select({
  ios: 'ascii-capable',
  android: 'visible-password',
});

export default function CodeSheet({eventId, onCode, onClose}) {
  const {t} = useTranslation();
  const online = useOnline();
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState(false);
  const {code} = readProof({code: typed});

  function submit() {
    setTried(true);
    if (!code) return;
    onClose();
    onCode(code);
  }

  return (
    <Sheet
      title={t('door.code.open')}
      onClose={onClose}
      footer={<Button title={t('door.code.submit')} onPress={submit} />}>
      <OfflineBanner text={t('door.details.code_needs_signal')} />
      {!online && (
        <Button
          variant="secondary"
          title={t('door.findOnList')}
          onPress={() => go('Guests', {eventId})}
        />
      )}
      <TextField
        autoFocus
        label={t('door.code.label')}
        hint={t('door.code.hint')}
        error={tried && !code ? t('door.code.invalid') : undefined}
        placeholder="7F3A-9C21"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType={LATIN_KEYBOARD}
        returnKeyType="done"
      />
    </Sheet>
  );
}
