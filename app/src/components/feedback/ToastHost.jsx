import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {shadow, size, space} from '../../theme';
import Notice from './Notice';
import {resumeToast} from './toast';

const CONFIG = {
  note: ({text1, props, isVisible}) => (
    <View style={styles.frame}>
      {isVisible && (
        <Notice text={text1} tone={props.tone} style={shadow.float} />
      )}
    </View>
  ),
};

export default function ToastHost() {
  const {top} = useSafeAreaInsets();
  useEffect(resumeToast, []);
  // Below the header's buttons, so that Back stays in view.
  return <Toast config={CONFIG} type="note" topOffset={top + 64} />;
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: size.column,
    minHeight: size.touch,
    paddingHorizontal: space.md,
    pointerEvents: 'none',
  },
});
