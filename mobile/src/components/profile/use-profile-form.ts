import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useIsOnline } from '@/hooks/use-is-online';
import { useCountries, useUpdateProfile } from '@/services/account';
import { showFormError } from '@/services/error-messages';

export interface ProfileValues {
  display_name: string;
  country: string;
  phone: string;
}

export type ProfileForm = UseFormReturn<ProfileValues>;

export function useProfileForm(defaultValues: ProfileValues) {
  const { t } = useTranslation('profile');
  const isOnline = useIsOnline();
  // The fields show only once the countries have loaded.
  const { data: countries } = useCountries();
  const canSubmit = isOnline && countries !== undefined;
  const updateProfile = useUpdateProfile();
  const form = useForm<ProfileValues>({
    resolver: zodResolver(
      z.object({
        display_name: z.string().trim().min(1, t('form.nameRequired')),
        country: z.string().min(1, t('form.countryRequired')),
        // Only the server knows each country's numbering plan.
        phone: z.string().trim().min(1, t('form.phoneRequired')),
      }),
    ),
    defaultValues,
  });

  function submitProfile(onSaved?: () => void) {
    if (!canSubmit || updateProfile.isPending) return;
    void form.handleSubmit((values) =>
      updateProfile.mutate(values, {
        onSuccess: onSaved,
        onError: (error) => showFormError(error, form),
      }),
    )();
  }

  return { form, submitProfile, canSubmit, isSaving: updateProfile.isPending };
}
