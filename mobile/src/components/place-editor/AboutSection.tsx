import { useTranslation } from 'react-i18next';

import { Card, FormTextField, SectionHeader } from '@/components/ui';

import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH, type SectionProps } from './place-form';
import { PlaceTypeField } from './PlaceTypeField';

export function AboutSection({ control }: SectionProps) {
  const { t } = useTranslation('places');
  return (
    <>
      <SectionHeader title={t('about.title')} />
      <Card className="gap-4">
        <FormTextField
          control={control}
          name="name"
          label={t('about.name')}
          placeholder={t('about.namePlaceholder')}
          surface="inset"
          maxLength={MAX_NAME_LENGTH}
          returnKeyType="done"
        />
        <PlaceTypeField control={control} />
        <FormTextField
          control={control}
          name="description"
          label={t('about.description')}
          placeholder={t('about.descriptionPlaceholder')}
          hint={t('about.descriptionHint')}
          surface="inset"
          maxLength={MAX_TEXT_LENGTH}
          multiline
        />
      </Card>
    </>
  );
}
