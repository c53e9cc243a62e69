import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {colors, radius, shadow, space} from '../../theme';
import watchPulls from '../../services/browser/pulls.web';
import Icon from '../content/Icon';

const DISC_SIZE = 36;

/** react-native-web's RefreshControl does nothing. A ScrollView puts itself in as `children`. */
export default function PullToRefresh({
  refreshing,
  onRefresh,
  style,
  children,
}) {
  const {t} = useTranslation();
  const frame = useRef(null);
  const [progress, setProgress] = useState(0);
  const refresh = useEffectEvent(() => refreshing || onRefresh());
  useEffect(
    () =>
      watchPulls(frame.current.firstElementChild, {
        onProgress: setProgress,
        onPulled: () => refresh(),
      }),
    [],
  );

  const shown = refreshing ? 1 : progress;
  return (
    <View ref={frame} style={[styles.frame, style]}>
      {children}
      {shown > 0 && (
        <View style={[styles.disc, {top: shown * space.lg, opacity: shown}]}>
          {refreshing ? (
            <ActivityIndicator
              aria-label={t('common.refreshing')}
              color={colors.brand}
            />
          ) : (
            <Icon
              name={progress < 1 ? 'arrow-down' : 'refresh'}
              size={20}
              color={colors.brand}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {flexGrow: 1, flexShrink: 1},
  disc: {
    position: 'absolute',
    alignSelf: 'center',
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.white,
    pointerEvents: 'none',
    ...shadow.float,
  },
});
