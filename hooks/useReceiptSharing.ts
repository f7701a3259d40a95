import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { useFormat } from './useFormat';
import { useServices } from '../contexts/RuntimeContext';
import type { Receipt } from '../types/models';
import { buildReceiptDocument } from '../utils/receiptDocument';

/** Opens the share sheet with the receipt's PDF. It needs no network. */
export function useReceiptSharing(): UseMutationResult<void, Error, Receipt> {
  const { t } = useTranslation();
  const format = useFormat();
  const { sharing } = useServices();
  return useMutation({
    mutationFn: (receipt) =>
      sharing.sharePdf(buildReceiptDocument(receipt, t, format), `Landfall-${receipt.number}.pdf`),
    onError: () => toast.error(t('orders.receipt.shareFailed')),
  });
}
