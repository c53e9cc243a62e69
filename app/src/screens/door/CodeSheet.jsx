import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {readGuestNumber, readProof} from '../../../../rules/scan.js';
import {Button, OfflineBanner, Row, Sheet, TextField} from '../../components';
import useOnline from '../../hooks/useOnline';
import {numberedName} from '../../utils/people';
import {describeAtDoor} from './guestWords';

// A Korean keyboard would otherwise open in Hangul.
const LATIN_KEYBOARD = Platform.select({
  ios: 'ascii-capable',
  android: 'visible-password',
});

/** A guest number is no secret and easily mistyped, so its guest is shown before the check-in. */
export default function CodeSheet({guests, onProof, onClose}) {
  const {t} = useTranslation();
  const online = useOnline();
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState(false);
  const {code} = readProof({code: typed});
  const number = readGuestNumber(typed);
  const guest = number && guests.find(each => each.guestNumber === number);
  const proof = guest ? {applicationId: guest.applicationId} : code && {code};

  function submit() {
    setTried(true);
    if (!proof) return;
    onClose();
    onProof(proof);
  }

  return (
    <Sheet
      title={t('door.code.open')}
      onClose={onClose}
      footer={<Button title={t('door.code.submit')} onPress={submit} />}>
      <OfflineBanner text={t('door.details.code_needs_signal')} />
      <TextField
        autoFocus
        label={t('door.code.label')}
        hint={t('door.code.hint')}
        error={
          tried && !proof
            ? t(number ? 'door.code.noSuchNumber' : 'door.code.invalid')
            : undefined
        }
        placeholder={online ? '17 / 7F3A-9C21' : '17'}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType={online ? LATIN_KEYBOARD : 'number-pad'}
        returnKeyType="done"
      />
      {guest && (
        <Row
          role="status"
          icon="person-outline"
          title={numberedName(guest)}
          subtitle={describeAtDoor(guest)}
        />
      )}
    </Sheet>
  );
}
