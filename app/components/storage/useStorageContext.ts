import { useMemo } from 'react';
import type { StorageContext } from '@/features/storage/connectionSources';
import { useData, useServices } from '@/hooks/appContext';

export function useStorageContext(): StorageContext {
  const data = useData();
  const { storage } = useServices();
  return useMemo(() => ({ data, storage }), [data, storage]);
}
