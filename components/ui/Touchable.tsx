import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { Platform, Pressable, type PressableProps } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'onPress'> {
  onPress(): void;
}

/** On Android, `selectionAsync` vibrates for 50 ms and ignores the touch feedback setting. */
function playTapHaptic(): Promise<void> {
  return Platform.OS === 'android'
    ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
    : selectionAsync();
}

/** The base of every control: a role, a pressed state and haptic feedback. */
export function Touchable({
  onPress,
  role = 'button',
  className = '',
  ...props
}: TouchableProps): ReactElement {
  function handlePress(): void {
    void playTapHaptic();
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
