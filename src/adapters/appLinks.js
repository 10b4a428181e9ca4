import { Linking } from 'react-native';

export function createAppLinks() {
  let isInitialLinkRead = false;
  return {
    /** Calls `listener` with each URL that opens the app. Only the first listener gets the launch URL. */
    addLinkListener(listener) {
      if (!isInitialLinkRead) Linking.getInitialURL().then((url) => url && listener(url));
      isInitialLinkRead = true;
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
  };
}
