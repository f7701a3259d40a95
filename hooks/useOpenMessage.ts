import { useNavigation } from '@react-navigation/native';

import { useMarkRead } from './useNotifications';
import type { PushMessage } from '../services/types';

/** Opens the message's eSIM or order. If marking it as read fails, it stays unread. */
export function useOpenMessage(): (message: PushMessage & { read?: boolean }) => void {
  const navigation = useNavigation();
  const { mutate: markRead } = useMarkRead();
  return ({ id, kind, targetId, read }) => {
    if (!read) markRead(id);
    if (kind === 'refund') navigation.navigate('OrderStatus', { orderId: targetId });
    else navigation.navigate('EsimDetail', { esimId: targetId });
  };
}
