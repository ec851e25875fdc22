import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { BackHeader, Button, FormTextField, OfflineNote, Text } from '@/components/ui';
import { useIsOnline } from '@/hooks/use-is-online';
import { openExternalLink } from '@/lib/external-links';
import { useAbout } from '@/services/account';
import { useSignUp } from '@/services/auth';
import { showFormError } from '@/services/error-messages';

import { EMAIL_INPUT_PROPS, PASSWORD_INPUT_PROPS } from './credential-input-props';
import {
  createEmailSchema,
  createNewPasswordSchema,
  MIN_PASSWORD_LENGTH,
} from './credential-schemas';
import { FormIntro } from './FormIntro';
import { HeroScreen } from './HeroScreen';

function LegalLink({ label, url }: { label: string; url?: string | null }) {
  if (!url) return null;
  return (
    <Button
      role="link"
      variant="link"
      size="medium"
      label={label}
      onPress={() => openExternalLink(url)}
    />
  );
}

function LegalLinks() {
  const { t } = useTranslation('auth');
  const { data: about } = useAbout();
  return (
    <View className="min-h-3">
      {about?.terms_url && (
        <Text variant="caption" color="muted" className="text-center">
          {t('signUp.agreement')}
        </Text>
      )}
      <View className="flex-row flex-wrap justify-center">
        <LegalLink label={t('signUp.terms')} url={about?.terms_url} />
        <LegalLink label={t('signUp.privacy')} url={about?.privacy_url} />
      </View>
    </View>
  );
}

export function SignUpScreen() {
  const { t } = useTranslation('auth');
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const isOnline = useIsOnline();
  const signUp = useSignUp();
  const form = useForm({
    resolver: zodResolver(
      z.object({ email: createEmailSchema(t), password: createNewPasswordSchema(t) }),
    ),
    defaultValues: { email, password: '' },
  });

  const submitCredentials = form.handleSubmit((credentials) => {
    if (!isOnline || signUp.isPending) return;
    signUp.mutate(credentials, { onError: (error) => showFormError(error, form) });
  });

  return (
    <HeroScreen header={<BackHeader />}>
      <FormIntro title={t('signUp.title')} message={t('signUp.message')} />
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        surface="inset"
        label={t('fields.email')}
        placeholder={t('fields.emailPlaceholder')}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...PASSWORD_INPUT_PROPS}
        control={form.control}
        name="password"
        surface="inset"
        label={t('fields.password')}
        hint={t('fields.passwordHint', { count: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={() => submitCredentials()}
      />
      <OfflineNote message={t('signUp.offline')} />
      <Button
        label={t('signUp.submit')}
        loading={signUp.isPending}
        disabled={!isOnline}
        onPress={() => submitCredentials()}
      />
      <LegalLinks />
    </HeroScreen>
  );
}
