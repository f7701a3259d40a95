import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconCircle, ListRow, Sheet } from '../ui';

const STEPS = [
  { name: 'buy', icon: 'pricetag-outline' },
  { name: 'install', icon: 'qr-code-outline' },
  { name: 'connect', icon: 'airplane-outline' },
] as const;

interface HelpSheetProps {
  isOpen: boolean;
  onClose(): void;
}

export function HelpSheet({ isOpen, onClose }: HelpSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openScreen(name: 'Compatibility' | 'InstallHelp'): void {
    onClose();
    navigation.navigate(name);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('shop.help.title')}>
      <View>
        {STEPS.map(({ name, icon }) => (
          <ListRow
            key={name}
            title={t(`shop.help.${name}.title`)}
            subtitle={t(`shop.help.${name}.text`)}
            leading={<IconCircle name={icon} tone="brand" />}
            hasDivider={false}
          />
        ))}
      </View>
      <Button label={t('shop.help.checkPhone')} onPress={() => openScreen('Compatibility')} />
      <Button
        variant="secondary"
        label={t('shop.help.installHelp')}
        onPress={() => openScreen('InstallHelp')}
      />
    </Sheet>
  );
}
