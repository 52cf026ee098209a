import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { Routes, TabRoutes } from '../navigation/routes';

export function useAppNavigation(): NativeStackNavigationProp<Routes> {
  return useNavigation();
}

/** Opens a tab's first screen from anywhere, closing the screens above it. */
export function useTabLinks() {
  const navigation = useAppNavigation();
  const openTab = (params: NavigatorScreenParams<TabRoutes>) =>
    navigation.navigate('Tabs', params, { pop: true });
  return {
    openLog: (params: Routes['CatchList'] = {}) =>
      openTab({ screen: 'LogTab', params: { screen: 'CatchList', params, pop: true } }),
    openGuide: (params: Routes['SpeciesList'] = {}) =>
      openTab({ screen: 'SpeciesTab', params: { screen: 'SpeciesList', params, pop: true } }),
    openMap: (params: Routes['Map'] = {}) =>
      openTab({ screen: 'MapTab', params: { screen: 'Map', params, pop: true } }),
  };
}
