import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '../components/common';
import { HomeScreen } from '../screens/home/HomeScreen';
import { useTheme } from '../theme';
import type { MainTabParams } from './routes';

const TAB_BAR_HEIGHT = 58;

const Tabs = createBottomTabNavigator<MainTabParams>();

function buildTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => <Icon name={icon} size={24} color={focused ? 'info' : 'muted'} />,
  };
}

export function MainTabs(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tabs.Screen name="Home" component={HomeScreen} options={buildTabOptions('Home', 'home')} />
    </Tabs.Navigator>
  );
}
