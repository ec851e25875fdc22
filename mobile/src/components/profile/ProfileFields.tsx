import Globe from 'lucide-react-native/icons/globe';
import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  FormTextField,
  OptionSheet,
  QueryBoundary,
  SelectField,
  Skeleton,
  SkeletonList,
} from '@/components/ui';
import { joinDetails } from '@/lib/text';
import { type Country, useCountries } from '@/services/account';

import type { ProfileForm } from './use-profile-form';

const MAX_NAME_LENGTH = 60;
const MAX_PHONE_LENGTH = 40;

interface ProfileFieldsProps {
  form: ProfileForm;
  onSubmit: () => void;
  isCountryLocked?: boolean;
}

function LoadedFields({
  form,
  onSubmit,
  isCountryLocked = false,
  countries,
}: ProfileFieldsProps & { countries: Country[] }) {
  const { t } = useTranslation('profile');
  const [isCountrySheetVisible, setIsCountrySheetVisible] = useState(false);
  const { field, fieldState } = useController({ control: form.control, name: 'country' });
  const country = countries.find(({ code }) => code === field.value);
  const countryHintKey = isCountryLocked ? 'form.countryLockedHint' : 'form.countryHint';

  return (
    <>
      <FormTextField
        control={form.control}
        name="display_name"
        label={t('form.name')}
        hint={t('form.nameHint')}
        icon={UserRound}
        maxLength={MAX_NAME_LENGTH}
        autoComplete="given-name"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <SelectField
        label={t('form.country')}
        value={country?.name}
        placeholder={t('form.countryPlaceholder')}
        hint={country && t(countryHintKey, { currency: country.currency })}
        error={fieldState.error?.message}
        icon={Globe}
        disabled={isCountryLocked}
        onPress={() => setIsCountrySheetVisible(true)}
      />
      <FormTextField
        control={form.control}
        name="phone"
        label={t('form.phone')}
        placeholder={country?.example_phone}
        hint={t('form.phoneHint')}
        icon={Phone}
        maxLength={MAX_PHONE_LENGTH}
        inputMode="tel"
        autoComplete="tel"
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
      <OptionSheet
        visible={isCountrySheetVisible}
        onClose={() => setIsCountrySheetVisible(false)}
        title={t('form.country')}
        searchLabel={t('form.countrySearch')}
        options={countries.map(({ code, name, calling_code, currency }) => ({
          value: code,
          label: name,
          description: joinDetails(`+${calling_code}`, currency),
        }))}
        value={field.value}
        onSelect={field.onChange}
      />
    </>
  );
}

export function ProfileFields(props: ProfileFieldsProps) {
  const countriesQuery = useCountries();
  return (
    <QueryBoundary
      query={countriesQuery}
      skeleton={
        <SkeletonList count={3}>
          <View className="gap-2 pb-6">
            <Skeleton className="h-4 w-24" />
            <Skeleton className="h-[52px] rounded-input" />
          </View>
        </SkeletonList>
      }
    >
      {(countries) => <LoadedFields {...props} countries={countries} />}
    </QueryBoundary>
  );
}
