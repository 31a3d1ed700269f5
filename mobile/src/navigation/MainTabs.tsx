import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRecordPrefetch } from '../api/records';
import { Icon, type IconName } from '../components/common';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { IssuesScreen } from '../screens/issues/IssuesScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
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
  useRecordPrefetch();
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
      <Tabs.Screen
        name="Issues"
        component={IssuesScreen}
        options={buildTabOptions('Issues', 'assignment')}
      />
      <Tabs.Screen
        name="History"
        component={HistoryScreen}
        options={buildTabOptions('History', 'history')}
      />
      <Tabs.Screen
        name="Profile"
        component={ProfileScreen}
        options={buildTabOptions('Profile', 'person')}
      />
    </Tabs.Navigator>
  );
}
