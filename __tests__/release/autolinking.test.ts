import { runAutolinking } from './commands';

async function linkedBillingModule(platform: 'apple' | 'android') {
  const { modules }: { modules: { packageName: string }[] } = JSON.parse(
    await runAutolinking(['resolve', '--platform', platform, '--json']),
  );
  return modules.find(({ packageName }) => packageName === 'store-billing');
}

it('links the StoreKit module on iOS', async () => {
  expect(await linkedBillingModule('apple')).toMatchObject({
    pods: [{ podName: 'StoreBilling' }],
    modules: [{ class: 'AppStoreBillingModule' }],
  });
});

it('links the Play Billing module on Android', async () => {
  expect(await linkedBillingModule('android')).toMatchObject({
    projects: [{ modules: [{ classifier: 'app.bidstep.storebilling.PlayBillingModule' }] }],
  });
});
