import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CompatibilityCheck } from '../../components/compatibility/CompatibilityCheck';
import { useAppDispatch } from '../../hooks/useStore';
import { onboardingCompleted } from '../../store/preferences';

export function FirstCheckScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <CompatibilityCheck
      doneLabel={t('onboarding.browsePlans')}
      onDone={() => dispatch(onboardingCompleted())}
    />
  );
}
