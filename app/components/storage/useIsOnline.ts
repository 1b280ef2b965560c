import { useEffect, useState } from 'react';
import { useServices } from '@/hooks/appContext';

/** True until the network monitor reports otherwise. */
export function useIsOnline(): boolean {
  const { networkMonitor } = useServices().storage;
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => networkMonitor.subscribe(setIsOnline), [networkMonitor]);
  return isOnline;
}
