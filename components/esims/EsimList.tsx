import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View, type RefreshControlProps } from 'react-native';

import { EsimCard } from './EsimCard';
import type { Esim } from '../../types/models';
import type { EsimGroup } from '../../utils/esimState';
import { Text } from '../ui';

interface EsimListProps extends Pick<RefreshControlProps, 'refreshing' | 'onRefresh'> {
  groups: Record<EsimGroup, Esim[]>;
  header: ReactElement;
}

export function EsimList({ groups, header, ...refreshProps }: EsimListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <FlatList
      {...refreshProps}
      data={[...groups.inUse, ...groups.waiting, ...groups.past]}
      contentContainerClassName="gap-3 px-gutter pb-10"
      ListHeaderComponent={header}
      renderItem={({ item }) => (
        <View>
          {item === groups.past[0] && (
            <Text variant="heading" role="heading" className="pb-3 pt-2">
              {t('esims.past')}
            </Text>
          )}
          <EsimCard
            esim={item}
            onPress={() => navigation.navigate('EsimDetail', { esimId: item.id })}
          />
        </View>
      )}
    />
  );
}
