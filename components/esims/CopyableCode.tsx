import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCopy } from '../../hooks/useCopy';
import type { InstallDetails } from '../../utils/installDetails';
import { IconButton, Text } from '../ui';

interface CopyableCodeProps {
  code: keyof InstallDetails | 'apn';
  value: string;
}

export function CopyableCode({ code, value }: CopyableCodeProps): ReactElement {
  const { t } = useTranslation();
  const copyText = useCopy();
  const name = t(`install.codes.${code}`);
  return (
    <View className="flex-row items-center gap-1 border-t border-surface-muted py-1.5">
      <View className="flex-1">
        <Text variant="caption">{name}</Text>
        <Text weight="medium" selectable>
          {value}
        </Text>
      </View>
      <View className="-mr-2">
        <IconButton
          icon="copy-outline"
          variant="plain"
          label={t('install.copyCode', { name })}
          onPress={() => copyText(value)}
        />
      </View>
    </View>
  );
}
