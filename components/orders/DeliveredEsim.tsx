import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { Esim } from '../../types/models';
import { InstallDetailsCard } from '../esims/InstallDetailsCard';
import { InstallNotices } from '../esims/InstallNotices';
import { ShareInstallButton } from '../esims/ShareInstallButton';
import { QueryState } from '../ui';

interface DeliveredEsimProps {
  /** Undefined until `esimsQuery` has been refreshed after the delivery. */
  esim: Esim | undefined;
  esimsQuery: UseQueryResult<Esim[]>;
  showsShareButton: boolean;
}

export function DeliveredEsim({
  esim,
  esimsQuery,
  showsShareButton,
}: DeliveredEsimProps): ReactElement {
  const { error, isFetching, refetch } = esimsQuery;
  return (
    <QueryState query={{ data: esim, error, isFetching, refetch }} skeletonHeights={[380, 44]}>
      {(data) => (
        <>
          <InstallDetailsCard esim={data} />
          <InstallNotices esim={data} />
          {showsShareButton && <ShareInstallButton esim={data} />}
        </>
      )}
    </QueryState>
  );
}
