import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

export type OnboardingParamList = {
  Welcome: undefined;
  CheckOffer: undefined;
  FirstCheck: undefined;
};

export type TabParamList = {
  Shop: undefined;
  Wallet: undefined;
  Esims: undefined;
  Inbox: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** `esimId` limits the plans to top-ups of that eSIM. */
  Destination: { destinationId: string; esimId?: string };
  /** `esimId` preselects a top-up of that eSIM. */
  Checkout: { destinationId: string; planId: string; esimId?: string };
  TripPlanner: undefined;
  TripCountryPicker: undefined;
  TripQuotes: undefined;
  Compatibility: undefined;
  InstallHelp: { esimId?: string } | undefined;
  ArrivalChecklist: { esimId?: string } | undefined;
  Settings: undefined;
  Support: { orderId?: string; esimId?: string } | undefined;
  SignIn: undefined;
  VerifyCode: { email: string; referralCode: string };
  OrderStatus: { orderId: string; isForSomeoneElse?: boolean };
  EsimDetail: { esimId: string };
  EsimInstall: { esimId: string };
  Orders: undefined;
  Receipt: { orderId: string };
  AddFunds: undefined;
  DepositStatus: { clientDepositKey: string };
  Referral: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
