import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {colors, size} from '../../theme';
import Checkbox from '../controls/Checkbox';

/** The header's tick for `edit`, from useEditMode. It spins while the remaining pages load. */
export default function SelectAll({edit}) {
  const {t} = useTranslation();
  return edit.loadingAll ? (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.white}
      style={styles.corner}
    />
  ) : (
    <Checkbox
      hideLabel
      label={t('common.edit.selectAll')}
      checked={edit.allState}
      onChange={edit.tickAll}
    />
  );
}

const styles = StyleSheet.create({
  corner: {width: size.touch},
});
