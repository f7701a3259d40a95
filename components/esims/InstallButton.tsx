import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { useServices } from '../../contexts/RuntimeContext';
import type { Esim } from '../../types/models';
import { findUnusedInstallDetails } from '../../utils/installDetails';
import { Button } from '../ui';

/** Opens the system installer. Renders nothing if there is none or the code has been used. */
export function InstallButton({ esim }: { esim: Esim }): ReactElement | null {
  const { t } = useTranslation();
  const { device } = useServices();
  const details = findUnusedInstallDetails(esim);
  if (!details || !device.canOpenEsimInstaller()) return null;

  function openInstaller(qrPayload: string): void {
    device.openEsimInstaller(qrPayload).catch(() => toast.error(t('install.installerFailed')));
  }

  return (
    <Button
      label={t('install.installOnThisPhone')}
      onPress={() => openInstaller(details.qrPayload)}
    />
  );
}
