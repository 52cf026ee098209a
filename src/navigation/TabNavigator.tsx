import {
  createBottomTabNavigator,
  type BottomTabBarButtonProps,
} from '@react-navigation/bottom-tabs';
import { startTransition, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { useEditorPreload } from '../hooks/useEditorPreload';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { useLocale } from '../hooks/useLocale';
import { SPACING } from '../theme/tokens';
import type { TabRoutes } from './routes';
import { ExamStack, HomeStack, LogStack, MapStack, SpeciesStack } from './tabStacks';

const Tab = createBottomTabNavigator<TabRoutes>();

const TAB_BAR_HEIGHT = 62;

const TABS = [
  { name: 'LogTab', component: LogStack, labelKey: 'log', icon: 'notebook-outline' },
  { name: 'SpeciesTab', component: SpeciesStack, labelKey: 'species', icon: 'fish' },
  { name: 'MapTab', component: MapStack, labelKey: 'map', icon: 'map-outline' },
  { name: 'ExamTab', component: ExamStack, labelKey: 'exam', icon: 'school-outline' },
  { name: 'HomeTab', component: HomeStack, labelKey: 'home', icon: 'home-variant-outline' },
] as const;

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

function getTabColor(isFocused: boolean) {
  return isFocused ? 'primaryText' : 'onSurfaceVariant';
}

/** The library's own button shows no pressed state on iOS. */
function renderTabButton(props: BottomTabBarButtonProps) {
  return (
    <Touchable
      role={props.role}
      aria-label={props['aria-label']}
      aria-selected={props['aria-selected']}
      onPress={props.onPress}
      style={props.style}
    >
      {props.children}
    </Touchable>
  );
}

export function TabNavigator() {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactLayout();
  const preloadedTabs = usePreloadedTabs();
  useEditorPreload();
  return (
    <Tab.Navigator
      initialRouteName="HomeTab"
      backBehavior="initialRoute"
      screenOptions={{
        headerShown: false,
        tabBarButton: renderTabButton,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingHorizontal: SPACING.xs },
      }}
    >
      {TABS.map(({ name, component, labelKey, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            lazy: !preloadedTabs.includes(name),
            tabBarAccessibilityLabel: t(`common.tabs.${labelKey}`),
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} size={26} color={getTabColor(focused)} />
            ),
            tabBarLabel: ({ focused }) => (
              <AppText
                variant="captionStrong"
                color={getTabColor(focused)}
                maxFontSizeMultiplier={1.3}
                isCentered
                style={[styles.label, isCompact && styles.compactLabel]}
              >
                {t(`common.tabs.${labelKey}`)}
              </AppText>
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

// Wider than the tab's padded content, so that large text stays on one line.
const styles = StyleSheet.create({ label: { width: 80 }, compactLabel: { letterSpacing: -0.6 } });
