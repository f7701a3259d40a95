import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useInstallSharing } from '../../hooks/useInstallSharing';
import type { Esim } from '../../types/models';
import { findUnusedInstallDetails } from '../../utils/installDetails';
import { Button, Notice, Sheet, Text } from '../ui';

interface ShareInstallButtonProps {
  esim: Esim;
  variant?: 'link' | 'primary';
}

/** Renders nothing once the code has been used. */
export function ShareInstallButton({
  esim,
  variant = 'link',
}: ShareInstallButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const sharing = useInstallSharing(esim);
  const details = findUnusedInstallDetails(esim);
  if (!details) return null;

  function closeSheet(): void {
    setIsOpen(false);
    sharing.reset();
  }

  return (
    <>
      <Button
        variant={variant}
        icon="share-outline"
        label={t('install.share.title')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={closeSheet} title={t('install.share.title')}>
        <Text color="muted">{t('install.share.documentDescription')}</Text>
        <Notice tone="warning" icon="key-outline" text={t('install.share.singleUseNote')} />
        {sharing.isError && (
          <Notice tone="danger" icon="alert-circle-outline" text={t('install.share.failed')} />
        )}
        <Button
          label={t('install.share.sendDocument')}
          isLoading={sharing.isPending && sharing.variables.fileType === 'pdf'}
          onPress={() => sharing.mutate({ details, fileType: 'pdf' }, { onSuccess: closeSheet })}
        />
        <Button
          variant="secondary"
          label={t('install.share.sendText')}
          disabled={sharing.isPending}
          onPress={() => sharing.mutate({ details, fileType: 'text' }, { onSuccess: closeSheet })}
        />
      </Sheet>
    </>
  );
}
