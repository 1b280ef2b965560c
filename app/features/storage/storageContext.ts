import type { DataContext } from '@/data/dataContext';
import type { StorageServices } from '@/platform/storageServices';

/** The first parameter of the feature functions that use remote storage. */
export interface StorageContext {
  data: DataContext;
  storage: StorageServices;
}
