import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { HttpStatusCode } from 'axios';

import { useIsSignedIn } from './useSession';
import { useRuntime } from '../contexts/RuntimeContext';
import { ApiError } from '../services/api/ApiError';
import { findPayment } from '../services/payments/paymentRequests';
import type { Deposit, Wallet, WalletTransaction } from '../types/models';
import { getPollInterval } from '../utils/statusPolling';

export interface WalletSummary {
  balanceMinor: number;
  currency: string;
  /** The transactions of the pages loaded so far, newest first. */
  transactions: WalletTransaction[];
}

const WALLET_QUERY_KEY = ['account', 'wallet'];

export function getDepositQueryKey(clientDepositKey: string): QueryKey {
  return ['account', 'deposit', clientDepositKey];
}

function mergePages({ pages }: InfiniteData<Wallet>): WalletSummary {
  const [{ balanceMinor, currency }] = pages as [Wallet];
  return { balanceMinor, currency, transactions: pages.flatMap((page) => page.transactions.items) };
}

/** Refreshes when its screen regains focus, and not while that screen is hidden. */
export function useWallet(): UseInfiniteQueryResult<WalletSummary> {
  const { api } = useRuntime();
  return useInfiniteQuery({
    queryKey: WALLET_QUERY_KEY,
    enabled: useIsSignedIn(),
    subscribed: useIsFocused(),
    initialPageParam: null as string | null,
    queryFn: async ({ pageParam }) =>
      (await api.get<Wallet>('/wallet', { params: { cursor: pageParam } })).data,
    getNextPageParam: (page) => page.transactions.nextCursor,
    select: mergePages,
  });
}

/** Polls while the deposit is in progress. */
export function useDeposit(clientDepositKey: string): UseQueryResult<Deposit> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: getDepositQueryKey(clientDepositKey),
    enabled: useIsSignedIn(),
    refetchInterval: getPollInterval,
    queryFn: async () => {
      const deposit = await findPayment<Deposit>(api, 'deposit', clientDepositKey);
      if (deposit) return deposit;
      const message = `No deposit has clientDepositKey=${clientDepositKey}`;
      throw new ApiError('not_found', HttpStatusCode.NotFound, message);
    },
  });
}
