import { Linking, Platform } from 'react-native';

import { systemDevice } from '../../services/device/systemDevice';
import { describeOnPlatform } from '../support/platform';

jest.mock('expo-device', () => ({ __esModule: true }));

const INSTALLER_HOST = Platform.OS === 'ios' ? 'esimsetup.apple.com' : 'esimsetup.android.com';

function getDeviceInfo(fields: object, features: string[] = []) {
  Object.assign(jest.requireMock('expo-device'), fields, {
    hasPlatformFeatureAsync: async (feature: string) => features.includes(feature),
  });
  return systemDevice.getDeviceInfo();
}

function canOpenInstaller(version: string | number) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  return systemDevice.canOpenEsimInstaller();
}

describeOnPlatform('ios', () => {
  test.each([
    ['iPhone9,3', 'no'],
    ['iPhone10,6', 'no'],
    ['iPhone11,2', 'yes'],
    ['iPhone17,1', 'yes'],
    ['iPad13,1', 'unknown'],
    [null, 'unknown'],
  ])('model id %s has capability %s', async (modelId, expected) => {
    expect((await getDeviceInfo({ modelId })).esimCapable).toBe(expected);
  });

  test.each([
    ['16.7', false],
    ['17.3.1', false],
    ['17.4', true],
    ['17.10', true],
    ['18.0', true],
  ])('installer support on %s is %s', (version, expected) => {
    expect(canOpenInstaller(version)).toBe(expected);
  });
});

describeOnPlatform('android', () => {
  test('a phone with the eUICC feature is capable', async () => {
    const fields = { manufacturer: 'Nothing', modelName: 'A059' };
    const info = await getDeviceInfo(fields, ['android.hardware.telephony.euicc']);
    expect(info.esimCapable).toBe('yes');
  });

  test.each([
    ['SM-S911B', 'unknown'],
    ['Pixel 10 Pro', 'unknown'],
    ['SM-A125F', 'no'],
    ['Pixel XL', 'no'],
  ])('%s without the eUICC feature has capability %s', async (modelName, expected) => {
    expect((await getDeviceInfo({ modelName })).esimCapable).toBe(expected);
  });

  test.each([
    ['samsung', 'SM-S911B', { model: 'Samsung SM-S911B', family: 'samsung' }],
    ['Google', 'Pixel 8', { model: 'Google Pixel 8', family: 'pixel' }],
    ['motorola', 'motorola edge 40', { model: 'Motorola edge 40', family: 'other' }],
  ])('names a %s %s', async (manufacturer, modelName, expected) => {
    expect(await getDeviceInfo({ manufacturer, modelName })).toMatchObject(expected);
  });

  test.each([
    [28, false],
    [29, true],
  ])('installer support on API level %d is %s', (version, expected) => {
    expect(canOpenInstaller(version)).toBe(expected);
  });
});

test('passes the QR payload to the system installer unchanged', async () => {
  await systemDevice.openEsimInstaller('LPA:1$smdp.example.com$AB-12$$1');
  expect(Linking.openURL).toHaveBeenLastCalledWith(
    `https://${INSTALLER_HOST}/esim_qrcode_provisioning?carddata=LPA:1$smdp.example.com$AB-12$$1`,
  );
});

test('escapes query delimiters in the QR payload', async () => {
  await systemDevice.openEsimInstaller('LPA:1$smdp.example.com$A&B#C');
  expect(Linking.openURL).toHaveBeenLastCalledWith(expect.stringMatching(/\$A%26B%23C$/));
});
