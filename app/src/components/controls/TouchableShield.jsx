// A tap may take its row away, and the next row slides under the finger. So the tapped spot
// is covered for as long as a double tap lasts, whatever comes to lie beneath it.
import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import useObservable from '../../hooks/useObservable';
import {size} from '../../theme';
import {createObservable} from '../../utils/observable';

// The longest default among the systems: phones use about 300.
const DOUBLE_TAP_MS = 500;

const tappedSpot = createObservable(null);

/** A press by keyboard or screen reader has no spot. */
export function shieldSpotOf(press) {
  const {pageX, pageY} = press?.nativeEvent ?? {};
  if (pageX || pageY)
    tappedSpot.set({left: pageX - size.touch / 2, top: pageY - size.touch / 2});
}

const keepFocus = event => event.preventDefault();

/** Goes last in a view that fills the window. */
export default function TouchableShield() {
  const spot = useObservable(tappedSpot);
  useEffect(() => {
    if (!spot) return;
    const timer = setTimeout(() => tappedSpot.set(null), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [spot]);
  return (
    spot && (
      <View
        aria-hidden
        collapsable={false}
        onMouseDown={keepFocus}
        style={[styles.shield, spot]}
      />
    )
  );
}

const styles = StyleSheet.create({
  shield: {
    position: 'absolute',
    width: size.touch,
    height: size.touch,
    cursor: 'pointer',
  },
});
