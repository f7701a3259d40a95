import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { ErrorBoundary } from '../../components/failures/ErrorBoundary';
import { TabBar } from '../../components/navigation/TabBar';
import type { TabParamList } from '../../types/navigation';
import { EsimsScreen } from '../esims/EsimsScreen';
import { InboxScreen } from '../inbox/InboxScreen';
import { ProfileScreen } from '../profile/ProfileScreen';
import { ShopScreen } from '../shop/ShopScreen';
import { WalletScreen } from '../wallet/WalletScreen';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
    >
      <Tab.Screen name="Shop" component={ShopScreen} />
      <Tab.Screen name="Wallet" component={WalletScreen} />
      <Tab.Screen name="Esims" component={EsimsScreen} />
      <Tab.Screen name="Inbox" component={InboxScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
