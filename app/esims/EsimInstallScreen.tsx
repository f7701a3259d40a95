import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EsimHeader } from '../../components/esims/EsimHeader';
import { InstallButton } from '../../components/esims/InstallButton';
import { InstallDetailsCard } from '../../components/esims/InstallDetailsCard';
import { InstallNotices } from '../../components/esims/InstallNotices';
import { ShareInstallButton } from '../../components/esims/ShareInstallButton';
import { UndeliveredState } from '../../components/esims/UndeliveredState';
import { Button, OfflineBanner, QueryState, Screen } from '../../components/ui';
import { useEsim } from '../../hooks/useEsims';
import type { ScreenProps } from '../../types/navigation';
import { isDelivered } from '../../utils/esimState';

export function EsimInstallScreen({ navigation, route }: ScreenProps<'EsimInstall'>): ReactElement {
  const { t } = useTranslation();
  const { esimId } = route.params;
  const query = useEsim(esimId);
  const footer = query.data && isDelivered(query.data) && (
    <>
      <InstallButton esim={query.data} />
      <Button
        variant="secondary"
        label={t('install.help.title')}
        onPress={() => navigation.navigate('InstallHelp', { esimId })}
      />
    </>
  );
  return (
    <Screen title={t('install.title')} footer={footer}>
      <OfflineBanner query={query} />
      <QueryState query={query} skeletonHeights={[44, 330, 44]}>
        {(esim) =>
          isDelivered(esim) ? (
            <>
              <EsimHeader esim={esim} />
              <InstallNotices esim={esim} />
              <InstallDetailsCard esim={esim} />
              <ShareInstallButton esim={esim} />
            </>
          ) : (
            <UndeliveredState esim={esim} />
          )
        }
      </QueryState>
    </Screen>
  );
}
