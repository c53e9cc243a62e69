import {Fragment, useEffect, useState} from 'react';
import {StatusBar, StyleSheet} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import TouchableShield from './src/components/controls/TouchableShield';
import ErrorBoundary from './src/components/feedback/ErrorBoundary';
import {dismissModals} from './src/components/modals/modalStack';
import {forgetToast} from './src/components/feedback/toast';
import useOnline from './src/hooks/useOnline';
import useUser from './src/hooks/useUser';
import {restoreLanguage} from './src/locales';
import {
  loadFeatures,
  ModalHost,
  SignedInApp,
} from './src/navigation/afterWelcome';
import Frame from './src/navigation/Frame';
import {watchLinks} from './src/navigation/waitingLink';
import SignIn from './src/screens/auth';
import DemoFrame from './src/screens/auth/DemoFrame';
import {fetchRestOfApp} from './src/services/browser/appFiles';
import store from './src/store';
import {currentUser} from './src/store/account';
import {launch} from './src/store/launch';
import {colors} from './src/theme';

// At once, before React draws one person's sheet with no one, or someone else, signed in.
function dismissModalsWhenPersonChanges() {
  let userId = currentUser()?.id;
  return store.subscribe(() => {
    if (currentUser()?.id === userId) return;
    userId = currentUser()?.id;
    dismissModals();
    forgetToast();
  });
}

function Screens() {
  const user = useUser();
  const online = useOnline();
  useEffect(() => {
    if (online) fetchRestOfApp();
  }, [online]);
  useEffect(dismissModalsWhenPersonChanges, []);
  return (
    <Fragment key={user?.id}>
      <DemoFrame>{user ? <SignedInApp /> : <SignIn />}</DemoFrame>
      <ModalHost />
    </Fragment>
  );
}

export default function App() {
  const [restored, setRestored] = useState(false);
  useEffect(() => {
    const stopLinks = watchLinks();
    const running = launch(loadFeatures);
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
        <Frame>
          {restored && (
            <ErrorBoundary>
              <Screens />
            </ErrorBoundary>
          )}
        </Frame>
        <TouchableShield />
      </SafeAreaProvider>
    </Provider>
  );
}

const styles = StyleSheet.create({
  desk: {backgroundColor: colors.desk, alignItems: 'center'},
});
