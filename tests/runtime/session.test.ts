import { apiMock } from '../support/apiMock';
import { buildEsim, buildPage } from '../support/factories';
import {
  launchRuntime,
  launchSignedInRuntime,
  refreshEsims,
  restartRuntime,
  settlePromise,
} from '../support/runtime';
import { createMemoryTokenStorage, createTestServices } from '../support/services';
import { readStorage } from '../support/storage';

/** User A's request is answered with `status` and `body` only after user B has signed in. */
async function switchUserDuringRequest(status: number, body: object) {
  const runtime = await launchSignedInRuntime();
  apiMock
    .onGet('/esims')
    .reply(() => new Promise((resolve) => setTimeout(() => resolve([status, body]), 1_000)));
  const request = refreshEsims(runtime);
  await jest.advanceTimersByTimeAsync(10);
  await settlePromise(runtime.session.end());
  await settlePromise(runtime.session.begin('token-b', 'user-b'));
  await settlePromise(request, 2_000);
  return runtime;
}

test('a response for the previous user is not stored', async () => {
  await switchUserDuringRequest(200, buildPage([buildEsim({ userId: 'user-a' })]));

  expect(await readStorage()).not.toContain('user-a');
});

test("the next user's cache persists", async () => {
  const runtime = await switchUserDuringRequest(200, buildPage([buildEsim({ userId: 'user-a' })]));
  const expectedEsims = [buildEsim({ userId: 'user-b' })];
  apiMock.onGet('/esims').reply(200, buildPage(expectedEsims));
  await refreshEsims(runtime);

  const restarted = await restartRuntime(runtime);

  expect(restarted.queryClient.getQueryData(['esims'])).toEqual(expectedEsims);
});

test('a 401 for the previous user does not sign the next one out', async () => {
  const runtime = await switchUserDuringRequest(401, { code: 'unauthorized' });

  expect(runtime.store.getState().session.userId).toBe('user-b');
});

test('a 401 signs the user out', async () => {
  const runtime = await launchSignedInRuntime();
  apiMock.onGet('/esims').reply(401, { code: 'unauthorized' });

  await settlePromise(refreshEsims(runtime));

  expect(runtime.store.getState().session.userId).toBeNull();
  expect(await runtime.services.tokenStorage.getToken()).toBeNull();
});

test('signing out erases stored activation codes', async () => {
  const runtime = await launchSignedInRuntime();
  apiMock.onGet('/esims').reply(200, buildPage([buildEsim({ activationCode: 'SECRET-CODE' })]));
  await settlePromise(refreshEsims(runtime));

  await settlePromise(runtime.session.end());

  expect(await readStorage()).not.toContain('SECRET-CODE');
});

test('the token is in no storage row', async () => {
  await launchSignedInRuntime();

  expect(await readStorage()).not.toContain('token-a');
});

test('a keychain token without persisted state is a signed-out first run', async () => {
  const tokenStorage = createMemoryTokenStorage('token-of-previous-installation');

  const runtime = await launchRuntime(createTestServices({ tokenStorage }));

  expect(runtime.store.getState().preferences.hasCompletedOnboarding).toBe(false);
  expect(runtime.session.getToken()).toBeNull();
  expect(await tokenStorage.getToken()).toBeNull();
});

test('a token that could not be read at start is read for the next request', async () => {
  const runtime = await launchSignedInRuntime();
  jest.spyOn(runtime.services.tokenStorage, 'getToken').mockRejectedValueOnce(new Error('Locked'));
  const restarted = await restartRuntime(runtime);

  await settlePromise(refreshEsims(restarted));

  expect(apiMock.history.get.at(-1)?.headers?.Authorization).toBe('Bearer token-a');
});

test('signing out deletes shared files', async () => {
  const runtime = await launchSignedInRuntime();
  const deleteSharedFiles = jest.mocked(runtime.services.sharing.deleteSharedFiles).mockClear();

  await settlePromise(runtime.session.end());

  expect(deleteSharedFiles).toHaveBeenCalledTimes(1);
});
