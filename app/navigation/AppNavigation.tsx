import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { linking } from './linking';
import { RootNavigator } from './RootNavigator';
import { colors } from '../../constants/theme';
import { useStoreInfo } from '../../hooks/useCatalog';
import { useEsimPrefetch } from '../../hooks/useEsimPrefetch';
import { useLocaleSync } from '../../hooks/useLocaleSync';
import { usePendingPaymentRecovery } from '../../hooks/usePendingPaymentRecovery';
import { usePushNotifications } from '../../hooks/usePushNotifications';
import { useReferralLink } from '../../hooks/useReferralLink';
import { useAppSelector } from '../../hooks/useStore';
import { useTokenRenewal } from '../../hooks/useTokenRenewal';
import { OnboardingNavigator } from '../onboarding/OnboardingNavigator';

const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.surface } };
const documentTitle = { enabled: false };

/** Work that belongs to no screen. It mounts once navigation is ready, so it may navigate. */
function AppEffects(): null {
  useTokenRenewal();
  useLocaleSync();
  // Caches the support address before the user needs it offline.
  useStoreInfo();
  useEsimPrefetch();
  usePendingPaymentRecovery();
  usePushNotifications();
  return null;
}

function MainNavigation(): ReactElement {
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer
      theme={theme}
      documentTitle={documentTitle}
      linking={linking}
      onReady={() => setIsReady(true)}
    >
      <RootNavigator />
      {isReady && <AppEffects />}
    </NavigationContainer>
  );
}

/** Onboarding has its own container, so the link that launched the app opens after it. */
export function AppNavigation(): ReactElement {
  useReferralLink();
  const hasCompletedOnboarding = useAppSelector(
    (state) => state.preferences.hasCompletedOnboarding,
  );
  if (hasCompletedOnboarding) return <MainNavigation />;
  return (
    <NavigationContainer theme={theme} documentTitle={documentTitle}>
      <OnboardingNavigator />
    </NavigationContainer>
  );
}
