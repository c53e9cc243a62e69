import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, Platform, StyleSheet, View} from 'react-native';
import usePalette from '../../hooks/usePalette';
import {radius, space} from '../../theme';

const COUNT = 3;

/** Pulsing placeholders in the shape of a 'card' or a 'row'. */
export default function Skeleton({shape = 'card'}) {
  const {t} = useTranslation();
  const palette = usePalette();
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const fadeTo = toValue =>
      Animated.timing(opacity, {
        toValue,
        duration: 700,
        isInteraction: false,
        useNativeDriver: Platform.OS !== 'web',
      });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.5), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);

  const bone = {
    backgroundColor: palette.isNavy ? palette.ground : palette.border,
  };
  return (
    <Animated.View
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, {opacity}]}>
      {Array.from({length: COUNT}, (_, index) => (
        <View
          key={index}
          style={[
            styles.frame,
            shape === 'card' && styles.card,
            {backgroundColor: palette.row},
          ]}>
          {shape === 'card' && (
            <>
              <View style={[styles.line, styles.short, bone]} />
              <View style={[styles.line, styles.title, bone]} />
            </>
          )}
          <View style={styles.person}>
            <View style={[styles.disc, bone]} />
            <View style={styles.lines}>
              <View style={[styles.line, styles.short, bone]} />
              <View style={[styles.line, bone]} />
            </View>
          </View>
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: {gap: space.ms},
  frame: {padding: space.md, gap: space.md, borderRadius: radius.row},
  card: {borderRadius: radius.card},
  person: {flexDirection: 'row', alignItems: 'center', gap: space.ms},
  disc: {width: 44, height: 44, borderRadius: radius.round},
  lines: {flex: 1, gap: space.sm},
  line: {height: 14, borderRadius: radius.round},
  short: {width: '35%'},
  title: {width: '75%', height: 24},
});
