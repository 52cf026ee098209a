import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { useLocale } from '../hooks/useLocale';
import { createThemedStyles } from '../theme/themeContext';
import { SPACING } from '../theme/tokens';
import type { TabRoutes } from './routes';

const TAB_BAR_HEIGHT = 62;

const TAB_APPEARANCES = {
  LogTab: { labelKey: 'log', icon: 'notebook-outline' },
  SpeciesTab: { labelKey: 'species', icon: 'fish' },
  MapTab: { labelKey: 'map', icon: 'map-outline' },
  ExamTab: { labelKey: 'exam', icon: 'school-outline' },
  HomeTab: { labelKey: 'home', icon: 'home-variant-outline' },
} as const;

/** React Native's `tab` role has no VoiceOver trait. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
/** `tabbar` exists only on iOS, where it makes VoiceOver announce the buttons as tabs. */
const BAR_ROLE_PROPS: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar', collapsable: false } : { role: 'tablist' };

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  route: BottomTabBarProps['state']['routes'][number];
  isFocused: boolean;
}

const TabButton = memo(function TabButton({ navigation, route, isFocused }: TabButtonProps) {
  const styles = useStyles();
  const { t } = useLocale();
  const isCompact = useIsCompactLayout();
  const { labelKey, icon } = TAB_APPEARANCES[route.name as keyof TabRoutes];
  const label = t(`common.tabs.${labelKey}`);
  const color = isFocused ? 'primaryText' : 'onSurfaceVariant';

  function selectTab() {
    if (isFocused) {
      // The tab's stack answers by returning to its first screen.
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    } else {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <Touchable
      role={TAB_ROLE}
      aria-label={label}
      aria-selected={isFocused}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={selectTab}
      style={styles.tab}
    >
      <Icon name={icon} size={26} color={color} />
      <AppText
        variant="captionStrong"
        color={color}
        maxFontSizeMultiplier={1.3}
        isCentered
        style={[styles.label, isCompact && styles.compactLabel]}
      >
        {label}
      </AppText>
    </Touchable>
  );
});

/** The library's bar shows no pressed state on iOS, and renders twice the views on each switch. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const safeArea = { height: TAB_BAR_HEIGHT + insets.bottom, paddingBottom: insets.bottom };
  return (
    <View {...BAR_ROLE_PROPS} style={[styles.bar, safeArea]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          navigation={navigation}
          route={route}
          isFocused={index === state.index}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 1, paddingTop: 6 },
  // Wider than a tab on a small phone, so that large text stays on one line.
  label: { width: 80 },
  compactLabel: { letterSpacing: -0.6 },
}));
