import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { MessageList } from '../../components/inbox/MessageList';
import { SignInPrompt } from '../../components/navigation/SignInPrompt';
import {
  Button,
  EmptyState,
  IconButton,
  IconIllustration,
  OfflineBanner,
  QueryState,
  TabScreen,
} from '../../components/ui';
import { useInbox, useMarkAllRead } from '../../hooks/useNotifications';
import { useIsSignedIn } from '../../hooks/useSession';
import { getErrorMessage } from '../../utils/errorMessage';

function MarkAllReadButton(): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending } = useMarkAllRead();
  const onError = (error: Error) => toast.error(getErrorMessage(error, t));
  return (
    <IconButton
      icon="checkmark-done"
      label={t('inbox.markAllRead')}
      disabled={isPending}
      onPress={() => mutate(undefined, { onError })}
    />
  );
}

function EmptyInbox(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={<IconIllustration icon="mail-open-outline" />}
      title={t('inbox.empty.title')}
      message={t('inbox.empty.message')}
    >
      <Button
        label={t('common.tabs.Shop')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Shop' })}
      />
    </EmptyState>
  );
}

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const query = useInbox();
  const title = t('common.tabs.Inbox');

  if (!isSignedIn) {
    return (
      <TabScreen title={title} subtitle={t('inbox.subtitle')}>
        <SignInPrompt
          icon="mail-outline"
          title={t('inbox.signedOut.title')}
          message={t('inbox.signedOut.message')}
        />
      </TabScreen>
    );
  }

  if (!query.data?.notifications.length) {
    return (
      <TabScreen title={title} subtitle={t('inbox.subtitle')} onRefresh={query.refetch}>
        <OfflineBanner query={query} />
        <QueryState query={query} skeletonHeights={[84, 84, 84, 84]}>
          {() => <EmptyInbox />}
        </QueryState>
      </TabScreen>
    );
  }

  const { unreadCount } = query.data;
  return (
    <TabScreen
      title={title}
      subtitle={
        unreadCount > 0 ? t('inbox.unreadCount', { count: unreadCount }) : t('inbox.allRead')
      }
      action={unreadCount > 0 && <MarkAllReadButton />}
      isScrollable={false}
    >
      <MessageList query={query} />
    </TabScreen>
  );
}
