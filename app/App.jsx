import {useEffect, useState} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import ErrorBoundary from './src/components/ErrorBoundary';
import ModalHost from './src/components/ModalHost';
import ToastHost from './src/components/ToastHost';
import useUser from './src/hooks/useUser';
import {restoreLanguage} from './src/locales';
import features from './src/navigation/features';
import {watchLinks} from './src/navigation/links';
import SignedInApp from './src/navigation/SignedInApp';
import SignIn from './src/screens/auth';
import DemoFrame from './src/screens/auth/DemoFrame';
import store from './src/store';
import {launch} from './src/store/launch';
import {colors, size} from './src/theme';

function Screens() {
  const user = useUser();
  return user ? <SignedInApp key={user.id} /> : <SignIn />;
}

export default function App() {
  const [restored, setRestored] = useState(false);
  useEffect(() => {
    const stopLinks = watchLinks();
    const running = launch(features);
    Promise.all([running.restored, restoreLanguage()]).finally(() =>
      setRestored(true),
    );
    return () => {
      stopLinks();
      running.stop();
    };
  }, []);

  return (
    <Provider store={store}>
      <SafeAreaProvider style={styles.desk}>
        <StatusBar barStyle="light-content" />
        <View role="main" style={styles.column}>
          {restored && (
            <ErrorBoundary>
              <DemoFrame>
                <Screens />
              </DemoFrame>
              <ToastHost />
              <ModalHost />
            </ErrorBoundary>
          )}
        </View>
      </SafeAreaProvider>
    </Provider>
  );
}

const styles = StyleSheet.create({
  desk: {backgroundColor: colors.desk, alignItems: 'center'},
  column: {
    flex: 1,
    width: '100%',
    maxWidth: size.column,
    overflow: 'hidden',
    backgroundColor: colors.brand,
  },
});
