import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmationSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm(): void;
  /** Called after either answer. */
  onClose(): void;
}

export function ConfirmationSheet({
  message,
  confirmLabel,
  onConfirm,
  ...sheetProps
}: ConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();

  function confirmAction(): void {
    sheetProps.onClose();
    onConfirm();
  }

  return (
    <Sheet {...sheetProps}>
      <Text color="muted" className="pb-2">
        {message}
      </Text>
      <Button label={confirmLabel} onPress={confirmAction} />
      <Button variant="secondary" label={t('common.cancel')} onPress={sheetProps.onClose} />
    </Sheet>
  );
}
