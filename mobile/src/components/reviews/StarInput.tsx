import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldError, Icon, Text, Touchable } from '@/components/ui';
import { haptics } from '@/theme';

const STAR_VALUES = [1, 2, 3, 4, 5] as const;

interface StarInputProps {
  /** 0 until a star is chosen. */
  value: number;
  onChange: (value: number) => void;
  error?: string;
}

export function StarInput({ value, onChange, error }: StarInputProps) {
  const { t } = useTranslation('reviews');
  const chosenValue = STAR_VALUES.find((starValue) => starValue === value);

  function selectValue(starValue: number) {
    haptics.select();
    onChange(starValue);
  }

  return (
    <View className="items-center gap-1">
      <View role="radiogroup" accessibilityLabel={t('form.rating')} className="flex-row">
        {STAR_VALUES.map((starValue) => (
          <Touchable
            key={starValue}
            role="radio"
            aria-checked={starValue === value}
            accessibilityLabel={t('form.stars', { count: starValue })}
            onPress={() => selectValue(starValue)}
            className="h-12 w-12 items-center justify-center"
          >
            <Icon
              icon={Star}
              size={36}
              color={starValue <= value ? 'star' : 'muted'}
              filled={starValue <= value}
            />
          </Touchable>
        ))}
      </View>
      {error ? (
        <FieldError message={error} />
      ) : (
        <Text variant="label" color={chosenValue ? 'foreground' : 'muted'}>
          {t(`form.ratingWords.${chosenValue ?? 0}`)}
        </Text>
      )}
    </View>
  );
}
