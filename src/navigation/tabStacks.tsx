import { CatchListScreen } from '../screens/catches/CatchListScreen';
import { ExamHomeScreen } from '../screens/exam/ExamHomeScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { SpotListScreen } from '../screens/map/SpotListScreen';
import { SpeciesListScreen } from '../screens/species/SpeciesListScreen';
import { StatisticsScreen } from '../screens/statistics/StatisticsScreen';
import { DETAIL_SCREENS, Stack, STACK_OPTIONS } from './stack';

export function LogStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="CatchList" component={CatchListScreen} />
      <Stack.Screen name="Statistics" component={StatisticsScreen} />
      {DETAIL_SCREENS}
    </Stack.Navigator>
  );
}

export function SpeciesStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="SpeciesList" component={SpeciesListScreen} />
      {DETAIL_SCREENS}
    </Stack.Navigator>
  );
}

export function MapStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Map" component={MapScreen} />
      <Stack.Screen name="SpotList" component={SpotListScreen} />
      {DETAIL_SCREENS}
    </Stack.Navigator>
  );
}

export function ExamStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="ExamHome" component={ExamHomeScreen} />
      {DETAIL_SCREENS}
    </Stack.Navigator>
  );
}

export function HomeStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Home" component={HomeScreen} />
      {DETAIL_SCREENS}
    </Stack.Navigator>
  );
}
