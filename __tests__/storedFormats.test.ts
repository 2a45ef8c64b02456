import format1 from './fixtures/format-1.json';
import { launch, memoryStorage } from './support/memoryNotebook';

// Phones hold notebooks like this fixture. A new format gets a new one; this one never changes.
test('a format 1 notebook that uses every field opens whole', async () => {
  const stored: [string, { data: unknown }][] = Object.entries(format1);
  const storage = memoryStorage();
  for (const [key, value] of stored) storage.values.set(key, JSON.stringify(value));

  const { properties, settings, entitlement, loadProblems } = (
    await launch(storage)
  ).store.getState();
  expect(loadProblems).toEqual([]);
  expect(settings).toMatchObject(format1.settings.data);
  expect(entitlement).toMatchObject(format1.entitlement.data);
  expect(properties.size).toBe(4);
  expect([...properties.values()]).toMatchObject(
    stored.flatMap(([key, { data }]) => (key.startsWith('page:') ? data : [])),
  );
  expect(storage.setItem).not.toHaveBeenCalled();
});
