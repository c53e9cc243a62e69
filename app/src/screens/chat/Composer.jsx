import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, TextInput, View} from 'react-native';
import {messageText} from '../../../../rules/chat.js';
import {cleanText, textLength} from '../../../../rules/text.js';
import {Field, IconButton} from '../../components';
import {isSendKey} from '../../services/browser/browserPage';
import {colors, radius, size, space} from '../../theme';
import {ruleText} from '../../utils/errors';

const LIMIT = messageText.maxLength;
const LINE_HEIGHT = 22;

/** The limit only disables sending: cutting the text would break a syllable being composed. */
export default function Composer({text, onChange, onSend, disabled}) {
  const {t} = useTranslation();
  const length = textLength(text);
  const tooLong = length > LIMIT;
  const canSend = !disabled && !tooLong && length > 0;
  const send = () => onSend(cleanText(text));

  function sendOnEnter(event) {
    if (!isSendKey(event.nativeEvent)) return;
    event.preventDefault();
    if (canSend) send();
  }

  return (
    <Field error={tooLong && `${ruleText('maxLength', LIMIT)} (${length})`}>
      <View style={styles.bar}>
        <TextInput
          multiline
          aria-label={t('chat.input')}
          aria-invalid={tooLong}
          placeholder={t('chat.placeholder')}
          placeholderTextColor={colors.muted}
          value={text}
          onChangeText={onChange}
          onKeyPress={sendOnEnter}
          style={[styles.input, tooLong && styles.tooLong]}
        />
        <IconButton
          icon="arrow-up"
          color={colors.white}
          label={t('chat.send')}
          disabled={!canSend}
          onPress={send}
          style={styles.send}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', alignItems: 'flex-end', gap: space.sm},
  input: {
    flex: 1,
    minHeight: size.touch,
    maxHeight: size.touch + 4 * LINE_HEIGHT,
    paddingHorizontal: space.md,
    paddingTop: 10,
    paddingBottom: 10,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.white,
    color: colors.ink,
    fontSize: 16,
    lineHeight: LINE_HEIGHT,
    // Phones grow a multiline input by themselves.
    ...Platform.select({web: {fieldSizing: 'content'}}),
  },
  tooLong: {borderColor: colors.danger},
  send: {backgroundColor: colors.brand},
});
