import { readSetting } from './settings';
import type { DeviceInfo, Services } from '../services/types';

const TOKEN_KEY = 'dev.token';
const DEFAULT_DEVICE: DeviceInfo = { model: 'iPhone 15', family: 'iphone', esimCapable: 'yes' };

function readDeviceInfo(): DeviceInfo {
  const json = readSetting('device');
  return json === null ? DEFAULT_DEVICE : JSON.parse(json);
}

/** Stand-ins for the services whose native modules a browser lacks. */
export function createBrowserServices(): Pick<Services, 'tokenStorage' | 'device' | 'sharing'> {
  globalThis.devShares = [];
  globalThis.devInstalls = [];
  return {
    tokenStorage: {
      getToken: async () => localStorage.getItem(TOKEN_KEY),
      setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
      deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
    },
    device: {
      getDeviceInfo: async () => readDeviceInfo(),
      canOpenEsimInstaller: () => readDeviceInfo().family !== 'other',
      async openEsimInstaller(qrPayload) {
        devInstalls.push(qrPayload);
      },
    },
    sharing: {
      async shareText(text) {
        devShares.push({ type: 'text', text });
      },
      async sharePdf(html, fileName) {
        devShares.push({ type: 'pdf', html, fileName });
      },
      async deleteSharedFiles() {
        globalThis.devShares = [];
      },
    },
  };
}
