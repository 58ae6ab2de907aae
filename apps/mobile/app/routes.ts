import type { Feeling, Goal, Signals } from '@forelook/contract';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Home: undefined;
  History: undefined;
  Patterns: undefined;
  Settings: undefined;
};

export type Routes = {
  Onboarding: undefined;
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Checking: undefined;
  Result: { id: string; arrival?: 'scored' | 'repeat' };
  ImageCheck: undefined;
  Goals: undefined;
  Arithmetic: Signals;
  Reflection: { id: string; feeling?: Feeling };
  Goal: { goal?: Goal };
  Upgrade: { reason: 'quota' | 'image' | 'patterns' | 'goals' | 'settings' };
  SignOut: { unsent: number };
  DeleteHistory: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type --
   React Navigation reads the app's routes from this global interface. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
