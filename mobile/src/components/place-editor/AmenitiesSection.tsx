import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, Chip, ChipRow, SectionHeader } from '@/components/ui';
import { AMENITIES, AMENITY_ICONS, type Amenity } from '@/lib/place-attributes';

import type { SectionProps } from './place-form';

export function AmenitiesSection({ control }: SectionProps) {
  const { t } = useTranslation(['places', 'common']);
  const { field } = useController({ control, name: 'amenities' });

  // A fixed order lets the form count as unchanged after two taps on one amenity.
  function toggleAmenity(toggled: Amenity) {
    field.onChange(
      AMENITIES.filter((amenity) => field.value.includes(amenity) !== (amenity === toggled)),
    );
  }

  return (
    <>
      <SectionHeader title={t('amenities.title')} />
      <Card className="py-3">
        <ChipRow wrap>
          {AMENITIES.map((amenity) => (
            <Chip
              key={amenity}
              role="checkbox"
              label={t(`common:amenities.${amenity}`)}
              icon={AMENITY_ICONS[amenity]}
              selected={field.value.includes(amenity)}
              onPress={() => toggleAmenity(amenity)}
            />
          ))}
        </ChipRow>
      </Card>
    </>
  );
}
