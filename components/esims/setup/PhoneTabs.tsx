import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PHONE_NAMES } from '../../../constants/installSteps';
import type { PhoneFamilySelection } from '../../../hooks/usePhoneFamily';
import { ChipTabs, Text } from '../../ui';

export function PhoneTabs({ selection }: { selection: PhoneFamilySelection }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ChipTabs
        isFullWidth
        options={selection.families.map((value) => ({ value, label: PHONE_NAMES[value] }))}
        value={selection.selectedFamily}
        onChange={selection.selectFamily}
      />
      {selection.isOtherPhone && (
        <Text variant="detail" color="muted">
          {t('install.help.otherPhone')}
        </Text>
      )}
    </>
  );
}
