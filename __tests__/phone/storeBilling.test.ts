import { Platform } from 'react-native';
import type { Billing } from '../../src/services/billing';

const MODULE_NAME = Platform.OS === 'ios' ? 'AppStoreBilling' : 'PlayBilling';

function loadStoreBilling(): Billing {
  jest.resetModules();
  return jest.requireActual<{ storeBilling: Billing }>('../../src/services/storeBilling')
    .storeBilling;
}

afterEach(() => {
  delete globalThis.expo.modules[MODULE_NAME];
});

it('talks to this platform’s native module, and hears its changes', async () => {
  const addListener = jest.fn();
  globalThis.expo.modules[MODULE_NAME] =
    Platform.OS === 'ios'
      ? { addListener, displayPrice: async () => '$6.99' }
      : { addListener, queryProduct: async () => ({ responseCode: 0, formattedPrice: '$6.99' }) };
  const billing = loadStoreBilling();
  const listener = jest.fn();
  billing.onChange?.(listener);
  expect(await billing.getPrice()).toBe('$6.99');
  expect(addListener).toHaveBeenCalledWith('onChange', listener);
});

it.each(['getPrice', 'buy', 'restore', 'currentEntitlement'] as const)(
  'answers %s with unavailable in a build without the module',
  async (request) => {
    await expect(loadStoreBilling()[request]()).rejects.toMatchObject({ reason: 'unavailable' });
  },
);
