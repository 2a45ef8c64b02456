import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import App from './App';
import { deviceServices } from './src/services/device';
import { createPhoneScheduler } from './src/services/phoneScheduler';
import { systemSharing } from './src/services/sharing';
import { storeBilling } from './src/services/storeBilling';
import type { Services } from './src/state/runtime';

const services: Services = {
  ...deviceServices,
  billing: storeBilling,
  scheduler: createPhoneScheduler(),
  sharing: systemSharing,
};

registerRootComponent(() => createElement(App, { services }));
