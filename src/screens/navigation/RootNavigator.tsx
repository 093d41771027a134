import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import type { AppState } from '../../state/appState';
import { useColors, useScheme } from '../../ui/theme';
import { useIsMotionReduced } from '../../ui/useIsMotionReduced';
import { CrashScoreScreen } from '../crashScore/CrashScoreScreen';
import { HelpScreen } from '../help/HelpScreen';
import { useAppState } from '../hooks/useRuntime';
import { LegalScreen } from '../legal/LegalScreen';
import { LessonScreen } from '../lessons/LessonScreen';
import { LogScreen } from '../log/LogScreen';
import { PanicScreen } from '../panic/PanicScreen';
import { FirstPaywallScreen, PaywallScreen } from '../paywall/PaywallScreen';
import { ProgressScreen } from '../progress/ProgressScreen';
import { QuitChoiceScreen } from '../quitChoice/QuitChoiceScreen';
import { QuizScreen } from '../quiz/QuizScreen';
import { WelcomeScreen } from '../welcome/WelcomeScreen';
import type { RootParams } from './routes';
import { ScreenFocusProvider } from './ScreenFocusProvider';
import { TabNavigator } from './TabNavigator';
import { useLaunchRouting } from './useLaunchRouting';

const Stack = createNativeStackNavigator<RootParams>();

function selectPhase({ quit, settings }: AppState): 'onboarding' | 'paywall' | 'main' {
  if (!quit) return 'onboarding';
  return settings.isPaywallPending ? 'paywall' : 'main';
}

export function RootNavigator(): ReactNode {
  const phase = useAppState(selectPhase);
  const { background } = useColors();
  const isDark = useScheme() === 'dark';
  const isMotionReduced = useIsMotionReduced();
  const { navigationRef, handleReady } = useLaunchRouting();

  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={handleReady}
      // Android leaves the keyboard open under a transparent modal, where it covers the buttons.
      onStateChange={() => Keyboard.dismiss()}
      theme={{ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background } }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenLayout={({ children }) => <ScreenFocusProvider>{children}</ScreenFocusProvider>}
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
      >
        {phase === 'onboarding' && (
          <>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="Quiz" component={QuizScreen} />
            <Stack.Screen name="CrashScore" component={CrashScoreScreen} />
            <Stack.Screen name="QuitChoice" component={QuitChoiceScreen} />
          </>
        )}
        {phase === 'paywall' && <Stack.Screen name="FirstPaywall" component={FirstPaywallScreen} />}
        {phase === 'main' && (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Progress" component={ProgressScreen} />
            <Stack.Screen name="Lesson" component={LessonScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
            <Stack.Screen
              name="Panic"
              component={PanicScreen}
              options={{ presentation: 'fullScreenModal' }}
            />
          </>
        )}
        <Stack.Group
          navigationKey={phase}
          screenOptions={{
            presentation: 'transparentModal',
            animation: isMotionReduced ? 'none' : 'fade',
            animationDuration: 180,
          }}
        >
          {phase === 'main' && <Stack.Screen name="Log" component={LogScreen} />}
          <Stack.Screen name="Help" component={HelpScreen} />
          <Stack.Screen name="Legal" component={LegalScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
