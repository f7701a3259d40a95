import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CoverFan } from '../../components/destination/CoverFan';
import { LanguageList } from '../../components/settings/LanguageList';
import { Button, Text } from '../../components/ui';
import { ScreenBody } from '../../components/ui/ScreenBody';
import type { OnboardingParamList } from '../../types/navigation';

/** Below this window height the artwork shrinks, so that the languages need no scrolling. */
const COMPACT_HEIGHT = 740;

export function WelcomeScreen({
  navigation,
}: StackScreenProps<OnboardingParamList, 'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height < COMPACT_HEIGHT;
  return (
    <View
      className="flex-1 bg-surface"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <View className="flex-row items-center justify-center gap-2.5 py-4">
        <Image
          aria-hidden
          source={require('../../assets/logo.png')}
          style={{ width: 32, height: 32, borderRadius: 9 }}
        />
        <Text variant="heading" color="brand">
          Landfall
        </Text>
      </View>
      <ScreenBody>
        <View className="grow items-center justify-center gap-2">
          <View className={isCompact ? 'mb-2 w-48' : 'mb-5 w-full'}>
            <CoverFan />
          </View>
          <Text variant={isCompact ? 'headline' : 'title'} role="heading" className="text-center">
            {t('onboarding.welcome.title')}
          </Text>
          <Text color="muted" className="max-w-80 text-center">
            {t('onboarding.welcome.message')}
          </Text>
        </View>
        <Text weight="medium" className="text-center">
          {t('onboarding.welcome.language')}
        </Text>
        <LanguageList />
      </ScreenBody>
      <View className="px-gutter pb-3">
        <Button label={t('common.continue')} onPress={() => navigation.navigate('CheckOffer')} />
      </View>
    </View>
  );
}
