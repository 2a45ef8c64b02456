import type { Entitlement, Property, Settings } from '../domain/model';
import { encodePage, encodeValue } from './format';
import { ENTITLEMENT_KEY, PAGE_PREFIX, PAGE_SIZE, SETTINGS_KEY } from './keys';
import type { Loaded } from './load';
import type { WriteQueue } from './writeQueue';

/** Turns each change into exactly one write. */
export type Repository = {
  putProperty(property: Property): void;
  dropProperty(id: string): void;
  putSettings(settings: Settings): void;
  putEntitlement(entitlement: Entitlement): void;
};

type Page = { key: string; properties: Map<string, Property> };

export function createRepository(
  loaded: Loaded,
  queue: WriteQueue,
  newId: () => string,
): Repository {
  const pages: Page[] = [...loaded.pages].map(([key, properties]) => ({
    key,
    properties: new Map(properties.map((property) => [property.id, property])),
  }));
  const untouchable = new Set(
    loaded.problems.filter(({ cause }) => cause !== 'reset').map(({ key }) => key),
  );

  const pageHolding = (id: string): Page | undefined =>
    pages.find((page) => page.properties.has(id));

  function pageWithRoom(): Page {
    const roomy = pages.find((page) => page.properties.size < PAGE_SIZE);
    if (roomy) return roomy;
    // A random key can never land on a page that failed to show itself.
    const page: Page = { key: PAGE_PREFIX + newId(), properties: new Map() };
    pages.push(page);
    return page;
  }

  function writePage(page: Page): void {
    queue.write(page.key, encodePage([...page.properties.values()]));
  }

  function writeSingle(key: string, data: Settings | Entitlement): void {
    if (!untouchable.has(key)) queue.write(key, encodeValue(data));
  }

  return {
    putProperty(property) {
      const page = pageHolding(property.id) ?? pageWithRoom();
      page.properties.set(property.id, property);
      writePage(page);
    },
    dropProperty(id) {
      const page = pageHolding(id);
      if (page?.properties.delete(id)) writePage(page);
    },
    putSettings: (settings) => writeSingle(SETTINGS_KEY, settings),
    putEntitlement: (entitlement) => writeSingle(ENTITLEMENT_KEY, entitlement),
  };
}
