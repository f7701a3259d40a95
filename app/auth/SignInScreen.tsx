import { useFormik } from 'formik';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthIntro } from '../../components/auth/AuthIntro';
import { CoverFan } from '../../components/destination/CoverFan';
import { Button, ErrorNotice, Screen, TextField } from '../../components/ui';
import { useRequestCode } from '../../hooks/useSignIn';
import { useAppSelector } from '../../hooks/useStore';
import { getErrorCode } from '../../services/api/ApiError';
import type { ScreenProps } from '../../types/navigation';
import {
  MAX_EMAIL_LENGTH,
  MAX_REFERRAL_CODE_LENGTH,
  signInSchema,
  type SignInValues,
} from '../../utils/signIn';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const linkedReferralCode = useAppSelector((state) => state.referralLink.referralCode);
  const codeRequest = useRequestCode();
  const { values, errors, submitCount, setFieldValue, submitForm } = useFormik<SignInValues>({
    initialValues: { email: '', referralCode: linkedReferralCode },
    validationSchema: signInSchema,
    onSubmit(typedValues) {
      if (codeRequest.isPending) return;
      const request = signInSchema.cast(typedValues);
      codeRequest.mutate(request, { onSuccess: () => navigation.navigate('VerifyCode', request) });
    },
  });

  // The link can arrive while this screen is open.
  useEffect(() => {
    if (linkedReferralCode) void setFieldValue('referralCode', linkedReferralCode, false);
  }, [linkedReferralCode, setFieldValue]);

  function changeField(name: keyof SignInValues, text: string): void {
    if (codeRequest.isError) codeRequest.reset();
    void setFieldValue(name, text);
  }

  const errorCode = getErrorCode(codeRequest.error);
  const isEmailRefused = errorCode === 'invalid_email';
  const isReferralCodeRefused = errorCode === 'unknown_referral_code';
  const isEmailInvalid = isEmailRefused || (submitCount > 0 && errors.email !== undefined);

  return (
    <Screen
      footer={
        <>
          {!isEmailRefused && !isReferralCodeRefused && <ErrorNotice error={codeRequest.error} />}
          <Button
            label={t('auth.signIn.submit')}
            isLoading={codeRequest.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <AuthIntro
        illustration={<CoverFan />}
        title={t('auth.signIn.title')}
        message={t('auth.signIn.intro')}
      />
      <TextField
        label={t('auth.signIn.email')}
        hint={t('auth.signIn.emailHint')}
        error={isEmailInvalid ? t('errors.invalid_email') : undefined}
        value={values.email}
        onChangeText={(text) => changeField('email', text)}
        onSubmitEditing={submitForm}
        maxLength={MAX_EMAIL_LENGTH}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
      />
      <TextField
        label={t('auth.signIn.referralCode')}
        hint={t('auth.signIn.referralHint')}
        error={isReferralCodeRefused ? t('errors.unknown_referral_code') : undefined}
        value={values.referralCode}
        onChangeText={(text) => changeField('referralCode', text)}
        onSubmitEditing={submitForm}
        maxLength={MAX_REFERRAL_CODE_LENGTH}
        autoComplete="off"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="send"
      />
    </Screen>
  );
}
