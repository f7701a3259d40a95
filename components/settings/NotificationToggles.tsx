import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch, View } from 'react-native';
import { toast } from 'sonner-native';

import { colors } from '../../constants/theme';
import { useAccount, useUpdateAccount } from '../../hooks/useAccount';
import { useIsOffline } from '../../hooks/useConnectivity';
import type { User } from '../../types/models';
import { getErrorMessage } from '../../utils/errorMessage';
import { IconCircle, ListRow, QueryState, Text } from '../ui';

const TOGGLES = [
  { setting: 'notifyEsimReady', icon: 'qr-code-outline' },
  { setting: 'notifyLowData', icon: 'speedometer-outline' },
  { setting: 'notifyRefund', icon: 'arrow-undo-outline' },
] as const;

type ToggleRowProps = (typeof TOGGLES)[number] & { user: User; disabled: boolean };

/** Shows the new value while it is being saved, and the stored value again if that fails. */
function ToggleRow({ setting, icon, user, disabled }: ToggleRowProps): ReactElement {
  const { t } = useTranslation();
  const update = useUpdateAccount();
  const label = t(`profile.settings.toggles.${setting}`);
  const pendingValue = update.isPending ? update.variables[setting] : undefined;

  function saveValue(value: boolean): void {
    update
      .mutateAsync({ [setting]: value })
      .catch((error) => toast.error(getErrorMessage(error, t)));
  }

  return (
    <ListRow
      title={label}
      leading={<IconCircle name={icon} />}
      trailing={
        <Switch
          // Switch does not pass `aria-label` to the native view.
          accessibilityLabel={label}
          value={pendingValue ?? user[setting]}
          onValueChange={saveValue}
          disabled={disabled}
          trackColor={{ false: colors.outline, true: colors['brand-fill'] }}
          thumbColor={colors['surface-muted']}
        />
      }
    />
  );
}

export function NotificationToggles(): ReactElement {
  const { t } = useTranslation();
  const query = useAccount();
  const isOffline = useIsOffline();
  return (
    <QueryState query={query} skeletonHeights={[56, 56, 56]}>
      {(user) => (
        <View>
          {TOGGLES.map((toggle) => (
            <ToggleRow key={toggle.setting} {...toggle} user={user} disabled={isOffline} />
          ))}
          <Text variant="caption" className="pt-2">
            {t(isOffline ? 'profile.settings.togglesOffline' : 'profile.settings.togglesHint')}
          </Text>
        </View>
      )}
    </QueryState>
  );
}
