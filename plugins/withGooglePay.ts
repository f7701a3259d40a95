import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withGradleProperties,
} from 'expo/config-plugins';

/** Native setup of `@google/react-native-make-payment`, which ships no config plugin. */
export const withGooglePay: ConfigPlugin<{ environment: string }> = (config, { environment }) => {
  const configWithManifest = withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults),
      'com.google.android.gms.wallet.api.enabled',
      'true',
    );
    return mod;
  });
  return withGradleProperties(configWithManifest, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'GOOGLE_PAY_ENVIRONMENT',
      environment,
    );
    return mod;
  });
};
