import * as Device from 'expo-device';
import { Linking, Platform } from 'react-native';

import { ESIM_ANDROID_MODEL_PATTERNS, FIRST_ESIM_IPHONE_GENERATION } from './esimModels';
import type { DeviceGateway, DeviceInfo } from '../types';

const EUICC_FEATURE = 'android.hardware.telephony.euicc';
const ANDROID_10_API_LEVEL = 29;

function getIphoneCapability(): DeviceInfo['esimCapable'] {
  // `modelId` has another form on an iPad, a Mac or a simulator.
  const generation = /^iPhone(\d+),/.exec(Device.modelId ?? '')?.[1];
  if (generation === undefined) {
    return 'unknown';
  }
  return Number(generation) >= FIRST_ESIM_IPHONE_GENERATION ? 'yes' : 'no';
}

async function getAndroidCapability(model: string): Promise<DeviceInfo['esimCapable']> {
  if (await Device.hasPlatformFeatureAsync(EUICC_FEATURE)) {
    return 'yes';
  }
  return ESIM_ANDROID_MODEL_PATTERNS.some((pattern) => pattern.test(model)) ? 'unknown' : 'no';
}

function getAndroidFamily(manufacturer: string): DeviceInfo['family'] {
  const families: Record<string, DeviceInfo['family']> = { google: 'pixel', samsung: 'samsung' };
  return families[manufacturer.toLowerCase()] ?? 'other';
}

/** Android's model is often a bare code, such as `SM-S911B`, so the manufacturer precedes it. */
function formatAndroidModel(manufacturer: string, model: string): string {
  const hasManufacturer = model.toLowerCase().startsWith(manufacturer.toLowerCase());
  const name = hasManufacturer ? model : `${manufacturer} ${model}`;
  return name.charAt(0).toUpperCase() + name.slice(1);
}

export const systemDevice: DeviceGateway = {
  async getDeviceInfo() {
    if (Platform.OS === 'ios') {
      const model = Device.modelName ?? 'iPhone';
      return { model, family: 'iphone', esimCapable: getIphoneCapability() };
    }
    const manufacturer = Device.manufacturer ?? '';
    const model = Device.modelName ?? 'Android';
    return {
      model: formatAndroidModel(manufacturer, model),
      family: getAndroidFamily(manufacturer),
      esimCapable: await getAndroidCapability(model),
    };
  },

  canOpenEsimInstaller() {
    if (Platform.OS === 'android') {
      return Platform.Version >= ANDROID_10_API_LEVEL;
    }
    const [major = 0, minor = 0] = String(Platform.Version).split('.').map(Number);
    return major > 17 || (major === 17 && minor >= 4);
  },

  async openEsimInstaller(qrPayload) {
    const host = Platform.OS === 'ios' ? 'esimsetup.apple.com' : 'esimsetup.android.com';
    // The installers are documented with literal `:` and `$`, which are valid in a query.
    const cardData = encodeURIComponent(qrPayload).replaceAll('%3A', ':').replaceAll('%24', '$');
    await Linking.openURL(`https://${host}/esim_qrcode_provisioning?carddata=${cardData}`);
  },
};
