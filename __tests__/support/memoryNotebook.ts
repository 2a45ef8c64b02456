import { randomUUID } from 'node:crypto';
import { storedEntries, type Contents } from '../../dev/storedEntries';
import { openNotebook } from '../../src/state/notebook';
import type { KeyValueStore } from '../../src/storage/keys';

export function memoryStorage(contents: Contents = {}) {
  const values = new Map(storedEntries(contents));
  return {
    values,
    getAllKeys: jest.fn(async () => [...values.keys()]),
    getItem: jest.fn(async (key: string) => values.get(key) ?? null),
    setItem: jest.fn(async (key: string, value: string) => {
      values.set(key, value);
    }),
  };
}

export function launch(
  storage: KeyValueStore = memoryStorage(),
  now = () => new Date(2027, 0, 7, 12),
) {
  return openNotebook({ storage, newId: randomUUID, now });
}
