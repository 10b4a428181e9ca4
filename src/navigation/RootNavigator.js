import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { usePalette } from '../context/PaletteContext.js';
import { ASK_ROUTES } from '../screens/ask/routes.js';
import { BACKUP_ROUTES } from '../screens/backup/routes.js';
import { CAPTURE_ROUTES } from '../screens/capture/routes.js';
import { EXTRAS_ROUTES } from '../screens/extras/routes.js';
import { MANUAL_ROUTES } from '../screens/manuals/routes.js';
import { PRODUCT_ROUTES } from '../screens/products/routes.js';
import { ReminderEffects } from '../screens/reminders/ReminderEffects.js';
import { REMINDER_ROUTES } from '../screens/reminders/routes.js';
import { SETTINGS_ROUTES } from '../screens/settings/routes.js';
import { TRANSLATION_ROUTES } from '../screens/translation/routes.js';
import { LinkEffects } from './LinkEffects.js';
import { TabNavigator } from './TabNavigator.js';

const Stack = createNativeStackNavigator();

const STACK_ROUTES = [
  ...PRODUCT_ROUTES,
  ...MANUAL_ROUTES,
  ...CAPTURE_ROUTES,
  ...ASK_ROUTES,
  ...REMINDER_ROUTES,
  ...SETTINGS_ROUTES,
  ...TRANSLATION_ROUTES,
  ...BACKUP_ROUTES,
  ...EXTRAS_ROUTES,
];

function createNavigationTheme({ isDark, accentFill, background, surface }) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, primary: accentFill, background, card: surface } };
}

export function RootNavigator() {
  const { i18n } = useTranslation();
  return (
    <NavigationContainer theme={createNavigationTheme(usePalette())} direction={i18n.dir()}>
      <Stack.Navigator screenOptions={{ headerShown: false, title: 'Dogear' }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {STACK_ROUTES.map((route) => (
          <Stack.Screen key={route.name} {...route} />
        ))}
      </Stack.Navigator>
      <LinkEffects />
      <ReminderEffects />
    </NavigationContainer>
  );
}
