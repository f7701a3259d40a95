import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OrderLinks } from '../../components/orders/OrderLinks';
import { ReceiptCard } from '../../components/orders/ReceiptCard';
import { Button, Notice, OfflineBanner, QueryState, Screen } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { useReceipt } from '../../hooks/useOrders';
import { useReceiptSharing } from '../../hooks/useReceiptSharing';
import type { ScreenProps } from '../../types/navigation';
import { describeReceipt } from '../../utils/receiptText';

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>): ReactElement {
  const { t } = useTranslation();
  const { orderId } = route.params;
  const format = useFormat();
  const query = useReceipt(orderId);
  const pdfSharing = useReceiptSharing();

  const footer = query.data && (
    <Button
      icon="share-outline"
      label={t('orders.receipt.sharePdf')}
      isLoading={pdfSharing.isPending}
      onPress={() => pdfSharing.mutate(query.data)}
    />
  );
  return (
    <Screen title={t('orders.receipt.title')} footer={footer} onRefresh={query.refetch}>
      <OfflineBanner query={query} />
      <QueryState query={query} skeletonHeights={[168, 320]}>
        {(receipt) => {
          const text = describeReceipt(receipt, t, format);
          return (
            <>
              {text.refundNote !== null && (
                <Notice tone="warning" icon="arrow-undo-outline" text={text.refundNote} />
              )}
              <ReceiptCard text={text} />
              <OrderLinks orderId={orderId} otherScreen="OrderStatus" />
            </>
          );
        }}
      </QueryState>
    </Screen>
  );
}
