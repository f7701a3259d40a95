import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import { CheckOfferScreen } from './CheckOfferScreen';
import { FirstCheckScreen } from './FirstCheckScreen';
import { WelcomeScreen } from './WelcomeScreen';
import type { OnboardingParamList } from '../../types/navigation';
import { useStackOptions } from '../navigation/useStackOptions';

const Stack = createStackNavigator<OnboardingParamList>();

export function OnboardingNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="CheckOffer" component={CheckOfferScreen} />
      <Stack.Screen name="FirstCheck" component={FirstCheckScreen} />
    </Stack.Navigator>
  );
}
