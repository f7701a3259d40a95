import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ANSWER_STYLES } from './answerStyles';
import { PhoneIllustration } from './PhoneIllustration';
import type { CompatibilityResult } from '../../store/compatibility';
import { Card, IconCircle, ListRow, Text } from '../ui';

const BADGES_BY_RESULT = {
  compatible: 'success',
  not_compatible: 'failure',
  unknown: 'question',
} as const;

function AnswerIcon({ answer }: { answer: keyof typeof ANSWER_STYLES }): ReactElement {
  const { icon, tone } = ANSWER_STYLES[answer];
  return <IconCircle name={icon} tone={tone} size={36} />;
}

export function CheckResult({ check }: { check: CompatibilityResult }): ReactElement {
  const { t } = useTranslation();
  const { model, esimCapable, unlocked, result } = check;
  const failureCause = esimCapable === 'no' ? 'noEsim' : 'locked';
  const explanation = result === 'not_compatible' ? failureCause : result;
  return (
    <View className="grow justify-center gap-2">
      <PhoneIllustration badge={BADGES_BY_RESULT[result]} />
      <Text variant="headline" role="heading" className="mt-3 text-center">
        {t(`compatibility.results.${result}`)}
      </Text>
      <Text color="muted" className="mb-3 text-center">
        {t(`compatibility.explanations.${explanation}`)}
      </Text>
      <Card className="py-1">
        <ListRow
          leading={<AnswerIcon answer={esimCapable} />}
          title={t(`compatibility.capability.${esimCapable}`)}
          subtitle={model}
        />
        <ListRow
          leading={<AnswerIcon answer={unlocked} />}
          title={t(`compatibility.lock.${unlocked}`)}
          hasDivider={false}
        />
      </Card>
    </View>
  );
}
