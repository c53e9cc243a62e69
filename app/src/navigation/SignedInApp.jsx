import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useEffect, useMemo} from 'react';
import * as staff from '../../../rules/staff.js';
import ErrorBoundary from '../components/feedback/ErrorBoundary';
import useUser from '../hooks/useUser';
import {askToKeepStorage} from '../services/browser/appFiles';
import {colors} from '../theme';
import AccountWatcher from './AccountWatcher';
import features from './features';
import {wantsWidth} from './Frame';
import {goBack, navigationRef} from './go';
import {linkingFor, routesFor} from './links';
import TabBar from './TabBar';
import {TAB_ICONS} from './tabs';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const TAB_ORDER = Object.keys(TAB_ICONS);
const TITLE = {formatter: () => 'Offline Party'};
const STACK_OPTIONS = {
  headerShown: false,
  contentStyle: {backgroundColor: colors.page},
};

const guardTab = ({children}) => <ErrorBoundary>{children}</ErrorBoundary>;
const guardScreen = ({children}) => (
  <ErrorBoundary onLeave={goBack}>{children}</ErrorBoundary>
);
const drawTabBar = props => <TabBar {...props} />;

// The same screen for another id is a new page, so that Back returns to the first.
const idOf = ({params = {}}) =>
  Object.keys(params)
    .filter(name => /Id$|^copyOf$/.test(name) && params[name])
    .sort()
    .map(name => params[name])
    .join() || undefined;

function useRoutes() {
  const user = useUser();
  const isStaff = staff.isStaff(user);
  const isManager = staff.isManager(user);
  return useMemo(() => routesFor({isStaff, isManager}), [isStaff, isManager]);
}

function Tabs() {
  const {tabs} = useRoutes();
  return (
    <Tab.Navigator
      tabBar={drawTabBar}
      screenLayout={guardTab}
      backBehavior="history"
      screenOptions={{headerShown: false}}>
      {TAB_ORDER.flatMap(name => tabs.filter(tab => tab.name === name)).map(
        ({name, component, useBadge}) => (
          <Tab.Screen
            key={name}
            name={name}
            component={component}
            options={{useBadge}}
          />
        ),
      )}
    </Tab.Navigator>
  );
}

export default function SignedInApp() {
  const routes = useRoutes();
  const linking = useMemo(() => linkingFor(routes), [routes]);
  useEffect(askToKeepStorage, []);
  useEffect(() => () => wantsWidth.set(false), []);

  function fitFrame() {
    const inFront = navigationRef.getCurrentRoute()?.name;
    wantsWidth.set(
      [...routes.tabs, ...routes.screens].some(
        ({name, wide}) => wide && name === inFront,
      ),
    );
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      onReady={fitFrame}
      onStateChange={fitFrame}
      documentTitle={TITLE}>
      <Stack.Navigator screenLayout={guardScreen} screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {routes.screens.map(({name, component, options}) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={options}
            getId={idOf}
          />
        ))}
      </Stack.Navigator>
      <AccountWatcher />
      {features.map(
        ({Background}, index) => Background && <Background key={index} />,
      )}
    </NavigationContainer>
  );
}
