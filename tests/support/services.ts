import { fakeCardTokenizer } from '../../dev/fakes/cardTokenizer';
import { fakeGooglePay } from '../../dev/fakes/googlePay';
import { createFakePush } from '../../dev/fakes/push';
import type { Services, TokenStorage } from '../../services/types';

export function createMemoryTokenStorage(initialToken: string | null = null): TokenStorage {
  let storedToken = initialToken;
  return {
    getToken: async () => storedToken,
    async setToken(token) {
      storedToken = token;
    },
    async deleteToken() {
      storedToken = null;
    },
  };
}

export function createTestServices(overrides: Partial<Services> = {}): Services {
  return {
    apiUrl: 'https://api.example.com',
    tokenStorage: createMemoryTokenStorage(),
    cardTokenizer: fakeCardTokenizer,
    googlePay: fakeGooglePay,
    push: createFakePush(),
    device: {
      getDeviceInfo: async () => ({ model: 'iPhone 15', family: 'iphone', esimCapable: 'yes' }),
      canOpenEsimInstaller: () => true,
      openEsimInstaller: jest.fn(async () => undefined),
    },
    sharing: {
      shareText: jest.fn(async () => undefined),
      sharePdf: jest.fn(async () => undefined),
      deleteSharedFiles: jest.fn(async () => undefined),
    },
    ...overrides,
  };
}
