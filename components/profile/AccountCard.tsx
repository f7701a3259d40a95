import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { colors } from '../../constants/theme';
import { useAccount } from '../../hooks/useAccount';
import { useFormat } from '../../hooks/useFormat';
import { useIsSignedIn } from '../../hooks/useSession';
import { DestinationOutline } from '../destination/DestinationOutline';
import { Button, IconCircle, Text } from '../ui';

function MemberDetails(): ReactElement {
  const { t } = useTranslation();
  const { formatLongDate } = useFormat();
  const { data: user } = useAccount();
  return (
    <>
      <IconCircle name="person" tone="brand" size={56} />
      <Text variant="subheading" color="inverse" className="mt-4">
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
      <Text variant="detail" color="inverse" className="mt-1 max-w-64">
        {t('profile.guestMessage')}
      </Text>
      <Button
        variant="highlight"
        isCompact
        className="mt-4 min-w-32 self-start"
        label={t('common.signIn')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </>
  );
}

export function AccountCard(): ReactElement {
  const isSignedIn = useIsSignedIn();
  return (
    <LinearGradient
      colors={[colors.brand, colors['brand-fill']]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ borderRadius: 20, overflow: 'hidden' }}
    >
      <DestinationOutline
        destinationId="asia"
        style={{ position: 'absolute', top: 0, right: -24, width: 210, height: 190, opacity: 0.1 }}
      />
      <View className="p-5">{isSignedIn ? <MemberDetails /> : <GuestInvitation />}</View>
    </LinearGradient>
  );
}
