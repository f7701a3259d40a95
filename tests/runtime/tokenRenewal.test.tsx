import { apiMock } from '../support/apiMock';
import { buildToken } from '../support/factories';
import { renderApp } from '../support/renderApp';

test('a new token is not renewed', async () => {
  await renderApp({ isSignedIn: true });

  expect(apiMock.history.post).toEqual([]);
});

test('a token older than a week is renewed at start', async () => {
  const { services, restartApp } = await renderApp({ isSignedIn: true });
  const expectedToken = buildToken(90);
  await services.tokenStorage.setToken(buildToken(80));
  apiMock.onPost('/auth/refresh').reply(200, { token: expectedToken });

  await restartApp();

  expect(await services.tokenStorage.getToken()).toBe(expectedToken);
});
