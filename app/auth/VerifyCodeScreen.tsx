import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { toast } from 'sonner-native';

import { AuthIntro } from '../../components/auth/AuthIntro';
import { CodeField } from '../../components/auth/CodeField';
import { Button, ErrorNotice, IconIllustration, Screen, Text } from '../../components/ui';
import { useCountdown } from '../../hooks/useCountdown';
import { useRequestCode, useVerifyCode } from '../../hooks/useSignIn';
import { getErrorCode } from '../../services/api/ApiError';
import type { ScreenProps } from '../../types/navigation';
import { CODE_LENGTH } from '../../utils/signIn';

const RESEND_DELAY_SECONDS = 30;

function isCodeRefusal(error: Error | null): boolean {
  return ['invalid_code', 'code_expired'].includes(getErrorCode(error));
}

export function VerifyCodeScreen({ navigation, route }: ScreenProps<'VerifyCode'>): ReactElement {
  const { t } = useTranslation();
  const { email } = route.params;
  const [code, setCode] = useState('');
  const verification = useVerifyCode();
  const codeRequest = useRequestCode();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const canResend = remainingSeconds === 0 || getErrorCode(verification.error) === 'code_expired';

  function submitCode(completeCode: string): void {
    if (codeRequest.isError) codeRequest.reset();
    verification.mutate(
      { email, code: completeCode },
      {
        onError(error) {
          if (isCodeRefusal(error)) setCode('');
        },
      },
    );
  }

  function changeCode(nextCode: string): void {
    if (nextCode === code || verification.isPending) return;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
  }

  function resendCode(): void {
    codeRequest.mutate(route.params, {
      onSuccess() {
        verification.reset();
        setCode('');
        restartCountdown();
        toast.success(t('auth.verify.resent'));
      },
    });
  }

  return (
    <Screen
      footer={
        <Button
          label={t('auth.verify.submit')}
          disabled={code.length < CODE_LENGTH}
          isLoading={verification.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <AuthIntro
        illustration={<IconIllustration icon="mail-open-outline" />}
        title={t('auth.verify.title')}
        message={t('auth.verify.intro')}
      >
        <Text weight="semibold" className="text-center">
          {email}
        </Text>
      </AuthIntro>
      <CodeField
        code={code}
        isInvalid={code === '' && isCodeRefusal(verification.error)}
        onChange={changeCode}
      />
      <ErrorNotice error={codeRequest.error ?? verification.error} />
      <View className="items-center pt-2">
        <Text variant="detail" color="muted" className="text-center">
          {t('auth.verify.spamHint')}
        </Text>
        <Button
          variant="link"
          label={
            canResend
              ? t('auth.verify.resend')
              : t('auth.verify.resendIn', { seconds: remainingSeconds })
          }
          disabled={!canResend}
          isLoading={codeRequest.isPending}
          onPress={resendCode}
        />
        <Button variant="link" label={t('auth.verify.changeEmail')} onPress={navigation.goBack} />
      </View>
    </Screen>
  );
}
