import { Platform } from 'react-native';

/** Defines a suite under the Jest preset of `os` only. */
export function describeOnPlatform(os: 'ios' | 'android', defineTests: () => void) {
  if (Platform.OS === os) describe(`on ${os}`, defineTests);
}
