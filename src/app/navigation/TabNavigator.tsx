import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { LibraryScreen } from '../../features/library/screens/LibraryScreen';
import { ScanScreen } from '../../features/scan/screens/ScanScreen';
import { SettingsScreen } from '../../features/settings/screens/SettingsScreen';
import { TrainingScreen } from '../../features/training/screens/TrainingScreen';
import type { TabParamList } from '../../shared/routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Library" component={LibraryScreen} />
      <Tabs.Screen name="Training" component={TrainingScreen} />
      <Tabs.Screen name="Scan" component={ScanScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
