import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';

import { isOrder } from './paymentRecords';
import type { RootStackParamList } from '../types/navigation';
import type { PaymentRecord } from '../types/payments';

/** The arguments of a navigation action that opens one of `Name`. */
type RouteArguments<Name extends keyof RootStackParamList> = [Name, RootStackParamList[Name]];

/** The screen that shows the progress and outcome of `record`. */
export function getStatusRoute(
  record: PaymentRecord,
  isForSomeoneElse = false,
): RouteArguments<'OrderStatus' | 'DepositStatus'> {
  return isOrder(record)
    ? ['OrderStatus', { orderId: record.id, ...(isForSomeoneElse && { isForSomeoneElse }) }]
    : ['DepositStatus', { clientDepositKey: record.clientDepositKey }];
}

/** The screen whose Pay button pays for the same thing as `record`. */
export function getFormRoute(record: PaymentRecord): RouteArguments<'Checkout' | 'AddFunds'> {
  if (!isOrder(record)) return ['AddFunds', undefined];
  const { destination, planId, isTopUp, esimId } = record;
  const topUpParams = isTopUp && esimId ? { esimId } : {};
  return ['Checkout', { destinationId: destination.id, planId, ...topUpParams }];
}

/** An action that removes the form of `record` from beneath the focused screen of `state`. */
export function removeFormRoute(state: NavigationState, record: PaymentRecord): NavigationAction {
  const routes = state.routes.filter(({ name, params = {} }, index) => {
    const isForm = isOrder(record)
      ? name === 'Checkout' && 'planId' in params && params.planId === record.planId
      : name === 'AddFunds';
    return !isForm || index === state.index;
  });
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
}
