import Constants from 'expo-constants';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LanguageList } from '../../components/settings/LanguageList';
import { NotificationToggles } from '../../components/settings/NotificationToggles';
import { PermissionBanner } from '../../components/settings/PermissionBanner';
import { ConfirmationSheet, IconCircle, ListRow, Screen, Section, Text } from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { useIsSignedIn, useSignOut } from '../../hooks/useSession';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../types/navigation';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const signOut = useSignOut();
  const { data: user } = useAccount();
  const latestCheck = useAppSelector((state) => state.compatibility.latestCheck);
  const [isSigningOut, setIsSigningOut] = useState(false);
  const checkSummary = latestCheck
    ? `${latestCheck.model} · ${t(`compatibility.results.${latestCheck.result}`)}`
    : t('profile.settings.notChecked');

  return (
    <Screen title={t('profile.settings.title')}>
      <Section title={t('profile.settings.language')}>
        <LanguageList />
      </Section>
      <Section title={t('profile.settings.notifications')}>
        {isSignedIn ? (
          <>
            <PermissionBanner />
            <NotificationToggles />
          </>
        ) : (
          <ListRow
            title={t('common.signIn')}
            subtitle={t('profile.settings.togglesGuest')}
            leading={<IconCircle name="notifications-outline" />}
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
      </Section>
      <Section title={t('profile.settings.help')}>
        <View>
          <ListRow
            title={t('compatibility.title')}
            subtitle={checkSummary}
            leading={<IconCircle name="phone-portrait-outline" />}
            onPress={() => navigation.navigate('Compatibility')}
          />
          <ListRow
            title={t('common.contactSupport')}
            leading={<IconCircle name="chatbubbles-outline" />}
            onPress={() => navigation.navigate('Support')}
          />
        </View>
      </Section>
      {isSignedIn && (
        <Section title={t('profile.settings.account')}>
          <View>
            <ListRow
              title={t('profile.settings.signOut')}
              subtitle={user?.email}
              leading={<IconCircle name="log-out-outline" />}
              onPress={() => setIsSigningOut(true)}
            />
            <ListRow
              title={t('profile.deletion.title')}
              leading={<IconCircle name="trash-outline" tone="danger" />}
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </View>
        </Section>
      )}
      <Text variant="caption" className="pt-2 text-center">
        {t('profile.settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
      <ConfirmationSheet
        isOpen={isSigningOut}
        title={t('profile.settings.signOutTitle')}
        message={t('profile.settings.signOutMessage')}
        confirmLabel={t('profile.settings.signOut')}
        onConfirm={signOut}
        onClose={() => setIsSigningOut(false)}
      />
    </Screen>
  );
}
