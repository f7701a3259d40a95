import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Checkout } from '../../hooks/useCheckout';
import { useFormat } from '../../hooks/useFormat';
import { useIsSignedIn } from '../../hooks/useSession';
import { OptionCard } from '../ui';

export function WalletOption({ checkout }: { checkout: Checkout }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const isSignedIn = useIsSignedIn();
  const { balanceMinor, price, methodState } = checkout;

  function describeBalance(): string {
    if (!isSignedIn) return t('checkout.wallet.signedOut');
    if (balanceMinor === undefined) return t('checkout.wallet.notLoaded');
    const balance = formatMoney(balanceMinor, price.currency);
    if (methodState.isWalletUsable) return t('checkout.wallet.available', { balance });
    const shortfall = formatMoney(price.amountMinor - balanceMinor, price.currency);
    return t('checkout.wallet.short', { balance, shortfall });
  }

  return (
    <OptionCard
      icon="wallet-outline"
      title={t('checkout.methods.wallet')}
      subtitle={describeBalance()}
      isSelected={methodState.method === 'wallet'}
      disabled={!methodState.isWalletUsable}
      onPress={() => methodState.selectMethod('wallet')}
    />
  );
}
