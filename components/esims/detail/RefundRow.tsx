import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RefundConfirmation } from './RefundConfirmation';
import { RefundResult } from './RefundResult';
import { useRefundEsim } from '../../../hooks/useEsims';
import { useFormat } from '../../../hooks/useFormat';
import type { Esim } from '../../../types/models';
import { isRefundPending } from '../../../utils/esimState';
import { IconCircle, ListRow, Sheet } from '../../ui';

interface RefundRowProps {
  esim: Esim;
  onContactSupport(): void;
}

/** The row disappears once a refund is impossible; the sheet stays to show the outcome. */
export function RefundRow({ esim, onContactSupport }: RefundRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  // Copied from `esim`, which loses the amount if a refund succeeds and its response is lost.
  const [amountMinor, setAmountMinor] = useState(0);
  const refund = useRefundEsim(esim);
  const outcome = refund.data;
  const closeSheet = (): void => setIsOpen(false);

  function openSheet(): void {
    if (!refund.isPending) refund.reset();
    setAmountMinor(esim.refundAmountMinor ?? 0);
    setIsOpen(true);
  }

  function requestRefund(): void {
    // The sheet opens again if it was closed during the request.
    refund.mutate(undefined, { onSettled: () => setIsOpen(true) });
  }

  function contactSupport(): void {
    closeSheet();
    onContactSupport();
  }

  return (
    <>
      {esim.refundableUntil !== null && !isRefundPending(esim) && (
        <ListRow
          title={t('esims.refund.action')}
          subtitle={t('esims.refund.until', { date: formatDate(esim.refundableUntil) })}
          leading={<IconCircle name="arrow-undo-outline" />}
          onPress={openSheet}
        />
      )}
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={t(outcome ? `esims.refund.outcomes.${outcome}.title` : 'esims.refund.title')}
      >
        {outcome ? (
          <RefundResult outcome={outcome} onDone={closeSheet} onContactSupport={contactSupport} />
        ) : (
          <RefundConfirmation
            esim={esim}
            amountMinor={amountMinor}
            request={refund}
            onConfirm={requestRefund}
            onCancel={closeSheet}
          />
        )}
      </Sheet>
    </>
  );
}
