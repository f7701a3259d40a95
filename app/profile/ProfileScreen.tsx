import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AccountCard } from '../../components/profile/AccountCard';
import { IconCircle, ListRow, OfflineBanner, TabScreen } from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { useIsSignedIn } from '../../hooks/useSession';

const LINKS = [
  { screen: 'Orders', icon: 'receipt-outline', isPrivate: true },
  { screen: 'Referral', icon: 'gift-outline', isPrivate: true },
  { screen: 'Settings', icon: 'settings-outline', isPrivate: false },
  { screen: 'InstallHelp', icon: 'qr-code-outline', isPrivate: false },
  { screen: 'Support', icon: 'chatbubbles-outline', isPrivate: false },
] as const;

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const accountQuery = useAccount();
  return (
    <TabScreen title={t('profile.title')} subtitle={t('profile.subtitle')}>
      <OfflineBanner query={accountQuery} />
      <AccountCard />
      <View>
        {LINKS.filter(({ isPrivate }) => isSignedIn || !isPrivate).map(({ screen, icon }) => (
          <ListRow
            key={screen}
            title={t(`profile.links.${screen}.title`)}
            subtitle={t(`profile.links.${screen}.subtitle`)}
            leading={<IconCircle name={icon} />}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </View>
    </TabScreen>
  );
}
