import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CheckoutTargetState } from '../../hooks/useCheckoutTarget';
import { useFormat } from '../../hooks/useFormat';
import { describeRemainingData, getEsimTitle, MAX_LABEL_LENGTH } from '../../utils/esimSummary';
import { OptionCard, Section, TextField } from '../ui';

export function TargetOptions({ targetState }: { targetState: CheckoutTargetState }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { target, selectTarget, topUpCandidates, topUpEsim } = targetState;
  const { label, setLabel, labelInputRef, hasLabelError } = targetState;

  return (
    <Section title={t('checkout.addTo')}>
      <OptionCard
        icon="add-circle-outline"
        title={t('checkout.newEsim.title')}
        subtitle={t('checkout.newEsim.subtitle')}
        isSelected={target.kind === 'newEsim'}
        onPress={() => selectTarget({ kind: 'newEsim' })}
      />
      {topUpCandidates.map((esim) => (
        <OptionCard
          key={esim.id}
          icon="refresh-outline"
          title={t('checkout.topUpExisting')}
          subtitle={`${getEsimTitle(esim, format.locale)} · ${describeRemainingData(esim, t, format)}`}
          isSelected={esim === topUpEsim}
          onPress={() => selectTarget({ kind: 'topUp', esimId: esim.id })}
        />
      ))}
      <OptionCard
        icon="people-outline"
        title={t('checkout.someoneElse.title')}
        subtitle={t('checkout.someoneElse.subtitle')}
        isSelected={target.kind === 'someoneElse'}
        onPress={() => selectTarget({ kind: 'someoneElse' })}
      />
      {target.kind === 'someoneElse' && (
        <TextField
          inputRef={labelInputRef}
          label={t('checkout.someoneElse.label')}
          hint={t('checkout.someoneElse.hint')}
          error={hasLabelError ? t('checkout.someoneElse.labelMissing') : undefined}
          value={label}
          onChangeText={setLabel}
          maxLength={MAX_LABEL_LENGTH}
          autoCapitalize="words"
          autoFocus={label === ''}
          returnKeyType="done"
        />
      )}
    </Section>
  );
}
