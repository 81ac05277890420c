import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { AlarmsScreen } from '@/app/alarms/alarms-screen';
import { SettingsScreen } from '@/app/settings/settings-screen';
import { SourcesScreen } from '@/app/sources/sources-screen';
import type { TabParamList } from '@/types/navigation';

import { TabBar } from './tab-bar';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Alarms" component={AlarmsScreen} />
      <Tabs.Screen name="Sources" component={SourcesScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
