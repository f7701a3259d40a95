import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconCircle, ListRow } from '../ui';

interface OrderLinksProps {
  orderId: string;
  /** The order's other screen, if it has one. */
  otherScreen: 'Receipt' | 'OrderStatus' | null;
}

const LINKS = {
  Receipt: { icon: 'receipt-outline', titleKey: 'orders.receipt.title' },
  OrderStatus: { icon: 'bag-check-outline', titleKey: 'orders.statusTitle' },
} as const;

export function OrderLinks({ orderId, otherScreen }: OrderLinksProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View>
      {otherScreen && (
        <ListRow
          leading={<IconCircle name={LINKS[otherScreen].icon} />}
          title={t(LINKS[otherScreen].titleKey)}
          onPress={() => navigation.navigate(otherScreen, { orderId }, { pop: true })}
        />
      )}
      <ListRow
        leading={<IconCircle name="chatbubbles-outline" />}
        title={t('common.contactSupport')}
        hasDivider={false}
        onPress={() => navigation.navigate('Support', { orderId })}
      />
    </View>
  );
}
