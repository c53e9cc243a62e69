import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import ErrorState from '../components/feedback/ErrorState';
import Skeleton from '../components/feedback/Skeleton';
import useOnline from '../hooks/useOnline';
import {space} from '../theme';

const UNREACHABLE = {httpStatus: 0, code: 'network'};

/**
 * A component whose code a browser downloads when it is first drawn: `late(() => import('./x'))`.
 * React.lazy would remember a failed download for good, and this one can be tried again.
 */
export default function late(load, name = 'default') {
  let loaded;
  return function Late(props) {
    const [{code, failed}, setOutcome] = useState({code: loaded});
    const [tries, setTries] = useState(0);
    const online = useOnline();
    useEffect(() => {
      if (code) return;
      load().then(
        module => setOutcome({code: (loaded = module)}),
        () => setOutcome({failed: true}),
      );
    }, [code, online, tries]);

    const Component = code?.[name];
    if (Component) return <Component {...props} />;
    return (
      <View style={styles.waiting}>
        {failed ? (
          <ErrorState error={UNREACHABLE} onRetry={() => setTries(tries + 1)} />
        ) : (
          <Skeleton shape="row" />
        )}
      </View>
    );
  };
}

const styles = StyleSheet.create({waiting: {padding: space.md}});
