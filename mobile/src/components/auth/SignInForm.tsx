import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { Button, FormTextField, OfflineNote, Text } from '@/components/ui';
import { useIsOnline } from '@/hooks/use-is-online';
import { hasErrorCode } from '@/services/api-error';
import { useRequestSignInMail, useSignInWithPassword } from '@/services/auth';
import { getErrorMessage, showFormError } from '@/services/error-messages';
import { haptics } from '@/theme';

import { EMAIL_INPUT_PROPS, PASSWORD_INPUT_PROPS } from './credential-input-props';
import { createEmailSchema } from './credential-schemas';

export function SignInForm() {
  const { t } = useTranslation('auth');
  const isOnline = useIsOnline();
  const signIn = useSignInWithPassword();
  const requestMail = useRequestSignInMail();
  const form = useForm({
    resolver: zodResolver(
      z.object({
        email: createEmailSchema(t),
        password: z.string().min(1, t('errors.passwordRequired')),
      }),
    ),
    defaultValues: { email: '', password: '' },
  });
  const canSubmit = isOnline && !signIn.isPending && !requestMail.isPending;

  function showSignInError(error: Error) {
    if (!hasErrorCode(error, 'wrong_credentials')) return showFormError(error, form);
    haptics.warn();
    form.setError('password', { message: getErrorMessage(error) });
  }

  const submitPassword = form.handleSubmit((credentials) => {
    if (canSubmit) signIn.mutate(credentials, { onError: showSignInError });
  });

  async function sendSignInMail() {
    form.clearErrors('password');
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    const email = form.getValues('email').trim();
    requestMail.mutate(email, {
      onSuccess: () => router.push({ pathname: '/sign-in-code', params: { email } }),
      onError: (error) => showFormError(error, form),
    });
  }

  function openSignUp() {
    router.push({ pathname: '/sign-up', params: { email: form.getValues('email') } });
  }

  return (
    <>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label={t('fields.email')}
        hideLabel
        surface="inset"
        onChangeText={() => form.clearErrors('email')}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...PASSWORD_INPUT_PROPS}
        control={form.control}
        name="password"
        label={t('fields.password')}
        hideLabel
        surface="inset"
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => submitPassword()}
      />
      <OfflineNote message={t('offline')} />
      <Button
        label={t('signIn.submit')}
        loading={signIn.isPending}
        disabled={!canSubmit}
        onPress={() => submitPassword()}
      />
      <Button
        variant="secondary"
        label={t('signIn.sendLink')}
        loading={requestMail.isPending}
        disabled={!canSubmit}
        onPress={sendSignInMail}
      />
      <View className="-mt-1 flex-row flex-wrap items-center justify-center pb-2">
        <Text color="muted">{t('signIn.newHere')}</Text>
        <Button
          variant="link"
          size="medium"
          label={t('signIn.createAccount')}
          onPress={openSignUp}
          className="px-1.5"
        />
      </View>
    </>
  );
}
