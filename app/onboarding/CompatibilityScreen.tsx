import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CompatibilityCheck } from '../../components/compatibility/CompatibilityCheck';
import type { ScreenProps } from '../../types/navigation';

export function CompatibilityScreen({ navigation }: ScreenProps<'Compatibility'>): ReactElement {
  const { t } = useTranslation();
  return <CompatibilityCheck doneLabel={t('common.done')} onDone={navigation.goBack} />;
}
