import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface EmptyStateProps {
  /** Usually an `IconIllustration` or a `CoverFan`. */
  illustration: ReactNode;
  title: string;
  message: string;
  /** The buttons. */
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center py-6">
      {illustration}
      <Text variant="heading" role="heading" className="mt-7 text-center">
        {title}
      </Text>
      <Text color="muted" className="mt-2 max-w-80 text-center">
        {message}
      </Text>
      <View className="mt-6 min-w-48 max-w-full gap-2">{children}</View>
    </View>
  );
}
