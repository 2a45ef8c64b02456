import type { KeyValueStore } from '../../src/storage/keys';

export const DISK_FAULTS = ['none', 'full', 'indexNotSaved'] as const;

export type FaultyDisk = {
  fault: (typeof DISK_FAULTS)[number];
  /** The store as a newly started app sees it. */
  mount(): KeyValueStore;
};

const INLINE_CHARS = 1024;

/** Works as AsyncStorage does on iOS: an index holds the short values and names the long ones. */
export function createFaultyDisk(entries: readonly [string, string][]): FaultyDisk {
  const files = new Map(entries.filter(([, value]) => value.length > INLINE_CHARS));
  let savedIndex = new Map(entries.map(([key, value]) => [key, files.has(key) ? null : value]));

  const disk: FaultyDisk = {
    fault: 'none',
    mount() {
      const index = new Map(savedIndex);
      return {
        getAllKeys: async () => [...index.keys()],
        getItem: async (key) => index.get(key) ?? files.get(key) ?? null,
        async setItem(key, value) {
          if (value.length <= INLINE_CHARS) {
            files.delete(key);
            index.set(key, value);
          } else {
            if (disk.fault === 'full') throw new Error('The value was not written');
            files.set(key, value);
            if (index.get(key) === null) return;
            index.set(key, null);
          }
          if (disk.fault !== 'none') throw new Error('The index was not written');
          savedIndex = new Map(index);
        },
      };
    },
  };
  return disk;
}
