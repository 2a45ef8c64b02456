/** The part of AsyncStorage that the notebook uses. */
export type KeyValueStore = {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
};

export const SETTINGS_KEY = 'settings';
export const ENTITLEMENT_KEY = 'entitlement';
export const PAGE_PREFIX = 'page:';
export const SET_ASIDE_PREFIX = 'corrupt:';
/** Holds nothing. Writing a short value makes iOS save its index of keys again. */
export const FLUSH_KEY = 'flush';

export const PAGE_SIZE = 10;
