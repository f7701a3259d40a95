import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BalanceRow } from './BalanceRow';
import { useAddFunds } from '../../hooks/useAddFunds';
import { useFormat } from '../../hooks/useFormat';
import { useWallet } from '../../hooks/useWallet';
import type { StoreInfo } from '../../types/models';
import { getCurrencyDigits } from '../../utils/format';
import { PayFooter } from '../payments/PayFooter';
import { PaymentMethods } from '../payments/PaymentMethods';
import { ChipTabs, Screen, Text, TextField } from '../ui';

/** The suggested amounts, as multiples of the smallest deposit. */
const SUGGESTION_FACTORS = [2, 5, 10];
const MAX_AMOUNT_LENGTH = 16;

export function AddFundsForm({ storeInfo }: { storeInfo: StoreInfo }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const wallet = useWallet().data;
  const form = useAddFunds(storeInfo);
  const { currency, minDepositMinor, maxDepositMinor } = storeInfo;
  const suggestions = SUGGESTION_FACTORS.map((factor) => factor * minDepositMinor)
    .filter((amountMinor) => amountMinor <= maxDepositMinor)
    .map((amountMinor) => ({ value: amountMinor, label: formatMoney(amountMinor, currency) }));
  const payLabel =
    form.amountMinor === null
      ? t('wallet.addFunds')
      : t('checkout.pay', { price: formatMoney(form.amountMinor, currency) });

  const footer = (
    <PayFooter
      payment={form.payment}
      methodState={form.methodState}
      label={payLabel}
      onPress={form.submit}
    />
  );
  return (
    <Screen title={t('wallet.addFunds')} footer={footer}>
      {wallet && <BalanceRow wallet={wallet} />}
      <TextField
        label={t('wallet.amount')}
        hint={t('wallet.amountHint', form.limits)}
        error={form.amountError}
        value={form.amountText}
        onChangeText={form.setAmountText}
        inputMode="decimal"
        maxLength={MAX_AMOUNT_LENGTH}
        trailing={<Text color="muted">{currency}</Text>}
      />
      <ChipTabs
        isFullWidth
        options={suggestions}
        value={form.amountMinor}
        onChange={(amountMinor) =>
          form.setAmountText(String(amountMinor / 10 ** getCurrencyDigits(currency)))
        }
      />
      <PaymentMethods methodState={form.methodState} payLabel={payLabel} />
    </Screen>
  );
}
