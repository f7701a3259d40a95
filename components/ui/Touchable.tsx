import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'onPress'> {
  onPress(): void;
}

/** The base of every control: a role, a pressed state and haptic feedback. */
export function Touchable({
  onPress,
  role = 'button',
  className = '',
  ...props
}: TouchableProps): ReactElement {
  function handlePress(): void {
    void selectionAsync();
    onPress();
  }

  return (
    <Pressable
      role={role}
      className={`active:opacity-60 ${className}`}
      onPress={handlePress}
      {...props}
    />
  );
}
