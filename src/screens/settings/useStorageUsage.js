import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { measureStorageUsage } from '../../services/settings/storageUsage.js';

/** Measuring reads the size of every file, so it runs when the screen gains focus and not after each change. */
export function useStorageUsage() {
  const query = useServiceQuery(measureStorageUsage, [], { topics: [], isEnabled: false });
  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch(), [refetch]));
  return query;
}
