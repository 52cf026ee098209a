import { useSetting } from '../hooks/useSettings';
import { CatchEditorScreen } from '../screens/catches/CatchEditorScreen';
import { FishQuizScreen } from '../screens/exam/FishQuizScreen';
import { FlashcardsScreen } from '../screens/exam/FlashcardsScreen';
import { QuestionCatalogScreen } from '../screens/exam/QuestionCatalogScreen';
import { SimulationScreen } from '../screens/exam/SimulationScreen';
import { SimulationIntroScreen } from '../screens/exam/SimulationIntroScreen';
import { SimulationResultScreen } from '../screens/exam/SimulationResultScreen';
import { ExportScreen } from '../screens/exports/ExportScreen';
import { SpotEditorScreen } from '../screens/map/SpotEditorScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { ScannerScreen } from '../screens/scanner/ScannerScreen';
import { BackupScreen } from '../screens/settings/BackupScreen';
import { LicencesScreen } from '../screens/settings/LicencesScreen';
import { NoticesScreen } from '../screens/settings/NoticesScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ImageViewerScreen } from '../screens/species/ImageViewerScreen';
import { useThemeName } from '../theme/themeContext';
import { DETAIL_SCREENS, Stack, STACK_OPTIONS } from './stack';
import { TabNavigator } from './TabNavigator';

/** From iOS 26 on, a swipe anywhere goes back by default, which competes with panning the image. */
const IMAGE_VIEWER_OPTIONS = { fullScreenGestureEnabled: false };

export function RootNavigator() {
  const hasAcceptedNotices = useSetting('noticesAccepted');
  const homeState = useSetting('homeState');
  // React Native's StatusBar component has no effect from iOS 27 on.
  const statusBarStyle = useThemeName() === 'dark' ? 'light' : 'dark';
  return (
    <Stack.Navigator screenOptions={{ ...STACK_OPTIONS, statusBarStyle }}>
      {hasAcceptedNotices && homeState ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="CatchEditor" component={CatchEditorScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
          <Stack.Screen name="Scanner" component={ScannerScreen} />
          <Stack.Screen name="SpotEditor" component={SpotEditorScreen} />
          <Stack.Screen
            name="ImageViewer"
            component={ImageViewerScreen}
            options={IMAGE_VIEWER_OPTIONS}
          />
          <Stack.Screen name="Flashcards" component={FlashcardsScreen} />
          <Stack.Screen name="FishQuiz" component={FishQuizScreen} />
          <Stack.Screen name="SimulationIntro" component={SimulationIntroScreen} />
          <Stack.Screen name="Simulation" component={SimulationScreen} />
          <Stack.Screen name="SimulationResult" component={SimulationResultScreen} />
          <Stack.Screen name="QuestionCatalog" component={QuestionCatalogScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Backup" component={BackupScreen} />
          <Stack.Screen name="Notices" component={NoticesScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="Licences" component={LicencesScreen} />
          {DETAIL_SCREENS}
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
    </Stack.Navigator>
  );
}
