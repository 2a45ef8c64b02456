import { DEFAULT_SETTINGS } from '../src/domain/defaults';
import type { Entitlement, Property, Settings } from '../src/domain/model';
import { encodePage, encodeValue } from '../src/storage/format';
import { ENTITLEMENT_KEY, PAGE_PREFIX, PAGE_SIZE, SETTINGS_KEY } from '../src/storage/keys';
import type { Switches } from './switches';

export const SWITCHES_KEY = 'dev:switches';

export type Contents = {
  properties?: readonly Property[];
  settings?: Partial<Settings>;
  entitlement?: Entitlement;
  switches?: Partial<Switches>;
};

/** The keys and values of a phone that holds these contents. */
export function storedEntries({
  properties = [],
  settings,
  entitlement,
  switches,
}: Contents): [string, string][] {
  const entries: [string, string][] = [];
  for (let start = 0; start < properties.length; start += PAGE_SIZE) {
    entries.push([
      `${PAGE_PREFIX}${start / PAGE_SIZE}`,
      encodePage(properties.slice(start, start + PAGE_SIZE)),
    ]);
  }
  if (settings) entries.push([SETTINGS_KEY, encodeValue({ ...DEFAULT_SETTINGS, ...settings })]);
  if (entitlement) entries.push([ENTITLEMENT_KEY, encodeValue(entitlement)]);
  if (switches) entries.push([SWITCHES_KEY, JSON.stringify(switches)]);
  return entries;
}
