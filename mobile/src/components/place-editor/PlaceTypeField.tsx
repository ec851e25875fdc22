import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field, Icon, Text, Touchable } from '@/components/ui';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { mergeClassNames } from '@/lib/class-names';
import { PLACE_TYPE_ICONS, PLACE_TYPES, type PlaceType } from '@/lib/place-attributes';
import { haptics } from '@/theme';

import type { SectionProps } from './place-form';

export function PlaceTypeField({ control }: SectionProps) {
  const { t } = useTranslation(['places', 'common']);
  const { field } = useController({ control, name: 'place_type' });
  const hasLargeText = useHasLargeText();

  function selectType(placeType: PlaceType) {
    haptics.select();
    field.onChange(placeType);
  }

  return (
    <Field label={t('about.type')}>
      <View
        role="radiogroup"
        accessibilityLabel={t('about.type')}
        className="flex-row flex-wrap gap-2"
      >
        {PLACE_TYPES.map((placeType) => {
          const isSelected = placeType === field.value;
          const color = isSelected ? 'accent' : 'muted';
          return (
            <Touchable
              key={placeType}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectType(placeType)}
              className={mergeClassNames(
                'grow items-center gap-1.5 rounded-input border py-3',
                hasLargeText ? 'basis-full flex-row gap-3 px-4' : 'basis-[30%]',
                isSelected ? 'border-highlight bg-accent-tint' : 'border-border',
              )}
            >
              <Icon icon={PLACE_TYPE_ICONS[placeType]} size={24} color={color} />
              <Text variant="captionStrong" color={color} className="text-center">
                {t(`common:placeTypes.${placeType}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}
