/** Returns a connectivity adapter that follows the `network` control. */
export function createFakeConnectivity(controls) {
  return {
    isConnected: async () => controls.getState().network === 'online',
    /** Returns a function that removes the listener. */
    addConnectionListener: (listener) =>
      controls.subscribe(({ network }, previousState) => {
        if (network !== previousState.network) listener(network === 'online');
      }),
  };
}
