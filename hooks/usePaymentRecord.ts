import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import { getOrderQueryKey } from './useOrders';
import { useAppDispatch } from './useStore';
import { getDepositQueryKey } from './useWallet';
import { isInForeground, subscribeToAppState } from '../services/foreground';
import { invalidatePrivateQueries } from '../services/queryClient';
import { clientKeyReleased } from '../store/pendingPayments';
import type { PaymentRecord } from '../types/payments';
import { getClientKey, getPaymentOutcome, isInProgress, isOrder } from '../utils/paymentRecords';
import { removeFormRoute } from '../utils/paymentRoutes';

/** Lets the status screen show `record` without waiting for a request. */
export function cachePaymentRecord(queryClient: QueryClient, record: PaymentRecord): void {
  const queryKey = isOrder(record)
    ? getOrderQueryKey(record.id)
    : getDepositQueryKey(record.clientDepositKey);
  queryClient.setQueryData(queryKey, record);
}

/** The effects of showing `record` on a status screen. */
export function useShownPaymentRecord(record: PaymentRecord): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isAppVisible = useSyncExternalStore(subscribeToAppState, isInForeground);
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  const clientKey = getClientKey(record);
  const outcome = getPaymentOutcome(record);
  const isSettled = !isInProgress(record);
  const removeForm = useEffectEvent(() =>
    navigation.dispatch((state) => removeFormRoute(state, record)),
  );

  useEffect(() => {
    // An outcome also reaches a covered screen and an app in the background, where nobody sees it.
    if (!isFocused || !isAppVisible) return;
    // Going back must not lead to a Pay button for what has just been paid.
    if (outcome === 'charged') removeForm();
    if (outcome !== 'pending') dispatch(clientKeyReleased(clientKey));
  }, [clientKey, outcome, isFocused, isAppVisible, dispatch]);

  useEffect(() => {
    if (isSettled) void invalidatePrivateQueries(queryClient);
  }, [clientKey, isSettled, queryClient]);

  // Refreshing earlier would compete with the polls on a slow link.
  const refreshIfUnsettled = useEffectEvent(() => {
    if (!isSettled) void invalidatePrivateQueries(queryClient);
  });
  useEffect(() => navigation.addListener('blur', () => refreshIfUnsettled()), [navigation]);
}
