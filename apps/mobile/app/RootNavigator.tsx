import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplash } from 'expo-splash-screen';
import { useReducedMotion } from 'react-native-reanimated';
import { SignInScreen } from '@/components/custom/auth/SignInScreen';
import { CheckingScreen } from '@/components/custom/checking/CheckingScreen';
import { GoalSheet } from '@/components/custom/goals/GoalSheet';
import { GoalsScreen } from '@/components/custom/goals/GoalsScreen';
import { ImageCheckScreen } from '@/components/custom/image/ImageCheckScreen';
import { OnboardingScreen } from '@/components/custom/onboarding/OnboardingScreen';
import { ReflectionSheet } from '@/components/custom/reflection/ReflectionSheet';
import { ArithmeticSheet } from '@/components/custom/result/ArithmeticSheet';
import { ResultScreen } from '@/components/custom/result/ResultScreen';
import {
  DeleteAccountSheet,
  DeleteHistorySheet,
  SignOutSheet,
} from '@/components/custom/settings/Confirmations';
import { UpgradeSheet } from '@/components/custom/upgrade/UpgradeSheet';
import { useSession } from '@/lib/auth/use-session';
import { colors } from '@/lib/theme/tokens';
import type { Routes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();

const theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.page,
    card: colors.chrome,
  },
};

const asSheet = {
  // Contained, so that a toast can show above a sheet on iOS.
  presentation: 'containedTransparentModal',
  animation: 'fade',
  animationDuration: 180,
  contentStyle: { backgroundColor: colors.transparent },
} as const;

export function RootNavigator() {
  const { status, onboarded } = useSession();
  const slide = useReducedMotion() ? 'fade' : 'slide_from_right';
  if (status === 'starting') return null;

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }} onReady={hideSplash}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation: slide }}>
        {status === 'signed_out' && !onboarded && (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        {status === 'signed_out' && onboarded && (
          <Stack.Screen name="SignIn" component={SignInScreen} />
        )}
        {status === 'signed_in' && (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen
              name="Checking"
              component={CheckingScreen}
              options={{ animation: 'fade', animationDuration: 180, gestureEnabled: false }}
            />
            <Stack.Screen
              name="Result"
              component={ResultScreen}
              options={({ route }) => ({
                animation: route.params.arrival === 'scored' ? 'fade' : slide,
              })}
            />
            <Stack.Screen name="ImageCheck" component={ImageCheckScreen} />
            <Stack.Screen name="Goals" component={GoalsScreen} />
            <Stack.Group screenOptions={asSheet}>
              <Stack.Screen name="Arithmetic" component={ArithmeticSheet} />
              <Stack.Screen name="Reflection" component={ReflectionSheet} />
              <Stack.Screen name="Goal" component={GoalSheet} />
              <Stack.Screen name="Upgrade" component={UpgradeSheet} />
              <Stack.Screen name="SignOut" component={SignOutSheet} />
              <Stack.Screen name="DeleteHistory" component={DeleteHistorySheet} />
              <Stack.Screen name="DeleteAccount" component={DeleteAccountSheet} />
            </Stack.Group>
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
