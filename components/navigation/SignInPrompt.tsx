import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, IconIllustration, type IconName } from '../ui';

interface SignInPromptProps {
  icon: IconName;
  title: string;
  message: string;
}

/** The signed-out state of a tab. */
export function SignInPrompt({ icon, title, message }: SignInPromptProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState illustration={<IconIllustration icon={icon} />} title={title} message={message}>
      <Button label={t('common.signIn')} onPress={() => navigation.navigate('SignIn')} />
    </EmptyState>
  );
}
