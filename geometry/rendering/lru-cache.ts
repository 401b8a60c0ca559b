type LruCache<Key, Value> = {
  get: (key: Key) => Value | undefined;
  set: (key: Key, value: Value) => void;
  /** The only eviction, so that a caller can exceed `maxSize` for the duration of one job. */
  trim: (maxSize: number) => void;
};

export const createLruCache = <Key, Value>(
  getSize: (value: Value) => number,
): LruCache<Key, Value> => {
  const entries = new Map<Key, Value>();
  let totalSize = 0;

  const deleteEntry = (key: Key): void => {
    const value = entries.get(key);
    totalSize -= value === undefined ? 0 : getSize(value);
    entries.delete(key);
  };

  const setEntry = (key: Key, value: Value): void => {
    deleteEntry(key);
    entries.set(key, value);
    totalSize += getSize(value);
  };

  return {
    get: key => {
      const value = entries.get(key);
      if (value !== undefined) {
        setEntry(key, value);
      }
      return value;
    },
    set: setEntry,
    trim: maxSize => {
      for (const key of entries.keys()) {
        if (totalSize <= maxSize) {
          break;
        }
        deleteEntry(key);
      }
    },
  };
};
