import NetInfo from '@react-native-community/netinfo';

// `isConnected` is null while the state is unknown. A request is then tried, and fails by itself if offline.
const isOnline = (state) => state.isConnected !== false;

export function createConnectivity() {
  // Otherwise netinfo polls a Google address on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    isConnected: async () => isOnline(await NetInfo.fetch()),
    /** Returns a function that removes the listener. */
    addConnectionListener(listener) {
      // netinfo also reports changes of signal strength and address.
      let wasOnline = null;
      return NetInfo.addEventListener((state) => {
        if (isOnline(state) === wasOnline) return;
        wasOnline = isOnline(state);
        listener(wasOnline);
      });
    },
  };
}
