import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { createCardTokenizer } from './services/cardTokenizer';
import { systemDevice } from './services/device/systemDevice';
import { createGooglePay } from './services/googlePay';
import { createPollingPush } from './services/push/pollingPush';
import { readReleaseSettings } from './services/releaseSettings';
import { systemSharing } from './services/sharing';
import { secureTokenStorage } from './services/tokenStorage';
import type { Services } from './services/types';

const settings = readReleaseSettings();

const services: Services = {
  apiUrl: settings.apiUrl,
  tokenStorage: secureTokenStorage,
  cardTokenizer: createCardTokenizer(settings.processor),
  googlePay: createGooglePay(settings.googlePay),
  push: createPollingPush(settings.apiUrl, secureTokenStorage),
  device: systemDevice,
  sharing: systemSharing,
};

registerRootComponent(() => createElement(App, { services }));
