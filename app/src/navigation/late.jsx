import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import EmptyState from '../components/feedback/EmptyState';
import Skeleton from '../components/feedback/Skeleton';
import Surface from '../components/pages/Surface';
import useObservable from '../hooks/useObservable';
import useOnline from '../hooks/useOnline';
import {reloadApp} from '../services/browser/appFiles';
import {colors, space} from '../theme';
import {createObservable} from '../utils/observable';

// What each `load` has given, so that its other components need no wait.
const modules = new WeakMap();

function Failure({tries, onRetry}) {
  const {t} = useTranslation();
  // With the server in reach, a chunk that stays missing has gone with an upgrade.
  const isOutdated = useOnline() && tries > 0;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('common.loadFailed')}
      hint={t(isOutdated ? 'common.outdated' : 'errors.network')}
      action={
        isOutdated
          ? {title: t('common.reload'), onPress: reloadApp}
          : {title: t('common.retry'), onPress: onRetry}
      }
    />
  );
}

/**
 * A component whose code a browser downloads when it is first drawn: `late(() => import('./x'))`.
 * React.lazy would remember a failed download for good. An `unseen` one draws nothing meanwhile.
 */
export default function late(load, name = 'default', {unseen} = {}) {
  if (!modules.has(load)) modules.set(load, createObservable(null));
  const loaded = modules.get(load);
  return function Late(props) {
    const Component = useObservable(loaded)?.[name];
    const [tries, setTries] = useState(0);
    const [failedTry, setFailedTry] = useState(null);
    const online = useOnline();
    useEffect(() => {
      if (!Component) load().then(loaded.set, () => setFailedTry(tries));
    }, [Component, online, tries]);

    if (Component) return <Component {...props} />;
    if (unseen) return null;
    return (
      <Surface style={styles.waiting}>
        {failedTry === tries ? (
          <Failure tries={tries} onRetry={() => setTries(tries + 1)} />
        ) : (
          <Skeleton shape="row" />
        )}
      </Surface>
    );
  };
}

const styles = StyleSheet.create({
  waiting: {flexGrow: 1, padding: space.md, backgroundColor: colors.page},
});
