import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Esim } from '../../../types/models';
import { Button } from '../../ui';

interface TopUpButtonProps extends Pick<ComponentProps<typeof Button>, 'variant' | 'isCompact'> {
  esim: Esim;
}

export function TopUpButton({ esim, ...buttonProps }: TopUpButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { destinationId: esim.destination.id, esimId: esim.id };
  return (
    <Button
      {...buttonProps}
      label={t('esims.actions.topUp')}
      onPress={() => navigation.navigate('Destination', params)}
    />
  );
}
