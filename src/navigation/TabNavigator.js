import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { AskScreen } from '../screens/ask/AskScreen.js';
import { HomeScreen } from '../screens/products/HomeScreen.js';
import { RemindersScreen } from '../screens/reminders/RemindersScreen.js';
import { SettingsScreen } from '../screens/settings/SettingsScreen.js';
import { TabBar } from './TabBar.js';

const Tabs = createBottomTabNavigator();

export function TabNavigator() {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Ask" component={AskScreen} />
      <Tabs.Screen name="Reminders" component={RemindersScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
