import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StepCodes } from './StepCodes';
import { StepText, type StepProps } from './StepText';
import type { SetupStep } from '../../../constants/installSteps';
import { Text } from '../../ui';

interface NumberedStepsProps extends Omit<StepProps, 'step'> {
  steps: readonly SetupStep[];
  firstNumber: number;
}

export function NumberedSteps({ steps, firstNumber, ...props }: NumberedStepsProps): ReactElement {
  return (
    <View className="pt-1">
      {steps.map((step, index) => {
        const isLast = index === steps.length - 1;
        return (
          <View key={step} className="flex-row gap-3">
            <View className="items-center">
              <View className="h-7 w-7 items-center justify-center rounded-full bg-brand-fill">
                <Text
                  variant="detail"
                  weight="semibold"
                  color="inverse"
                  maxFontSizeMultiplier={1.3}
                >
                  {firstNumber + index}
                </Text>
              </View>
              {!isLast && <View className="my-1 w-0.5 flex-1 rounded-full bg-track" />}
            </View>
            <View className={`flex-1 pt-1 ${isLast ? 'pb-1' : 'pb-4'}`}>
              <StepText step={step} {...props} />
              <StepCodes step={step} {...props} />
            </View>
          </View>
        );
      })}
    </View>
  );
}
