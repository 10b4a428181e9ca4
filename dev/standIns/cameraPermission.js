export function createFakeCameraPermission(controls) {
  const isGranted = async () => controls.getState().cameraPermission === 'granted';
  return {
    isGranted,
    async requestPermission() {
      if (controls.getState().cameraPermission === 'undetermined') {
        controls.setState({ cameraPermission: 'granted' });
      }
      return isGranted();
    },
    // Acts as a user who allows the camera in the system settings.
    openSettings: async () => controls.setState({ cameraPermission: 'granted' }),
  };
}
