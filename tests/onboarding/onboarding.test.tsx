import { screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';

import { renderApp } from '../support/renderApp';
import { pressControl } from '../support/userActions';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

function launchFirstRun(languageCode = 'en') {
  (getLocales as jest.Mock).mockReturnValue([{ languageCode }]);
  return renderApp({ state: { preferences: {} } });
}

test('preselects the device language', async () => {
  await launchFirstRun('tr');
  expect(screen.getByRole('radio', { name: 'Türkçe' })).toBeChecked();
});

test('preselects English for an unsupported device language', async () => {
  await launchFirstRun('ja');
  expect(screen.getByRole('radio', { name: 'English' })).toBeChecked();
});

test('switches the language at once', async () => {
  await launchFirstRun();
  await pressControl('Deutsch', 'radio');
  expect(screen.getByText('Wähle deine Sprache')).toBeVisible();
});

test('skipping the check opens the Shop', async () => {
  await launchFirstRun();
  await pressControl('Continue');
  await pressControl('Skip for now');
  expect(await screen.findByRole('tab', { name: 'Shop' })).toBeSelected();
});

test('finishing the check opens the Shop', async () => {
  await launchFirstRun();
  await pressControl('Continue');
  await pressControl('Check my phone');
  await pressControl('Yes', 'radio');
  await pressControl('See result');
  await pressControl('Browse plans');
  expect(await screen.findByRole('tab', { name: 'Shop' })).toBeSelected();
});

test('is not shown again after a restart', async () => {
  const { restartApp } = await launchFirstRun();
  await pressControl('Continue');
  await pressControl('Skip for now');
  await restartApp();
  expect(screen.getByRole('tab', { name: 'Shop' })).toBeSelected();
});
