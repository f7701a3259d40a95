import { registerRootComponent } from 'expo';

import { createBrowserServices } from './browserServices';
import { fakeCardTokenizer } from './fakes/cardTokenizer';
import { fakeGooglePay } from './fakes/googlePay';
import { createFakePush } from './fakes/push';
import { getApiUrl, isBrowser } from './settings';
import { App } from '../App';
import { systemDevice } from '../services/device/systemDevice';
import { systemSharing } from '../services/sharing';
import { secureTokenStorage } from '../services/tokenStorage';
import type { Services } from '../services/types';

globalThis.devPush = createFakePush();

const services: Services = {
  apiUrl: getApiUrl(),
  cardTokenizer: fakeCardTokenizer,
  googlePay: fakeGooglePay,
  push: devPush,
  ...(isBrowser
    ? createBrowserServices()
    : { tokenStorage: secureTokenStorage, device: systemDevice, sharing: systemSharing }),
};

registerRootComponent(() => <App services={services} />);
