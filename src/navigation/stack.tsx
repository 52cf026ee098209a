import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { CatchDetailScreen } from '../screens/catches/CatchDetailScreen';
import { SpeciesCompareScreen } from '../screens/species/SpeciesCompareScreen';
import { SpeciesDetailScreen } from '../screens/species/SpeciesDetailScreen';
import type { Routes } from './routes';

export const Stack = createNativeStackNavigator<Routes>();

/** Every screen draws its own header. */
export const STACK_OPTIONS = { headerShown: false };

export const DETAIL_SCREENS = (
  <>
    <Stack.Screen name="CatchDetail" component={CatchDetailScreen} />
    <Stack.Screen name="SpeciesDetail" component={SpeciesDetailScreen} />
    <Stack.Screen name="SpeciesCompare" component={SpeciesCompareScreen} />
  </>
);
