import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';

import type { RootStackParamList } from '../../types/navigation';

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: [createURL('/')],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: { Shop: '', Wallet: 'wallet', Esims: 'esims', Inbox: 'inbox', Profile: 'profile' },
      },
      Destination: 'destinations/:destinationId',
      Checkout: 'checkout/:destinationId/:planId',
      TripPlanner: 'trip',
      Compatibility: 'compatibility',
      InstallHelp: 'install-help',
      ArrivalChecklist: 'arrival',
      Settings: 'settings',
      Support: 'support',
      SignIn: 'sign-in',
      OrderStatus: 'orders/:orderId',
      EsimDetail: 'esims/:esimId',
      EsimInstall: 'esims/:esimId/install',
      Orders: 'orders',
      Receipt: 'orders/:orderId/receipt',
      AddFunds: 'wallet/add-funds',
      DepositStatus: 'wallet/deposits/:clientDepositKey',
      Referral: 'referral',
      DeleteAccount: 'settings/delete-account',
    },
  },
};
