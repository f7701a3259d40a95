import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ANSWER_STYLES } from './answerStyles';
import { useFormat } from '../../hooks/useFormat';
import type { DeviceInfo } from '../../services/types';
import type { CompatibilityResult } from '../../store/compatibility';
import { Badge, Card, DashedRule, IconCircle, Notice, OptionCard, Section, Text } from '../ui';

const ANSWERS = ['yes', 'no', 'unsure'] as const;

interface CheckFormProps {
  device: DeviceInfo;
  latestCheck: CompatibilityResult | null;
  unlocked: CompatibilityResult['unlocked'] | undefined;
  onAnswer(unlocked: CompatibilityResult['unlocked']): void;
}

function getEidHint({ family, esimCapable }: DeviceInfo): 'unconfirmed' | 'regionalIphone' | null {
  if (esimCapable === 'unknown') return 'unconfirmed';
  return family === 'iphone' && esimCapable === 'yes' ? 'regionalIphone' : null;
}

function DeviceCard({ device }: { device: DeviceInfo }): ReactElement {
  const { t } = useTranslation();
  const eidHint = getEidHint(device);
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconCircle name="phone-portrait-outline" size={52} />
        <View className="flex-1 items-start gap-1">
          <Text variant="subheading">{device.model}</Text>
          <Badge
            label={t(`compatibility.capability.${device.esimCapable}`)}
            tone={ANSWER_STYLES[device.esimCapable].tone}
          />
        </View>
      </View>
      {eidHint && (
        <>
          <DashedRule />
          <Text variant="detail" color="muted">
            {t(`compatibility.eidHint.${eidHint}`)}
          </Text>
        </>
      )}
    </Card>
  );
}

export function CheckForm({
  device,
  latestCheck,
  unlocked,
  onAnswer,
}: CheckFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const platform = device.family === 'iphone' ? 'iphone' : 'android';
  return (
    <>
      <DeviceCard device={device} />
      <Section title={t('compatibility.question')}>
        <View role="radiogroup" aria-label={t('compatibility.question')} className="gap-2">
          {ANSWERS.map((answer) => (
            <OptionCard
              key={answer}
              title={t(`compatibility.answers.${answer}`)}
              isSelected={answer === unlocked}
              onPress={() => onAnswer(answer)}
            />
          ))}
        </View>
      </Section>
      <Notice icon="bulb-outline" text={t('compatibility.lockHelp.title')}>
        <Text variant="detail" color="brand">
          {t(`compatibility.lockHelp.${platform}`)}
        </Text>
      </Notice>
      {latestCheck && (
        <Text variant="caption" className="text-center">
          {t('compatibility.lastCheck', {
            date: formatDate(latestCheck.checkedAt),
            result: t(`compatibility.results.${latestCheck.result}`),
          })}
        </Text>
      )}
    </>
  );
}
