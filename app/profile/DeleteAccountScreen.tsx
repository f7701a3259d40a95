import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { DeletionSummary } from '../../components/profile/DeletionSummary';
import {
  Button,
  ErrorNotice,
  Notice,
  OfflineBanner,
  QueryState,
  Screen,
  TextField,
} from '../../components/ui';
import { useDeleteAccount, useDeletionPreview } from '../../hooks/useAccount';
import { useIsOffline } from '../../hooks/useConnectivity';
import { CONFIRMATION_WORD, isDeletionConfirmed } from '../../utils/accountDeletion';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useDeletionPreview();
  const deletion = useDeleteAccount(() => toast.success(t('profile.deletion.done')));
  const isOffline = useIsOffline();
  const [confirmation, setConfirmation] = useState('');
  const isAllowed = query.data?.isBlocked === false;

  return (
    <Screen
      title={t('profile.deletion.title')}
      footer={
        isAllowed && (
          <>
            <ErrorNotice error={deletion.error} />
            <TextField
              label={t('profile.deletion.confirmation', { word: CONFIRMATION_WORD })}
              value={confirmation}
              onChangeText={setConfirmation}
              autoCapitalize="characters"
              autoComplete="off"
              autoCorrect={false}
              returnKeyType="done"
            />
            <Button
              variant="danger"
              label={t('profile.deletion.submit')}
              disabled={isOffline || !isDeletionConfirmed(confirmation)}
              isLoading={deletion.isPending}
              onPress={deletion.mutate}
            />
          </>
        )
      }
    >
      <OfflineBanner query={query} />
      {query.data?.isBlocked && (
        <Notice tone="warning" icon="time-outline" text={t('errors.deletion_blocked')} />
      )}
      <QueryState query={query} skeletonHeights={[40, 84, 84, 84]}>
        {(preview) => <DeletionSummary preview={preview} />}
      </QueryState>
    </Screen>
  );
}
