import { Platform } from 'react-native';
import { deviceServices } from '../src/services/device';
import type * as PhoneScheduler from '../src/services/phoneScheduler';
import { systemSharing } from '../src/services/sharing';
import type { Services } from '../src/state/runtime';
import { createBillingStandIn } from './standIns/billing';
import { createSchedulerStandIn } from './standIns/scheduler';
import { sharingStandIn } from './standIns/sharing';
import { switches } from './switches';

export const schedulerStandIn = createSchedulerStandIn(switches);

function platformServices(): Pick<Services, 'scheduler' | 'sharing'> {
  if (Platform.OS === 'web') return { scheduler: schedulerStandIn, sharing: sharingStandIn };
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- loading it in a browser logs a warning
  const { createPhoneScheduler }: typeof PhoneScheduler = require('../src/services/phoneScheduler');
  return { scheduler: createPhoneScheduler(), sharing: systemSharing };
}

const { storage } = deviceServices;

export const devServices: Services = {
  ...deviceServices,
  ...platformServices(),
  billing: createBillingStandIn(switches),
  storage: {
    ...storage,
    setItem: (key, value) =>
      switches.getState().writesFail
        ? Promise.reject(new Error('The disk is full'))
        : storage.setItem(key, value),
  },
};
