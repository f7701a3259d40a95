import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/useAccount';
import { useFormat } from '../../hooks/useFormat';
import { useIsSignedIn } from '../../hooks/useSession';
import { Button, IconCircle, Text } from '../ui';
import { BrandCard } from '../wallet/BrandCard';

function MemberDetails(): ReactElement {
  const { t } = useTranslation();
  const { formatLongDate } = useFormat();
  const { data: user } = useAccount();
  return (
    <>
      <IconCircle name="person" tone="brand" size={56} />
      <Text variant="subheading" color="inverse" className="mt-3">
        {user?.email ?? t('profile.signedIn')}
      </Text>
      {user && (
        <Text variant="detail" color="inverse">
          {t('profile.memberSince', { date: formatLongDate(user.createdAt) })}
        </Text>
      )}
    </>
  );
}

function GuestInvitation(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Text variant="heading" color="inverse">
        {t('profile.guestTitle')}
      </Text>
      <Text variant="detail" color="inverse" className="max-w-64">
        {t('profile.guestMessage')}
      </Text>
      <Button
        variant="highlight"
        isCompact
        className="mt-3 min-w-32"
        label={t('common.signIn')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </>
  );
}

export function AccountCard(): ReactElement {
  const isSignedIn = useIsSignedIn();
  return (
    <BrandCard regionId="asia">{isSignedIn ? <MemberDetails /> : <GuestInvitation />}</BrandCard>
  );
}
