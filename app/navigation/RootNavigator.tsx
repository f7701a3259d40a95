import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import { TabNavigator } from './TabNavigator';
import { useStackOptions } from './useStackOptions';
import { ErrorBoundary } from '../../components/failures/ErrorBoundary';
import { useIsSignedIn } from '../../hooks/useSession';
import type { RootStackParamList } from '../../types/navigation';
import { SignInScreen } from '../auth/SignInScreen';
import { VerifyCodeScreen } from '../auth/VerifyCodeScreen';
import { CheckoutScreen } from '../checkout/CheckoutScreen';
import { OrderStatusScreen } from '../checkout/OrderStatusScreen';
import { ArrivalChecklistScreen } from '../esims/ArrivalChecklistScreen';
import { EsimDetailScreen } from '../esims/EsimDetailScreen';
import { EsimInstallScreen } from '../esims/EsimInstallScreen';
import { InstallHelpScreen } from '../esims/InstallHelpScreen';
import { CompatibilityScreen } from '../onboarding/CompatibilityScreen';
import { DeleteAccountScreen } from '../profile/DeleteAccountScreen';
import { OrdersScreen } from '../profile/OrdersScreen';
import { ReceiptScreen } from '../profile/ReceiptScreen';
import { ReferralScreen } from '../profile/ReferralScreen';
import { SettingsScreen } from '../profile/SettingsScreen';
import { SupportScreen } from '../profile/SupportScreen';
import { DestinationScreen } from '../shop/DestinationScreen';
import { TripCountryPickerScreen } from '../shop/TripCountryPickerScreen';
import { TripPlannerScreen } from '../shop/TripPlannerScreen';
import { TripQuotesScreen } from '../shop/TripQuotesScreen';
import { AddFundsScreen } from '../wallet/AddFundsScreen';
import { DepositStatusScreen } from '../wallet/DepositStatusScreen';

const Stack = createStackNavigator<RootStackParamList>();

/**
 * Signing in or out removes the screens of the other state from the stack, which returns the
 * user to the screen that they came from.
 */
export function RootNavigator(): ReactElement {
  const isSignedIn = useIsSignedIn();
  const screenOptions = useStackOptions();
  return (
    <Stack.Navigator
      screenOptions={screenOptions}
      screenLayout={({ route, navigation, children }) => (
        <ErrorBoundary onBack={route.name === 'Tabs' ? undefined : navigation.goBack}>
          {children}
        </ErrorBoundary>
      )}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Destination" component={DestinationScreen} />
      <Stack.Screen name="Checkout" component={CheckoutScreen} />
      <Stack.Screen name="TripPlanner" component={TripPlannerScreen} />
      <Stack.Screen name="TripCountryPicker" component={TripCountryPickerScreen} />
      <Stack.Screen name="TripQuotes" component={TripQuotesScreen} />
      <Stack.Screen name="Compatibility" component={CompatibilityScreen} />
      <Stack.Screen name="InstallHelp" component={InstallHelpScreen} />
      <Stack.Screen name="ArrivalChecklist" component={ArrivalChecklistScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Support" component={SupportScreen} />
      {isSignedIn ? (
        <>
          <Stack.Screen name="OrderStatus" component={OrderStatusScreen} />
          <Stack.Screen name="EsimDetail" component={EsimDetailScreen} />
          <Stack.Screen name="EsimInstall" component={EsimInstallScreen} />
          <Stack.Screen name="Orders" component={OrdersScreen} />
          <Stack.Screen name="Receipt" component={ReceiptScreen} />
          <Stack.Screen name="AddFunds" component={AddFundsScreen} />
          <Stack.Screen name="DepositStatus" component={DepositStatusScreen} />
          <Stack.Screen name="Referral" component={ReferralScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        </>
      ) : (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
