import { addItem, changeItem, deleteItem } from '../src/state/checklistActions';
import { addProperty } from '../src/state/propertyActions';
import { addRight, setSafetyOverride } from '../src/state/rightActions';
import { makeFacts, makeProperty, makeRight, PRO } from './support/builders';
import { launch, memoryStorage } from './support/memoryNotebook';

async function withOneProperty() {
  const notebook = await launch(memoryStorage({ properties: [makeProperty({ id: 'a' })] }));
  return { notebook, property: () => notebook.store.getState().properties.get('a') };
}

test.each([
  ['free', undefined, 3],
  ['Pro', PRO, 5],
])(
  'of five properties, a %s user can add what the plan allows',
  async (_, entitlement, allowed) => {
    const notebook = await launch(memoryStorage({ entitlement }));
    expect(
      Array.from({ length: 5 }, () => addProperty(notebook, makeFacts())).filter(Boolean),
    ).toHaveLength(allowed);
    expect(notebook.store.getState().properties.size).toBe(allowed);
  },
);

test('a property takes 100 rights and 30 items of the user’s own', async () => {
  const { notebook, property } = await withOneProperty();
  for (let count = 0; count < 101; count += 1) {
    addRight(notebook, 'a', makeRight());
    addItem(notebook, 'a', 'Call');
  }
  expect([property().rights.length, property().checklist.length]).toEqual([100, 34]);
});

test('a fixed item can be ticked but not renamed or deleted', async () => {
  const { notebook, property } = await withOneProperty();
  const [visit] = property().checklist;
  changeItem(notebook, visit, { label: 'Mine', done: true });
  deleteItem(notebook, visit);
  expect(property().checklist[0]).toEqual({ ...visit, done: true });
});

test('a free user cannot set the override', async () => {
  const { notebook, property } = await withOneProperty();
  setSafetyOverride(notebook, 'a', true);
  expect(property().safetyOverride).toBe(false);
});
