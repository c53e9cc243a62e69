import {StyleSheet, View} from 'react-native';
import {Photo} from '../index';
import {radius} from '../../theme';
import Scene from './Scene';

/** An event's first photo, or else its drawing. `style` gives it a size. */
export default function Cover({event: {type, businessId, photoIds}, style}) {
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <View style={StyleSheet.absoluteFill}>
        {photoIds?.length > 0 ? (
          <Photo id={photoIds[0]} contentPosition="top" style={styles.photo} />
        ) : (
          <Scene type={type} businessId={businessId} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {borderRadius: radius.row, overflow: 'hidden'},
  photo: {flex: 1, borderRadius: 0},
});
