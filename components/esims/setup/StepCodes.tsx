import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { StepProps } from './StepText';
import { getCurrentPlan } from '../../../utils/esimSummary';
import { findUnusedInstallDetails } from '../../../utils/installDetails';
import { CopyableCode } from '../CopyableCode';

/** The fields of each phone's manual entry. Android has one, which takes the whole payload. */
const MANUAL_CODES = {
  iphone: ['smdpAddress', 'activationCode'],
  pixel: ['qrPayload'],
  samsung: ['qrPayload'],
} as const;

/** The values that `step` asks the user to enter, if any. */
export function StepCodes({ step, family, esim }: StepProps): ReactElement | null {
  if (!esim) return null;
  const { apn } = getCurrentPlan(esim).terms;
  const details = findUnusedInstallDetails(esim);
  if (step === 'apn' && apn !== null) {
    return (
      <View className="-mb-1.5 mt-2">
        <CopyableCode code="apn" value={apn} />
      </View>
    );
  }
  if (step !== 'scan' || !details) return null;
  return (
    <View className="-mb-1.5 mt-2">
      {MANUAL_CODES[family].map((code) => (
        <CopyableCode key={code} code={code} value={details[code]} />
      ))}
    </View>
  );
}
