import * as fc from 'fast-check';
import { REMINDER_OFFSETS, type Property } from '../../src/domain/model';
import { addItem, changeItem, deleteItem } from '../../src/state/checklistActions';
import type { Notebook } from '../../src/state/notebook';
import {
  addProperty,
  clearNotice,
  coverAssumedRights,
  deleteProperty,
  editProperty,
  recordFailedRound,
  saveScenario,
  setStarred,
  undoFailedRound,
} from '../../src/state/propertyActions';
import { addRight, deleteRight, editRight, setSafetyOverride } from '../../src/state/rightActions';
import {
  acknowledgeDisclaimer,
  changeSettings,
  setReminderOffset,
} from '../../src/state/settingsActions';
import {
  anyFacts,
  anyFigures,
  anyRight,
  anyRound,
  anySettingsChange,
  anyText,
} from './arbitraries';

export type UserAction = { perform(notebook: Notebook): void; toString(): string };

const nothing = fc.constant(null);
const itemChange = fc.record({ label: anyText, done: fc.boolean(), note: anyText });
const offsetSwitch = fc.tuple(fc.constantFrom(...REMINDER_OFFSETS), fc.boolean());

function onNotebook<Input>(
  name: string,
  inputs: fc.Arbitrary<Input>,
  act: (notebook: Notebook, input: Input) => void,
): fc.Arbitrary<UserAction> {
  return inputs.map((input) => ({
    perform: (notebook) => act(notebook, input),
    toString: () => `${name} ${fc.stringify(input)}`,
  }));
}

function onOneOf<Target>(targetsIn: (property: Property) => Target[]) {
  return <Input>(
    name: string,
    inputs: fc.Arbitrary<Input>,
    act: (notebook: Notebook, target: Target, input: Input) => void,
  ): fc.Arbitrary<UserAction> =>
    onNotebook(name, fc.tuple(fc.nat(999), inputs), (notebook, [pick, input]) => {
      const targets = [...notebook.store.getState().properties.values()].flatMap(targetsIn);
      const target = targets[pick % targets.length];
      if (target) act(notebook, target, input);
    });
}

const onProperty = onOneOf(({ id }) => [id]);
const onRight = onOneOf(({ rights }) => rights);
const onItem = onOneOf(({ checklist }) => checklist);

export const anyUserAction: fc.Arbitrary<UserAction> = fc.oneof(
  { weight: 4, arbitrary: onNotebook('add property', anyFacts, addProperty) },
  onNotebook('change settings', anySettingsChange, changeSettings),
  onNotebook('acknowledge disclaimer', nothing, acknowledgeDisclaimer),
  onNotebook('switch offset', offsetSwitch, (notebook, to) => setReminderOffset(notebook, ...to)),
  onProperty('edit property', anyFacts, editProperty),
  onProperty('delete property', nothing, deleteProperty),
  onProperty('star', fc.boolean(), setStarred),
  onProperty('record round', anyRound, recordFailedRound),
  onProperty('undo round', nothing, undoFailedRound),
  onProperty('clear notice', fc.nat(3), clearNotice),
  onProperty('save scenario', anyFigures, saveScenario),
  onProperty('cover rights', nothing, coverAssumedRights),
  onProperty('mark safe', fc.boolean(), setSafetyOverride),
  onProperty('add right', anyRight, addRight),
  onProperty('add item', anyText, addItem),
  onRight('edit right', anyRight, (notebook, right, to) =>
    editRight(notebook, { ...right, ...to }),
  ),
  onRight('delete right', nothing, deleteRight),
  onItem('change item', itemChange, changeItem),
  onItem('delete item', nothing, deleteItem),
);
