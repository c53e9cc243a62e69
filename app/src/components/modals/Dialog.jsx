import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {colors, radius, space, tones} from '../../theme';
import Button from '../controls/Button';
import Icon from '../content/Icon';
import Surface from '../pages/Surface';
import Text from '../content/Text';

export default function Dialog({
  title,
  text,
  icon,
  destructive,
  confirmTitle,
  cancelTitle,
  onAnswer,
}) {
  const {t} = useTranslation();
  const tone = destructive ? tones.danger : tones.info;
  return (
    <Surface style={styles.dialog}>
      <ScrollView contentContainerStyle={styles.body}>
        <View style={[styles.disc, {backgroundColor: tone.tint}]}>
          <Icon
            name={
              icon ??
              (destructive ? 'alert-circle-outline' : 'help-circle-outline')
            }
            size={30}
            color={tone.text}
          />
        </View>
        <Text variant="bar" heading center>
          {title}
        </Text>
        {Boolean(text) && (
          <Text tone="muted" center>
            {text}
          </Text>
        )}
      </ScrollView>
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          title={cancelTitle ?? t('common.cancel')}
          onPress={() => onAnswer(false)}
          style={styles.button}
        />
        <Button
          variant={destructive ? 'danger' : 'primary'}
          title={confirmTitle ?? t('common.ok')}
          onPress={() => onAnswer(true)}
          style={styles.button}
        />
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    margin: space.lg,
    padding: 20,
    gap: 20,
    borderRadius: radius.card,
    backgroundColor: colors.white,
  },
  body: {gap: space.sm},
  disc: {
    alignSelf: 'center',
    width: 60,
    height: 60,
    marginVertical: space.xs,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  buttons: {flexDirection: 'row', gap: space.sm},
  button: {flex: 1, paddingHorizontal: space.sm},
});
