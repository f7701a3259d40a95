import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStoreInfo } from '../../../hooks/useCatalog';
import { useFormat } from '../../../hooks/useFormat';
import type { Esim } from '../../../types/models';
import { describePlan } from '../../../utils/esimSummary';
import { Button, Card, DashedRule, ErrorNotice, Notice, QueryState, Text } from '../../ui';

interface RefundConfirmationProps {
  esim: Esim;
  amountMinor: number;
  request: { isPending: boolean; error: Error | null };
  onConfirm(): void;
  onCancel(): void;
}

export function RefundConfirmation({
  esim,
  amountMinor,
  request,
  onConfirm,
  onCancel,
}: RefundConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const storeQuery = useStoreInfo();
  return (
    <QueryState query={storeQuery} skeletonHeights={[130, 64, 54, 54]}>
      {({ currency }) => {
        const amount = format.formatMoney(amountMinor, currency);
        return (
          <>
            <Card className="gap-2">
              {esim.plans.map(({ id, terms }) => (
                <Text key={id} weight="medium">
                  {esim.destination.name[format.locale]} · {describePlan(terms, t, format)}
                </Text>
              ))}
              <DashedRule />
              <View className="flex-row items-center justify-between gap-3">
                <Text color="muted" className="shrink">
                  {t('esims.refund.amount')}
                </Text>
                <Text variant="heading">{amount}</Text>
              </View>
              <Text variant="caption">{t('esims.refund.method')}</Text>
            </Card>
            {request.error ? (
              <ErrorNotice error={request.error} />
            ) : (
              <Notice tone="warning" icon="warning-outline" text={t('esims.refund.warning')} />
            )}
            <Button
              variant="danger"
              label={request.error ? t('common.retry') : t('esims.refund.confirm', { amount })}
              isLoading={request.isPending}
              onPress={onConfirm}
            />
            <Button
              variant="secondary"
              label={t(request.error ? 'common.cancel' : 'esims.refund.keep')}
              disabled={request.isPending}
              onPress={onCancel}
            />
          </>
        );
      }}
    </QueryState>
  );
}
