/** StorageServices for tests, with controls such as `setOnline(false)`. */
export function createTestStorageServices(_fileSystem) {
  const networkListeners = new Set();
  let isOnline = true;
  return {
    networkMonitor: {
      subscribe(listener) {
        networkListeners.add(listener);
        listener(isOnline);
        return () => networkListeners.delete(listener);
      },
    },
    setOnline(value) {
      isOnline = value;
      networkListeners.forEach((listener) => listener(value));
    },
  };
}
