import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { PASSWORD_INPUT_PROPS } from '@/components/auth/credential-input-props';
import { createNewPasswordSchema, MIN_PASSWORD_LENGTH } from '@/components/auth/credential-schemas';
import { ActionBar, BackHeader, Button, FormTextField, Screen } from '@/components/ui';
import { useIsOnline } from '@/hooks/use-is-online';
import { toast } from '@/lib/toast';
import { useChangePassword } from '@/services/account';
import { showFormError } from '@/services/error-messages';
import { useCurrentUser } from '@/services/me';

import { returnToProfile } from './return-to-profile';

export function PasswordScreen() {
  const { t } = useTranslation('profile');
  const { t: tAuth } = useTranslation('auth');
  const isOnline = useIsOnline();
  const { data: user } = useCurrentUser();
  const changePassword = useChangePassword();
  const isCurrentPasswordRequired = user?.is_current_password_required ?? false;
  const form = useForm({
    resolver: zodResolver(
      z.object({
        current_password: isCurrentPasswordRequired
          ? z.string().min(1, tAuth('errors.passwordRequired'))
          : z.string(),
        new_password: createNewPasswordSchema(tAuth),
      }),
    ),
    defaultValues: { current_password: '', new_password: '' },
  });

  const submitPasswords = form.handleSubmit((passwords) => {
    if (!isOnline || changePassword.isPending) return;
    changePassword.mutate(passwords, {
      onSuccess: () => {
        toast.success(t('password.saved'));
        returnToProfile();
      },
      onError: (error) => showFormError(error, form),
    });
  });

  return (
    <Screen
      header={
        <BackHeader
          title={t(user?.has_password ? 'password.changeTitle' : 'password.setTitle')}
          subtitle={user?.email}
        />
      }
      contentClassName="gap-4 pt-3"
      footer={
        <ActionBar note={t('password.otherDevices')} offlineNote={t('offline')}>
          <Button
            label={t('password.submit')}
            loading={changePassword.isPending}
            disabled={!isOnline}
            onPress={() => submitPasswords()}
          />
        </ActionBar>
      }
    >
      {isCurrentPasswordRequired && (
        <FormTextField
          {...PASSWORD_INPUT_PROPS}
          control={form.control}
          name="current_password"
          label={t('password.current')}
          hint={t('password.currentHint')}
          autoComplete="current-password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('new_password')}
        />
      )}
      <FormTextField
        {...PASSWORD_INPUT_PROPS}
        control={form.control}
        name="new_password"
        label={t('password.new')}
        hint={tAuth('fields.passwordHint', { count: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={() => submitPasswords()}
      />
    </Screen>
  );
}
