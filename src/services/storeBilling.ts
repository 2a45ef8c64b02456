import { appStoreModule, playModule } from '../../modules/store-billing';
import { createAppStoreBilling } from './appStoreBilling';
import { BillingFailure, type Billing } from './billing';
import { createPlayBilling } from './playBilling';

const unavailable = (): Promise<never> => Promise.reject(new BillingFailure('unavailable'));

function billingOfThisBuild(): Billing {
  if (appStoreModule) return createAppStoreBilling(appStoreModule);
  if (playModule) return createPlayBilling(playModule);
  return {
    getPrice: unavailable,
    buy: unavailable,
    restore: unavailable,
    currentEntitlement: unavailable,
  };
}

export const storeBilling: Billing = billingOfThisBuild();
