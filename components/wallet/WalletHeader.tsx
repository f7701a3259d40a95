import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BrandCard } from './BrandCard';
import { useStoreInfo } from '../../hooks/useCatalog';
import { useIsOffline } from '../../hooks/useConnectivity';
import { useFormat } from '../../hooks/useFormat';
import type { WalletSummary } from '../../hooks/useWallet';
import { Button, Card, Icon, IconCircle, Text } from '../ui';

interface WalletHeaderProps {
  wallet: WalletSummary;
  banner: ReactNode;
}

export function WalletHeader({ wallet, banner }: WalletHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatNumber } = useFormat();
  const isOffline = useIsOffline();
  const storeInfo = useStoreInfo().data;

  return (
    <View className="gap-3 pt-1">
      {banner}
      <BrandCard regionId="europe">
        <Text variant="detail" weight="medium" color="inverse">
          {t('wallet.balance')}
        </Text>
        <Text variant="display" color="inverse" maxFontSizeMultiplier={1.2} testID="wallet-balance">
          {formatMoney(wallet.balanceMinor, wallet.currency)}
        </Text>
        <Button
          variant="highlight"
          isCompact
          icon="add"
          label={t('wallet.addFunds')}
          disabled={isOffline}
          className="mt-3"
          onPress={() => navigation.navigate('AddFunds')}
        />
      </BrandCard>
      <Card className="flex-row items-center gap-3" onPress={() => navigation.navigate('Referral')}>
        <IconCircle name="gift-outline" tone="warning" />
        <View className="flex-1">
          <Text variant="subheading">{t('referral.title')}</Text>
          {storeInfo && (
            <Text variant="detail" color="muted">
              {t('referral.earn', { percent: formatNumber(storeInfo.commissionPercent) })}
            </Text>
          )}
        </View>
        <Icon name="chevron-forward" size={18} color="outline" />
      </Card>
      <Text variant="heading" role="heading" className="pt-2">
        {t('wallet.transactions')}
      </Text>
    </View>
  );
}
