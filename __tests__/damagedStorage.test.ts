import { DEFAULT_SETTINGS, FREE_ENTITLEMENT } from '../src/domain/defaults';
import type { Notebook } from '../src/state/notebook';
import { putProperty } from '../src/state/propertyActions';
import { changeSettings } from '../src/state/settingsActions';
import { FORMAT_VERSION } from '../src/storage/format';
import { makeProperty, PRO } from './support/builders';
import { launch, memoryStorage } from './support/memoryNotebook';

type Damage = (text: string) => string;
type Storage = ReturnType<typeof memoryStorage>;

const CORRUPTIONS: [string, Damage][] = [
  ['truncated', (text) => text.slice(0, text.length / 2)],
  ['cut to nothing', () => ''],
  ['not JSON', () => '\u0000\u0000<html>'],
  ['JSON null', () => 'null'],
  ["another app's JSON", () => '{"theme":"dark","items":[1,2]}'],
  ['of the wrong shape', () => '{"format":1,"data":[{"id":"p0"}]}'],
  ['holding a wrong type', (text) => text.replace(/:null/, ':[]')],
  ['holding an unknown field', (text) => text.replace(/:null/, ':null,"extra":1')],
  ['without a format', (text) => text.replace(/"format":\d+,/, '')],
];
const fromNewerVersion: Damage = (text) =>
  text.replace(/"format":\d+/, `"format":${FORMAT_VERSION + 1}`);

const RESTORED = { ...PRO, lastVerifiedAt: '2027-01-07T03:00:00.000Z' };

function twoPages(): Storage {
  const properties = Array.from({ length: 12 }, (_, index) => makeProperty({ id: `p${index}` }));
  const storage = memoryStorage({ properties, settings: { currencyLabel: '$' }, entitlement: PRO });
  // AsyncStorage turns an empty value into null.
  storage.getItem.mockImplementation(async (key) => storage.values.get(key) || null);
  return storage;
}

function damaged(key: string, damage: Damage): Storage {
  const storage = twoPages();
  storage.values.set(key, damage(storage.values.get(key) ?? ''));
  return storage;
}

async function changeEverything(notebook: Notebook): Promise<void> {
  for (let count = 0; count < 20; count += 1) putProperty(notebook, makeProperty());
  changeSettings(notebook, { language: 'ko' });
  notebook.repository.putEntitlement(RESTORED);
  await notebook.writes.settled();
}

async function expectLeftAlone(storage: Storage, key: string, cause: string): Promise<void> {
  const text = storage.values.get(key);
  const [part] = key.split(':');
  const notebook = await launch(storage);
  expect(notebook.store.getState().loadProblems).toEqual([{ key, part, cause }]);
  await changeEverything(notebook);
  expect(storage.values.get(key)).toBe(text);

  const { properties, settings, entitlement } = (await launch(storage)).store.getState();
  expect(properties.size).toBe(part === 'page' ? 30 : 32);
  expect(settings.language).toBe(part === 'settings' ? 'device' : 'ko');
  expect(entitlement).toEqual(part === 'entitlement' ? FREE_ENTITLEMENT : RESTORED);
}

describe('a page is reported, never overwritten, and leaves the rest usable when it is', () => {
  test.each(CORRUPTIONS)('%s', (_, damage) =>
    expectLeftAlone(damaged('page:1', damage), 'page:1', 'unreadable'),
  );

  test("repeating another page's property", () => {
    const storage = damaged('page:1', (text) => text.replaceAll('"p11"', '"p0"'));
    return expectLeftAlone(storage, 'page:1', 'unreadable');
  });
});

describe.each(['page:1', 'settings', 'entitlement'])('%s is reported and left alone', (key) => {
  test('when a newer version wrote it', () =>
    expectLeftAlone(damaged(key, fromNewerVersion), key, 'newer'));

  test('when reading it fails', () => {
    const storage = twoPages();
    storage.getItem.mockImplementation(async (asked) => {
      if (asked === key) throw new Error('Read failed');
      return storage.values.get(asked) ?? null;
    });
    return expectLeftAlone(storage, key, 'unreadable');
  });
});

describe.each([
  ['settings', DEFAULT_SETTINGS],
  ['entitlement', FREE_ENTITLEMENT],
] as const)('corrupt %s', (key, fresh) => {
  test.each(CORRUPTIONS)('%s: copied aside and started afresh', async (_, damage) => {
    const storage = damaged(key, damage);
    const text = storage.values.get(key);
    const notebook = await launch(storage);
    expect(notebook.store.getState()[key]).toEqual(fresh);
    expect(notebook.store.getState().loadProblems).toEqual([{ key, part: key, cause: 'reset' }]);

    await changeEverything(notebook);
    expect((await launch(storage)).store.getState()).toMatchObject({
      loadProblems: [],
      settings: { language: 'ko' },
      entitlement: RESTORED,
    });
    const copies = [...storage.values].filter(([name]) => name.startsWith(`corrupt:${key}:`));
    expect(copies.map(([, copy]) => copy)).toEqual([text]);
  });

  test('left alone when a full disk refuses the copy', () => {
    const storage = damaged(key, (text) => text.slice(1));
    storage.setItem.mockRejectedValueOnce(new Error('Disk full'));
    return expectLeftAlone(storage, key, 'unreadable');
  });
});

test('a key that belongs to something else is neither read nor touched', async () => {
  const storage = damaged('other-library', () => 'its value');
  const notebook = await launch(storage);
  await changeEverything(notebook);
  expect(notebook.store.getState().loadProblems).toEqual([]);
  expect(storage.getItem).not.toHaveBeenCalledWith('other-library');
  expect(storage.values.get('other-library')).toBe('its value');
});

test('a store that cannot list its keys is not mistaken for a fresh install', async () => {
  const storage = twoPages();
  storage.getAllKeys.mockRejectedValueOnce(new Error('Database locked'));
  await expect(launch(storage)).rejects.toThrow('Database locked');
  expect(storage.setItem).not.toHaveBeenCalled();
});
