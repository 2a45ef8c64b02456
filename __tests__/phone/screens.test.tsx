import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { DeviceEventEmitter, Dimensions, Modal, Share, TextInput } from 'react-native';
import App from '../../App';
import { sampleNotebook } from '../../dev/sampleNotebook';
import { createBillingStandIn } from '../../dev/standIns/billing';
import { createSchedulerStandIn } from '../../dev/standIns/scheduler';
import { switches } from '../../dev/switches';
import { systemSharing } from '../../src/services/sharing';
import { PRO } from '../support/builders';
import { memoryStorage } from '../support/memoryNotebook';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context/jest/mock').default,
  useSafeAreaFrame: () => ({ x: 0, y: 0, width: 390, height: 844 }),
}));
jest.useFakeTimers({ now: new Date(2027, 0, 7, 12) });

Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
TextInput.prototype.setSelection = jest.fn();

const settle = () => act(() => jest.advanceTimersByTimeAsync(500));

async function tap(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await settle();
}

function makeServices(contents = {}) {
  switches.setState(switches.getInitialState());
  return {
    storage: memoryStorage({
      properties: sampleNotebook('2027-01-07', 'en').slice(0, 2),
      ...contents,
    }),
    newId: randomUUID,
    now: () => new Date(),
    billing: createBillingStandIn(switches),
    scheduler: createSchedulerStandIn(switches),
    sharing: systemSharing,
  };
}

async function start(services = makeServices()) {
  render(<App services={services} />);
  await settle();
  await tap('I understand');
}

const HANBIT = /Hanbit Apt/;

test.each([
  ['the list', [], '₩396,800,000'],
  ['the sort menu', ['Sort by Deadline'], 'Soonest sale first'],
  ['the empty form with its errors', ['Add property', 'Save'], 'Enter the address.'],
  ['the detail', [HANBIT], 'Price steps'],
  ['the edit form', [HANBIT, 'Edit property'], 'Monday, in 4 days'],
  [
    'the failed round with its picker',
    [HANBIT, 'Record failed round', 'Pick a date'],
    'January 2027',
  ],
  ['the calculator', [HANBIT, /17\.1%/], '₩456,919,146'],
  ['the typical rates', [HANBIT, /17\.1%/, /Confirm your tax rates/], 'Typical Korean rates'],
  ['the rights', [HANBIT, /Rights/], 'Assumed total'],
  ['the right editor', [HANBIT, /Rights/, 'Add right'], 'The sale clears it.'],
  ['the checklist', [HANBIT, /Checklist/, /Add a note/], 'Note'],
  ['the calendar', ['Calendar', /Next sale/], 'Monday 11 January'],
  ['the settings', ['Settings', /Currency label/], /no amount is converted/],
])('renders %s', async (_, taps, text) => {
  await start(makeServices({ entitlement: PRO }));
  for (const name of taps) await tap(name);
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('renders Pro and, once bought, the comparison', async () => {
  await start();
  for (const name of [HANBIT, /17\.1%/, /unlock with Pro/, 'Buy for ₩9,900', 'Back', 'Compare'])
    await tap(name);
  await tap(/Blue Harbor/, 'checkbox');
  await tap('Compare');
  expect(screen.getByLabelText('2026타경91877: ₩171,500,000, best')).toBeOnTheScreen();
});

test('a screen reader deletes a card without the swipe', async () => {
  await start();
  for (const name of [HANBIT, /Blue Harbor/]) {
    fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    await tap('Delete');
  }
  expect(screen.getByText('No properties yet')).toBeOnTheScreen();
});

test('a screen reader moves a slider, and the keyboard leaves only the ROI pinned', async () => {
  await start();
  for (const name of [HANBIT, /17\.1%/]) await tap(name);
  fireEvent(screen.getByRole('adjustable', { name: 'Winning bid' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(screen.getByDisplayValue('453,000,000')).toBeOnTheScreen();
  const keyboard = { endCoordinates: { screenX: 0, screenY: 500, width: 390, height: 344 } };
  await act(async () => DeviceEventEmitter.emit('keyboardDidShow', keyboard));
  expect(screen.queryByText('Equity needed')).toBeNull();
  expect(screen.getByTestId('roi')).toHaveTextContent('16.7%');
  await act(async () => DeviceEventEmitter.emit('keyboardDidHide', keyboard));
  expect(screen.getByText('Equity needed')).toBeOnTheScreen();
});

test('an edit inside an amount keeps the caret, and the back button asks before dropping it', async () => {
  await start();
  for (const name of [HANBIT, 'Record failed round']) await tap(name);
  const enter = (text: string, end: number) =>
    fireEvent(screen.getByLabelText('Minimum on the sale notice'), 'change', {
      nativeEvent: { text, selection: { start: end, end } },
    });
  enter('100000', 6);
  enter('1500,000', 2);
  expect(screen.getByDisplayValue('1,500,000')).toBeOnTheScreen();
  expect(TextInput.prototype.setSelection).toHaveBeenLastCalledWith(3, 3);
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test('sharing goes through the system sheet, and says so when that fails', async () => {
  const share = jest.spyOn(Share, 'share').mockRejectedValue(new Error('No activity'));
  await start(makeServices({ entitlement: PRO }));
  for (const name of [HANBIT, 'Share']) await tap(name);
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('Estimates only') });
  expect(screen.getByText('Could not share')).toBeOnTheScreen();
});

test('a crash offers a restart, which returns to the notebook', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = makeServices();
  jest.spyOn(services.scheduler, 'onOpened').mockImplementationOnce(() => {
    throw new Error('Broken');
  });
  await start(services);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await tap('Restart');
  expect(screen.getByText('₩396,800,000')).toBeOnTheScreen();
  logged.mockRestore();
});

test('storage that cannot be listed is not taken for a fresh install', async () => {
  const services = makeServices();
  services.storage.getAllKeys.mockRejectedValueOnce(new Error('Locked'));
  render(<App services={services} />);
  await settle();
  expect(screen.getByText('Could not open your notebook')).toBeOnTheScreen();
  expect(services.storage.setItem).not.toHaveBeenCalled();
  await tap('Restart');
  expect(screen.getByText('I understand')).toBeOnTheScreen();
});
