import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsSignedIn } from '../../hooks/useSession';
import { CoverFan } from '../destination/CoverFan';
import { Button, EmptyState } from '../ui';

export function NoEsims(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  return (
    <EmptyState
      illustration={<CoverFan />}
      title={t('esims.empty.title')}
      message={t('esims.empty.message')}
    >
      <Button
        label={t('common.tabs.Shop')}
        className="min-w-48 self-center"
        onPress={() => navigation.navigate('Tabs', { screen: 'Shop' })}
      />
      {!isSignedIn && (
        <Button
          variant="link"
          label={t('esims.empty.signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
    </EmptyState>
  );
}
