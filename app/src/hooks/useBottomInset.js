import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {size, space} from '../theme';

/** The room that content must leave below it for the home bar and, in a tab, the tab bar. */
export default function useBottomInset() {
  const inTab = useContext(BottomTabBarHeightContext) !== undefined;
  const {bottom} = useSafeAreaInsets();
  return Math.max(bottom, space.md) + (inTab ? size.tabBar + space.md : 0);
}
