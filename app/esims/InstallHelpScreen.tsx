import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InstallButton } from '../../components/esims/InstallButton';
import { InstallNotices } from '../../components/esims/InstallNotices';
import { NumberedSteps } from '../../components/esims/setup/NumberedSteps';
import { PhoneTabs } from '../../components/esims/setup/PhoneTabs';
import { Button, Screen, Section } from '../../components/ui';
import { ARRIVAL_STEPS, INSTALL_STEPS } from '../../constants/installSteps';
import { useOptionalEsim } from '../../hooks/useEsims';
import { usePhoneFamily } from '../../hooks/usePhoneFamily';
import type { ScreenProps } from '../../types/navigation';

export function InstallHelpScreen({ navigation, route }: ScreenProps<'InstallHelp'>): ReactElement {
  const { t } = useTranslation();
  const esim = useOptionalEsim(route.params?.esimId);
  const phoneSelection = usePhoneFamily();
  const stepProps = { esim, family: phoneSelection.selectedFamily };
  return (
    <Screen
      title={t('install.help.title')}
      footer={
        <>
          {esim && <InstallButton esim={esim} />}
          <Button
            variant="secondary"
            label={t('install.checklist.title')}
            onPress={() => navigation.navigate('ArrivalChecklist', route.params)}
          />
        </>
      }
    >
      <PhoneTabs selection={phoneSelection} />
      {esim && <InstallNotices esim={esim} />}
      <Section title={t('install.help.beforeDeparture')}>
        <NumberedSteps steps={INSTALL_STEPS} firstNumber={1} {...stepProps} />
      </Section>
      <Section title={t('install.help.afterArrival')}>
        <NumberedSteps
          steps={ARRIVAL_STEPS}
          firstNumber={INSTALL_STEPS.length + 1}
          {...stepProps}
        />
      </Section>
      <Button
        variant="link"
        label={t('common.contactSupport')}
        onPress={() => navigation.navigate('Support', route.params)}
      />
    </Screen>
  );
}
