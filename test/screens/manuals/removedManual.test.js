import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen } from '@testing-library/react-native';
import { ServiceProvider } from '../../../src/context/ServiceContext.js';
import { ManualViewerScreen } from '../../../src/screens/manuals/ManualViewerScreen.js';
import { openTestLibrary } from '../../support/testLibrary.js';

const Stack = createNativeStackNavigator();

test('says that a manual which no longer exists was removed', async () => {
  render(
    <ServiceProvider context={await openTestLibrary()}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen
            name="ManualViewer"
            component={ManualViewerScreen}
            initialParams={{ manualId: 'deleted' }}
          />
        </Stack.Navigator>
      </NavigationContainer>
    </ServiceProvider>,
  );

  expect(await screen.findByRole('heading', { name: 'This manual was removed' })).toBeOnTheScreen();
});
