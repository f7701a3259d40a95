import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '../../components/esims/ProgressBar';
import { ChecklistItem } from '../../components/esims/setup/ChecklistItem';
import { PhoneTabs } from '../../components/esims/setup/PhoneTabs';
import { Button, Notice, Screen, Section, Text } from '../../components/ui';
import { ARRIVAL_STEPS } from '../../constants/installSteps';
import { useArrivalChecklist } from '../../hooks/useArrivalChecklist';
import { useOptionalEsim } from '../../hooks/useEsims';
import { usePhoneFamily } from '../../hooks/usePhoneFamily';
import type { ScreenProps } from '../../types/navigation';
import { getCurrentPlan } from '../../utils/esimSummary';

export function ArrivalChecklistScreen({
  navigation,
  route,
}: ScreenProps<'ArrivalChecklist'>): ReactElement {
  const { t } = useTranslation();
  const esim = useOptionalEsim(route.params?.esimId);
  const { checkedSteps, toggleStep } = useArrivalChecklist(route.params?.esimId);
  const phoneSelection = usePhoneFamily();
  const progress = { done: checkedSteps.length, total: ARRIVAL_STEPS.length };
  const networks = esim ? getCurrentPlan(esim).terms.networks : [];

  const footer =
    progress.done === progress.total ? (
      <Notice tone="success" icon="checkmark-circle" text={t('install.checklist.complete')} />
    ) : (
      <View className="gap-2 pb-1">
        <Text weight="medium">{t('install.checklist.progress', progress)}</Text>
        <ProgressBar fraction={progress.done / progress.total} />
      </View>
    );

  return (
    <Screen title={t('install.checklist.title')} footer={footer}>
      <Text color="muted">{t('install.checklist.intro')}</Text>
      <PhoneTabs selection={phoneSelection} />
      {ARRIVAL_STEPS.map((step) => (
        <ChecklistItem
          key={step}
          step={step}
          family={phoneSelection.selectedFamily}
          esim={esim}
          isChecked={checkedSteps.includes(step)}
          onToggle={() => toggleStep(step)}
        />
      ))}
      <Section title={t('install.checklist.troubleTitle')}>
        <Text color="muted">{t('install.checklist.troubleMessage')}</Text>
        {networks.length > 0 && (
          <Text color="muted">
            {t('install.checklist.networks', { networks: networks.join(', ') })}
          </Text>
        )}
      </Section>
      <Button
        variant="secondary"
        label={t('common.contactSupport')}
        onPress={() => navigation.navigate('Support', route.params)}
      />
    </Screen>
  );
}
