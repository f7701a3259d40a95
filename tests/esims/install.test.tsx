import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import QRCode from 'react-native-qrcode-svg';

import type { DeviceGateway } from '../../services/types';
import type { Esim } from '../../types/models';
import { mockEsims } from '../support/esimFactories';
import { buildDestinationSummary, buildEsim } from '../support/factories';
import { describeOnPlatform } from '../support/platform';
import { renderApp } from '../support/renderApp';
import { createTestServices } from '../support/services';
import { pressControl } from '../support/userActions';

const INSTALL_BUTTON = 'Install on this phone';

function openInstallScreen(overrides: Partial<Esim> = {}, device: Partial<DeviceGateway> = {}) {
  mockEsims(buildEsim(overrides));
  const services = { device: { ...createTestServices().device, ...device } };
  return renderApp({ path: 'esims/esim-1/install', isSignedIn: true, services });
}

async function openShareSheet() {
  const { services } = await openInstallScreen();
  await pressControl('Share install details');
  return jest.mocked(services.sharing);
}

describe.each([
  'LPA:1$smdp.example.com$AB-12$$1',
  'LPA:1$smdp.example.com$AB-12$1.3.6.1.4.1.31746$1',
])('with the payload %s', (qrPayload) => {
  test('copies only the matching ID as the activation code', async () => {
    await openInstallScreen({ qrPayload });
    await pressControl('Copy Activation code');
    expect(setStringAsync).toHaveBeenLastCalledWith('AB-12');
  });

  test('draws the payload unchanged', async () => {
    await openInstallScreen({ qrPayload });
    expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(qrPayload);
  });

  test('passes the payload unchanged to the installer', async () => {
    const { services } = await openInstallScreen({ qrPayload });
    await pressControl(INSTALL_BUTTON);
    expect(services.device.openEsimInstaller).toHaveBeenCalledWith(qrPayload);
  });
});

describeOnPlatform('android', () => {
  test('copies the whole payload for the manual entry', async () => {
    await openInstallScreen();
    await pressControl('Copy Full code for Android');
    expect(setStringAsync).toHaveBeenLastCalledWith('LPA:1$smdp.example.com$AB-12');
  });
});

test('a phone without an installer gets the codes only', async () => {
  await openInstallScreen({}, { canOpenEsimInstaller: () => false });
  expect(screen.getByText('AB-12')).toBeVisible();
  expect(screen.queryByRole('button', { name: INSTALL_BUTTON })).toBeNull();
});

test('says so when the installer does not open', async () => {
  await openInstallScreen({}, { openEsimInstaller: () => Promise.reject(new Error('No handler')) });
  await pressControl(INSTALL_BUTTON);
  expect(screen.getByText(/The installer didn’t open/)).toBeOnTheScreen();
});

test('an eSIM that is being refunded is not offered for installation', async () => {
  await openInstallScreen({ canShare: false, canTopUp: false });
  expect(screen.getByText(/Don’t install it/)).toBeVisible();
  expect(screen.queryByRole('button', { name: INSTALL_BUTTON })).toBeNull();
});

test('shows the install notice of the destination', async () => {
  const installNotice = { en: 'Install before you arrive.', de: '', es: '', fr: '', tr: '' };
  await openInstallScreen({ destination: buildDestinationSummary({ installNotice }) });
  expect(screen.getByText(installNotice.en)).toBeVisible();
});

test('shares the codes as text with the single-use note', async () => {
  const sharing = await openShareSheet();
  await pressControl('Share codes as text');
  expect(sharing.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/smdp\.example\.com\n.*\nAB-12\n.*The code works once/s),
  );
});

test('says so when sharing fails', async () => {
  const sharing = await openShareSheet();
  sharing.sharePdf.mockRejectedValue(new Error('No space left'));
  await pressControl('Share QR code and codes');
  expect(screen.getByText('Sharing didn’t open. Please try again.')).toBeOnTheScreen();
});
