import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionBar, BackHeader, Button, ConfirmationSheet, Screen } from '@/components/ui';
import { useUnsavedChangesGuard } from '@/hooks/use-unsaved-changes-guard';
import { toast } from '@/lib/toast';
import { type CurrentUser, useCurrentUser } from '@/services/me';

import { ProfileFields } from './ProfileFields';
import { returnToProfile } from './return-to-profile';
import { useProfileForm } from './use-profile-form';

function PersonalDetailsForm({ user }: { user: CurrentUser }) {
  const { t } = useTranslation(['profile', 'common']);
  const { form, submitProfile, canSubmit, isSaving } = useProfileForm({
    display_name: user.display_name,
    country: user.country,
    phone: user.formatted_phone,
  });
  const { isDirty } = useFormState({ control: form.control });
  const { sheetProps, allowLeave } = useUnsavedChangesGuard(isDirty);

  function saveDetails() {
    submitProfile(() => {
      toast.success(t('details.saved'));
      allowLeave();
      returnToProfile();
    });
  }

  return (
    <Screen
      header={<BackHeader title={t('rows.details')} subtitle={user.email} />}
      contentClassName="gap-4 pt-3"
      footer={
        <ActionBar offlineNote={t('offline')}>
          <Button
            label={t('common:actions.save')}
            loading={isSaving}
            disabled={!canSubmit || !isDirty}
            onPress={saveDetails}
          />
        </ActionBar>
      }
    >
      <ProfileFields form={form} onSubmit={saveDetails} isCountryLocked={user.is_country_locked} />
      <ConfirmationSheet {...sheetProps} />
    </Screen>
  );
}

export function PersonalDetailsScreen() {
  const { data: user } = useCurrentUser();
  return user ? <PersonalDetailsForm user={user} /> : null;
}
