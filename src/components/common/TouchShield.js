import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

// Longer than the interval between the taps of a double tap.
const SHIELD_MILLISECONDS = 450;

const useShieldStore = create(() => ({ activationCount: 0 }));

/** Covers its parent for a moment after mounting, so that a double tap cannot reach a control that just appeared. */
export function TouchShield() {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timeout = setTimeout(() => setIsActive(false), SHIELD_MILLISECONDS);
    return () => clearTimeout(timeout);
  }, []);
  return isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}

export function activateScreenShield() {
  useShieldStore.setState((state) => ({ activationCount: state.activationCount + 1 }));
}

/** A TouchShield over the whole app, which each activateScreenShield call mounts again. */
export function ScreenShield() {
  const activationCount = useShieldStore((state) => state.activationCount);
  return activationCount > 0 && <TouchShield key={activationCount} />;
}
