import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import type { DeletionPreview } from '../../types/models';
import { IconCircle, ListRow, Text } from '../ui';

/** Names what the deletion removes. */
export function DeletionSummary({ preview }: { preview: DeletionPreview }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { activeEsimCount, balanceMinor, currency } = preview;
  const balanceText = (['refundable', 'lapsing'] as const)
    .map((part) => ({ part, amountMinor: preview[`${part}Minor`] }))
    .filter(({ amountMinor }) => amountMinor > 0)
    .map(({ part, amountMinor }) =>
      t(`profile.deletion.${part}`, { amount: formatMoney(amountMinor, currency) }),
    )
    .join(' ');

  return (
    <View>
      <Text variant="headline" role="heading" className="py-2">
        {t('profile.deletion.heading')}
      </Text>
      {activeEsimCount > 0 && (
        <ListRow
          title={t('profile.deletion.esims', { count: activeEsimCount })}
          subtitle={t('profile.deletion.esimsText')}
          leading={<IconCircle name="cellular-outline" tone="danger" />}
        />
      )}
      {balanceMinor > 0 && (
        <ListRow
          title={t('profile.deletion.balance', { amount: formatMoney(balanceMinor, currency) })}
          subtitle={balanceText}
          leading={<IconCircle name="wallet-outline" tone="danger" />}
        />
      )}
      <ListRow
        title={t('profile.deletion.data')}
        subtitle={t('profile.deletion.dataText')}
        leading={<IconCircle name="person-outline" tone="danger" />}
        hasDivider={false}
      />
    </View>
  );
}
