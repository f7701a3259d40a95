import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PhoneIllustration } from '../../components/compatibility/PhoneIllustration';
import { Button, Card, IconCircle, ListRow, Screen, Text } from '../../components/ui';
import { useAppDispatch } from '../../hooks/useStore';
import { onboardingCompleted } from '../../store/preferences';
import type { OnboardingParamList } from '../../types/navigation';

export function CheckOfferScreen({
  navigation,
}: StackScreenProps<OnboardingParamList, 'CheckOffer'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const footer = (
    <>
      <Button
        label={t('onboarding.offer.check')}
        onPress={() => navigation.navigate('FirstCheck')}
      />
      <Button
        variant="link"
        label={t('onboarding.offer.skip')}
        onPress={() => dispatch(onboardingCompleted())}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <View className="grow justify-center gap-2">
        <PhoneIllustration />
        <Text variant="headline" role="heading" className="mt-3 text-center">
          {t('onboarding.offer.title')}
        </Text>
        <Text color="muted" className="mb-3 text-center">
          {t('onboarding.offer.message')}
        </Text>
        <Card className="py-1">
          <ListRow
            leading={<IconCircle name="hardware-chip-outline" tone="brand" />}
            title={t('onboarding.offer.esim.title')}
            subtitle={t('onboarding.offer.esim.subtitle')}
          />
          <ListRow
            leading={<IconCircle name="lock-open-outline" tone="brand" />}
            title={t('onboarding.offer.unlocked.title')}
            subtitle={t('onboarding.offer.unlocked.subtitle')}
            hasDivider={false}
          />
        </Card>
      </View>
    </Screen>
  );
}
