import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useLayout } from '../components/layout/useLayout';
import { navigationTheme } from '../theme/libraryThemes';
import { createLinking, routeOfLink, showInOwnTab } from './linking';
import TabBar from './TabBar';
import { TABS } from './tabs';
import TabStack from './TabStack';

const Tab = createBottomTabNavigator();

const renderTabBar = (props) => <TabBar {...props} />;

const TabNavigator = ({ inbox }) => {
  const container = useNavigationContainerRef();
  const [linking] = useState(() => createLinking(inbox));
  const { hasRail, insets } = useLayout();

  const openWaitingLink = useCallback(() => {
    if (container.isReady() && inbox.hasLink()) showInOwnTab(container, routeOfLink(inbox.take()));
  }, [container, inbox]);
  useEffect(() => inbox.subscribe(openWaitingLink), [inbox, openWaitingLink]);

  // The tab bar takes the inset on its own side.
  const sceneStyle = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingLeft: hasRail ? 0 : insets.left,
    paddingBottom: hasRail ? insets.bottom : 0,
  };

  return (
    <NavigationContainer
      ref={container}
      theme={navigationTheme}
      linking={linking}
      documentTitle={{ enabled: false }}
      onReady={openWaitingLink}
    >
      <Tab.Navigator
        tabBar={renderTabBar}
        screenOptions={{
          headerShown: false,
          tabBarPosition: hasRail ? 'left' : 'bottom',
          sceneStyle,
        }}
      >
        {TABS.map(({ name, root }) => (
          <Tab.Screen key={name} name={name}>
            {() => <TabStack root={root} />}
          </Tab.Screen>
        ))}
      </Tab.Navigator>
    </NavigationContainer>
  );
};

export default TabNavigator;
