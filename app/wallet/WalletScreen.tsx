import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SignInPrompt } from '../../components/navigation/SignInPrompt';
import {
  IconCircle,
  OfflineBanner,
  PagedList,
  QueryState,
  TabScreen,
  Text,
} from '../../components/ui';
import { TransactionRow } from '../../components/wallet/TransactionRow';
import { WalletHeader } from '../../components/wallet/WalletHeader';
import { useIsSignedIn } from '../../hooks/useSession';
import { useWallet } from '../../hooks/useWallet';

export function WalletScreen(): ReactElement {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const query = useWallet();
  const header = { title: t('common.tabs.Wallet'), subtitle: t('wallet.subtitle') };

  if (!isSignedIn) {
    return (
      <TabScreen {...header}>
        <SignInPrompt
          icon="wallet-outline"
          title={t('wallet.signedOut.title')}
          message={t('wallet.signedOut.message')}
        />
      </TabScreen>
    );
  }

  const empty = (
    <View className="items-center gap-1 py-6">
      <IconCircle name="swap-vertical-outline" tone="brand" size={56} />
      <Text variant="subheading" className="mt-2 text-center">
        {t('wallet.empty.title')}
      </Text>
      <Text variant="detail" color="muted" className="max-w-72 text-center">
        {t('wallet.empty.message')}
      </Text>
    </View>
  );
  return (
    <TabScreen {...header} isScrollable={query.data === undefined}>
      <QueryState query={query} skeletonHeights={[172, 78, 56, 56, 56]}>
        {(wallet) => (
          <PagedList
            query={query}
            items={wallet.transactions}
            renderItem={(item) => <TransactionRow transaction={item} currency={wallet.currency} />}
            header={<WalletHeader wallet={wallet} banner={<OfflineBanner query={query} />} />}
            empty={empty}
          />
        )}
      </QueryState>
    </TabScreen>
  );
}
