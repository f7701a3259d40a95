import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useIsOffline } from './useConnectivity';
import { isPaymentInFlight } from './usePayment';
import { cachePaymentRecord } from './usePaymentRecord';
import { useIsSignedIn } from './useSession';
import { useRuntime } from '../contexts/RuntimeContext';
import { findPendingRecords } from '../services/payments/clientKeys';
import { getStatusRoute } from '../utils/paymentRoutes';

/**
 * Opens the status screen of a payment whose outcome the user has not seen. It looks at start,
 * after signing in and when the connection returns, and opens each payment once per launch.
 */
export function usePendingPaymentRecovery(): void {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const isOffline = useIsOffline();
  const openedIds = useRef(new Set<string>());

  const recoverPayment = useEffectEvent(async () => {
    // After a failed lookup the keys stay stored, and Pay looks them up itself.
    const records = await findPendingRecords(runtime).catch(() => []);
    const record = records.find(({ id }) => !openedIds.current.has(id));
    if (!record || isPaymentInFlight(runtime.queryClient)) return;
    openedIds.current.add(record.id);
    cachePaymentRecord(runtime.queryClient, record);
    navigation.dispatch(CommonActions.navigate(...getStatusRoute(record)));
  });

  useEffect(() => {
    if (isSignedIn && !isOffline) void recoverPayment();
  }, [isSignedIn, isOffline]);
}
