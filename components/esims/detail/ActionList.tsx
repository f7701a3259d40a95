import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RefundRow } from './RefundRow';
import { RenameRow } from './RenameRow';
import type { Esim } from '../../../types/models';
import { isDelivered, isRefundPending } from '../../../utils/esimState';
import { IconCircle, ListRow } from '../../ui';

export function ActionList({ esim }: { esim: Esim }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: esimId, orderId } = esim;
  const hasInstallDetails = isDelivered(esim) && !isRefundPending(esim);
  const openSupport = (): void => navigation.navigate('Support', { esimId });

  return (
    <View className="-mt-3">
      {hasInstallDetails && (
        <ListRow
          title={t('esims.actions.install')}
          leading={<IconCircle name="qr-code-outline" />}
          onPress={() => navigation.navigate('EsimInstall', { esimId })}
        />
      )}
      {hasInstallDetails && esim.state !== 'expired' && (
        <ListRow
          title={t('install.checklist.title')}
          leading={<IconCircle name="airplane-outline" />}
          onPress={() => navigation.navigate('ArrivalChecklist', { esimId })}
        />
      )}
      {esim.state === 'failed' ? (
        <ListRow
          title={t('esims.actions.order')}
          leading={<IconCircle name="bag-outline" />}
          onPress={() => navigation.navigate('OrderStatus', { orderId })}
        />
      ) : (
        <RenameRow esim={esim} />
      )}
      <ListRow
        title={t('esims.actions.receipt')}
        leading={<IconCircle name="receipt-outline" />}
        onPress={() => navigation.navigate('Receipt', { orderId })}
      />
      <RefundRow esim={esim} onContactSupport={openSupport} />
      <ListRow
        title={t('common.contactSupport')}
        leading={<IconCircle name="chatbubbles-outline" />}
        hasDivider={false}
        onPress={openSupport}
      />
    </View>
  );
}
