import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import type { Esim } from '../../types/models';
import { Notice } from '../ui';

/** What to know before the installation, or after it. */
export function InstallNotices({ esim }: { esim: Esim }): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormat();
  if (esim.state !== 'ready') {
    return <Notice icon="checkmark-circle-outline" text={t('install.installedNotice')} />;
  }
  const { installNotice } = esim.destination;
  if (installNotice) {
    return <Notice tone="warning" icon="warning-outline" text={installNotice[locale]} />;
  }
  return <Notice icon="wifi" text={t('install.wifiNotice')} />;
}
