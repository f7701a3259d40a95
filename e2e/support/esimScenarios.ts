import dayjs from 'dayjs';

import type { Account, ServerDriver } from './ServerDriver';
import type { Esim } from '../../types/models';

export const SECONDS_PER_DAY = 86_400;

/** Reports one snapshot a day, the last one `lastDaysAgo` days before the eSIM was read. */
export async function postDailyUsage(
  server: ServerDriver,
  esim: Esim,
  dailyMB: number[],
  lastDaysAgo = 0,
) {
  let usedMB = 0;
  for (const [index, megabytes] of dailyMB.entries()) {
    const daysAgo = lastDaysAgo + dailyMB.length - 1 - index;
    const measuredAt = dayjs(esim.serverTime).subtract(daysAgo * SECONDS_PER_DAY, 'second');
    usedMB += megabytes;
    await server.postUsage(esim, usedMB, {
      measuredAt: measuredAt.toISOString(),
      firstConnectedAt: measuredAt.toISOString(),
    });
  }
}

/** 1.8 of 5 GB used in six days, so that the data runs out before the plan ends. */
export async function buyActiveEsim(server: ServerDriver, account: Account) {
  const esim = await server.buyEsim(account, 'JP-5GB-30D', { label: 'Tokyo trip' });
  await postDailyUsage(server, esim, [90, 310, 240, 420, 180, 350, 210]);
  return esim;
}

export async function buyThrottledEsim(server: ServerDriver, account: Account) {
  const esim = await server.buyEsim(account, 'TR-UNL-7D');
  await postDailyUsage(server, esim, [300, 1450, 980, 1240, 2150]);
  return esim;
}

export async function buyDepletedEsim(server: ServerDriver, account: Account) {
  const esim = await server.buyEsim(account, 'TH-3GB-15D');
  await postDailyUsage(server, esim, [420, 910, 1080, 590], 8);
  return esim;
}

export async function buyExpiredEsim(server: ServerDriver, account: Account) {
  const esim = await server.buyEsim(account, 'IT-1GB-7D');
  await postDailyUsage(server, esim, [60, 140, 95, 180, 120, 150], 10);
  return esim;
}

export async function buyInstalledEsim(server: ServerDriver, account: Account) {
  const esim = await server.buyEsim(account, 'US-UNL-7D');
  await server.post('/dev/install', { iccid: esim.iccid });
  return esim;
}

export async function buyRefundedEsim(server: ServerDriver, account: Account) {
  const esim = await server.buyEsim(account, 'PT-1GB-7D');
  await server.post(`/orders/${esim.orderId}/refund`, {}, account);
  return esim;
}

/** Leaves the provider unresponsive, and returns the eSIM's id. */
export async function orderProvisioningEsim(server: ServerDriver, account: Account) {
  await server.setProviderMode('timeout');
  return (await server.placeOrder(account, 'MX-3GB-15D')).esimId!;
}
