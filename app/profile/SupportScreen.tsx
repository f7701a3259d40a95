import { useFormik } from 'formik';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { DestinationFlag } from '../../components/destination/DestinationFlag';
import { SignInPrompt } from '../../components/navigation/SignInPrompt';
import { DiscardGuard } from '../../components/profile/DiscardGuard';
import { SupportAddress } from '../../components/profile/SupportAddress';
import {
  Button,
  EmptyState,
  ErrorNotice,
  Icon,
  IconIllustration,
  ListRow,
  Notice,
  Screen,
  Text,
  TextField,
} from '../../components/ui';
import { useIsOffline } from '../../hooks/useConnectivity';
import { useIsSignedIn } from '../../hooks/useSession';
import { useSendSupportRequest } from '../../hooks/useSupport';
import { useSupportTopic } from '../../hooks/useSupportTopic';
import type { ScreenProps } from '../../types/navigation';
import { buildSupportSchema, type SupportValues } from '../../utils/supportForm';

export function SupportScreen({ navigation, route }: ScreenProps<'Support'>): ReactElement {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const isOffline = useIsOffline();
  // A link can add any other parameter.
  const { orderId, esimId } = route.params ?? {};
  const topic = useSupportTopic(route.params);
  const request = useSendSupportRequest();
  const messageRef = useRef<TextInput>(null);
  const schema = buildSupportSchema(t);
  const { values, errors, submitCount, handleChange, setFieldValue, submitForm } =
    useFormik<SupportValues>({
      initialValues: { subject: '', message: '' },
      validationSchema: schema,
      onSubmit: (typedValues) => request.mutate({ ...schema.cast(typedValues), orderId, esimId }),
    });

  const suggestedSubject = topic?.subject ?? '';
  const prefillSubject = useEffectEvent((subject: string) => {
    if (values.subject === '') void setFieldValue('subject', subject, false);
  });
  useEffect(() => prefillSubject(suggestedSubject), [suggestedSubject]);

  const title = t('profile.support.title');
  if (request.isSuccess) {
    return (
      <Screen title={title}>
        <EmptyState
          illustration={<IconIllustration icon="paper-plane-outline" tone="success" />}
          title={t('profile.support.sentTitle')}
          message={t('profile.support.sentMessage')}
        >
          <Button label={t('common.done')} onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }

  const hasOwnSubject = !['', suggestedSubject].includes(values.subject.trim());
  const visibleErrors = submitCount > 0 ? errors : {};
  const footer = (
    <>
      <ErrorNotice error={request.error} />
      <Button
        label={t('profile.support.submit')}
        isLoading={request.isPending}
        onPress={submitForm}
      />
    </>
  );
  return (
    <Screen title={title} footer={isSignedIn && footer}>
      {isSignedIn ? (
        <>
          {isOffline ? (
            <Notice
              tone="warning"
              icon="cloud-offline-outline"
              text={t('profile.support.offline')}
            />
          ) : (
            <Text color="muted">{t('profile.support.intro')}</Text>
          )}
          {topic && (
            <ListRow
              title={topic.name}
              subtitle={topic.details}
              leading={<DestinationFlag destinationId={topic.destinationId} size={40} />}
              trailing={<Icon name="attach" size={22} color="muted" />}
              hasDivider={false}
            />
          )}
          <TextField
            label={t('profile.support.subject')}
            error={visibleErrors.subject}
            value={values.subject}
            onChangeText={handleChange('subject')}
            onSubmitEditing={() => messageRef.current?.focus()}
            returnKeyType="next"
            submitBehavior="submit"
          />
          <TextField
            inputRef={messageRef}
            label={t('profile.support.message')}
            error={visibleErrors.message}
            value={values.message}
            onChangeText={handleChange('message')}
            multiline
          />
        </>
      ) : (
        <SignInPrompt
          icon="chatbubbles-outline"
          title={t('profile.support.guestTitle')}
          message={t('profile.support.guestMessage')}
        />
      )}
      <SupportAddress />
      <DiscardGuard hasUnsentText={hasOwnSubject || values.message.trim() !== ''} />
    </Screen>
  );
}
