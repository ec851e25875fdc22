import { getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';

import { FormIntro } from '@/components/auth/FormIntro';
import { ActionBar, Button, Field, Screen } from '@/components/ui';
import { useSignOut } from '@/services/auth';

import { ProfileFields } from './ProfileFields';
import { RoleSwitch } from './RoleSwitch';
import { useProfileForm } from './use-profile-form';

export function ProfileSetupScreen() {
  const { t } = useTranslation('profile');
  const signOut = useSignOut();
  const { form, submitProfile, canSubmit, isSaving } = useProfileForm({
    display_name: '',
    country: getLocales()[0].regionCode ?? '',
    phone: '',
  });

  return (
    <Screen
      contentClassName="gap-4 pt-5"
      footer={
        <ActionBar offlineNote={t('offline')}>
          <Button
            label={t('setup.submit')}
            loading={isSaving}
            disabled={!canSubmit}
            onPress={() => submitProfile()}
          />
        </ActionBar>
      }
    >
      <FormIntro title={t('setup.title')} message={t('setup.message')} />
      <ProfileFields form={form} onSubmit={() => submitProfile()} />
      <Field label={t('setup.role')}>
        <RoleSwitch />
      </Field>
      <Button
        variant="ghost"
        size="medium"
        label={t('setup.otherAccount')}
        onPress={() => signOut.mutate()}
        className="-mb-3 mt-auto self-center"
      />
    </Screen>
  );
}
