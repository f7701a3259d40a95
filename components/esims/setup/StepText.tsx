import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PhoneFamily, SetupStep } from '../../../constants/installSteps';
import type { Esim } from '../../../types/models';
import { getCurrentPlan } from '../../../utils/esimSummary';
import { Text } from '../../ui';

export interface StepProps {
  step: SetupStep;
  family: PhoneFamily;
  esim: Esim | undefined;
}

function getDescriptionKey(step: SetupStep, esim: Esim | undefined) {
  if (step !== 'apn' || !esim) return `install.steps.${step}.description` as const;
  const hasApn = getCurrentPlan(esim).terms.apn !== null;
  return hasApn ? 'install.steps.apn.manual' : 'install.steps.apn.automatic';
}

/** A step's title, its explanation and its path through the phone's settings. */
export function StepText({ step, family, esim }: StepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-0.5">
      <Text weight="semibold">{t(`install.steps.${step}.title`)}</Text>
      <Text variant="detail" color="muted">
        {t(getDescriptionKey(step, esim))}
      </Text>
      {step !== 'connect' && step !== 'confirm' && (
        <View className="mt-1.5 rounded-field bg-brand-tint px-3 py-2">
          <Text variant="detail" weight="medium" color="brand">
            {t(`install.menuPaths.${family}.${step}`)}
          </Text>
        </View>
      )}
    </View>
  );
}
