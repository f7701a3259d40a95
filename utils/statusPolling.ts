import { isInProgress } from './paymentRecords';
import type { PaymentRecord } from '../types/payments';

/** Most orders are ready within a second or two, so the first polls are the fastest. */
const POLL_STAGES = [
  { maxUpdateCount: 12, intervalMs: 120 },
  { maxUpdateCount: 30, intervalMs: 500 },
  { maxUpdateCount: 90, intervalMs: 2_000 },
];
const SLOWEST_INTERVAL_MS = 5_000;

interface PolledQuery {
  state: { data: PaymentRecord | undefined; dataUpdateCount: number; error: Error | null };
}

/** The `refetchInterval` of an order or a deposit. */
export function getPollInterval({ state }: PolledQuery): number | false {
  if (!state.data || !isInProgress(state.data)) return false;
  if (state.error) return SLOWEST_INTERVAL_MS;
  const stage = POLL_STAGES.find(({ maxUpdateCount }) => state.dataUpdateCount <= maxUpdateCount);
  return stage?.intervalMs ?? SLOWEST_INTERVAL_MS;
}
