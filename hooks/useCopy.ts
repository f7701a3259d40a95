import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

export function useCopy(): (text: string) => Promise<void> {
  const { t } = useTranslation();
  return async (text) => {
    if (await setStringAsync(text)) toast.success(t('common.copied'));
    else toast.error(t('errors.unknown'));
  };
}
