import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, ChipGroup, Field, FormTextField, SectionHeader } from '@/components/ui';
import { PLACE_TYPE_ICONS, PLACE_TYPES } from '@/lib/place-attributes';

import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH, type SectionProps } from './place-form';

export function AboutSection({ control }: SectionProps) {
  const { t } = useTranslation(['places', 'common']);
  const { field: placeType } = useController({ control, name: 'place_type' });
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
        <Field label={t('about.type')}>
          <ChipGroup
            wrap
            value={placeType.value}
            onChange={placeType.onChange}
            options={PLACE_TYPES.map((value) => ({
              value,
              label: t(`common:placeTypes.${value}`),
              icon: PLACE_TYPE_ICONS[value],
            }))}
          />
        </Field>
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
