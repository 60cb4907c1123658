import { useEffect, useState } from 'react';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { screensEnabled } from 'react-native-screens';
import { KEEPERS, LISTENERS, SCREENS } from '../screens';
import { colors } from '../styles/colors';
import { layout } from '../styles/layout';
import TabStrip from './TabStrip';
import { TABS } from './tabs';

const Tabs = createBottomTabNavigator();
const Stack = createStackNavigator();

const THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.brand,
    background: colors.background,
  },
};
const SCREEN_OPTIONS = { headerShown: false, cardStyle: layout.fill };
// Only native screens are detached. In a browser a detached list has no size, so it would draw
// all its thousands of rows. There a tab that is not in front is made invisible instead.
const DETACHES = screensEnabled();
const BEHIND_OPTIONS = {
  ...SCREEN_OPTIONS,
  cardStyle: [layout.fill, { visibility: 'hidden' }],
};
const KEEP_PAGE_TITLE = { enabled: false };
// Keepers read the cabinet, the reports and every watched price, none of which the map needs.
const MAP_HEAD_START_MS = 2000;

// Every tab can open every screen, so Back always returns to where the user came from.
const TabStack = ({ route }) => (
  <Stack.Navigator
    initialRouteName={TABS.find(({ name }) => name === route.name).firstScreen}
    detachInactiveScreens={DETACHES}
    screenOptions={useIsFocused() || DETACHES ? SCREEN_OPTIONS : BEHIND_OPTIONS}
  >
    {Object.entries(SCREENS).map(([name, getComponent]) => (
      <Stack.Screen key={name} name={name} getComponent={getComponent} />
    ))}
  </Stack.Navigator>
);

const renderTabStrip = props => <TabStrip {...props} />;

const mount = parts => parts.map((Part, at) => <Part key={at} />);

const MainTabs = () => {
  const [isReady, setIsReady] = useState(false);
  const [areKeepersDue, setAreKeepersDue] = useState(false);

  useEffect(() => {
    const timer = setTimeout(setAreKeepersDue, MAP_HEAD_START_MS, true);
    return () => clearTimeout(timer);
  }, []);

  return (
    <NavigationContainer
      theme={THEME}
      documentTitle={KEEP_PAGE_TITLE}
      onReady={() => setIsReady(true)}
    >
      <Tabs.Navigator
        detachInactiveScreens={DETACHES}
        tabBar={renderTabStrip}
        screenListeners={{ blur: () => setAreKeepersDue(true) }}
        screenOptions={SCREEN_OPTIONS}
      >
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} component={TabStack} />
        ))}
      </Tabs.Navigator>
      {isReady && mount(LISTENERS)}
      {isReady && areKeepersDue && mount(KEEPERS)}
    </NavigationContainer>
  );
};

export default MainTabs;
