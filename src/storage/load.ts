import type { GenericSchema } from 'valibot';
import { DEFAULT_SETTINGS, FREE_ENTITLEMENT } from '../domain/defaults';
import type { Entitlement, Property, Settings } from '../domain/model';
import { decodeValue, encodeValue } from './format';
import {
  ENTITLEMENT_KEY,
  PAGE_PREFIX,
  SET_ASIDE_PREFIX,
  SETTINGS_KEY,
  type KeyValueStore,
} from './keys';
import { entitlementSchema, pageSchema, settingsSchema } from './schemas';

export type LoadProblem = {
  key: string;
  part: 'page' | typeof SETTINGS_KEY | typeof ENTITLEMENT_KEY;
  /** Only a key that was `reset` may be written again. */
  cause: 'unreadable' | 'newer' | 'reset';
};

export type Loaded = {
  pages: Map<string, Property[]>;
  settings: Settings;
  entitlement: Entitlement;
  problems: LoadProblem[];
};

/** Null when the read fails. A phone's own null for a listed key is a value cut to nothing. */
function readListed(storage: KeyValueStore, key: string): Promise<string | null> {
  return storage.getItem(key).then(
    (text) => text ?? '',
    () => null,
  );
}

async function loadPages(
  storage: KeyValueStore,
  keys: readonly string[],
): Promise<Pick<Loaded, 'pages' | 'problems'>> {
  const pageKeys = keys.filter((key) => key.startsWith(PAGE_PREFIX)).sort();
  // Not multiGet, where one bad row rejects them all.
  const read = await Promise.all(
    pageKeys.map(async (key) => ({
      key,
      page: decodeValue((await readListed(storage, key)) ?? '', pageSchema),
    })),
  );
  const pages = new Map<string, Property[]>();
  const problems: LoadProblem[] = [];
  const seen = new Set<string>();
  for (const { key, page } of read) {
    const newIds = new Set(
      page.ok ? page.data.map(({ id }) => id).filter((id) => !seen.has(id)) : [],
    );
    if (page.ok && newIds.size === page.data.length) {
      newIds.forEach((id) => seen.add(id));
      pages.set(key, page.data);
    } else {
      problems.push({
        key,
        part: 'page',
        cause: !page.ok && page.reason === 'newer' ? 'newer' : 'unreadable',
      });
    }
  }
  return { pages, problems };
}

/** Reads all that can be read. Rejects only when the store cannot even list its keys. */
export async function loadStored(storage: KeyValueStore, newId: () => string): Promise<Loaded> {
  const keys = await storage.getAllKeys();
  const { pages, problems } = await loadPages(storage, keys);

  async function setAside(
    key: string,
    text: string,
    fresh: unknown,
  ): Promise<LoadProblem['cause']> {
    try {
      await storage.setItem(`${SET_ASIDE_PREFIX}${key}:${newId()}`, text);
      await storage.setItem(key, encodeValue(fresh));
      return 'reset';
    } catch {
      return 'unreadable';
    }
  }

  async function loadSingle<T>(
    key: Exclude<LoadProblem['part'], 'page'>,
    schema: GenericSchema<T>,
    fresh: T,
  ): Promise<T> {
    if (!keys.includes(key)) return fresh;
    const text = await readListed(storage, key);
    let cause: LoadProblem['cause'] = 'unreadable';
    if (text !== null) {
      const decoded = decodeValue(text, schema);
      if (decoded.ok) return decoded.data;
      cause = decoded.reason === 'newer' ? 'newer' : await setAside(key, text, fresh);
    }
    problems.push({ key, part: key, cause });
    return fresh;
  }

  const [settings, entitlement] = await Promise.all([
    loadSingle(SETTINGS_KEY, settingsSchema, DEFAULT_SETTINGS),
    loadSingle(ENTITLEMENT_KEY, entitlementSchema, FREE_ENTITLEMENT),
  ]);
  return { pages, settings, entitlement, problems };
}
