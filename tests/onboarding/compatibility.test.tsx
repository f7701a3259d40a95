import { fireEvent, screen } from '@testing-library/react-native';

import type { DeviceInfo } from '../../services/types';
import { disconnectApi } from '../support/apiMock';
import { renderApp } from '../support/renderApp';
import { createTestServices } from '../support/services';

const IPHONE: DeviceInfo = { model: 'iPhone 15', family: 'iphone', esimCapable: 'yes' };
const GALAXY: DeviceInfo = { model: 'Samsung SM-S911B', family: 'samsung', esimCapable: 'unknown' };

function openCheck(deviceInfo = IPHONE) {
  const device = { ...createTestServices().device, getDeviceInfo: async () => deviceInfo };
  return renderApp({ path: 'compatibility', services: { device } });
}

function submitAnswer(name: string) {
  fireEvent.press(screen.getByRole('radio', { name }));
  fireEvent.press(screen.getByRole('button', { name: 'See result' }));
}

test('shows the model and its eSIM support', async () => {
  await openCheck();
  expect(screen.getByText('iPhone 15')).toBeVisible();
  expect(screen.getByText('Supports eSIM')).toBeVisible();
});

test('needs an answer before the result', async () => {
  await openCheck();
  expect(screen.getByRole('button', { name: 'See result' })).toBeDisabled();
});

test.each([
  [IPHONE, /Carrier Lock/],
  [GALAXY, /Ask your carrier/],
])('tells the owner of %j how to find the lock', async (device, instructions) => {
  await openCheck(device);
  expect(screen.getByText(instructions)).toBeVisible();
});

test.each([IPHONE, GALAXY])('tells the owner of a $model to look for an EID', async (device) => {
  await openCheck(device);
  expect(screen.getByText(/\*#06#/)).toBeVisible();
});

test.each([
  ['Yes', 'Compatible'],
  ['No', 'Not compatible'],
  ['Not sure', 'Unknown'],
])('the answer %s gives %s', async (answer, expected) => {
  await openCheck();
  submitAnswer(answer);
  expect(screen.getByRole('heading', { name: expected })).toBeVisible();
});

test('names missing eSIM support as the cause, even on a locked phone', async () => {
  await openCheck({ ...GALAXY, esimCapable: 'no' });
  submitAnswer('No');
  expect(screen.getByText(/An eSIM can’t be installed/)).toBeVisible();
});

test('a changed answer replaces the result', async () => {
  await openCheck();
  submitAnswer('Not sure');
  fireEvent.press(screen.getByRole('button', { name: 'Change my answer' }));
  submitAnswer('Yes');
  expect(screen.getByRole('heading', { name: 'Compatible' })).toBeVisible();
});

test('the result survives a restart', async () => {
  const { restartApp } = await openCheck();
  submitAnswer('No');
  await restartApp();
  expect(screen.getByText(/Last check, .*: Not compatible/)).toBeVisible();
});

test('works offline', async () => {
  disconnectApi();
  await openCheck();
  submitAnswer('Yes');
  expect(screen.getByRole('heading', { name: 'Compatible' })).toBeVisible();
});
