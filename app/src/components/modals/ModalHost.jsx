import {useLayoutEffect, useState} from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import useObservable from '../../hooks/useObservable';
import useServerOptions from '../../hooks/useServerOptions';
import {sheetIsLeaving} from '../../services/otherApps/sheets';
import {size, space} from '../../theme';
import {ModalHasArrived, modalStack} from './modalStack';
import TouchableShield from '../controls/TouchableShield';
import ToastHost from '../feedback/ToastHost';

const noteGone = () => sheetIsLeaving.set(false);

/** The app's only Modal: a second one straight after a first can freeze iOS, so content is swapped. */
export default function ModalHost() {
  const stack = useObservable(modalStack);
  const {width, height} = useWindowDimensions();
  const {top: topInset} = useSafeAreaInsets();
  const demoStrip = useServerOptions()?.demo ? size.touch : 0;
  const open = stack.length > 0;

  // The last content stays drawn while it slides away.
  const [shown, setShown] = useState(stack);
  if (open && shown !== stack) setShown(stack);
  const top = shown[shown.length - 1];
  const isDialog = top?.kind === 'dialog';
  const close = () => open && top.onClose();

  // A press on a moving sheet may end on another control, and the second half of a
  // double tap would answer or dismiss what the first half opened.
  const [arriving, setArriving] = useState(false);
  const [hasArrived, setHasArrived] = useState(false);

  useLayoutEffect(() => {
    if (!open) return;
    noteGone();
    return () => sheetIsLeaving.set(true);
  }, [open]);
  useLayoutEffect(() => noteGone, []);

  function noteHidden() {
    setShown(modalStack.get());
    setHasArrived(false);
    // Only iOS has more to do, and only iOS calls onDismiss.
    if (Platform.OS !== 'ios') noteGone();
  }

  // A modal covers everything else, so toasts move into it while it is open.
  return (
    <>
      {!open && <ToastHost />}
      <Modal
        isVisible={open}
        aria-label={top?.label}
        animationIn={isDialog ? 'fadeIn' : 'slideInUp'}
        animationOut={isDialog ? 'fadeOut' : 'slideOutDown'}
        animationInTiming={220}
        animationOutTiming={160}
        backdropOpacity={0.5}
        backdropTransitionOutTiming={1}
        deviceWidth={width}
        deviceHeight={height}
        statusBarTranslucent
        navigationBarTranslucent
        onBackdropPress={() => !arriving && close()}
        onBackButtonPress={close}
        onModalWillShow={() => setArriving(true)}
        onModalShow={() => {
          setArriving(false);
          setHasArrived(true);
        }}
        onModalHide={noteHidden}
        onDismiss={noteGone}
        style={styles.modal}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[
            styles.column,
            isDialog && styles.centred,
            !open && styles.leaving,
            {marginTop: topInset + demoStrip + space.lg},
          ]}>
          {shown.map(entry => (
            <View
              key={entry.id}
              onAccessibilityEscape={close}
              style={entry === top ? styles.entry : styles.covered}>
              <ModalHasArrived value={hasArrived}>
                {entry.element}
              </ModalHasArrived>
            </View>
          ))}
        </KeyboardAvoidingView>
        {arriving && <View style={StyleSheet.absoluteFill} />}
        {open && <ToastHost />}
        <TouchableShield />
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  modal: {margin: 0},
  column: {
    flex: 1,
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  centred: {justifyContent: 'center'},
  leaving: {pointerEvents: 'none'},
  entry: {flexShrink: 1},
  covered: {display: 'none'},
});
