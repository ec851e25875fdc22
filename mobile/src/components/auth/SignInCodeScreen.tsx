import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar, BackHeader, Button, EmptyState, Screen } from '@/components/ui';
import { useIsOnline } from '@/hooks/use-is-online';
import { toast } from '@/lib/toast';
import { hasErrorStatus } from '@/services/api-error';
import { useRequestSignInMail, useSignInWithMail } from '@/services/auth';
import { getErrorMessage, toastError } from '@/services/error-messages';
import { haptics } from '@/theme';

import { CODE_LENGTH, CodeField } from './CodeField';

function CodeEntry({ email }: { email: string }) {
  const { t } = useTranslation('auth');
  const isOnline = useIsOnline();
  const signIn = useSignInWithMail();
  const requestMail = useRequestSignInMail();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  function showSignInError(error: Error) {
    if (!hasErrorStatus(error, 401)) return toastError(error);
    haptics.warn();
    setErrorMessage(getErrorMessage(error));
  }

  function submitCode(enteredCode: string) {
    if (enteredCode.length < CODE_LENGTH) return setErrorMessage(t('code.incomplete'));
    if (!isOnline || signIn.isPending) return;
    signIn.mutate({ email, code: enteredCode }, { onError: showSignInError });
  }

  function changeCode(nextCode: string) {
    // A seventh digit changes nothing, and must not use up another of the five attempts.
    if (nextCode === code) return;
    setCode(nextCode);
    setErrorMessage(undefined);
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
  }

  function resendMail() {
    requestMail.mutate(email, {
      onSuccess: () => {
        changeCode('');
        toast.success(t('code.resent'));
      },
      onError: toastError,
    });
  }

  return (
    <Screen
      header={<BackHeader />}
      contentClassName="gap-4"
      footer={
        <ActionBar offlineNote={t('offline')}>
          <Button
            label={t('signIn.submit')}
            loading={signIn.isPending}
            disabled={!isOnline}
            onPress={() => submitCode(code)}
          />
        </ActionBar>
      }
    >
      <EmptyState
        illustration="inbox"
        title={t('code.title')}
        message={t('code.message', { email })}
        className="grow-0 p-0"
      />
      <CodeField
        label={t('code.label')}
        hint={t('code.hint')}
        error={errorMessage}
        value={code}
        onChangeText={changeCode}
      />
      <Button
        variant="link"
        size="medium"
        label={t('code.resend')}
        loading={requestMail.isPending}
        disabled={!isOnline}
        onPress={resendMail}
        className="self-center"
      />
    </Screen>
  );
}

export function SignInCodeScreen() {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return email ? <CodeEntry email={email} /> : <Redirect href="/sign-in" />;
}
