import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createPhoneAdapters } from './src/adapters/createPhoneAdapters.js';
import { App } from './src/App.js';

SplashScreen.preventAutoHideAsync();

const adapters = createPhoneAdapters();

registerRootComponent(() => <App adapters={adapters} />);
