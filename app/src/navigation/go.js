import {
  createNavigationContainerRef,
  StackActions,
} from '@react-navigation/native';
import {TAB_ICONS} from './tabs';

export const navigationRef = createNavigationContainerRef();

/** Opens any screen or tab by name, from anywhere. */
export function go(name, params) {
  if (name in TAB_ICONS)
    navigationRef.navigate('Tabs', {screen: name, params}, {pop: true});
  else navigationRef.navigate(name, params);
}

/** As `go`, but Back skips the screen being left. */
export const goInstead = (name, params) =>
  navigationRef.dispatch(StackActions.replace(name, params));

/** Returns to an earlier screen, or swaps it in if the stack has none. */
export const goBackTo = (name, params) =>
  navigationRef.dispatch(StackActions.popTo(name, params));

export function goBack() {
  if (navigationRef.canGoBack()) navigationRef.goBack();
  else go('Home');
}
