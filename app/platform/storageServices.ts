export interface NetworkMonitor {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

/** What importing from the user's remote storage needs from the platform. */
export interface StorageServices {
  networkMonitor: NetworkMonitor;
}
