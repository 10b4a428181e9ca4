import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { DEFAULT_TOAST_OFFSET, useToastStore } from '../stores/toastStore.js';

/** Shows toasts `bottomOffset` points above the safe area while this screen is focused, clear of its controls. */
export function useToastOffset(bottomOffset) {
  useFocusEffect(
    useCallback(() => {
      useToastStore.setState({ bottomOffset });
      return () => useToastStore.setState({ bottomOffset: DEFAULT_TOAST_OFFSET });
    }, [bottomOffset]),
  );
}
