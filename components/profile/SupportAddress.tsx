import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { toast } from 'sonner-native';

import { useStoreInfo } from '../../hooks/useCatalog';
import { useCopy } from '../../hooks/useCopy';
import { IconButton, Text, Touchable } from '../ui';

/** Read from the offline cache, so it is there without a connection and for guests. */
export function SupportAddress(): ReactElement | null {
  const { t } = useTranslation();
  const copyText = useCopy();
  const address = useStoreInfo().data?.supportEmail;
  if (address === undefined) return null;

  function openMailApp(): void {
    Linking.openURL(`mailto:${address}`).catch(() => toast.error(t('profile.support.noMailApp')));
  }

  return (
    <View className="flex-row items-center rounded-card bg-brand-tint pr-2">
      <Touchable role="link" onPress={openMailApp} className="flex-1 py-3 pl-4">
        <Text variant="caption">{t('profile.support.address')}</Text>
        <Text weight="medium" color="brand">
          {address}
        </Text>
      </Touchable>
      <IconButton
        variant="plain"
        icon="copy-outline"
        label={t('profile.support.copyAddress')}
        onPress={() => copyText(address)}
      />
    </View>
  );
}
