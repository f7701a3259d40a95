import type { Esim } from '../types/models';

export interface InstallDetails {
  qrPayload: string;
  smdpAddress: string;
  activationCode: string;
}

/** Returns null for a provisioning or failed eSIM. */
export function findInstallDetails(esim: Esim): InstallDetails | null {
  const { qrPayload, smdpAddress, activationCode } = esim;
  if (qrPayload === null || smdpAddress === null || activationCode === null) return null;
  return { qrPayload, smdpAddress, activationCode };
}

/** The server reports `canShare` for an eSIM that is neither installed nor being refunded. */
export function findUnusedInstallDetails(esim: Esim): InstallDetails | null {
  return esim.canShare ? findInstallDetails(esim) : null;
}
