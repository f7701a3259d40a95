import { useState } from 'react';
import { Platform } from 'react-native';

import { useDeviceInfo } from './useDeviceInfo';
import { PHONE_NAMES, type PhoneFamily } from '../constants/installSteps';

export interface PhoneFamilySelection {
  /** This phone's family comes first. */
  families: PhoneFamily[];
  selectedFamily: PhoneFamily;
  selectFamily(family: PhoneFamily): void;
  /** True if no family matches this phone. It gets the Pixel's steps, which are stock Android. */
  isOtherPhone: boolean;
}

export function usePhoneFamily(): PhoneFamilySelection {
  const [chosenFamily, selectFamily] = useState<PhoneFamily>();
  const platformFamily = Platform.OS === 'ios' ? 'iphone' : 'pixel';
  const deviceFamily = useDeviceInfo().data?.family ?? platformFamily;
  const firstFamily = deviceFamily === 'other' ? 'pixel' : deviceFamily;
  const allFamilies = Object.keys(PHONE_NAMES) as PhoneFamily[];
  return {
    families: [firstFamily, ...allFamilies.filter((family) => family !== firstFamily)],
    selectedFamily: chosenFamily ?? firstFamily,
    selectFamily,
    isOtherPhone: deviceFamily === 'other',
  };
}
