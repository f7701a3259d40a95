import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StepCodes } from './StepCodes';
import { StepText, type StepProps } from './StepText';
import { Card, Icon, Touchable } from '../../ui';

interface ChecklistItemProps extends StepProps {
  isChecked: boolean;
  onToggle(): void;
}

export function ChecklistItem({ isChecked, onToggle, ...props }: ChecklistItemProps): ReactElement {
  return (
    <Card isEmphasized={isChecked}>
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        onPress={onToggle}
        className="flex-row gap-3"
      >
        <Icon
          name={isChecked ? 'checkbox' : 'square-outline'}
          size={24}
          color={isChecked ? 'brand-fill' : 'outline'}
        />
        <View className="flex-1 pt-0.5">
          <StepText {...props} />
        </View>
      </Touchable>
      {/* Outside the checkbox, so that screen readers reach the copy button. */}
      <View className="pl-9">
        <StepCodes {...props} />
      </View>
    </Card>
  );
}
