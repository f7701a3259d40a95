import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStoreInfo } from '../../hooks/useCatalog';
import { useCopy } from '../../hooks/useCopy';
import { useFormat } from '../../hooks/useFormat';
import type { ReferralSummary } from '../../types/models';
import { Button, Card, DashedRule, IconCircle, ListRow, Section, Text } from '../ui';
import { BrandCard } from '../wallet/BrandCard';

const STEPS = [
  { name: 'share', icon: 'paper-plane-outline' },
  { name: 'order', icon: 'bag-check-outline' },
  { name: 'earn', icon: 'wallet-outline' },
] as const;

export function ReferralDetails({ summary }: { summary: ReferralSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormat();
  const copyText = useCopy();
  const storeInfo = useStoreInfo().data;
  const counts = [
    { name: t('referral.pending'), count: summary.pendingCount },
    { name: t('referral.confirmed'), count: summary.confirmedCount },
  ];

  return (
    <>
      <BrandCard regionId="africa">
        <Text variant="detail" weight="medium" color="inverse">
          {t('referral.yourCode')}
        </Text>
        <Text variant="title" color="inverse" selectable maxFontSizeMultiplier={1.2}>
          {summary.code}
        </Text>
        <Button
          variant="highlight"
          isCompact
          icon="copy-outline"
          label={t('common.copy')}
          className="mt-3"
          onPress={() => copyText(summary.code)}
        />
      </BrandCard>
      <Card className="gap-3">
        <View className="flex-row">
          {counts.map(({ name, count }) => (
            <View key={name} accessible className="flex-1 items-center" testID="referral-count">
              <Text variant="headline">{formatNumber(count)}</Text>
              <Text variant="detail" color="muted">
                {name}
              </Text>
            </View>
          ))}
        </View>
        <DashedRule />
        <View className="flex-row items-center gap-3">
          <Text color="muted" className="flex-1">
            {t('referral.commissionEarned')}
          </Text>
          <Text variant="heading">{formatMoney(summary.commissionMinor, summary.currency)}</Text>
        </View>
      </Card>
      {storeInfo && (
        <Section title={t('referral.howItWorks')}>
          <View>
            {STEPS.map(({ name, icon }) => (
              <ListRow
                key={name}
                leading={<IconCircle name={icon} />}
                title={t(`referral.steps.${name}.title`, {
                  percent: formatNumber(storeInfo.commissionPercent),
                })}
                subtitle={t(`referral.steps.${name}.message`)}
                hasDivider={false}
              />
            ))}
          </View>
        </Section>
      )}
    </>
  );
}
