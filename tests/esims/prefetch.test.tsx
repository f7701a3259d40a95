import { screen } from '@testing-library/react-native';

import { apiMock, disconnectApi } from '../support/apiMock';
import { buildUndeliveredEsim, mockEsims } from '../support/esimFactories';
import { buildEsim } from '../support/factories';
import { advanceTime, renderApp } from '../support/renderApp';

/** Delivers an eSIM while the Profile tab is open. */
async function deliverEsim() {
  mockEsims(buildUndeliveredEsim('provisioning'));
  const app = await renderApp({ path: 'profile', isSignedIn: true });
  mockEsims(buildEsim());
  await advanceTime(5_100);
  await advanceTime(100);
  return app;
}

test('caches the install details without a visit to their screen', async () => {
  const { restartApp } = await deliverEsim();
  disconnectApi();
  await restartApp('esims/esim-1/install');
  expect(screen.getByText('AB-12')).toBeVisible();
});

test('caches the top-up plans without a visit to their screen', async () => {
  const { restartApp } = await deliverEsim();
  disconnectApi();
  await restartApp('destinations/JP?esimId=esim-1');
  expect(screen.getByTestId('plan-JP-1GB-7D')).toBeVisible();
});

test('stops polling once no eSIM is provisioning', async () => {
  await deliverEsim();
  apiMock.resetHistory();
  await advanceTime(60_000);
  expect(apiMock.history.get.map(({ url }) => url)).not.toContain('/esims');
});
