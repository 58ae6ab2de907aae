import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HistoryScreen } from '@/components/custom/history/HistoryScreen';
import { HomeScreen } from '@/components/custom/home/HomeScreen';
import { PatternsScreen } from '@/components/custom/patterns/PatternsScreen';
import { FeelingPrompt } from '@/components/custom/reflection/FeelingPrompt';
import { SettingsScreen } from '@/components/custom/settings/SettingsScreen';
import { OfflineStrip } from '@/components/custom/shared/OfflineStrip';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/screen';
import type { ScreenProps, TabRoutes } from './routes';
import { useEventRouting } from './use-event-routing';

const Tab = createBottomTabNavigator<TabRoutes>();

const ICONS = {
  Home: 'home',
  History: 'history',
  Patterns: 'patterns',
  Settings: 'settings',
} as const;

function Dock(props: BottomTabBarProps) {
  // Home says that it is offline in its own place, at once.
  const atHome = props.state.index === 0;
  return (
    <View className="border-t border-edge bg-chrome">
      <Column>
        {!atHome && <OfflineStrip />}
        <FeelingPrompt className="mt-3" />
        <BottomTabBar {...props} />
      </Column>
    </View>
  );
}

export function Tabs({ navigation }: ScreenProps<'Tabs'>) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  useEventRouting(navigation);

  return (
    <Tab.Navigator
      tabBar={(props) => <Dock {...props} />}
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        tabBarShowLabel: false,
        tabBarLabelPosition: 'beside-icon',
        tabBarAccessibilityLabel: t(`tabs.${name}`),
        tabBarButtonTestID: `tab-${ICONS[name]}`,
        tabBarStyle: { height: 56 + bottom, borderTopWidth: 0, elevation: 0 },
        tabBarIcon: ({ focused }) => (
          <Icon name={ICONS[name]} size={24} color={focused ? 'accent' : 'muted'} />
        ),
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Patterns" component={PatternsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
