import axios from 'axios';
import MockAdapter from 'axios-mock-adapter';

import { buildDestination, buildPage, buildPlan, buildStoreInfo, buildUser } from './factories';

/** Answers every axios client. A handler replaces an earlier one for the same method and URL. */
export const apiMock = new MockAdapter(axios);

export function disconnectApi() {
  apiMock.resetHandlers();
  apiMock.onAny().networkError();
}

/** Replaces all handlers with the responses of a new account. */
export function connectApi() {
  apiMock.resetHandlers();
  apiMock.onGet('/health').reply(200, { status: 'ok' });
  apiMock.onGet('/store').reply(200, buildStoreInfo());
  apiMock.onGet('/destinations').reply(200, buildPage([buildDestination()]));
  apiMock.onGet('/destinations/JP/plans').reply(200, buildPage([buildPlan()]));
  apiMock.onGet('/account').reply(200, buildUser());
  apiMock.onGet('/esims').reply(200, buildPage([]));
  apiMock.onGet('/orders').reply(200, buildPage([]));
  apiMock.onGet('/notifications').reply(200, { ...buildPage([]), unreadCount: 0 });
  apiMock
    .onGet('/wallet')
    .reply(200, { balanceMinor: 0, currency: 'EUR', transactions: buildPage([]) });
}

beforeEach(() => {
  apiMock.resetHistory();
  connectApi();
});
