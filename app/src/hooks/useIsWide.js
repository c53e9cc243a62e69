import {useWindowDimensions} from 'react-native';

const WIDE_FROM = 900;

/** Whether a screen whose route is marked `wide` has more than a phone's column. */
export default function useIsWide() {
  return useWindowDimensions().width >= WIDE_FROM;
}
