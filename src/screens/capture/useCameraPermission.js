import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServiceContext } from '../../context/ServiceContext.js';

/** Asks for the camera once, and checks again on each return from the settings. Returns null until answered. */
export function useCameraPermission() {
  const { cameraPermission } = useServiceContext();
  const [isGranted, setIsGranted] = useState(null);

  useEffect(() => {
    const markDenied = () => setIsGranted(false);
    cameraPermission.requestPermission().then(setIsGranted, markDenied);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') cameraPermission.isGranted().then(setIsGranted, markDenied);
    });
    return () => subscription.remove();
  }, [cameraPermission]);

  return isGranted;
}
