import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { CheckForm } from './CheckForm';
import { CheckResult } from './CheckResult';
import { useDeviceInfo } from '../../hooks/useDeviceInfo';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { compatibilityChecked } from '../../store/compatibility';
import { evaluateCompatibility } from '../../utils/compatibility';
import { Button, QueryState, Screen } from '../ui';

interface CompatibilityCheckProps {
  doneLabel: string;
  onDone(): void;
}

/** The whole check, in onboarding and later: the question, then the saved result. */
export function CompatibilityCheck({ doneLabel, onDone }: CompatibilityCheckProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const deviceQuery = useDeviceInfo();
  const latestCheck = useAppSelector((state) => state.compatibility.latestCheck);
  const [unlocked, setUnlocked] = useState(latestCheck?.unlocked);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const device = deviceQuery.data;

  function submitAnswer(): void {
    if (!device || !unlocked) return;
    const { model, esimCapable } = device;
    const result = evaluateCompatibility(esimCapable, unlocked);
    const checkedAt = new Date().toISOString();
    dispatch(compatibilityChecked({ model, esimCapable, unlocked, result, checkedAt }));
    setIsSubmitted(true);
    AccessibilityInfo.announceForAccessibility(t(`compatibility.results.${result}`));
  }

  // The keys reset the scroll position between the two steps.
  if (isSubmitted && latestCheck) {
    const footer = (
      <>
        <Button label={doneLabel} onPress={onDone} />
        <Button
          variant="link"
          label={t('compatibility.changeAnswer')}
          onPress={() => setIsSubmitted(false)}
        />
      </>
    );
    return (
      <Screen key="result" title={t('compatibility.title')} footer={footer}>
        <CheckResult check={latestCheck} />
      </Screen>
    );
  }

  const submitButton = (
    <Button
      label={t('compatibility.showResult')}
      disabled={!device || !unlocked}
      onPress={submitAnswer}
    />
  );
  return (
    <Screen key="form" title={t('compatibility.title')} footer={submitButton}>
      <QueryState query={deviceQuery} skeletonHeights={[140, 56, 56, 56]}>
        {(deviceInfo) => (
          <CheckForm
            device={deviceInfo}
            latestCheck={latestCheck}
            unlocked={unlocked}
            onAnswer={setUnlocked}
          />
        )}
      </QueryState>
    </Screen>
  );
}
