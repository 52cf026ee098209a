import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { startTransition, useEffect, useState } from 'react';
import { useEditorPreload } from '../hooks/useEditorPreload';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';
import { ExamStack, HomeStack, LogStack, MapStack, SpeciesStack } from './tabStacks';

const Tab = createBottomTabNavigator<TabRoutes>();

/** The map waits for its first tap. */
const BACKGROUND_TABS = ['LogTab', 'SpeciesTab', 'ExamTab'];

/** The tabs mount after Home, so that they open at once. One at a time keeps each task short. */
function usePreloadedTabs(): string[] {
  const [tabCount, setTabCount] = useState(0);
  useEffect(() => {
    if (tabCount < BACKGROUND_TABS.length) {
      startTransition(() => setTabCount(tabCount + 1));
    }
  }, [tabCount]);
  return BACKGROUND_TABS.slice(0, tabCount);
}

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  const preloadedTabs = usePreloadedTabs();
  useEditorPreload();
  return (
    <Tab.Navigator
      initialRouteName="HomeTab"
      backBehavior="initialRoute"
      tabBar={renderTabBar}
      screenOptions={({ route }) => ({
        headerShown: false,
        lazy: !preloadedTabs.includes(route.name),
      })}
    >
      <Tab.Screen name="LogTab" component={LogStack} />
      <Tab.Screen name="SpeciesTab" component={SpeciesStack} />
      <Tab.Screen name="MapTab" component={MapStack} />
      <Tab.Screen name="ExamTab" component={ExamStack} />
      <Tab.Screen name="HomeTab" component={HomeStack} />
    </Tab.Navigator>
  );
}
