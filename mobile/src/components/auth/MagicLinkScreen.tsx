import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Wordmark } from '@/components/illustrations';
import { Button, EmptyState, Screen, Spinner, Text } from '@/components/ui';
import { useIsOnline } from '@/hooks/use-is-online';
import { getStartPath } from '@/lib/route-access';
import { hasErrorStatus } from '@/services/api-error';
import { useSignInWithMail } from '@/services/auth';
import { getErrorMessage } from '@/services/error-messages';
import { useCurrentUser } from '@/services/me';

/** Returns the props of the button that leaves this screen without using the link. */
function useLeaveAction() {
  const { t } = useTranslation('auth');
  const { data: user } = useCurrentUser();
  return {
    label: t(user ? 'link.backToApp' : 'link.backToSignIn'),
    onPress: () => router.dismissTo(getStartPath(user)),
  };
}

function LinkFailure({ message, onRetry }: { message: string; onRetry?: () => void }) {
  const { t } = useTranslation(['auth', 'common']);
  const leaveAction = useLeaveAction();
  return (
    <>
      <EmptyState
        illustration="error"
        title={t('link.failedTitle')}
        message={message}
        action={onRetry ? { label: t('common:actions.retry'), onPress: onRetry } : leaveAction}
      />
      {onRetry && <Button variant="ghost" {...leaveAction} />}
    </>
  );
}

function LinkSignIn({ token }: { token: string }) {
  const { t } = useTranslation('auth');
  const isOnline = useIsOnline();
  const leaveAction = useLeaveAction();
  const { data: currentUser } = useCurrentUser();
  // Anyone can send a link to their own account, so it never replaces a session unasked.
  const [isConfirmed, setIsConfirmed] = useState(!currentUser);
  const { mutate, isIdle, data: signedInUser, error } = useSignInWithMail();

  useEffect(() => {
    if (isConfirmed && isOnline && isIdle) mutate({ token });
  }, [isConfirmed, isOnline, isIdle, mutate, token]);

  if (signedInUser) return <Redirect href={getStartPath(signedInUser)} />;
  if (error) {
    const onRetry = hasErrorStatus(error, 401) ? undefined : () => mutate({ token });
    return <LinkFailure message={getErrorMessage(error)} onRetry={onRetry} />;
  }
  if (!isConfirmed) {
    return (
      <>
        <EmptyState
          illustration="inbox"
          title={t('link.switchTitle')}
          message={t('link.switchMessage', { email: currentUser?.email })}
          action={{ label: t('link.switchConfirm'), onPress: () => setIsConfirmed(true) }}
        />
        <Button variant="ghost" label={t('link.switchCancel')} onPress={leaveAction.onPress} />
      </>
    );
  }
  if (!isOnline) {
    return (
      <>
        <EmptyState
          illustration="offline"
          title={t('link.offlineTitle')}
          message={t('link.offlineMessage')}
        />
        <Button variant="ghost" {...leaveAction} />
      </>
    );
  }
  return (
    <View className="grow items-center justify-center gap-4">
      <Wordmark />
      <Spinner color="accent" />
      <Text color="muted">{t('link.signingIn')}</Text>
    </View>
  );
}

export function MagicLinkScreen() {
  const { t } = useTranslation('auth');
  const { token } = useLocalSearchParams<{ token?: string }>();
  return (
    <Screen>
      {token ? (
        <LinkSignIn key={token} token={token} />
      ) : (
        <LinkFailure message={t('link.incomplete')} />
      )}
    </Screen>
  );
}
